import { MINUTE_MS } from '../common';
import type { DriverStatus } from './driverStatus';
import type { RuleStates } from './evaluateRules';
import {
  MAX_CONTINUOUS_DRIVING_MS,
  MAX_DAILY_DRIVING_MS,
  MAX_WEEKLY_DRIVING_MS,
} from './legalLimits';
import { getWeekStartMs, WEEK_MS } from './weeks';

export const BREAK_WARNING_LEAD_MS = 15 * MINUTE_MS;
/** Tachograph data corrects taps by a few minutes, which must not repeat a warning. */
export const WARNING_HYSTERESIS_MS = 10 * MINUTE_MS;

export const DRIVING_WARNING_KINDS = ['break', 'daily', 'weekly'] as const;
export type DrivingWarningKind = (typeof DRIVING_WARNING_KINDS)[number];

/** How close to a limit its display turns amber. */
const NEAR_LIMIT_MIN: Record<DrivingWarningKind, number> = {
  break: 30,
  daily: 30,
  weekly: 120,
};

export type DrivingWarningState =
  | { status: 'idle' | 'due' | 'announced' }
  | { status: 'upcoming'; dueAtMs: number };

export type LimitLevel = 'normal' | 'near' | 'reached';

export function getLimitLevel(
  kind: DrivingWarningKind,
  remainingMin: number,
): LimitLevel {
  if (remainingMin <= 0) {
    return 'reached';
  }
  return remainingMin <= NEAR_LIMIT_MIN[kind] ? 'near' : 'normal';
}

/**
 * Decides whether a warning is due, given when it was last announced. A warning
 * waits while the driver rests, because late data must not wake them.
 */
export function getDrivingWarningState(
  kind: DrivingWarningKind,
  { rules, currentPeriod }: DriverStatus,
  announcedAtMs: number | undefined,
): DrivingWarningState {
  const { remainingMs, resetAtMs, nextResetAtMs } = getCounter(kind, rules);
  if (
    announcedAtMs !== undefined &&
    announcedAtMs >= resetAtMs &&
    remainingMs <= WARNING_HYSTERESIS_MS
  ) {
    return { status: 'announced' };
  }
  const activity = currentPeriod?.activity ?? 'rest';
  if (remainingMs <= 0) {
    return { status: activity === 'rest' ? 'idle' : 'due' };
  }
  const dueAtMs = rules.timeline.nowMs + remainingMs;
  return activity === 'driving' && dueAtMs < (nextResetAtMs ?? Infinity)
    ? { status: 'upcoming', dueAtMs }
    : { status: 'idle' };
}

/** Returns the driving time left until the warning, and when its counter was and will be reset. */
function getCounter(
  kind: DrivingWarningKind,
  { timeline, breaks, dailyDriving, weeklyDriving }: RuleStates,
): { remainingMs: number; resetAtMs: number; nextResetAtMs?: number } {
  switch (kind) {
    case 'break':
      return {
        remainingMs:
          MAX_CONTINUOUS_DRIVING_MS - BREAK_WARNING_LEAD_MS - breaks.drivingMs,
        resetAtMs: breaks.resetAtMs,
      };
    case 'daily':
      return {
        remainingMs: MAX_DAILY_DRIVING_MS - dailyDriving.drivingMs,
        resetAtMs: timeline.currentDailyPeriod?.startMs ?? timeline.nowMs,
      };
    case 'weekly':
      return {
        remainingMs: MAX_WEEKLY_DRIVING_MS - weeklyDriving.drivingMs,
        resetAtMs: getWeekStartMs(timeline.nowMs),
        nextResetAtMs: getWeekStartMs(timeline.nowMs) + WEEK_MS,
      };
  }
}
