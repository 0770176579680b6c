import { getDurationMs, type TimeSpan } from '../workingTime';
import {
  COMPENSATION_WEEK_COUNT,
  REDUCED_DAILY_REST_MS,
  REGULAR_WEEKLY_REST_MS,
} from './legalLimits';
import { getWeekStartMs, WEEK_MS } from './weeks';

/** The shortfall of a reduced weekly rest. */
export interface Compensation {
  owedMs: number;
  dueAtMs: number;
}

/**
 * Art. 8(6b) and 8(7): a shortfall is repaid in one block, attached to another
 * rest, before the end of the third following week.
 */
export function findOwedCompensations(
  endedRests: TimeSpan[],
  weeklyRests: Set<TimeSpan>,
): Compensation[] {
  let compensations: Compensation[] = [];
  for (const rest of endedRests) {
    const baseMs = weeklyRests.has(rest)
      ? REGULAR_WEEKLY_REST_MS
      : REDUCED_DAILY_REST_MS;
    const surplusMs = getDurationMs(rest) - baseMs;
    if (surplusMs < 0) {
      const weekEndMs = getWeekStartMs(rest.startMs) + WEEK_MS;
      compensations.push({
        owedMs: -surplusMs,
        dueAtMs: weekEndMs + COMPENSATION_WEEK_COUNT * WEEK_MS,
      });
    } else {
      compensations = removeRepaidCompensations(compensations, surplusMs);
    }
  }
  return compensations;
}

function removeRepaidCompensations(
  compensations: Compensation[],
  surplusMs: number,
): Compensation[] {
  const unpaid: Compensation[] = [];
  let availableMs = surplusMs;
  for (const compensation of compensations) {
    if (compensation.owedMs <= availableMs) {
      availableMs -= compensation.owedMs;
    } else {
      unpaid.push(compensation);
    }
  }
  return unpaid;
}
