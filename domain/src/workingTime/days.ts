import moment from 'moment-timezone';
import { DAY_MS } from '../common';
import type { TimeSpan } from './periods';

const DAY_FORMAT = 'YYYY-MM-DD';

/** The whole UTC days before today that a device keeps of each log. */
export const LOG_HISTORY_DAY_COUNT = 28;

/** Returns the YYYY-MM-DD day that contains `time` in `timeZone`. */
export function getDayAt(time: string | number, timeZone: string): string {
  return moment.tz(time, resolveTimeZone(timeZone)).format(DAY_FORMAT);
}

export function shiftDay(day: string, dayCount: number): string {
  return moment.utc(day).add(dayCount, 'days').format(DAY_FORMAT);
}

/** Returns the time at which the clocks of `timeZone` show `hour`:00 on `day`. Hour 24 is the day's end. */
export function getHourStartMs(
  day: string,
  hour: number,
  timeZone: string,
): number {
  const wallClock = moment.utc(day).add(hour, 'hours').toArray();
  return moment.tz(wallClock, resolveTimeZone(timeZone)).valueOf();
}

/** The span has 23 or 25 hours on the day of a clock change. */
export function getDaySpan(day: string, timeZone: string): TimeSpan {
  return {
    startMs: getHourStartMs(day, 0, timeZone),
    endMs: getHourStartMs(day, 24, timeZone),
  };
}

/** Returns the first and the last day that the non-empty interval `[start, end)` touches. */
export function getTouchedDays(
  { start, end }: { start: string; end: string },
  timeZone: string,
): { firstDay: string; lastDay: string } {
  return {
    firstDay: getDayAt(start, timeZone),
    lastDay: getDayAt(Date.parse(end) - 1, timeZone),
  };
}

/** Returns the UTC midnight `dayCount` days before the one that precedes `now`. */
export function getPastMidnightMs(now: string, dayCount: number): number {
  return (Math.floor(Date.parse(now) / DAY_MS) - dayCount) * DAY_MS;
}

/** Whether the device's logs cover all of `span`. */
export function isInLogHistory({ startMs }: TimeSpan, now: string): boolean {
  return startMs >= getPastMidnightMs(now, LOG_HISTORY_DAY_COUNT);
}

/** PostgreSQL and the device can know zones that the bundled database lacks. */
function resolveTimeZone(timeZone: string): string {
  return moment.tz.zone(timeZone) ? timeZone : 'UTC';
}
