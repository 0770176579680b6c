import {
  clipPeriods,
  findGaps,
  getDurationMs,
  joinPeriods,
  type Period,
  type TimeSpan,
} from '../workingTime';
import { REDUCED_DAILY_REST_MS } from './legalLimits';

/** The time between two rests of at least 9 hours (Art. 4(k)). */
export interface DailyPeriod {
  startMs: number;
  periods: Period[];
  /** Null until a rest reaches 9 hours. */
  closingRest: Period | null;
}

/** What every rule reads. */
export interface Timeline {
  nowMs: number;
  /** Sorted and contiguous. They end at `nowMs`, or earlier when the data does. */
  periods: Period[];
  /** The unrecorded spans, which `periods` counts as rest. */
  gaps: TimeSpan[];
  dailyPeriods: DailyPeriod[];
  /** Null without data, and while a running rest has reached 9 hours. */
  currentDailyPeriod: DailyPeriod | null;
}

/** `recordedPeriods` must be sorted and disjoint. */
export function buildTimeline(
  recordedPeriods: Period[],
  nowMs: number,
): Timeline {
  const startedPeriods = recordedPeriods.filter(
    ({ startMs }) => startMs <= nowMs,
  );
  const gaps = findGaps(startedPeriods);
  const contiguousPeriods = startedPeriods
    .concat(gaps.map(gap => ({ activity: 'rest', ...gap })))
    .sort((a, b) => a.startMs - b.startMs);
  const periods = clipPeriods(joinPeriods(contiguousPeriods), {
    startMs: -Infinity,
    endMs: nowMs,
  });
  const dailyPeriods = splitIntoDailyPeriods(periods, nowMs);
  const currentDailyPeriod =
    dailyPeriods.find(({ closingRest }) => !closingRest) ?? null;
  return { nowMs, periods, gaps, dailyPeriods, currentDailyPeriod };
}

function splitIntoDailyPeriods(
  periods: Period[],
  nowMs: number,
): DailyPeriod[] {
  const [firstPeriod] = periods;
  if (!firstPeriod) {
    return [];
  }
  // A leading rest continues the weekly rest that is assumed before the data.
  const hasLeadingRest = firstPeriod.activity === 'rest';
  let dailyPeriod = createDailyPeriod(
    hasLeadingRest ? firstPeriod.endMs : firstPeriod.startMs,
  );
  const dailyPeriods = [dailyPeriod];
  for (const period of periods.slice(hasLeadingRest ? 1 : 0)) {
    if (
      period.activity === 'rest' &&
      getDurationMs(period) >= REDUCED_DAILY_REST_MS
    ) {
      dailyPeriod.closingRest = period;
      dailyPeriod = createDailyPeriod(period.endMs);
      dailyPeriods.push(dailyPeriod);
    } else {
      dailyPeriod.periods.push(period);
    }
  }
  return dailyPeriods.filter(({ startMs }) => startMs < nowMs);
}

function createDailyPeriod(startMs: number): DailyPeriod {
  return { startMs, periods: [], closingRest: null };
}
