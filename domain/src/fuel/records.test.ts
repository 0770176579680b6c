import { buildFuelRecord } from '../../../test/builders/fuel';
import {
  applyFuelRecord,
  findOdometerConflict,
  findOdometerJumpKm,
  getRefuelCoordinates,
  isRefuelInFuture,
} from './records';

const MONDAY = {
  id: 'monday',
  at: '2027-01-04T09:00:00.000Z',
  odometer: 100_000,
};
const TUESDAY = { id: 'tuesday', at: '2027-01-05T09:00:00.000Z' };
const WEDNESDAY = {
  id: 'wednesday',
  at: '2027-01-06T09:00:00.000Z',
  odometer: 101_400,
};

describe('findOdometerConflict', () => {
  it.each([100_000, 100_700, 101_400])(
    'accepts %i between 100000 and 101400',
    odometer => {
      expect(
        findOdometerConflict([WEDNESDAY, MONDAY], { ...TUESDAY, odometer }),
      ).toBeNull();
    },
  );

  it('rejects a reading below the previous one', () => {
    expect(
      findOdometerConflict([MONDAY, WEDNESDAY], {
        ...TUESDAY,
        odometer: 99_000,
      }),
    ).toEqual({
      errorCode: 'odometer_too_low',
      bound: MONDAY,
    });
  });

  it('rejects a reading above the next one', () => {
    expect(
      findOdometerConflict([MONDAY, WEDNESDAY], {
        ...TUESDAY,
        odometer: 101_500,
      }),
    ).toEqual({
      errorCode: 'odometer_too_high',
      bound: WEDNESDAY,
    });
  });

  it('does not compare a correction with the record that it replaces', () => {
    expect(
      findOdometerConflict([MONDAY], { ...MONDAY, odometer: 90_000 }),
    ).toBeNull();
  });

  it('accepts an unchanged reading beside a wrong neighbour', () => {
    expect(
      findOdometerConflict(
        [{ ...MONDAY, odometer: 900_000 }, WEDNESDAY],
        WEDNESDAY,
      ),
    ).toBeNull();
  });
});

describe('findOdometerJumpKm', () => {
  it.each([
    [105_000, null],
    [105_001, 5_001],
    [1_007_000, 907_000],
  ])('for %i after 100000 returns %s', (odometer, expected) => {
    expect(findOdometerJumpKm([MONDAY], { ...TUESDAY, odometer })).toBe(
      expected,
    );
  });

  it('finds no jump in the first reading of a vehicle', () => {
    expect(findOdometerJumpKm([], MONDAY)).toBeNull();
  });
});

describe('getRefuelCoordinates', () => {
  const fix = { at: '2027-01-08T10:00:00.000Z', lat: 49, lon: 12 };

  it('uses the fix for a refuel 30 minutes earlier', () => {
    expect(getRefuelCoordinates('2027-01-08T09:30:00.000Z', fix)).toEqual({
      lat: 49,
      lon: 12,
    });
  });

  it('ignores the fix for a refuel 31 minutes earlier', () => {
    expect(getRefuelCoordinates('2027-01-08T09:29:00.000Z', fix)).toEqual({
      lat: null,
      lon: null,
    });
  });
});

it.each([
  ['10:10', false],
  ['10:11', true],
])(
  'at 10:00, whether a refuel at %s is in the future is %s',
  (time, expected) => {
    expect(
      isRefuelInFuture(`2027-01-08T${time}:00Z`, '2027-01-08T10:00:00Z'),
    ).toBe(expected);
  },
);

it('applies a record idempotently', () => {
  const record = buildFuelRecord();

  expect(applyFuelRecord([record], record)).toEqual([record]);
});
