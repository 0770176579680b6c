import {
  buildStateEntry,
  buildTaps,
  buildTripSheet,
} from '../../../test/builders/workingTime';
import {
  buildLiveTripSheets,
  findLastKnownOdometer,
  findTripDistanceProblem,
} from './tripSheets';

const now = '2027-01-08T12:00:00.000Z';
const timeZone = 'Europe/Prague';

describe('buildLiveTripSheets', () => {
  it.each([
    ['sent', 90],
    ['accepted', 30],
  ])('shows a %s sheet with %i driving minutes', (status, expectedMin) => {
    const sheets = [buildTripSheet('2027-01-08', { status, drivingMin: 30 })];
    const entries = buildTaps(now, [['driving', 90]]);
    expect(
      buildLiveTripSheets(sheets, { entries, now, timeZone }),
    ).toMatchObject([{ drivingMin: expectedMin }]);
  });

  it('keeps the stored totals of a day that the log covers only in part', () => {
    const sheet = buildTripSheet('2026-12-11', {
      drivingMin: 30,
      restMin: 1_410,
    });
    const entries = [
      buildStateEntry({ state: 'rest', start: '2026-12-10T23:30:00.000Z' }),
    ];
    expect(
      buildLiveTripSheets([sheet], { entries, now, timeZone }).at(-1),
    ).toEqual(sheet);
  });
});

describe('findLastKnownOdometer', () => {
  const sheets = [
    buildTripSheet('2027-01-06', { odoStart: 100_000, odoEnd: 100_600 }),
  ];

  it.each([
    ['an earlier refuel', '2027-01-06T10:00:00Z', 100_300, 100_600],
    ['a later refuel', '2027-01-07T10:00:00Z', 100_900, 100_900],
    ['a refuel on the day itself', '2027-01-08T10:00:00Z', 100_900, 100_600],
  ])(
    'chooses between the last sheet and %s',
    (_name, at, odometer, expected) => {
      expect(
        findLastKnownOdometer({
          day: '2027-01-08',
          sheets,
          refuels: [{ at, odometer }],
          timeZone,
        }),
      ).toBe(expected);
    },
  );
});

it.each([
  [99_999, 'negative'],
  [100_000, null],
  [null, null],
  [1_006_000, 'implausible'],
])('rates the end reading %s after 100,000 as %s', (odoEnd, expected) => {
  expect(findTripDistanceProblem({ odoStart: 100_000, odoEnd })).toBe(expected);
});
