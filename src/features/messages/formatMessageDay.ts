import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/Formatter';

const MAX_MONTH_COUNT_WITHOUT_YEAR = 6;

/** "Today", "Sat 9 Jan", or "Sat 9 Jan 2026" for a day that is long past. */
export function formatMessageDay(
  t: TFunction,
  formatter: Formatter,
  time: string,
  now: string,
): string {
  const localTime = formatter.toMoment(time);
  return Math.abs(localTime.diff(now, 'months')) < MAX_MONTH_COUNT_WITHOUT_YEAR
    ? formatter.formatRelativeDay(time, now)
    : localTime.format(t('messages.days.formatWithYear'));
}
