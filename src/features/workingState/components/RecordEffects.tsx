import {
  findOverriddenPeriods,
  getTouchedDays,
  sumStateTotals,
  TOTAL_FIELDS,
  WORKING_STATES,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { RowGroup } from '../../../shared/components/Card';
import { Disc } from '../../../shared/components/Disc';
import { Row } from '../../../shared/components/Row';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { STATE_ICONS, STATE_TONES } from '../../../shared/theme/workingStates';
import { useCollectionView } from '../../../store/hooks/useCollection';
import { useCompanyTimeZone } from '../../../store/hooks/useProfile';
import { useStores } from '../../../store/hooks/useStores';
import { formatSpanTimes } from '../formatSpan';
import { useStatePeriods } from '../hooks/useStatePeriods';

/** What saving a manual record would override, and what it would do to trip sheets. */
export function RecordEffects(record: {
  start: string;
  end: string;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const overriddenPeriods = findOverriddenPeriods(useStatePeriods(), record);
  const totals = sumStateTotals(overriddenPeriods);
  const overriddenStates = WORKING_STATES.filter(
    state => totals[TOTAL_FIELDS[state]] > 0,
  );
  const { firstDay, lastDay } = getTouchedDays(record, useCompanyTimeZone());
  const sheetStatuses = useCollectionView(useStores().workingTime.tripSheets)
    .data.filter(({ day }) => day >= firstDay && day <= lastDay)
    .map(sheet => sheet.status);
  return (
    <>
      {overriddenStates.length > 0 && (
        <>
          <SectionLabel text={t('workingState.record.replaces')} />
          <RowGroup>
            {overriddenStates.map(state => (
              <Row
                key={state}
                leading={
                  <Disc icon={STATE_ICONS[state]} tone={STATE_TONES[state]} />
                }
                title={t(`workingState.states.${state}`)}
                detail={overriddenPeriods
                  .filter(period => period.activity === state)
                  .map(period => formatSpanTimes(formatter, period))
                  .join(', ')}
                maxLineCount={2}
                trailing={
                  <AppText variant="heading" isTabular>
                    {formatter.formatHours(totals[TOTAL_FIELDS[state]])}
                  </AppText>
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      {sheetStatuses.includes('sent') && (
        <Banner
          tone="warning"
          icon="send-clock"
          text={t('workingState.record.sentSheet')}
        />
      )}
      {sheetStatuses.includes('accepted') && (
        <Banner
          tone="warning"
          icon="lock-outline"
          text={t('workingState.record.acceptedSheet')}
        />
      )}
    </>
  );
}
