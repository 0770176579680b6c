import fc from 'fast-check';
import { findInfringements } from '../../../test/support/findInfringements';
import { DAY_MS, MINUTE_MS } from '../common';
import { isDrivingPeriod, joinPeriods, sumDurationsMs } from '../workingTime';
import { findFirstDeadline } from './deadlines';
import { evaluateRules } from './evaluateRules';
import { MAX_FORTNIGHT_DRIVING_MS } from './legalLimits';
import { calculateRestProgress } from './restProgress';
import { buildTimeline } from './timeline';

const FIRST_MONDAY_MS = Date.parse('2027-01-04T00:00:00Z');
const SIMULATED_DURATION_MS = 21 * DAY_MS;

function buildStepArbitrary(activity, maxDurationMin, weight) {
  return {
    arbitrary: fc.tuple(
      fc.constant(activity),
      fc.integer({ min: 10, max: maxDurationMin }),
    ),
    weight,
  };
}

const planArbitrary = fc.array(
  fc.oneof(
    buildStepArbitrary('driving', 600, 12),
    buildStepArbitrary('other_work', 300, 4),
    buildStepArbitrary('availability', 300, 3),
    buildStepArbitrary('rest', 50, 4),
    buildStepArbitrary('rest', 700, 2),
    buildStepArbitrary('rest', 3000, 1),
  ),
  { minLength: 5, maxLength: 40 },
);

/** Repeats `plan` for three weeks, stopping at each deadline and leaving at each earliest departure. */
function simulateDriver(plan, startMs, { overrunMs = 0 } = {}) {
  let periods = [];
  let nowMs = startMs;

  const getRules = () => evaluateRules(buildTimeline(periods, nowMs), false);

  function recordActivityUntil(activity, endMs) {
    if (endMs > nowMs) {
      periods = joinPeriods([...periods, { activity, startMs: nowMs, endMs }]);
      nowMs = endMs;
    }
  }

  // A plan's leading rest would otherwise be part of the weekly rest that precedes the data.
  recordActivityUntil('other_work', startMs + MINUTE_MS);
  for (let index = 0; nowMs < startMs + SIMULATED_DURATION_MS; index += 1) {
    const [activity, durationMin] = plan[index % plan.length];
    const plannedEndMs = nowMs + durationMin * MINUTE_MS;
    const stopMs =
      activity === 'rest'
        ? plannedEndMs
        : findFirstDeadline(getRules()).dueAtMs + overrunMs;
    recordActivityUntil(activity, Math.min(plannedEndMs, stopMs));
    if (nowMs === stopMs) {
      recordActivityUntil(
        'rest',
        calculateRestProgress(getRules()).departureAtMs ?? nowMs + MINUTE_MS,
      );
    }
  }
  return periods;
}

it('keeps a driver who follows it for three weeks within every limit', () => {
  fc.assert(
    fc.property(
      planArbitrary,
      fc.nat(7 * 24 * 60 - 1),
      (plan, startOffsetMin) => {
        const periods = simulateDriver(
          plan,
          FIRST_MONDAY_MS + startOffsetMin * MINUTE_MS,
        );
        expect(findInfringements(periods, FIRST_MONDAY_MS)).toEqual([]);
      },
    ),
    { seed: 561, numRuns: 100 },
  );
});

it('lets a driver use all 90 hours of a fortnight', () => {
  const periods = simulateDriver([['driving', 600]], FIRST_MONDAY_MS).filter(
    ({ endMs }) => endMs <= FIRST_MONDAY_MS + 14 * DAY_MS,
  );
  expect(sumDurationsMs(periods.filter(isDrivingPeriod))).toBe(
    MAX_FORTNIGHT_DRIVING_MS,
  );
});

it('leaves no slack: one minute past a deadline is an infringement', () => {
  const periods = simulateDriver([['driving', 600]], FIRST_MONDAY_MS, {
    overrunMs: MINUTE_MS,
  });
  expect(findInfringements(periods, FIRST_MONDAY_MS)).toEqual(
    expect.arrayContaining([
      'continuous driving',
      'daily driving',
      'weekly driving',
    ]),
  );
});
