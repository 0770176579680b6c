import { getDurationMs, type Period } from '../workingTime';
import {
  CREW_DAILY_REST_WINDOW_MS,
  DAILY_REST_WINDOW_MS,
  FIRST_REST_PART_MS,
  MAX_REDUCED_REST_COUNT,
  REDUCED_DAILY_REST_MS,
  REDUCED_WEEKLY_REST_MS,
  REGULAR_DAILY_REST_MS,
} from './legalLimits';
import type { DailyPeriod, Timeline } from './timeline';

export interface DailyRestState {
  /** Reduced daily rests since the last weekly rest. */
  reducedRestCount: number;
  /** The current daily period holds the 3-hour part of a split rest. */
  hasFirstPart: boolean;
  /** The latest start of an 11-hour rest, or of a crew's 9-hour rest. Null once a running rest reaches 9 hours. */
  dueAtMs: number | null;
  /** The latest start of a 9-hour rest, for a lone driver who may take one. */
  shortRestDueAtMs: number | null;
}

/** Arts. 4(g) and 8(2) to 8(5). */
export function evaluateDailyRest(
  timeline: Timeline,
  multiManning: boolean,
): DailyRestState {
  const windowMs = multiManning
    ? CREW_DAILY_REST_WINDOW_MS
    : DAILY_REST_WINDOW_MS;
  const reducedRestCount = countReducedRests(timeline, windowMs);
  const { currentDailyPeriod } = timeline;
  if (!currentDailyPeriod) {
    return {
      reducedRestCount,
      hasFirstPart: false,
      dueAtMs: null,
      shortRestDueAtMs: null,
    };
  }
  const hasFirstPart = hasFirstRestPart(currentDailyPeriod);
  const windowEndMs = currentDailyPeriod.startMs + windowMs;
  const latestStartMs = windowEndMs - REDUCED_DAILY_REST_MS;
  if (multiManning) {
    return {
      reducedRestCount,
      hasFirstPart,
      dueAtMs: latestStartMs,
      shortRestDueAtMs: null,
    };
  }
  const canTakeShortRest =
    reducedRestCount < MAX_REDUCED_REST_COUNT || hasFirstPart;
  return {
    reducedRestCount,
    hasFirstPart,
    dueAtMs: windowEndMs - REGULAR_DAILY_REST_MS,
    shortRestDueAtMs: canTakeShortRest ? latestStartMs : null,
  };
}

function countReducedRests(
  { dailyPeriods, nowMs }: Timeline,
  windowMs: number,
): number {
  let reducedRestCount = 0;
  for (const dailyPeriod of dailyPeriods) {
    const rest = dailyPeriod.closingRest;
    if (!rest) {
      continue;
    }
    const hasEnded = rest.endMs < nowMs;
    if (getDurationMs(rest) >= REDUCED_WEEKLY_REST_MS) {
      reducedRestCount = 0;
    } else if (hasEnded && !isRegularRest(rest, dailyPeriod, windowMs)) {
      reducedRestCount += 1;
    }
  }
  return reducedRestCount;
}

/** Only the part of a rest inside the window counts (Art. 8(2)). */
function isRegularRest(
  rest: Period,
  dailyPeriod: DailyPeriod,
  windowMs: number,
): boolean {
  const countedMs =
    Math.min(rest.endMs, dailyPeriod.startMs + windowMs) - rest.startMs;
  const requiredMs = hasFirstRestPart(dailyPeriod)
    ? REDUCED_DAILY_REST_MS
    : REGULAR_DAILY_REST_MS;
  return countedMs >= requiredMs;
}

function hasFirstRestPart({ periods }: DailyPeriod): boolean {
  return periods.some(
    period =>
      period.activity === 'rest' && getDurationMs(period) >= FIRST_REST_PART_MS,
  );
}
