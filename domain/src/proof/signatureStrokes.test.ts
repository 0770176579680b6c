import fc from 'fast-check';
import { parseSignaturePath, SIGNATURE_SIZE } from './signaturePath';
import { buildSignaturePath, fitStrokes } from './signatureStrokes';

it.each([
  ['no stroke', []],
  ['a dot', [[{ x: 5, y: 5 }]]],
  [
    'a shaky dot',
    [
      [
        { x: 5, y: 5 },
        { x: 8, y: 7 },
      ],
    ],
  ],
  ['two distant dots', [[{ x: 5, y: 5 }], [{ x: 200, y: 90 }]]],
])('builds no path from %s', (_name, strokes) => {
  expect(buildSignaturePath(strokes)).toBe('');
});

it('shrinks strokes into a narrower pad in proportion', () => {
  const strokes = [
    [
      { x: 0, y: 0 },
      { x: 400, y: 100 },
    ],
  ];

  expect(fitStrokes(strokes, { width: 224, height: 200 }, 1)).toEqual([
    [
      { x: 12, y: 75 },
      { x: 212, y: 125 },
    ],
  ]);
});

it('keeps any drawing inside the fixed coordinate space', () => {
  const coordinate = fc.integer({ min: -200, max: 1_500 });
  const stroke = fc.array(fc.record({ x: coordinate, y: coordinate }), {
    minLength: 1,
  });

  fc.assert(
    fc.property(fc.array(stroke), strokes =>
      parseSignaturePath(buildSignaturePath(strokes))
        .flat()
        .every(
          ({ x, y }) =>
            x >= 0 &&
            x <= SIGNATURE_SIZE.width &&
            y >= 0 &&
            y <= SIGNATURE_SIZE.height,
        ),
    ),
  );
});
