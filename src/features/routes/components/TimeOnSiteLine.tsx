import { getTimeOnSiteMin, type Stop } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../store/hooks/useNow';
import { AdviceLine } from '../../../shared/components/AdviceLine';

/** Runs from Arrived, and stands still once the stop is done or skipped. */
export function TimeOnSiteLine({
  stop,
  isCompact,
}: {
  stop: Stop;
  isCompact?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const minuteCount = getTimeOnSiteMin(stop, useNow());
  if (minuteCount === null) {
    return null;
  }
  return (
    <AdviceLine
      icon="timer-outline"
      tone="accent"
      text={t('advice.onSite.timer', {
        duration: formatter.formatDuration(minuteCount),
      })}
      isCompact={isCompact}
    />
  );
}
