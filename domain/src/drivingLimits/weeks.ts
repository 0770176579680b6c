import { DAY_MS } from '../common';

export const WEEK_MS = 7 * DAY_MS;
const FIRST_MONDAY_MS = Date.UTC(1970, 0, 5);

/** Art. 4(i) names no time zone for Monday 00:00. Tachographs use UTC. */
export function getWeekStartMs(timeMs: number): number {
  const weekIndex = Math.floor((timeMs - FIRST_MONDAY_MS) / WEEK_MS);
  return FIRST_MONDAY_MS + weekIndex * WEEK_MS;
}
