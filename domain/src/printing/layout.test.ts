import { layOutDocument } from './layout';

function getLines(block, paperWidth = '58') {
  return layOutDocument([block], { paperWidth, hasLatin2: false }).map(
    ({ text }) => text,
  );
}

it.each([
  ['58', 32],
  ['80', 48],
])('fills %s mm paper with %i characters', (paperWidth, expectedLength) => {
  expect(
    getLines({ kind: 'pair', label: 'Stop', value: 'Brno' }, paperWidth),
  ).toEqual([`Stop${'Brno'.padStart(expectedLength - 4)}`]);
});

it('moves a long value below its label', () => {
  expect(
    getLines({
      kind: 'pair',
      label: 'Address',
      value: 'Hafenstraße 41, 90451 Nürnberg',
    }),
  ).toEqual(['Address', '  Hafenstraße 41, 90451 Nürnberg']);
});

it('breaks a word that is wider than the paper', () => {
  expect(getLines({ kind: 'paragraph', text: '7'.repeat(40) })).toEqual([
    '7'.repeat(32),
    '7'.repeat(8),
  ]);
});

it('indents the continuation of a task', () => {
  expect(
    getLines({
      kind: 'checkbox',
      isChecked: true,
      text: 'Unload 14 pallets of dairy at ramp 12',
    }),
  ).toEqual(['[x] Unload 14 pallets of dairy', '    at ramp 12']);
});

it('measures text after transliteration', () => {
  expect(
    getLines({ kind: 'pair', label: 'Fee', value: '5 €' })[0],
  ).toHaveLength(32);
});

it('fits a drawing inside the paper and keeps its proportions', () => {
  const polylines = [
    [
      { x: -500, y: 0 },
      { x: 1_500, y: 200 },
    ],
  ];

  const [drawing] = layOutDocument([{ kind: 'drawing', polylines }], {
    paperWidth: '58',
    hasLatin2: false,
  });

  expect(drawing.polylines).toEqual([
    [
      { x: 12, y: 62 },
      { x: 372, y: 98 },
    ],
  ]);
});
