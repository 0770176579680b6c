import { getDurationMs, isDrivingPeriod, sumDurationsMs } from '../workingTime';
import { MAX_DAILY_DRIVING_MS, MAX_EXTENSION_COUNT } from './legalLimits';
import type { DailyPeriod, Timeline } from './timeline';
import { getWeekStartMs } from './weeks';

export interface DailyDrivingState {
  drivingMs: number;
  /** This week's daily periods above 9 hours, the current one included. */
  extensionCount: number;
  /** Whether the current daily period may run to 10 hours. */
  canExtend: boolean;
}

/** Arts. 4(k) and 6(1): 9 hours between daily rests, or 10 twice a week. */
export function evaluateDailyDriving({
  dailyPeriods,
  currentDailyPeriod,
  nowMs,
}: Timeline): DailyDrivingState {
  const weekStartMs = getWeekStartMs(nowMs);
  // A period that spans Monday 00:00 belongs to the week in which it passed 9 hours.
  const extendedPeriods = dailyPeriods.filter(
    dailyPeriod => findExtensionStartMs(dailyPeriod) >= weekStartMs,
  );
  const earlierCount = extendedPeriods.filter(
    dailyPeriod => dailyPeriod !== currentDailyPeriod,
  ).length;
  return {
    drivingMs: sumDurationsMs(
      currentDailyPeriod?.periods.filter(isDrivingPeriod) ?? [],
    ),
    extensionCount: extendedPeriods.length,
    canExtend: earlierCount < MAX_EXTENSION_COUNT,
  };
}

/** Returns when the driving passed 9 hours, or -Infinity if it did not. */
function findExtensionStartMs({ periods }: DailyPeriod): number {
  let remainingMs = MAX_DAILY_DRIVING_MS;
  for (const period of periods.filter(isDrivingPeriod)) {
    if (getDurationMs(period) > remainingMs) {
      return period.startMs + remainingMs;
    }
    remainingMs -= getDurationMs(period);
  }
  return -Infinity;
}
