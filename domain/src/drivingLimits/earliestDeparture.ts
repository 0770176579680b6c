import {
  findFirstDeadline,
  listDeadlines,
  PARKING_MARGIN_MS,
  type Deadline,
} from './deadlines';
import type { RuleStates } from './evaluateRules';
import { REDUCED_DAILY_REST_MS, REGULAR_DAILY_REST_MS } from './legalLimits';

/** A rest in progress, as the rules stood at its start and as they stand now. */
export interface RunningRest {
  startRules: RuleStates;
  rules: RuleStates;
  /** Precedes the rest when a crew member's availability led into it. */
  breakStartMs: number;
  /** When the break resets continuous driving. */
  breakEndMs: number;
}

/**
 * Returns the first time from `fromMs` at which the driver may drive. A limit
 * that is less than `PARKING_MARGIN_MS` away counts as reached.
 */
export function findEarliestDepartureMs(
  rest: RunningRest,
  fromMs: number,
): number {
  const { startRules, rules } = rest;
  const startMs = startRules.timeline.nowMs;
  const restEndsMs = [
    findFirstDeadline(startRules),
    ...listDeadlines(startRules),
  ]
    .filter(({ dueAtMs }) => isImminent(dueAtMs, startMs))
    .map(deadline => getRequiredRestEndMs(rest, deadline));
  let departureMs = Math.max(fromMs, ...restEndsMs);

  // From 9 hours the rest ends the daily period, so it must be a legal daily rest.
  const { dueAtMs, shortRestDueAtMs } = rules.dailyRest;
  if (
    departureMs - startMs >= REDUCED_DAILY_REST_MS ||
    isImminent(shortRestDueAtMs ?? dueAtMs, departureMs)
  ) {
    departureMs = Math.max(
      departureMs,
      startMs + getShortestDailyRestMs(startRules),
    );
  }
  const { weeklyRest } = startRules;
  return isImminent(weeklyRest.dueAtMs, departureMs)
    ? Math.max(departureMs, startMs + weeklyRest.requiredMs)
    : departureMs;
}

/** Returns 9 hours, or 11 for a lone driver without a reduction or a first part. */
export function getShortestDailyRestMs({
  dailyRest,
  multiManning,
}: RuleStates): number {
  const needsRegularRest =
    !multiManning &&
    dailyRest.dueAtMs !== null &&
    dailyRest.shortRestDueAtMs === null;
  return needsRegularRest ? REGULAR_DAILY_REST_MS : REDUCED_DAILY_REST_MS;
}

function isImminent(dueAtMs: number | null, timeMs: number): boolean {
  return dueAtMs !== null && dueAtMs - timeMs < PARKING_MARGIN_MS;
}

function getRequiredRestEndMs(
  { startRules, breakStartMs, breakEndMs }: RunningRest,
  { reason, dueAtMs, restMs }: Deadline,
): number {
  const startMs = startRules.timeline.nowMs;
  switch (reason) {
    case 'break':
      return breakEndMs;
    case 'workBreak':
      return breakStartMs + restMs;
    case 'dailyDriving':
    case 'extendedDriving':
    case 'dailyRest':
    case 'shortDailyRest':
      return startMs + getShortestDailyRestMs(startRules);
    case 'weeklyDriving':
    case 'fortnightDriving':
    case 'weeklyWork':
      return dueAtMs + restMs;
    case 'weeklyRest':
      return startMs + startRules.weeklyRest.requiredMs;
  }
}
