import {
  getDurationMs,
  MINUTE_MS,
  toIsoString,
  type TimeSpan,
} from '@kilopost/domain';
import type { Formatter } from '../../i18n/Formatter';

/** "08:50–09:20". An end at midnight reads 24:00. */
export function formatSpanTimes(
  formatter: Formatter,
  { startMs, endMs }: TimeSpan,
): string {
  const end = toIsoString(endMs);
  const isMidnight = formatter.toMoment(end).startOf('day').valueOf() === endMs;
  return `${formatter.formatTime(toIsoString(startMs))}–${isMidnight ? '24:00' : formatter.formatTime(end)}`;
}

/** "0:30" */
export function formatSpanDuration(
  formatter: Formatter,
  span: TimeSpan,
): string {
  return formatter.formatHours(Math.round(getDurationMs(span) / MINUTE_MS));
}
