import { layOutDocument } from '@kilopost/domain';
import fc from 'fast-check';
import { decodeEscPos } from '../../../test/support/decodeEscPos';
import { encodeEscPos } from './encodeEscPos';

const FORMATS = [
  { paperWidth: '58', hasLatin2: false },
  { paperWidth: '80', hasLatin2: true },
];

function getPreviewText(blocks, format) {
  return layOutDocument(blocks, format)
    .map(({ text }) => text.trimEnd())
    .join('\n')
    .trimEnd();
}

function getPrintedText(blocks, format) {
  return decodeEscPos(encodeEscPos(blocks, format))
    .lines.map(line => line.trimEnd())
    .join('\n');
}

it.each([
  [FORMATS[0], 'Dvorák, Lódz, Brasov, -18 °C'],
  [FORMATS[1], 'Dvořák, Łódź, Braşov, -18 °C'],
])(
  'prints accented names and the minus sign with %j',
  (format, expectedText) => {
    expect(
      getPrintedText(
        [{ kind: 'paragraph', text: 'Dvořák, Łódź, Brașov, −18 °C' }],
        format,
      ),
    ).toBe(expectedText);
  },
);

it.each(FORMATS)(
  'prints no question mark for any European character with %j',
  format => {
    const text = String.fromCharCode(
      ...Array.from({ length: 0x480 }, (_, index) => 0x80 + index),
    );

    expect(getPrintedText([{ kind: 'paragraph', text }], format)).not.toContain(
      '?',
    );
  },
);

it.each(FORMATS)(
  'prints the lines of the preview for any text with %j',
  format => {
    const texts = fc.oneof(
      fc.string({
        unit: fc.constantFrom(...'ařüŁ -'),
        maxLength: 80,
        size: 'max',
      }),
      fc.string({ unit: 'binary', maxLength: 80 }),
      fc.string({ unit: 'binary-ascii', maxLength: 80, size: 'max' }),
    );
    fc.assert(
      fc.property(texts, texts, (label, value) => {
        const blocks = [
          { kind: 'title', text: label },
          { kind: 'pair', label, value },
          { kind: 'checkbox', text: value, isChecked: true },
        ];

        expect(getPrintedText(blocks, format)).toBe(
          getPreviewText(blocks, format),
        );
      }),
      { seed: 1 },
    );
  },
);

it.each([
  [FORMATS[0], 384],
  [FORMATS[1], 576],
])(
  'prints a stroke as an unbroken raster line with %j',
  (format, expectedWidth) => {
    const polylines = [
      [
        { x: 0, y: 0 },
        { x: 100, y: 0 },
      ],
    ];

    const [raster] = decodeEscPos(
      encodeEscPos([{ kind: 'drawing', polylines }], format),
    ).rasters;

    expect(raster[raster.length / 2].slice(12, -12)).toEqual(
      Array(expectedWidth - 24).fill(true),
    );
  },
);
