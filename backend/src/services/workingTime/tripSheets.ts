import {
  getDayAt,
  shiftDay,
  type TripSheet,
  type TripSheetUpdate,
} from '@kilopost/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { RequestError } from '../../http/RequestError';
import { runWithLockedLog } from './lockedLog';
import { refreshTripSheets } from './refreshTripSheets';

const DEFAULT_DAY_COUNT = 31;
const FIRST_VALID_DAY = '1970-01-01';

/** Returns the newest `limit` sheets, or without it those of the last 31 days. */
export function listTripSheets(
  database: Database,
  driverId: string,
  limit: number | undefined,
): Promise<TripSheet[]> {
  const sheets = database
    .selectFrom('trip_sheets')
    .select([
      'id',
      'driver_id as driverId',
      'day',
      'driving_min as drivingMin',
      'work_min as workMin',
      'avail_min as availMin',
      'rest_min as restMin',
      'odo_start as odoStart',
      'odo_end as odoEnd',
      'status',
      'changed_after_acceptance as changedAfterAcceptance',
    ])
    .where('driver_id', '=', driverId)
    .orderBy('day', 'desc');
  const firstDay = sql<string>`current_date - ${DEFAULT_DAY_COUNT}::int`;
  return limit
    ? sheets.limit(limit).execute()
    : sheets.where('day', '>=', firstDay).execute();
}

/** Stores the odometer readings and the Send state of one day. */
export function saveTripSheet(
  database: Database,
  driverId: string,
  day: string,
  { odoStart, odoEnd, status }: TripSheetUpdate,
): Promise<void> {
  return runWithLockedLog(database, driverId, async log => {
    // Around midnight a device's clock can be on the next day already.
    const lastValidDay = shiftDay(getDayAt(log.now, log.timeZone), 1);
    if (day < FIRST_VALID_DAY || day > lastValidDay) {
      throw new RequestError(
        'invalid_request',
        `params.day: Expected a day from ${FIRST_VALID_DAY} to ${lastValidDay}`,
      );
    }
    await refreshTripSheets(log);
    const columns = { odo_start: odoStart, odo_end: odoEnd, status };
    await log.transaction
      .insertInto('trip_sheets')
      .values({ driver_id: driverId, day, ...columns })
      .onConflict(conflict =>
        conflict
          .columns(['driver_id', 'day'])
          .doUpdateSet(columns)
          .where('trip_sheets.status', '<>', 'accepted'),
      )
      .execute();
    const stored = await log.transaction
      .selectFrom('trip_sheets')
      .select(['odo_start', 'odo_end'])
      .where('driver_id', '=', driverId)
      .where('day', '=', day)
      .executeTakeFirstOrThrow();
    // Equal readings on an accepted sheet are a replay, which succeeds.
    if (stored.odo_start !== odoStart || stored.odo_end !== odoEnd) {
      throw new RequestError(
        'trip_sheet_accepted',
        `day: the trip sheet of ${day} is accepted and cannot change`,
      );
    }
  });
}
