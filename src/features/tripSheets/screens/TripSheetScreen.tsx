import {
  clipPeriods,
  createEmptyTripSheet,
  findLastKnownOdometer,
  getDaySpan,
  getElapsedSpan,
  resolveStateEntries,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useCollectionView } from '../../../store/hooks/useCollection';
import { useNow } from '../../../store/hooks/useNow';
import { useCompanyTimeZone } from '../../../store/hooks/useProfile';
import { useStores } from '../../../store/hooks/useStores';
import { useLogSpan } from '../../workingState/hooks/useLogSpan';
import { SheetDetail } from '../components/SheetDetail';
import { useTripSheets } from '../hooks/useTripSheets';

/** Gathers one day's data. `SheetDetail` holds the form, so that typing recalculates none of it. */
export function TripSheetScreen({
  route,
}: ScreenProps<'TripSheet'>): ReactElement {
  const { day } = route.params;
  const { fuel, workingTime } = useStores();
  const refuels = useCollectionView(fuel.records).data;
  const now = useNow();
  const timeZone = useCompanyTimeZone();
  const sheets = useTripSheets(now, timeZone).data;
  const daySpan = getDaySpan(day, timeZone);
  const log = useLogSpan(workingTime.stateLog, daySpan, now);
  const periods = clipPeriods(
    resolveStateEntries(log.data),
    getElapsedSpan(daySpan, Date.parse(now)),
  );
  return (
    <SheetDetail
      sheet={
        sheets.find(sheet => sheet.day === day) ?? createEmptyTripSheet(day)
      }
      lastKnownOdometer={findLastKnownOdometer({
        day,
        sheets,
        refuels,
        timeZone,
      })}
      periods={log.isLoaded || periods.length > 0 ? periods : null}
      logStatus={log}
      now={now}
      timeZone={timeZone}
    />
  );
}
