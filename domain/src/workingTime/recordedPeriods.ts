import {
  compareStrictness,
  findPeriodAt,
  flattenPeriods,
  isWorkPeriod,
  joinPeriods,
  type Period,
} from './periods';
import type { StateEntry, TachoActivity } from './schemas';

/** `extrapolated` is the last tachograph activity, continued past the end of the data. */
type PeriodSource = 'tachograph' | 'manual' | 'tapped' | 'extrapolated';

export interface RecordedPeriod extends Period {
  source: PeriodSource;
  note: string | null;
}

/** The lower rank wins. Within one rank, the stricter activity does. */
const SOURCE_RANKS: Record<PeriodSource, number> = {
  tachograph: 0,
  manual: 1,
  tapped: 2,
  extrapolated: 2,
};

/**
 * Returns one driver's log as sorted, disjoint periods. A manual record
 * overrides taps, and a later manual record overrides an earlier one.
 */
export function resolveStateEntries(entries: StateEntry[]): RecordedPeriod[] {
  const periods = entries.map(entry => {
    const startMs = Date.parse(entry.start);
    return {
      activity: entry.state,
      startMs,
      endMs: entry.end
        ? Date.parse(entry.end)
        : findNextTapMs(entries, startMs + 1),
      source: entry.manual ? ('manual' as const) : ('tapped' as const),
      note: entry.note,
      createdAtMs: entry.manual
        ? Date.parse(entry.createdAt ?? entry.start)
        : 0,
    };
  });
  return joinPeriods(
    flattenPeriods(
      periods,
      (a, b) =>
        compareSources(a, b) ||
        b.createdAtMs - a.createdAtMs ||
        compareStrictness(a, b),
    ),
    (a, b) =>
      a.activity === b.activity && a.source === b.source && a.note === b.note,
  );
}

/** Returns tachograph rows as sorted, disjoint periods. */
export function resolveTachoActivities(
  tachoActivities: TachoActivity[],
): RecordedPeriod[] {
  const periods = tachoActivities.map(
    ({ activity, start, end }): RecordedPeriod => ({
      activity,
      startMs: Date.parse(start),
      endMs: Date.parse(end),
      source: 'tachograph',
      note: null,
    }),
  );
  return joinPeriods(flattenPeriods(periods, compareStrictness));
}

/** Returns the one timeline that the limits use: tachograph over manual over tapped. */
export function mergeActivitySources(
  entries: StateEntry[],
  tachoPeriods: RecordedPeriod[],
): RecordedPeriod[] {
  const statePeriods = resolveStateEntries(entries);
  const periods = [...tachoPeriods, ...statePeriods];
  const lastPeriod = tachoPeriods.at(-1);
  // Rest and availability continue only alongside a logged state, so that late data earns no break.
  if (
    lastPeriod &&
    (isWorkPeriod(lastPeriod) ||
      findPeriodAt(statePeriods, lastPeriod.endMs)?.source === 'tapped')
  ) {
    periods.push({
      ...lastPeriod,
      startMs: lastPeriod.endMs,
      endMs: findNextTapMs(entries, lastPeriod.endMs),
      source: 'extrapolated',
    });
  }
  return flattenPeriods(
    periods,
    (a, b) => compareSources(a, b) || compareStrictness(a, b),
  );
}

function compareSources(a: RecordedPeriod, b: RecordedPeriod): number {
  return SOURCE_RANKS[a.source] - SOURCE_RANKS[b.source];
}

/** Returns the time of the first tap at or after `fromMs`, or Infinity. */
function findNextTapMs(entries: StateEntry[], fromMs: number): number {
  return entries
    .filter(entry => !entry.manual)
    .map(entry => Date.parse(entry.start))
    .filter(startMs => startMs >= fromMs)
    .reduce((firstMs, startMs) => Math.min(firstMs, startMs), Infinity);
}
