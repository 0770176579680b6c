export interface Point {
  x: number;
  y: number;
}

/** The points of one stroke, from pen down to pen up. */
export type Polyline = Point[];

/** The coordinate space of every stored `svgPath`. */
export const SIGNATURE_SIZE = { width: 600, height: 300 };
export const SIGNATURE_STROKE_WIDTH = 4;

/** Move, line, quadratic and cubic commands. No character needs escaping in XML. */
export const SIGNATURE_PATH_PATTERN = /^[Mm][MLQCmlqc\d ,.-]+$/;

const CURVE_SAMPLE_FRACTIONS = [0.25, 0.5, 0.75, 1];
const CURVE_POINT_COUNTS: Record<string, number> = { Q: 2, C: 3 };
const ORIGIN = { x: 0, y: 0 };

/** Returns SVG path data that rounds the corners of each stroke with quadratic curves. */
export function buildSmoothPath(strokes: Polyline[]): string {
  return strokes.map(stroke => stroke.map(buildCommand).join('')).join('');
}

/** Flattens path data into one polyline a stroke. Incomplete commands are ignored. */
export function parseSignaturePath(svgPath: string): Polyline[] {
  const polylines: Polyline[] = [];
  let position = ORIGIN;
  for (const command of svgPath.match(/[MLQC][^MLQC]*/gi) ?? []) {
    const letter = command.charAt(0).toUpperCase();
    const isRelative = !command.startsWith(letter);
    const pointCount = CURVE_POINT_COUNTS[letter] ?? 1;
    const points = parsePoints(command);
    if (letter === 'M') {
      polylines.push([]);
    }
    for (let end = pointCount; end <= points.length; end += pointCount) {
      const offset = isRelative ? position : ORIGIN;
      const segment = points
        .slice(end - pointCount, end)
        .map(({ x, y }) => ({ x: x + offset.x, y: y + offset.y }));
      polylines.at(-1)?.push(...flattenSegment(position, segment));
      position = segment.at(-1) ?? position;
    }
  }
  return polylines.filter(polyline => polyline.length > 0);
}

/** Returns a stand-alone SVG file for path data that matches SIGNATURE_PATH_PATTERN. */
export function buildSignatureSvg(svgPath: string): string {
  if (!SIGNATURE_PATH_PATTERN.test(svgPath)) {
    throw new Error('svgPath contains characters other than path data');
  }
  const { width, height } = SIGNATURE_SIZE;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">`,
    `<path d="${svgPath}" fill="none" stroke="black" stroke-width="${SIGNATURE_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/>`,
    '</svg>',
  ].join('\n');
}

function buildCommand(point: Point, index: number, stroke: Polyline): string {
  const nextPoint = stroke[index + 1];
  const move = index === 0 ? `M${formatPoint(point)}` : '';
  if (!nextPoint) {
    // For a stroke of one point, this line of length 0 draws a dot.
    return `${move}L${formatPoint(point)}`;
  }
  const midpoint = interpolatePoints(point, nextPoint, 0.5);
  return move || `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
}

function formatPoint({ x, y }: Point): string {
  return `${Number(x.toFixed(1))} ${Number(y.toFixed(1))}`;
}

function parsePoints(command: string): Point[] {
  const numbers = (command.match(/-?(\d{1,6}(\.\d+)?|\.\d+)/g) ?? []).map(
    Number,
  );
  return numbers.flatMap((x, index) => {
    const y = numbers[index + 1];
    return index % 2 === 0 && y !== undefined ? { x, y } : [];
  });
}

function flattenSegment(start: Point, segment: Point[]): Point[] {
  return segment.length === 1
    ? segment
    : CURVE_SAMPLE_FRACTIONS.map(fraction =>
        getCurvePoint([start, ...segment], fraction),
      );
}

/** De Casteljau's algorithm. */
function getCurvePoint(controlPoints: Point[], fraction: number): Point {
  if (controlPoints.length <= 1) {
    return controlPoints[0] ?? ORIGIN;
  }
  return interpolatePoints(
    getCurvePoint(controlPoints.slice(0, -1), fraction),
    getCurvePoint(controlPoints.slice(1), fraction),
    fraction,
  );
}

function interpolatePoints(from: Point, to: Point, fraction: number): Point {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}
