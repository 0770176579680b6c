import {
  calculateConsumption,
  calculateFuelTotals,
  groupFuelRecordsByMonth,
  type FuelMonth,
  type FuelRecord,
  type FuelTotals,
} from '@kilopost/domain';
import type { FuelWrite } from '../../store/fuel/fuelWrites';
import { getDeliveryState, type DeliveryState } from '../outbox/deliveryStates';

export interface MonthEntry {
  type: 'month';
  key: string;
  startAt: string;
  /** Null while records of the month may be missing. */
  totals: FuelTotals | null;
  /** Litres per 100 km. */
  consumption: number | null;
}

interface RecordEntry {
  type: 'record';
  key: string;
  record: FuelRecord;
  deliveryState: DeliveryState;
  isFirst: boolean;
  isLast: boolean;
}

export type LogEntry = MonthEntry | RecordEntry;

interface LogSource {
  records: FuelRecord[];
  writes: FuelWrite[];
  timeZone: string;
  /** `records` has no gaps from this epoch time on. */
  loadedFromMs: number;
}

/** Lists the rejected records, which count in no total, and then each month followed by its records. */
export function buildLogEntries(source: LogSource): LogEntry[] {
  const { records, writes, timeZone } = source;
  const rejectedRecords = writes
    .filter(({ status }) => status === 'rejected')
    .map(({ payload }) => payload.record);
  const pendingStates = new Map(
    writes
      .filter(({ status }) => status !== 'rejected')
      .map(write => [write.payload.record.id, getDeliveryState(write)]),
  );
  return [
    ...buildRecordEntries('rejected', rejectedRecords, () => 'rejected'),
    ...groupFuelRecordsByMonth(records, timeZone).flatMap(month => [
      buildMonthEntry(month, source),
      ...buildRecordEntries(
        month.startAt,
        month.records,
        id => pendingStates.get(id) ?? 'sent',
      ),
    ]),
  ];
}

function buildMonthEntry(
  month: FuelMonth,
  { records, loadedFromMs }: LogSource,
): MonthEntry {
  const { startAt } = month;
  // Without the full tank before the month, the figure would change when an older page loads.
  const isConsumptionFinal =
    loadedFromMs === -Infinity ||
    records.some(
      ({ at, fullTank }) =>
        fullTank && at < startAt && Date.parse(at) >= loadedFromMs,
    );
  return {
    type: 'month',
    key: startAt,
    startAt,
    totals:
      Date.parse(startAt) >= loadedFromMs
        ? calculateFuelTotals(month.records)
        : null,
    consumption: isConsumptionFinal
      ? calculateConsumption(records, month)
      : null,
  };
}

function buildRecordEntries(
  groupKey: string,
  records: FuelRecord[],
  getState: (recordId: string) => DeliveryState,
): RecordEntry[] {
  return records.map((record, index) => ({
    type: 'record',
    key: `${groupKey}:${record.id}`,
    record,
    deliveryState: getState(record.id),
    isFirst: index === 0,
    isLast: index === records.length - 1,
  }));
}
