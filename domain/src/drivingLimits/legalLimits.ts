import { HOUR_MS, MINUTE_MS } from '../common';

// Articles are those of Regulation (EC) 561/2006 as amended by (EU) 2020/1054,
// unless another act is named. Reaching a limit exactly is legal.

/** Art. 7 */
export const MAX_CONTINUOUS_DRIVING_MS = 4.5 * HOUR_MS;
export const FULL_BREAK_MS = 45 * MINUTE_MS;
export const FIRST_BREAK_PART_MS = 15 * MINUTE_MS;
export const SECOND_BREAK_PART_MS = 30 * MINUTE_MS;

/** Art. 6(1) */
export const MAX_DAILY_DRIVING_MS = 9 * HOUR_MS;
export const MAX_EXTENDED_DAILY_DRIVING_MS = 10 * HOUR_MS;
export const MAX_EXTENSION_COUNT = 2;

/** Art. 6(2) and 6(3) */
export const MAX_WEEKLY_DRIVING_MS = 56 * HOUR_MS;
export const MAX_FORTNIGHT_DRIVING_MS = 90 * HOUR_MS;

/** Arts. 4(g) and 8(4) */
export const REGULAR_DAILY_REST_MS = 11 * HOUR_MS;
export const REDUCED_DAILY_REST_MS = 9 * HOUR_MS;
export const FIRST_REST_PART_MS = 3 * HOUR_MS;
export const MAX_REDUCED_REST_COUNT = 3;

/** Art. 8(2) and 8(5) */
export const DAILY_REST_WINDOW_MS = 24 * HOUR_MS;
export const CREW_DAILY_REST_WINDOW_MS = 30 * HOUR_MS;

/** Art. 4(o): the second driver is optional for the first hour. */
export const MAX_CREW_JOIN_DELAY_MS = HOUR_MS;

/** Arts. 4(h), 8(6) and 8(6b) */
export const REGULAR_WEEKLY_REST_MS = 45 * HOUR_MS;
export const REDUCED_WEEKLY_REST_MS = 24 * HOUR_MS;
export const MAX_WEEKLY_REST_INTERVAL_MS = 144 * HOUR_MS;
export const COMPENSATION_WEEK_COUNT = 3;

/** Directive 2002/15/EC, Arts. 4 and 5 */
export const MAX_CONTINUOUS_WORK_MS = 6 * HOUR_MS;
export const MIN_WORK_BREAK_MS = 15 * MINUTE_MS;
export const MAX_WEEKLY_WORK_MS = 60 * HOUR_MS;
export const DAILY_WORK_BREAKS = [
  { aboveWorkMs: 9 * HOUR_MS, breakMs: 45 * MINUTE_MS },
  { aboveWorkMs: 6 * HOUR_MS, breakMs: 30 * MINUTE_MS },
];
