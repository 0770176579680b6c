import type { Stop } from '../routes';
import { getSpanMinuteCount } from '../units';

/** Returns the minutes from Arrived to Done or Skip, or to `now` while there. Null when a time is unknown. */
export function getTimeOnSiteMin(stop: Stop, now: string): number | null {
  const to = {
    pending: null,
    arrived: now,
    done: stop.doneAt,
    skipped: stop.skippedAt,
  }[stop.status];
  return stop.arrivedAt && to
    ? Math.max(0, getSpanMinuteCount({ from: stop.arrivedAt, to }))
    : null;
}
