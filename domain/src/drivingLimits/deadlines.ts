import { MINUTE_MS } from '../common';
import type { RuleStates } from './evaluateRules';
import {
  DAILY_WORK_BREAKS,
  MAX_CONTINUOUS_DRIVING_MS,
  MAX_CONTINUOUS_WORK_MS,
  MAX_DAILY_DRIVING_MS,
  MAX_EXTENDED_DAILY_DRIVING_MS,
  MAX_FORTNIGHT_DRIVING_MS,
  MAX_WEEKLY_DRIVING_MS,
  MAX_WEEKLY_WORK_MS,
  MIN_WORK_BREAK_MS,
  REDUCED_DAILY_REST_MS,
  REDUCED_WEEKLY_REST_MS,
  REGULAR_DAILY_REST_MS,
  REGULAR_WEEKLY_REST_MS,
} from './legalLimits';
import { getWeekStartMs, WEEK_MS } from './weeks';

/** The time that a truck needs to find parking before a deadline. */
export const PARKING_MARGIN_MS = 30 * MINUTE_MS;

export type DeadlineReason =
  | 'break'
  | 'workBreak'
  | 'dailyDriving'
  | 'extendedDriving'
  | 'dailyRest'
  | 'shortDailyRest'
  | 'weeklyDriving'
  | 'fortnightDriving'
  | 'weeklyWork'
  | 'weeklyRest';

/** These deadlines are fixed times, so a break does not postpone them. */
export const FIXED_TIME_REASONS: DeadlineReason[] = [
  'dailyRest',
  'shortDailyRest',
  'weeklyRest',
];

export interface Deadline {
  reason: DeadlineReason;
  /** When uninterrupted driving reaches the limit. The current time once it is reached. */
  dueAtMs: number;
  /** The length of the break or rest that must follow. */
  restMs: number;
}

/**
 * Returns the first deadline; of simultaneous ones, that with the longest rest.
 * When a longer rest would fall due during its break or daily rest, that becomes the reason.
 */
export function findFirstDeadline(rules: RuleStates): Deadline {
  const deadlines = listDeadlines(rules);
  let first = deadlines.reduce((a, b) => (compareUrgency(a, b) <= 0 ? a : b));
  for (const deadline of deadlines) {
    if (
      FIXED_TIME_REASONS.includes(deadline.reason) &&
      deadline.dueAtMs <= first.dueAtMs + first.restMs &&
      first.restMs < Math.min(deadline.restMs, REDUCED_WEEKLY_REST_MS)
    ) {
      first = { ...deadline, dueAtMs: first.dueAtMs };
    }
  }
  return first;
}

/** Returns each rule's deadline for a driver who drives from now on. */
export function listDeadlines(rules: RuleStates): Deadline[] {
  const { breaks, timeline, weeklyRest } = rules;
  const deadlines: Deadline[] = [
    {
      reason: 'break',
      dueAtMs: timeline.nowMs + MAX_CONTINUOUS_DRIVING_MS - breaks.drivingMs,
      restMs: breaks.nextBreakMs,
    },
    getWorkBreakDeadline(rules),
    getDailyDrivingDeadline(rules),
    getDailyRestDeadline(rules),
    ...listWeeklyLimitDeadlines(rules),
    {
      reason: 'weeklyRest',
      dueAtMs: weeklyRest.nextDueAtMs,
      restMs: REGULAR_WEEKLY_REST_MS,
    },
  ];
  return deadlines.map(deadline => ({
    ...deadline,
    dueAtMs: Math.max(deadline.dueAtMs, timeline.nowMs),
  }));
}

function compareUrgency(a: Deadline, b: Deadline): number {
  return a.dueAtMs - b.dueAtMs || b.restMs - a.restMs;
}

/** The break is long enough for the day's total too, although 15 minutes reset the counter. */
function getWorkBreakDeadline({ timeline, work }: RuleStates): Deadline {
  const remainingMs = Math.max(
    0,
    MAX_CONTINUOUS_WORK_MS - work.continuousWorkMs,
  );
  const dailyBreakMs =
    DAILY_WORK_BREAKS.find(
      ({ aboveWorkMs }) => work.dailyWorkMs + remainingMs >= aboveWorkMs,
    )?.breakMs ?? 0;
  return {
    reason: 'workBreak',
    dueAtMs: timeline.nowMs + remainingMs,
    restMs: Math.max(MIN_WORK_BREAK_MS, dailyBreakMs - work.takenBreakMs),
  };
}

/** The tenth hour is never advised, but is followed once the driver has started it legally. */
function getDailyDrivingDeadline(rules: RuleStates): Deadline {
  const { canExtend, drivingMs } = rules.dailyDriving;
  const isExtended = canExtend && drivingMs > MAX_DAILY_DRIVING_MS;
  const limitMs = isExtended
    ? MAX_EXTENDED_DAILY_DRIVING_MS
    : MAX_DAILY_DRIVING_MS;
  return {
    reason: isExtended ? 'extendedDriving' : 'dailyDriving',
    dueAtMs: rules.timeline.nowMs + limitMs - drivingMs,
    restMs: getAdvisedDailyRestMs(rules),
  };
}

/** The deadline of a 9-hour rest applies once that of an 11-hour rest has passed. */
function getDailyRestDeadline(rules: RuleStates): Deadline {
  const { shortRestDueAtMs } = rules.dailyRest;
  const dueAtMs = rules.dailyRest.dueAtMs ?? Infinity;
  if (shortRestDueAtMs !== null && rules.timeline.nowMs > dueAtMs) {
    return {
      reason: 'shortDailyRest',
      dueAtMs: shortRestDueAtMs,
      restMs: REDUCED_DAILY_REST_MS,
    };
  }
  return { reason: 'dailyRest', dueAtMs, restMs: getAdvisedDailyRestMs(rules) };
}

function getAdvisedDailyRestMs({
  dailyRest,
  multiManning,
}: RuleStates): number {
  return multiManning || dailyRest.hasFirstPart
    ? REDUCED_DAILY_REST_MS
    : REGULAR_DAILY_REST_MS;
}

/** The weekly counters restart on Monday 00:00, so only a limit reached before then is a deadline. */
function listWeeklyLimitDeadlines({
  timeline: { nowMs },
  weeklyDriving,
  work,
}: RuleStates): Deadline[] {
  const weekEndMs = getWeekStartMs(nowMs) + WEEK_MS;
  const allowances: [DeadlineReason, number][] = [
    ['weeklyDriving', MAX_WEEKLY_DRIVING_MS - weeklyDriving.drivingMs],
    [
      'fortnightDriving',
      MAX_FORTNIGHT_DRIVING_MS - weeklyDriving.fortnightDrivingMs,
    ],
    ['weeklyWork', MAX_WEEKLY_WORK_MS - work.weeklyWorkMs],
  ];
  return allowances
    .map(([reason, remainingMs]) => {
      const dueAtMs = nowMs + Math.max(0, remainingMs);
      return { reason, dueAtMs, restMs: weekEndMs - dueAtMs };
    })
    .filter(({ dueAtMs }) => dueAtMs < weekEndMs);
}
