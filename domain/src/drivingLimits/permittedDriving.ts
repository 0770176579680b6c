import type { RuleStates } from './evaluateRules';
import {
  MAX_CONTINUOUS_DRIVING_MS,
  MAX_CONTINUOUS_WORK_MS,
  MAX_DAILY_DRIVING_MS,
  MAX_FORTNIGHT_DRIVING_MS,
  MAX_WEEKLY_DRIVING_MS,
  MAX_WEEKLY_WORK_MS,
} from './legalLimits';

/** Returns how long the driver may drive from now without a stop, an extension or a reduced rest. */
export function getPermittedDrivingMs({
  timeline,
  breaks,
  dailyDriving,
  dailyRest,
  weeklyDriving,
  weeklyRest,
  work,
}: RuleStates): number {
  const allowancesMs = [
    MAX_CONTINUOUS_DRIVING_MS - breaks.drivingMs,
    MAX_DAILY_DRIVING_MS - dailyDriving.drivingMs,
    MAX_WEEKLY_DRIVING_MS - weeklyDriving.drivingMs,
    MAX_FORTNIGHT_DRIVING_MS - weeklyDriving.fortnightDrivingMs,
    MAX_CONTINUOUS_WORK_MS - work.continuousWorkMs,
    MAX_WEEKLY_WORK_MS - work.weeklyWorkMs,
    (dailyRest.dueAtMs ?? Infinity) - timeline.nowMs,
    (weeklyRest.dueAtMs ?? Infinity) - timeline.nowMs,
  ];
  return Math.max(0, Math.min(...allowancesMs));
}
