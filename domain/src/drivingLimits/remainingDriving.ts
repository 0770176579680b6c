import { ceilToMinutes, floorToMinutes } from '../workingTime';
import {
  FIXED_TIME_REASONS,
  listDeadlines,
  type DeadlineReason,
} from './deadlines';
import type { DriverStatus } from './driverStatus';
import type { RuleStates } from './evaluateRules';
import type { DrivingWarningKind } from './warnings';

const WEEKLY_LIMIT_REASONS: DeadlineReason[] = [
  'weeklyDriving',
  'fortnightDriving',
  'weeklyWork',
];

/** Minutes of driving until the next break, until the daily rest, and in this week. */
export type RemainingDriving = Record<DrivingWarningKind, number>;

/** Returns the driving allowances, reduced to what the working-time limits and the rest deadlines leave usable. */
export function calculateRemainingDriving({
  limits,
  rules,
}: DriverStatus): RemainingDriving {
  const untilRestMin = getTimeUntilDeadlineMin(FIXED_TIME_REASONS, rules);
  // A break that falls due before the rest takes some of that time.
  const usableMin = Math.max(
    Math.min(untilRestMin, limits.timeUntilBreakMin),
    untilRestMin - floorToMinutes(rules.breaks.nextBreakMs),
  );
  return {
    break: Math.min(limits.timeUntilBreakMin, limits.timeUntilWorkBreakMin),
    daily: Math.min(
      limits.dailyRemainingMin,
      usableMin,
      getTimeUntilDeadlineMin(WEEKLY_LIMIT_REASONS, rules),
    ),
    weekly: limits.weeklyRemainingMin,
  };
}

/** Returns Infinity when none of `reasons` sets a deadline. */
function getTimeUntilDeadlineMin(
  reasons: DeadlineReason[],
  rules: RuleStates,
): number {
  const dueTimesMs = listDeadlines(rules)
    .filter(({ reason }) => reasons.includes(reason))
    .map(({ dueAtMs }) => dueAtMs);
  return ceilToMinutes(Math.min(...dueTimesMs) - rules.timeline.nowMs);
}
