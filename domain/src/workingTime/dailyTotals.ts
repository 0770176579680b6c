import { MINUTE_MS } from '../common';
import { getDayAt, getHourStartMs } from './days';
import {
  clipPeriods,
  floorToMinutes,
  sumDurationsMs,
  type Period,
} from './periods';
import { resolveStateEntries } from './recordedPeriods';
import { WORKING_STATES, type StateEntry, type WorkingState } from './schemas';

export const TOTAL_FIELDS = {
  driving: 'drivingMin',
  other_work: 'workMin',
  availability: 'availMin',
  rest: 'restMin',
} as const;

export type StateTotals = Record<(typeof TOTAL_FIELDS)[WorkingState], number>;

export interface DailyTotals extends StateTotals {
  day: string;
}

export interface DailyTotalsInput {
  entries: StateEntry[];
  now: string;
  timeZone: string;
}

/** Returns the minutes up to `now` of each day that has recorded time, oldest first. */
export function calculateDailyTotals({
  entries,
  now,
  timeZone,
}: DailyTotalsInput): DailyTotals[] {
  const periods = clipPeriods(resolveStateEntries(entries), {
    startMs: -Infinity,
    endMs: Date.parse(now),
  });
  return Array.from(
    groupPeriodsByDay(periods, timeZone),
    ([day, dayPeriods]) => ({ day, ...sumStateTotals(dayPeriods) }),
  );
}

/** Rounds by largest remainder, so that the four totals add up to the covered time. */
export function sumStateTotals(periods: Period[]): StateTotals {
  const totals = { drivingMin: 0, workMin: 0, availMin: 0, restMin: 0 };
  let unassignedMin = Math.round(sumDurationsMs(periods) / MINUTE_MS);
  const remainders = WORKING_STATES.map(state => {
    const field = TOTAL_FIELDS[state];
    const totalMs = sumDurationsMs(
      periods.filter(period => period.activity === state),
    );
    totals[field] = floorToMinutes(totalMs);
    unassignedMin -= totals[field];
    return { field, remainderMs: totalMs % MINUTE_MS };
  });
  remainders.sort((a, b) => b.remainderMs - a.remainderMs);
  for (const { field } of remainders.slice(0, unassignedMin)) {
    totals[field] += 1;
  }
  return totals;
}

/** Splits sorted, closed periods at midnight. */
function groupPeriodsByDay(
  periods: Period[],
  timeZone: string,
): Map<string, Period[]> {
  const periodsByDay = new Map<string, Period[]>();
  let dayPeriods: Period[] = [];
  let dayEndMs = -Infinity;
  for (const period of periods) {
    let { startMs } = period;
    while (startMs < period.endMs) {
      if (startMs >= dayEndMs) {
        const day = getDayAt(startMs, timeZone);
        dayEndMs = getHourStartMs(day, 24, timeZone);
        dayPeriods = [];
        periodsByDay.set(day, dayPeriods);
      }
      const endMs = Math.min(period.endMs, dayEndMs);
      dayPeriods.push({ activity: period.activity, startMs, endMs });
      startMs = endMs;
    }
  }
  return periodsByDay;
}
