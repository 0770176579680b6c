import {
  getDurationMs,
  isDrivingPeriod,
  joinPeriods,
  type Period,
} from '../workingTime';
import {
  FIRST_BREAK_PART_MS,
  FULL_BREAK_MS,
  SECOND_BREAK_PART_MS,
} from './legalLimits';
import type { Timeline } from './timeline';

export interface BreakState {
  /** Driving since the last completed break. */
  drivingMs: number;
  /** The end of the last completed break, or -Infinity. */
  resetAtMs: number;
  /** The length that a new break needs: 45 minutes, or 30 after a first part. */
  nextBreakMs: number;
  /** The break in progress, and the length at which it resets `drivingMs`. */
  runningBreak: { startMs: number; requiredMs: number } | null;
}

/** Arts. 4(d), 4(q) and 7: 45 minutes, or 15 and then 30, after 4.5 hours of driving. */
export function evaluateBreaks(
  { periods, nowMs }: Timeline,
  multiManning: boolean,
): BreakState {
  const state: BreakState = {
    drivingMs: 0,
    resetAtMs: -Infinity,
    nextBreakMs: FULL_BREAK_MS,
    runningBreak: null,
  };
  for (const period of markBreaksAsRest(periods, multiManning)) {
    const durationMs = getDurationMs(period);
    if (isDrivingPeriod(period)) {
      state.drivingMs += durationMs;
    }
    if (period.activity !== 'rest') {
      continue;
    }
    if (period.endMs === nowMs) {
      state.runningBreak = {
        startMs: period.startMs,
        requiredMs: state.nextBreakMs,
      };
    }
    if (durationMs >= state.nextBreakMs) {
      state.drivingMs = 0;
      state.resetAtMs = period.endMs;
      state.nextBreakMs = FULL_BREAK_MS;
    } else if (durationMs >= FIRST_BREAK_PART_MS && state.drivingMs > 0) {
      state.nextBreakMs = SECOND_BREAK_PART_MS;
    }
  }
  return state;
}

/**
 * Makes each unbroken stretch of break time one rest period. Availability is
 * break time only in a crew (Art. 7, last paragraph).
 */
export function markBreaksAsRest(
  periods: Period[],
  multiManning: boolean,
): Period[] {
  if (!multiManning) {
    return periods;
  }
  return joinPeriods(
    periods.map(period =>
      period.activity === 'availability'
        ? { ...period, activity: 'rest' }
        : period,
    ),
  );
}
