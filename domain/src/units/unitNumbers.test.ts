import { buildUnit } from '../../../test/builders/units';
import {
  buildUnitIndex,
  hasWrongCheckDigit,
  isValidContainerNumber,
  normaliseUnitNumber,
  searchUnits,
} from './unitNumbers';

it.each(['TR-481', 'tr 481', ' Tr481 ', 'TR\u2013481'])(
  'normalises %j',
  text => {
    expect(normaliseUnitNumber(text)).toBe('TR481');
  },
);

describe('isValidContainerNumber', () => {
  it.each(['CSQU3054383', 'csqu 305438-3', 'MSKU9070323', 'BICU1234565'])(
    'accepts %j',
    text => {
      expect(isValidContainerNumber(text)).toBe(true);
    },
  );

  it('writes a remainder of 10 as 0', () => {
    // CSQU weighs 13 + 60 + 112 + 256 = 441, and (441 + 7 × 512) mod 11 = 10.
    expect(isValidContainerNumber('CSQU0000070')).toBe(true);
  });

  it.each([
    'CSQU3054384',
    'CSQU0354383',
    'CSQU305438',
    'CSQU30543833',
    'CSQA3054383',
    'TR-481',
    '',
  ])('rejects %j', text => {
    expect(isValidContainerNumber(text)).toBe(false);
  });
});

it('blames the check digit only for the shape of a container number', () => {
  expect(
    ['CSQU3054384', 'CSQU3054383', 'TR-481'].map(hasWrongCheckDigit),
  ).toEqual([true, false, false]);
});

describe('searchUnits', () => {
  const index = buildUnitIndex(
    ['X-TR-48', 'TR-481', 'TR-48', 'TR-207'].map(number =>
      buildUnit({ number }),
    ),
  );

  it('ranks the exact match before prefix matches before the rest', () => {
    expect(searchUnits(index, 'tr 48').map(({ number }) => number)).toEqual([
      'TR-48',
      'TR-481',
      'X-TR-48',
    ]);
  });

  it('returns nothing for separators alone', () => {
    expect(searchUnits(index, ' - ')).toEqual([]);
  });
});
