import {
  buildSmoothPath,
  SIGNATURE_SIZE,
  type Point,
  type Polyline,
} from './signaturePath';

const MIN_STROKE_EXTENT = 10;
const MARGIN = 12;
const MAX_ENLARGEMENT = 3;
const MIN_POINT_DISTANCE = 5;

interface Size {
  width: number;
  height: number;
}

/** Whether any stroke is more than a dot. */
export function hasRealStrokes(strokes: Polyline[]): boolean {
  return strokes.some(stroke => {
    const { width, height } = getBounds(stroke);
    return stroke.length > 1 && Math.hypot(width, height) >= MIN_STROKE_EXTENT;
  });
}

/** Centres the strokes in `size`, as large as fits up to `maxScale`, keeping their proportions. */
export function fitStrokes(
  strokes: Polyline[],
  size: Size,
  maxScale: number,
): Polyline[] {
  const { centre, width, height } = getBounds(strokes.flat());
  const scale = Math.min(
    Math.max(size.width - 2 * MARGIN, 1) / width,
    Math.max(size.height - 2 * MARGIN, 1) / height,
    maxScale,
  );
  return strokes.map(stroke =>
    stroke.map(({ x, y }) => ({
      x: size.width / 2 + (x - centre.x) * scale,
      y: size.height / 2 + (y - centre.y) * scale,
    })),
  );
}

/** Turns the strokes of a pad of any size into an `svgPath`. Returns "" for mere dots. */
export function buildSignaturePath(padStrokes: Polyline[]): string {
  if (!hasRealStrokes(padStrokes)) {
    return '';
  }
  return buildSmoothPath(
    fitStrokes(padStrokes, SIGNATURE_SIZE, MAX_ENLARGEMENT).map(stroke =>
      dropClosePoints(stroke).map(roundToEven),
    ),
  );
}

function dropClosePoints(stroke: Polyline): Polyline {
  const keptPoints: Polyline = [];
  for (const point of stroke) {
    const previous = keptPoints.at(-1);
    if (
      !previous ||
      point === stroke.at(-1) ||
      Math.hypot(point.x - previous.x, point.y - previous.y) >=
        MIN_POINT_DISTANCE
    ) {
      keptPoints.push(point);
    }
  }
  return keptPoints;
}

/** Midpoints of even coordinates are integers, which keeps the path data short. */
function roundToEven({ x, y }: Point): Point {
  return { x: 2 * Math.round(x / 2), y: 2 * Math.round(y / 2) };
}

function getBounds(points: Point[]): Size & { centre: Point } {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  const width = Math.max(...xValues) - left;
  const height = Math.max(...yValues) - top;
  return {
    width,
    height,
    centre: { x: left + width / 2, y: top + height / 2 },
  };
}
