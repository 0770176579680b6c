import type { Stop } from '@kilopost/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Formatter } from '../../../i18n/Formatter';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { joinParts } from '../../../shared/utils/joinParts';
import { useNow } from '../../../store/hooks/useNow';
import { useStopFormatter } from './useStopFormatter';

/** Each text is null when the stop has nothing to say there. */
interface StopTexts {
  /** "Unload" */
  kindText: string | null;
  /** "11:30–13:00", in the stop's time zone, and labelled when the device's differs. */
  windowText: string | null;
  /** "Arrived 11:34" */
  statusText: string | null;
}

export function useStopTexts(stop: Stop): StopTexts {
  const { t } = useTranslation();
  const now = useNow();
  const deviceFormatter = useFormatter();
  const { formatter, isOtherZone } = useStopFormatter(
    stop,
    stop.windowFrom ?? stop.windowTo ?? now,
  );
  const window = formatWindow(stop, now, formatter, t);
  return {
    kindText: stop.kind === 'other' ? null : t(`stops.kinds.${stop.kind}`),
    windowText:
      window && isOtherZone ? t('stops.window.localTime', { window }) : window,
    statusText: formatStatus(stop, now, deviceFormatter, t),
  };
}

function formatWindow(
  { windowFrom, windowTo }: Stop,
  now: string,
  formatter: Formatter,
  t: TFunction,
): string | null {
  if (windowFrom && windowTo) {
    return `${formatter.formatShortTime(windowFrom, now)}–${formatter.formatShortTime(windowTo, windowFrom)}`;
  }
  if (windowFrom) {
    return t('stops.window.from', {
      time: formatter.formatShortTime(windowFrom, now),
    });
  }
  return (
    windowTo &&
    t('stops.window.until', { time: formatter.formatShortTime(windowTo, now) })
  );
}

function formatStatus(
  stop: Stop,
  now: string,
  formatter: Formatter,
  t: TFunction,
): string | null {
  if (stop.status === 'pending') {
    return null;
  }
  const time = {
    arrived: stop.arrivedAt,
    done: stop.doneAt,
    skipped: stop.skippedAt,
  }[stop.status];
  return joinParts(
    [
      t(`stops.statuses.${stop.status}`),
      time && formatter.formatShortTime(time, now),
    ],
    ' ',
  );
}
