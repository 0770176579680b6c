import { ceilToMinutes, MINUTE_MS, toIsoString } from '@kilopost/domain';
import type { Formatter } from '../../i18n/Formatter';

/** Rounds `timeMs` up, so that a driver who leaves at the displayed minute is not seconds short. */
export function formatEarliestTime(
  formatter: Formatter,
  timeMs: number,
  now: string,
): string {
  return formatter.formatShortTime(
    toIsoString(ceilToMinutes(timeMs) * MINUTE_MS),
    now,
  );
}
