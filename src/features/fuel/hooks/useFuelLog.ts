import { getFuelWindowStart } from '@kilopost/domain';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useNow } from '../../../store/hooks/useNow';
import {
  useCompanyTimeZone,
  useProfile,
} from '../../../store/hooks/useProfile';
import { useStores } from '../../../store/hooks/useStores';
import { buildLogEntries, type LogEntry } from '../buildLogEntries';
import { useFuelRecords, useUnsentFuelWrites } from './useFuelRecords';

/** Returns the entries of the log. `isLoaded` is whether the cached window has ever been fetched. */
export function useFuelLog(isLoaded: boolean): LogEntry[] {
  const { history } = useStores().fuel;
  const timeZone = useCompanyTimeZone();
  const vehicleId = useProfile()?.vehicle?.id;
  const records = useFuelRecords(vehicleId);
  const writes = useUnsentFuelWrites();
  const { startAt, status } = useStore(history.store);
  const windowStart = getFuelWindowStart(useNow(), timeZone);

  // The older pages continue one vehicle's window, and receive no live updates.
  useEffect(
    () => () => history.resetPages(),
    [history, vehicleId, windowStart],
  );

  const historyStartMs =
    status === 'complete' ? -Infinity : Date.parse(startAt ?? windowStart);
  const loadedFromMs = isLoaded ? historyStartMs : Infinity;
  return useMemo(
    () => buildLogEntries({ records, writes, timeZone, loadedFromMs }),
    [loadedFromMs, records, timeZone, writes],
  );
}
