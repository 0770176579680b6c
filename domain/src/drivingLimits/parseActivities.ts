import {
  compareStrictness,
  flattenPeriods,
  type Period,
  type WorkingState,
} from '../workingTime';

export interface Activity {
  activity: WorkingState;
  start: string;
  /** Null while open. */
  end: string | null;
}

/**
 * Returns sorted, disjoint periods up to `nowMs`. The stricter activity wins an
 * overlap, and an open activity ends where the next open one starts.
 */
export function parseActivities(
  activities: Activity[],
  nowMs: number,
): Period[] {
  const openStartsMs = activities
    .filter(({ end }) => !end)
    .map(({ start }) => Date.parse(start))
    .filter(Number.isFinite)
    .sort((a, b) => a - b);
  const periods = activities.map(({ activity, start, end }) => {
    const startMs = Date.parse(start);
    const endMs = end
      ? Date.parse(end)
      : openStartsMs.find(openStartMs => openStartMs > startMs);
    return { activity, startMs, endMs: Math.min(endMs ?? nowMs, nowMs) };
  });
  return flattenPeriods(periods, compareStrictness);
}
