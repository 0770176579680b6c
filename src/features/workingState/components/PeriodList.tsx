import type { RecordedPeriod } from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { RowGroup } from '../../../shared/components/Card';
import { Disc } from '../../../shared/components/Disc';
import { Row } from '../../../shared/components/Row';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { STATE_ICONS, STATE_TONES } from '../../../shared/theme/workingStates';
import { joinParts } from '../../../shared/utils/joinParts';
import { formatSpanDuration, formatSpanTimes } from '../formatSpan';

/** The list sits in a scroll view and is not virtualised, so a long day is shown in pages. */
const PAGE_SIZE = 20;

interface PeriodListProps {
  periods: RecordedPeriod[];
  /** Defaults to the device's. */
  timeZone?: string;
  emptyTitle: string;
  emptyText: string;
}

export function PeriodList({
  periods,
  timeZone,
  emptyTitle,
  emptyText,
}: PeriodListProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter(timeZone);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      <RowGroup>
        {periods.length === 0 && (
          <Row
            leading={
              <Disc icon="timeline-clock-outline" tone="textSecondary" />
            }
            title={emptyTitle}
            detail={emptyText}
          />
        )}
        {periods.slice(0, rowCount).map(period => (
          <Row
            key={period.startMs}
            leading={
              <Disc
                icon={STATE_ICONS[period.activity]}
                tone={STATE_TONES[period.activity]}
              />
            }
            title={t(`workingState.states.${period.activity}`)}
            detail={joinParts([
              formatSpanTimes(formatter, period),
              period.source === 'manual' && t('workingState.manual'),
              period.note,
            ])}
            trailing={
              <AppText variant="heading" isTabular>
                {formatSpanDuration(formatter, period)}
              </AppText>
            }
          />
        ))}
      </RowGroup>
      {periods.length > rowCount && (
        <Button
          variant="neutral"
          icon="chevron-down"
          label={t('workingState.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
