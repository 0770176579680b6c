import type { PrintPolylines } from './schemas';

// Sizes are in printer dots, 8 to the millimetre. ESC/POS needs multiples of 8.
const DRAWING_HEIGHT = 160;
const DRAWING_MARGIN = 12;
const PEN_RADIUS = 1;

const RGBA_CHANNEL_COUNT = 4;
const RGB_CHANNEL_COUNT = 3;
const MAX_CHANNEL_VALUE = 255;

/** Polylines in printer dots. */
export interface PaperDrawing {
  kind: 'drawing';
  width: number;
  height: number;
  polylines: PrintPolylines;
}

interface RgbaImage {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

/** Scales and centres the strokes in a box of the paper's width, keeping their proportions. */
export function fitDrawing(
  polylines: PrintPolylines,
  width: number,
): PaperDrawing {
  const points = polylines.flat();
  const horizontal = measureExtent(points.map(({ x }) => x));
  const vertical = measureExtent(points.map(({ y }) => y));
  const scale = Math.min(
    (width - 2 * DRAWING_MARGIN) / horizontal.length,
    (DRAWING_HEIGHT - 2 * DRAWING_MARGIN) / vertical.length,
  );
  return {
    kind: 'drawing',
    width,
    height: DRAWING_HEIGHT,
    polylines: polylines.map(polyline =>
      polyline.map(({ x, y }) => ({
        x: width / 2 + (x - horizontal.center) * scale,
        y: DRAWING_HEIGHT / 2 + (y - vertical.center) * scale,
      })),
    ),
  };
}

/** Draws the strokes in black on white. */
export function rasteriseDrawing({
  width,
  height,
  polylines,
}: PaperDrawing): RgbaImage {
  const data = new Uint8ClampedArray(width * height * RGBA_CHANNEL_COUNT).fill(
    MAX_CHANNEL_VALUE,
  );
  const image = { width, height, data };
  for (const polyline of polylines) {
    polyline.forEach((end, index) => {
      const start = polyline[index - 1] ?? end;
      const stepCount = Math.max(
        1,
        Math.ceil(Math.hypot(end.x - start.x, end.y - start.y)),
      );
      for (let step = 1; step <= stepCount; step += 1) {
        drawDot(
          image,
          Math.round(start.x + ((end.x - start.x) * step) / stepCount),
          Math.round(start.y + ((end.y - start.y) * step) / stepCount),
        );
      }
    });
  }
  return image;
}

function drawDot(
  { width, data }: RgbaImage,
  centerX: number,
  centerY: number,
): void {
  for (let y = centerY - PEN_RADIUS; y <= centerY + PEN_RADIUS; y += 1) {
    for (let x = centerX - PEN_RADIUS; x <= centerX + PEN_RADIUS; x += 1) {
      const offset = (y * width + x) * RGBA_CHANNEL_COUNT;
      data.fill(0, offset, offset + RGB_CHANNEL_COUNT);
    }
  }
}

/** `length` is at least 1, so that a straight stroke has a finite scale. */
function measureExtent(values: number[]): { center: number; length: number } {
  const minimum = values.reduce((a, b) => Math.min(a, b), Infinity);
  const maximum = values.reduce((a, b) => Math.max(a, b), -Infinity);
  return {
    center: (minimum + maximum) / 2,
    length: Math.max(1, maximum - minimum),
  };
}
