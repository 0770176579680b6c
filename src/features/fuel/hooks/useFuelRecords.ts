import { compareFuelRecords, type FuelRecord } from '@kilopost/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { FuelWrite } from '../../../store/fuel/fuelWrites';
import { useCollectionView } from '../../../store/hooks/useCollection';
import { useProfile } from '../../../store/hooks/useProfile';
import { useStores } from '../../../store/hooks/useStores';
import type { FileSource } from '../../files/hooks/useFileUri';

/** Returns a vehicle's loaded records, newest first, with queued writes and without rejected ones. */
export function useFuelRecords(vehicleId: string | undefined): FuelRecord[] {
  const { history, records } = useStores().fuel;
  const recentRecords = useCollectionView(records).data;
  const olderRecords = useStore(history.store, state => state.records);
  return useMemo(() => {
    const recordsById = new Map(
      [...olderRecords, ...recentRecords].map(record => [record.id, record]),
    );
    return Array.from(recordsById.values())
      .filter(record => record.vehicleId === vehicleId)
      .sort((a, b) => compareFuelRecords(b, a));
  }, [olderRecords, recentRecords, vehicleId]);
}

/** Returns the queued, failed and rejected fuel writes, oldest first. */
export function useUnsentFuelWrites(): FuelWrite[] {
  const { fuel, sync } = useStores();
  return useStore(
    sync.outbox.store,
    useShallow(({ items }) => fuel.selectWrites(items)),
  );
}

export interface FuelRecordVersion {
  record: FuelRecord;
  receipt: FileSource | null;
  /** Undefined once the backend has this version. */
  write: FuelWrite | undefined;
}

/** Returns the newest version of a record, even a rejected one. */
export function useFuelRecord(
  recordId: string | undefined,
): FuelRecordVersion | undefined {
  const records = useFuelRecords(useProfile()?.vehicle?.id);
  const write = useUnsentFuelWrites()
    .filter(({ payload }) => payload.record.id === recordId)
    .at(-1);
  const record =
    write?.payload.record ?? records.find(({ id }) => id === recordId);
  if (!record) {
    return undefined;
  }
  const uploadedReceipt = record.receiptKey
    ? { storageKey: record.receiptKey }
    : null;
  return { record, receipt: write?.file ?? uploadedReceipt, write };
}
