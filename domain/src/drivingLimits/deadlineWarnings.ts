import { MINUTE_MS } from '../common';
import type { WorkingState } from '../workingTime';
import {
  listDeadlines,
  PARKING_MARGIN_MS,
  type DeadlineReason,
} from './deadlines';
import type { DriverStatus } from './driverStatus';
import type { RuleStates } from './evaluateRules';
import { WARNING_HYSTERESIS_MS, type DrivingWarningState } from './warnings';

/** With less time left, the warning at the limit itself is enough. */
const MIN_LIMIT_WARNING_LEAD_MS = 5 * MINUTE_MS;

/** The break has its own warning, 15 minutes ahead. */
export const WARNED_DEADLINE_REASONS = [
  'workBreak',
  'dailyDriving',
  'extendedDriving',
  'dailyRest',
  'shortDailyRest',
  'weeklyDriving',
  'fortnightDriving',
  'weeklyWork',
  'weeklyRest',
] as const satisfies DeadlineReason[];
export type WarnedDeadlineReason = (typeof WARNED_DEADLINE_REASONS)[number];

const DRIVING: WorkingState[] = ['driving'];
const WORK: WorkingState[] = ['driving', 'other_work'];
const DUTY: WorkingState[] = ['driving', 'other_work', 'availability'];

/** The activities during which each deadline approaches and is announced. */
const COUNTED_ACTIVITIES: Record<WarnedDeadlineReason, WorkingState[]> = {
  workBreak: WORK,
  dailyDriving: DRIVING,
  extendedDriving: DRIVING,
  dailyRest: DUTY,
  shortDailyRest: DUTY,
  weeklyDriving: DRIVING,
  fortnightDriving: DRIVING,
  weeklyWork: WORK,
  weeklyRest: DUTY,
};

/** Returns the time left until the deadline, or Infinity when `reason` sets none. */
export function getTimeUntilDeadlineMs(
  reason: DeadlineReason,
  rules: RuleStates,
): number {
  const deadline = listDeadlines(rules).find(
    candidate => candidate.reason === reason,
  );
  return (deadline?.dueAtMs ?? Infinity) - rules.timeline.nowMs;
}

/** Decides whether the warning 30 minutes ahead of a deadline is due, given when it was last announced. */
export function getDeadlineWarningState(
  reason: WarnedDeadlineReason,
  { rules, currentPeriod }: DriverStatus,
  announcedAtMs = -Infinity,
): DrivingWarningState {
  const { currentDailyPeriod, nowMs } = rules.timeline;
  const remainingMs = getTimeUntilDeadlineMs(reason, rules);
  if (
    announcedAtMs >= (currentDailyPeriod?.startMs ?? nowMs) &&
    remainingMs <= PARKING_MARGIN_MS + WARNING_HYSTERESIS_MS
  ) {
    return { status: 'announced' };
  }
  const hasLimitWarning =
    reason === 'dailyDriving' || reason === 'weeklyDriving';
  if (
    remainingMs === Infinity ||
    !COUNTED_ACTIVITIES[reason].includes(currentPeriod?.activity ?? 'rest') ||
    (hasLimitWarning && remainingMs < MIN_LIMIT_WARNING_LEAD_MS)
  ) {
    return { status: 'idle' };
  }
  return remainingMs <= PARKING_MARGIN_MS
    ? { status: 'due' }
    : { status: 'upcoming', dueAtMs: nowMs + remainingMs - PARKING_MARGIN_MS };
}
