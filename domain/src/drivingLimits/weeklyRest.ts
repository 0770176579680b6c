import { MINUTE_MS } from '../common';
import { getDurationMs, type TimeSpan } from '../workingTime';
import {
  MAX_WEEKLY_REST_INTERVAL_MS,
  REDUCED_WEEKLY_REST_MS,
  REGULAR_WEEKLY_REST_MS,
} from './legalLimits';
import { findOwedCompensations, type Compensation } from './restCompensation';
import type { Timeline } from './timeline';
import { getWeekStartMs, WEEK_MS } from './weeks';

export interface WeeklyRestState {
  /** The latest start of the next weekly rest. Null once a running rest reaches 24 hours. */
  dueAtMs: number | null;
  /** `dueAtMs` for a driver who ends any running rest now. */
  nextDueAtMs: number;
  /** The minimum length of the running or next weekly rest: 45 hours after a reduced one. */
  requiredMs: number;
  /** Oldest first. */
  compensations: Compensation[];
}

/** Arts. 4(h) and 8(6) to 8(9). A regular weekly rest is assumed before the data. */
export function evaluateWeeklyRest({
  dailyPeriods,
  nowMs,
}: Timeline): WeeklyRestState {
  const assumedRestEndMs = dailyPeriods[0]?.startMs ?? nowMs;
  const rests = dailyPeriods.flatMap(({ closingRest }) => closingRest ?? []);
  const weeklyRests = selectWeeklyRests(rests, assumedRestEndMs);
  const lastEndMs = weeklyRests.at(-1)?.endMs ?? assumedRestEndMs;
  const previousRest = weeklyRests.filter(rest => rest.endMs < nowMs).at(-1);
  const wasReduced =
    previousRest && getDurationMs(previousRest) < REGULAR_WEEKLY_REST_MS;
  const dueAtMs = Math.min(
    lastEndMs + MAX_WEEKLY_REST_INTERVAL_MS,
    getLastMinuteMs(findUncoveredWeekStartMs(weeklyRests, assumedRestEndMs)),
    findRegularRestDueAtMs(weeklyRests, assumedRestEndMs, nowMs),
  );
  return {
    dueAtMs: lastEndMs < nowMs ? dueAtMs : null,
    nextDueAtMs: dueAtMs,
    requiredMs: wasReduced ? REGULAR_WEEKLY_REST_MS : REDUCED_WEEKLY_REST_MS,
    compensations: findOwedCompensations(
      rests.filter(rest => rest.endMs < nowMs),
      new Set(weeklyRests),
    ),
  };
}

/** A rest counts for a week only if it starts before that week ends. */
function getLastMinuteMs(weekStartMs: number): number {
  return weekStartMs + WEEK_MS - MINUTE_MS;
}

/**
 * Art. 8(6): one of any two consecutive weeks needs a regular rest. Returns Infinity
 * once both are over, because two reduced rests in a row can be legal abroad.
 */
function findRegularRestDueAtMs(
  weeklyRests: TimeSpan[],
  assumedRestEndMs: number,
  nowMs: number,
): number {
  const lastRegularIndex = weeklyRests
    .map(rest => getDurationMs(rest) >= REGULAR_WEEKLY_REST_MS)
    .lastIndexOf(true);
  const firstWeekStartMs = findUncoveredWeekStartMs(
    weeklyRests.slice(0, lastRegularIndex + 1),
    assumedRestEndMs,
  );
  const dueAtMs = getLastMinuteMs(firstWeekStartMs + WEEK_MS);
  return dueAtMs >= nowMs ? dueAtMs : Infinity;
}

/**
 * Returns the rests that serve as weekly rests. A rest of 24 to 45 hours is just
 * a long daily rest when the next weekly rest started in time without it.
 */
function selectWeeklyRests(
  rests: TimeSpan[],
  assumedRestEndMs: number,
): TimeSpan[] {
  const candidates = rests.filter(
    rest => getDurationMs(rest) >= REDUCED_WEEKLY_REST_MS,
  );
  const weeklyRests: TimeSpan[] = [];
  candidates.forEach((rest, index) => {
    const previousEndMs = weeklyRests.at(-1)?.endMs ?? assumedRestEndMs;
    const nextStartMs = candidates[index + 1]?.startMs ?? Infinity;
    if (
      getDurationMs(rest) >= REGULAR_WEEKLY_REST_MS ||
      nextStartMs - previousEndMs > MAX_WEEKLY_REST_INTERVAL_MS
    ) {
      weeklyRests.push(rest);
    }
  });
  return weeklyRests;
}

/**
 * Returns the start of the next week that needs a rest. A rest that straddles
 * two weeks counts in one (Art. 8(9)), unless it is as long as two rests back to back.
 */
function findUncoveredWeekStartMs(
  weeklyRests: TimeSpan[],
  assumedRestEndMs: number,
): number {
  let coveredWeekStartMs = getWeekStartMs(assumedRestEndMs - 1);
  for (const rest of weeklyRests) {
    const lastWeekStartMs = getWeekStartMs(rest.endMs - 1);
    const neededWeekStartMs = Math.max(
      coveredWeekStartMs + WEEK_MS,
      getWeekStartMs(rest.startMs),
    );
    const isDoubleRest =
      getDurationMs(rest) >= REGULAR_WEEKLY_REST_MS + REDUCED_WEEKLY_REST_MS;
    coveredWeekStartMs = isDoubleRest
      ? lastWeekStartMs
      : Math.min(neededWeekStartMs, lastWeekStartMs);
  }
  return coveredWeekStartMs + WEEK_MS;
}
