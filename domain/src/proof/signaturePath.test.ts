import fc from 'fast-check';
import {
  buildSignatureSvg,
  buildSmoothPath,
  parseSignaturePath,
} from './signaturePath';

function parseToPairs(svgPath) {
  return parseSignaturePath(svgPath).map(polyline =>
    polyline.map(({ x, y }) => `${x},${y}`).join(' '),
  );
}

it('rounds a corner with a quadratic curve', () => {
  const stroke = [
    { x: 0, y: 0 },
    { x: 10, y: 0 },
    { x: 10, y: 10 },
  ];

  expect(buildSmoothPath([stroke])).toBe('M0 0Q10 0 10 5L10 10');
});

it('draws a single point as a dot', () => {
  expect(buildSmoothPath([[{ x: 3, y: 4 }]])).toBe('M3 4L3 4');
});

it.each([
  ['two strokes', 'M0 0L5 5M9,9 L8,8', ['0,0 5,5', '9,9 8,8']],
  ['relative commands', 'm1 1l2-1 .5.5', ['1,1 3,0 3.5,0.5']],
  ['a quadratic curve', 'M0 0Q8 16 16 0', ['0,0 4,6 8,8 12,6 16,0']],
  ['a cubic curve', 'M0 0C0 64 64 64 64 0', ['0,0 10,36 32,48 54,36 64,0']],
  ['an incomplete command', 'M0 0Q1 2 3', ['0,0']],
])('flattens %s', (_name, svgPath, expected) => {
  expect(parseToPairs(svgPath)).toEqual(expected);
});

it('gives finite points for any text that the database allows', () => {
  const pathText = fc.string({
    unit: fc.constantFrom(...'MLQCmlqc0123456789 ,.-'),
    size: 'medium',
  });

  fc.assert(
    fc.property(pathText, text =>
      parseSignaturePath(`M${text}`)
        .flat()
        .every(({ x, y }) => Number.isFinite(x + y)),
    ),
  );
});

it('refuses to put markup into an SVG file', () => {
  expect(() => buildSignatureSvg('M0 0"/><script>')).toThrow('svgPath');
});
