import {
  getDayAt,
  getDaySpan,
  getHourStartMs,
  isInLogHistory,
  toIsoString,
  type RecordedPeriod,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { AddRecordButton } from '../../workingState/components/AddRecordButton';
import { PeriodList } from '../../workingState/components/PeriodList';

/** Where the form for a record on a past day starts. */
const DEFAULT_RECORD_HOUR = 12;

interface SheetTimelineProps {
  periods: RecordedPeriod[];
  day: string;
  now: string;
  timeZone: string;
}

export function SheetTimeline({
  periods,
  day,
  now,
  timeZone,
}: SheetTimelineProps): ReactElement {
  const { t } = useTranslation();
  const daySpan = getDaySpan(day, timeZone);
  const isOtherZone =
    getDaySpan(day, useFormatter().timeZone).startMs !== daySpan.startMs;
  const pastDayPrefill = {
    start: toIsoString(getHourStartMs(day, DEFAULT_RECORD_HOUR, timeZone)),
    end: toIsoString(getHourStartMs(day, DEFAULT_RECORD_HOUR + 1, timeZone)),
  };
  return (
    <>
      <SectionLabel
        text={t('tripSheets.timeline.title')}
        detail={isOtherZone ? t('tripSheets.timeline.companyTime') : undefined}
      />
      <PeriodList
        periods={periods}
        timeZone={timeZone}
        emptyTitle={t('tripSheets.timeline.emptyTitle')}
        emptyText={t('tripSheets.timeline.emptyText')}
      />
      {isInLogHistory(daySpan, now) && (
        <AddRecordButton
          prefill={day < getDayAt(now, timeZone) ? pastDayPrefill : undefined}
        />
      )}
    </>
  );
}
