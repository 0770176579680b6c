import {
  calculateLimitsAfter,
  FULL_WORK_DAY,
  HOUR_MIN,
  repeatSteps,
} from '../../../test/builders/shifts';

/** Monday 06:00 to Saturday 18:00. */
const SIX_SHIFTS = [
  ...repeatSteps(5, FULL_WORK_DAY),
  ['other_work', 12 * HOUR_MIN],
];

const REDUCED_WEEKEND = [
  ...SIX_SHIFTS,
  ['rest', 36 * HOUR_MIN],
  ['driving', 60],
];

it('is due 144 hours after the previous one ended', () => {
  expect(calculateLimitsAfter(REDUCED_WEEKEND).weeklyRestDueAt).toBe(
    '2027-01-17T06:00:00Z',
  );
});

it('has no deadline once a running rest reaches 24 hours', () => {
  expect(
    calculateLimitsAfter([...SIX_SHIFTS, ['rest', 24 * HOUR_MIN]])
      .weeklyRestDueAt,
  ).toBeNull();
});

it('is due by Sunday night when a straddling rest counted for the week before', () => {
  // Starts on Sunday 23:00, and rests from Saturday 23:00 to Tuesday 11:00.
  const steps = [
    ...repeatSteps(5, FULL_WORK_DAY),
    ['other_work', 24 * HOUR_MIN],
    ['rest', 60 * HOUR_MIN],
    ['driving', 60],
  ];
  expect(
    calculateLimitsAfter(steps, false, '2027-01-03T23:00:00Z').weeklyRestDueAt,
  ).toBe('2027-01-17T23:59:00Z');
});

it('is not postponed by a second reduced rest in a row', () => {
  // Reduced rests end on Sunday 10 and on Friday 15, so the week to Sunday 17 needs a regular one.
  const steps = [
    ...SIX_SHIFTS,
    ['rest', 24 * HOUR_MIN],
    ...repeatSteps(3, FULL_WORK_DAY),
    ['other_work', 13 * HOUR_MIN],
    ['rest', 24 * HOUR_MIN],
    ['driving', 60],
  ];
  expect(
    calculateLimitsAfter(steps, false, '2027-01-03T23:00:00Z').weeklyRestDueAt,
  ).toBe('2027-01-17T23:59:00Z');
});

it('must be regular after a reduced one', () => {
  expect(calculateLimitsAfter(REDUCED_WEEKEND).requiredWeeklyRestMin).toBe(
    45 * HOUR_MIN,
  );
});

it('owes the shortfall by the end of the third following week', () => {
  expect(calculateLimitsAfter(REDUCED_WEEKEND).restCompensations).toEqual([
    { owedMin: 9 * HOUR_MIN, dueAt: '2027-02-01T00:00:00Z' },
  ]);
});

it('accepts the shortfall attached to a 9-hour rest', () => {
  const steps = [...REDUCED_WEEKEND, ['rest', 18 * HOUR_MIN], ['driving', 60]];
  expect(calculateLimitsAfter(steps).restCompensations).toEqual([]);
});

it('does not accept the shortfall in parts', () => {
  const part = [
    ['rest', 14 * HOUR_MIN],
    ['driving', 60],
  ];
  expect(
    calculateLimitsAfter([...REDUCED_WEEKEND, ...part, ...part])
      .restCompensations,
  ).toHaveLength(1);
});

it('owes nothing for a day off between two timely weekly rests', () => {
  const steps = [
    ['driving', 240],
    ['rest', 30 * HOUR_MIN],
    ['driving', 240],
    ['rest', 45 * HOUR_MIN],
    ['driving', 60],
  ];
  expect(calculateLimitsAfter(steps).restCompensations).toEqual([]);
});
