import {
  getDayAt,
  getDaySpan,
  getTripDistanceKm,
  toIsoString,
  type RecordedPeriod,
  type TripSheet,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { DiscardGuard } from '../../../shared/components/DiscardGuard';
import {
  LoadPlaceholder,
  StaleDataBanner,
  type LoadStatus,
} from '../../../shared/components/LoadState';
import { Screen } from '../../../shared/components/Screen';
import { SplitLayout } from '../../../shared/components/SplitLayout';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useIsWideWindow } from '../../../shared/hooks/useIsWideWindow';
import { joinParts } from '../../../shared/utils/joinParts';
import { ActivityChart } from '../../workingState/components/ActivityChart';
import { StateTotalsRow } from '../../workingState/components/StateTotalsRow';
import { useOdometerForm } from '../hooks/useOdometerForm';
import { useSheetStatus } from '../hooks/useSheetStatus';
import { AcceptedSheetFacts } from './AcceptedSheetFacts';
import { OdometerFields } from './OdometerFields';
import { SheetActions } from './SheetActions';
import { SheetTimeline } from './SheetTimeline';
import { UndeliveredSheetBanner } from './UndeliveredSheetBanner';

interface SheetDetailProps {
  sheet: TripSheet;
  lastKnownOdometer: number | null;
  /** The day's periods, or null while they are unavailable. */
  periods: RecordedPeriod[] | null;
  logStatus: LoadStatus;
  now: string;
  timeZone: string;
}

export function SheetDetail({
  sheet,
  lastKnownOdometer,
  periods,
  logStatus,
  now,
  timeZone,
}: SheetDetailProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter(timeZone);
  const isWide = useIsWideWindow();
  const { day } = sheet;
  const dayName = formatter.formatDay(
    toIsoString(getDaySpan(day, timeZone).startMs),
  );
  const status = useSheetStatus(sheet, getDayAt(now, timeZone));
  const isDraft = sheet.status === 'draft';
  const isAccepted = sheet.status === 'accepted';
  const isStartPrefilled =
    isDraft && sheet.odoStart === null && lastKnownOdometer !== null;
  const form = useOdometerForm({
    odoStart: isStartPrefilled ? lastKnownOdometer : sheet.odoStart,
    odoEnd: sheet.odoEnd,
  });
  const { dirtyFields } = form.formState;
  const hasChanges =
    !isAccepted && Boolean(dirtyFields.odoStart || dirtyFields.odoEnd);
  const distance = getTripDistanceKm(sheet);

  return (
    <Screen
      title={dayName}
      subtitle={joinParts([
        status.text,
        distance !== null && t('tripSheets.distance', { distance }),
      ])}
      isFullWidth={isWide}
      footer={
        (isDraft || hasChanges) && (
          <SheetActions
            day={day}
            dayName={dayName}
            form={form}
            canSaveDraft={isDraft && (hasChanges || isStartPrefilled)}
          />
        )
      }
    >
      {periods && <StaleDataBanner status={logStatus} />}
      {(status.state === 'failed' || status.state === 'rejected') && (
        <UndeliveredSheetBanner day={day} />
      )}
      <SplitLayout
        primary={
          <>
            <Card>
              <StateTotalsRow totals={sheet} />
              {periods && (
                <ActivityChart
                  periods={periods}
                  day={day}
                  timeZone={timeZone}
                  nowMs={Date.parse(now)}
                />
              )}
            </Card>
            {isAccepted ? (
              <AcceptedSheetFacts sheet={sheet} />
            ) : (
              <OdometerFields
                form={form}
                isStartPrefilled={isStartPrefilled && !dirtyFields.odoStart}
              />
            )}
          </>
        }
        secondary={
          periods ? (
            <SheetTimeline
              periods={periods}
              day={day}
              now={now}
              timeZone={timeZone}
            />
          ) : (
            <LoadPlaceholder status={logStatus} cardCount={2} />
          )
        }
      />
      <DiscardGuard hasChanges={hasChanges} />
    </Screen>
  );
}
