import { clipPeriods, isDrivingPeriod, sumDurationsMs } from '../workingTime';
import type { Timeline } from './timeline';
import { getWeekStartMs, WEEK_MS } from './weeks';

export interface WeeklyDrivingState {
  drivingMs: number;
  /** This week and the previous one. */
  fortnightDrivingMs: number;
}

/** Arts. 4(i), 6(2) and 6(3): 56 hours in a fixed week, 90 in two consecutive ones. */
export function evaluateWeeklyDriving({
  periods,
  nowMs,
}: Timeline): WeeklyDrivingState {
  const drivingPeriods = periods.filter(isDrivingPeriod);
  const weekStartMs = getWeekStartMs(nowMs);

  function sumDrivingSince(startMs: number): number {
    return sumDurationsMs(
      clipPeriods(drivingPeriods, { startMs, endMs: nowMs }),
    );
  }

  return {
    drivingMs: sumDrivingSince(weekStartMs),
    fortnightDrivingMs: sumDrivingSince(weekStartMs - WEEK_MS),
  };
}
