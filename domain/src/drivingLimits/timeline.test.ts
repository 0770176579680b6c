import fc from 'fast-check';
import {
  calculateLimitsAfter,
  HOUR_MIN,
  MONDAY,
} from '../../../test/builders/shifts';
import { buildActivities } from '../../../test/builders/workingTime';
import { WORKING_STATES } from '../workingTime';
import { calculateDrivingLimits } from './calculateDrivingLimits';

it('reports no data for an empty list', () => {
  expect(calculateLimitsAfter([])).toMatchObject({
    dataEndAt: null,
    dailyRestDueAt: null,
    weeklyRestDueAt: null,
  });
});

it('counts a gap between entries as rest and flags it', () => {
  expect(
    calculateLimitsAfter([
      ['driving', 200],
      ['gap', 45],
      ['driving', 10],
    ]),
  ).toMatchObject({
    continuousDrivingMin: 10,
    assumedRests: [
      { start: '2027-01-04T09:20:00Z', end: '2027-01-04T10:05:00Z' },
    ],
  });
});

it('earns no rest between the end of the data and now', () => {
  expect(
    calculateLimitsAfter([
      ['driving', 200],
      ['rest', 10],
      ['gap', 12 * HOUR_MIN],
    ]),
  ).toMatchObject({
    continuousDrivingMin: 200,
    dataEndAt: '2027-01-04T09:30:00Z',
  });
});

it('ends an open activity where the next open one starts', () => {
  const activities = [
    { activity: 'rest', start: '2027-01-04T07:00:00Z', end: null },
    { activity: 'driving', start: MONDAY, end: null },
  ];
  const limits = calculateDrivingLimits({
    activities,
    now: '2027-01-04T07:20:00Z',
    multiManning: false,
  });
  expect(limits.dailyDrivingMin).toBe(60);
});

it('drops reversed and unparseable activities', () => {
  const activities = [
    { activity: 'driving', start: '2027-01-04T07:00:00Z', end: MONDAY },
    { activity: 'driving', start: 'invalid', end: null },
    { activity: 'driving', start: MONDAY, end: 'invalid' },
  ];
  const limits = calculateDrivingLimits({
    activities,
    now: '2027-01-04T08:00:00Z',
    multiManning: false,
  });
  expect(limits.dataEndAt).toBeNull();
});

it('sums seconds before it floors to minutes', () => {
  const steps = Array(10)
    .fill([
      ['driving', 0.75],
      ['other_work', 1],
    ])
    .flat();
  expect(calculateLimitsAfter(steps).continuousDrivingMin).toBe(7);
});

it('flags a history that does not cover the previous week', () => {
  expect(calculateLimitsAfter([['driving', 60]]).hasShortHistory).toBe(true);
});

it('rejects an unparseable now', () => {
  expect(() =>
    calculateDrivingLimits({
      activities: [],
      now: 'soon',
      multiManning: false,
    }),
  ).toThrow('now must be an ISO time');
});

it('gives the same result for any order and repetition of the input', () => {
  const step = fc.tuple(
    fc.constantFrom(...WORKING_STATES, 'gap'),
    fc.integer({ min: 1, max: 700 }),
  );
  const log = fc
    .array(step, { minLength: 1, maxLength: 30 })
    .map(steps => buildActivities(MONDAY, steps));
  fc.assert(
    fc.property(log, log, fc.boolean(), (first, second, multiManning) => {
      const activities = [...first.activities, ...second.activities];
      const input = { activities, now: first.now, multiManning };
      const reordered = [...activities, ...first.activities].reverse();
      expect(
        calculateDrivingLimits({ ...input, activities: reordered }),
      ).toEqual(calculateDrivingLimits(input));
    }),
    { seed: 561 },
  );
});
