import {
  calculateDriverStatus,
  calculateDrivingLimits,
} from '@kilopost/domain';
import { buildActivities, buildTaps, type Step } from './workingTime';

export const MONDAY = '2027-01-04T06:00:00.000Z';
export const HOUR_MIN = 60;

/** 9 hours of driving in 9 h 45 min. */
export const FULL_DRIVING_SHIFT: Step[] = [
  ['driving', 270],
  ['rest', 45],
  ['driving', 270],
];
/** 24 hours with 9 hours of driving. */
export const FULL_DRIVING_DAY: Step[] = [...FULL_DRIVING_SHIFT, ['rest', 855]];
/** 24 hours with 13 hours of other work. */
export const FULL_WORK_DAY: Step[] = [
  ['other_work', 13 * HOUR_MIN],
  ['rest', 11 * HOUR_MIN],
];
/** 24 hours without work, and with a regular daily rest. */
export const STANDBY_DAY: Step[] = [
  ['availability', 13 * HOUR_MIN],
  ['rest', 11 * HOUR_MIN],
];
/** 72 hours that use up the reduced daily rests. */
export const THREE_REDUCED_RESTS = repeatSteps(3, [
  ['availability', 15 * HOUR_MIN],
  ['rest', 9 * HOUR_MIN],
]);

export function repeatSteps(count: number, steps: Step[]): Step[] {
  return Array.from({ length: count }, () => steps).flat();
}

/** Returns the status at the end of `steps`, which start on `MONDAY`. The last one is still running. */
export function buildDriverStatus(steps: Step[], { isCrew = false } = {}) {
  const { now } = buildActivities(MONDAY, steps);
  return calculateDriverStatus({
    entries: buildTaps(now, steps),
    tachoActivities: [],
    now,
    crewSince: isCrew ? MONDAY : null,
  });
}

export function calculateLimitsAfter(
  steps: Step[],
  multiManning = false,
  start = MONDAY,
) {
  return calculateDrivingLimits({
    ...buildActivities(start, steps),
    multiManning,
  });
}
