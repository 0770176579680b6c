import { buildFuelRecord } from '../../../test/builders/fuel';
import { calculateConsumption, groupFuelRecordsByMonth } from './months';

const JANUARY = {
  startAt: '2026-12-31T23:00:00.000Z',
  endAt: '2027-01-31T23:00:00.000Z',
};

function buildRefuel(day, odometer, litres, fullTank = true) {
  return buildFuelRecord({
    at: `${day}T09:00:00.000Z`,
    odometer,
    litres,
    fullTank,
  });
}

it("cuts months at midnight in the company's time zone", () => {
  const december = buildFuelRecord({ at: '2026-12-31T22:59:00.000Z' });
  const january = buildFuelRecord({ at: '2026-12-31T23:00:00.000Z' });

  expect(
    groupFuelRecordsByMonth([december, january], 'Europe/Prague'),
  ).toMatchObject([
    { ...JANUARY, records: [january] },
    { records: [december] },
  ]);
});

describe('calculateConsumption', () => {
  it('counts the partial refuels between two full tanks', () => {
    const records = [
      buildRefuel('2027-01-02', 100_000, '900'),
      buildRefuel('2027-01-04', 101_000, '200', false),
      buildRefuel('2027-01-06', 102_000, '400'),
    ];

    expect(calculateConsumption(records, JANUARY)).toBe(30);
  });

  it('starts at the last full tank before the month', () => {
    const records = [
      buildRefuel('2026-12-20', 99_000, '900'),
      buildRefuel('2026-12-30', 100_000, '900'),
      buildRefuel('2027-01-02', 101_000, '280'),
    ];

    expect(calculateConsumption(records, JANUARY)).toBe(28);
  });

  it("ignores the refuels after the month's last full tank", () => {
    const records = [
      buildRefuel('2027-01-02', 100_000, '900'),
      buildRefuel('2027-01-04', 101_000, '280'),
      buildRefuel('2027-01-30', 102_000, '100', false),
      buildRefuel('2027-02-02', 103_000, '900'),
    ];

    expect(calculateConsumption(records, JANUARY)).toBe(28);
  });

  it('is unknown for a month without a full tank', () => {
    const records = [
      buildRefuel('2026-12-20', 99_000, '300'),
      buildRefuel('2026-12-30', 100_000, '300'),
      buildRefuel('2027-01-04', 101_000, '200', false),
    ];

    expect(calculateConsumption(records, JANUARY)).toBeNull();
  });

  it('is unknown when the odometer did not advance', () => {
    const records = [
      buildRefuel('2027-01-02', 100_000, '300'),
      buildRefuel('2027-01-04', 100_000, '20'),
    ];

    expect(calculateConsumption(records, JANUARY)).toBeNull();
  });
});
