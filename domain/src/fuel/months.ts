import moment from 'moment-timezone';
import { sumCostsByCurrency, sumLitres, type Money } from './amounts';
import { compareFuelRecords } from './records';
import type { FuelRecord } from './schemas';

export interface FuelTotals {
  litres: string;
  costs: Money[];
  refuelCount: number;
}

export interface FuelMonth {
  /** ISO times. `endAt` is the start of the next month. */
  startAt: string;
  endAt: string;
  /** Newest first. */
  records: FuelRecord[];
}

/** Returns the ISO time at which the month `monthOffset` months from that of `at` starts. */
export function getMonthStart(
  at: string,
  timeZone: string,
  monthOffset = 0,
): string {
  return moment
    .tz(at, timeZone)
    .add(monthOffset, 'months')
    .startOf('month')
    .toISOString();
}

/** Returns the start of last month, from which `GET /fuel-records` lists every record. */
export function getFuelWindowStart(now: string, timeZone: string): string {
  return getMonthStart(now, timeZone, -1);
}

/** Returns the months that have a record, newest first. */
export function groupFuelRecordsByMonth(
  records: FuelRecord[],
  timeZone: string,
): FuelMonth[] {
  const months: FuelMonth[] = [];
  for (const record of [...records].sort(compareFuelRecords).reverse()) {
    const month = months.at(-1);
    if (month && record.at >= month.startAt) {
      month.records.push(record);
    } else {
      months.push({
        startAt: getMonthStart(record.at, timeZone),
        endAt: getMonthStart(record.at, timeZone, 1),
        records: [record],
      });
    }
  }
  return months;
}

export function calculateFuelTotals(records: FuelRecord[]): FuelTotals {
  return {
    litres: sumLitres(records),
    costs: sumCostsByCurrency(records),
    refuelCount: records.length,
  };
}

/**
 * Returns the litres per 100 km from the last full tank before the period (or
 * else its first one) to its last full tank. It is null without two full tanks
 * at different readings. `records` must have no gaps.
 */
export function calculateConsumption(
  records: FuelRecord[],
  { startAt, endAt }: Pick<FuelMonth, 'startAt' | 'endAt'>,
): number | null {
  const sortedRecords = records
    .filter(({ at }) => at < endAt)
    .sort(compareFuelRecords);
  const fullTanks = sortedRecords.filter(record => record.fullTank);
  const first =
    fullTanks.filter(({ at }) => at < startAt).at(-1) ?? fullTanks[0];
  const last = fullTanks.at(-1);
  if (!first || !last || last.odometer <= first.odometer) {
    return null;
  }
  // The litres of `first` replaced fuel that was used before it.
  const litres = sumLitres(
    sortedRecords.slice(
      sortedRecords.indexOf(first) + 1,
      sortedRecords.indexOf(last) + 1,
    ),
  );
  return (100 * Number(litres)) / (last.odometer - first.odometer);
}
