import {
  getFuelWindowStart,
  getMonthStart,
  type FuelRecord,
} from '@kilopost/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import type { Caller } from '../accounts/callers';
import { getCompanyTimeZone } from './getCompanyTimeZone';

const PAGE_MONTH_COUNT = 3;

export const FUEL_RECORD_COLUMNS = [
  'id',
  'vehicle_id as vehicleId',
  'driver_id as driverId',
  'at',
  'odometer',
  'litres',
  'price_per_litre as pricePerLitre',
  'currency',
  'station',
  'full_tank as fullTank',
  'receipt_key as receiptKey',
  'lat',
  'lon',
  'outside_directive as outsideDirective',
  'exceeds_max_litres as exceedsMaxLitres',
] as const;

/** Selects a vehicle's records, ordered by time in `direction`. */
export function selectFuelRecords(
  database: Database,
  vehicleId: string | null,
  direction: 'asc' | 'desc',
): SelectQueryBuilder<Tables, 'fuel_records', FuelRecord> {
  return database
    .selectFrom('fuel_records')
    .select(FUEL_RECORD_COLUMNS)
    .where('vehicle_id', '=', vehicleId)
    .orderBy('at', direction)
    .orderBy('odometer', direction)
    .orderBy('id', direction);
}

/** Returns this month's and last month's records, newest first, or else the latest record. */
export async function listRecentFuelRecords(
  database: Database,
  caller: Caller,
): Promise<FuelRecord[]> {
  const timeZone = await getCompanyTimeZone(database, caller.companyId);
  const query = selectFuelRecords(database, caller.vehicleId, 'desc');
  const records = await query
    .where('at', '>=', getFuelWindowStart(new Date().toISOString(), timeZone))
    .execute();
  return records.length > 0 ? records : query.limit(1).execute();
}

/** Returns a page of whole months that ends with the latest record before `before`. Only the last page is empty. */
export async function listOlderFuelRecords(
  database: Database,
  caller: Caller,
  before: string,
): Promise<FuelRecord[]> {
  const query = selectFuelRecords(database, caller.vehicleId, 'desc').where(
    'at',
    '<',
    before,
  );
  const latestRecord = await query.limit(1).executeTakeFirst();
  if (!latestRecord) {
    return [];
  }
  const timeZone = await getCompanyTimeZone(database, caller.companyId);
  return query
    .where(
      'at',
      '>=',
      getMonthStart(latestRecord.at, timeZone, 1 - PAGE_MONTH_COUNT),
    )
    .execute();
}
