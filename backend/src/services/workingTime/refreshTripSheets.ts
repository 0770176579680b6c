import {
  calculateDailyTotals,
  DAY_MS,
  getDayAt,
  getDaySpan,
  toIsoString,
  trimEntryStarts,
  type DailyTotals,
} from '@kilopost/domain';
import { sql } from 'kysely';
import { addToNow } from '../../database/expressions';
import { listStateEntries } from './driverLogs';
import type { LockedLog } from './lockedLog';

const OPEN_ENTRY_REFRESH_INTERVAL = '5 minutes';
/** Keeps a tap from a device whose clock was reset to 1970 from creating decades of sheets. */
const MAX_REFRESH_AGE_MS = 730 * DAY_MS;

/**
 * Recalculates the driver's sheets from `changedFrom` on, and any that are queued.
 * It queues the next refresh while an entry is still running.
 */
export async function refreshTripSheets(
  log: LockedLog,
  changedFrom = log.now,
): Promise<void> {
  const { transaction, driverId, timeZone, now } = log;
  const queued = await transaction
    .deleteFrom('trip_sheet_refreshes')
    .where('driver_id', '=', driverId)
    .returning('stale_from')
    .executeTakeFirst();
  const staleFromMs = Math.min(
    Date.parse(changedFrom),
    Date.parse(queued?.stale_from ?? now),
  );
  const firstDay = getDayAt(
    Math.max(staleFromMs, Date.parse(now) - MAX_REFRESH_AGE_MS),
    timeZone,
  );
  const from = toIsoString(getDaySpan(firstDay, timeZone).startMs);
  const entries = trimEntryStarts(
    await listStateEntries(transaction, driverId, { from }),
    from,
  );
  await saveTotals(
    log,
    firstDay,
    calculateDailyTotals({ entries, now, timeZone }),
  );
  if (entries.some(({ end }) => end === null || end > now)) {
    await sql`select request_trip_sheet_refresh(
      ${driverId}, ${now}, ${addToNow(OPEN_ENTRY_REFRESH_INTERVAL)}
    )`.execute(transaction);
  }
}

async function saveTotals(
  { transaction, driverId }: LockedLog,
  firstDay: string,
  dailyTotals: DailyTotals[],
): Promise<void> {
  // The full join resets a sheet whose entries were all deleted.
  await sql`
    with totals as (
      select day,
        coalesce("drivingMin", 0) as driving, coalesce("workMin", 0) as work,
        coalesce("availMin", 0) as avail, coalesce("restMin", 0) as rest
      from json_to_recordset(${JSON.stringify(dailyTotals)})
        as calculated (day date, "drivingMin" int, "workMin" int, "availMin" int, "restMin" int)
      full join (
        select day from trip_sheets where driver_id = ${driverId} and day >= ${firstDay}
      ) as stored using (day)
    ), flagged as (
      update trip_sheets set changed_after_acceptance = true
      from totals
      where driver_id = ${driverId} and trip_sheets.day = totals.day and status = 'accepted'
        and (driving_min, work_min, avail_min, rest_min) <> (driving, work, avail, rest)
    )
    insert into trip_sheets (driver_id, day, driving_min, work_min, avail_min, rest_min)
    select ${driverId}, day, driving, work, avail, rest from totals
    on conflict (driver_id, day) do update set
      driving_min = excluded.driving_min, work_min = excluded.work_min,
      avail_min = excluded.avail_min, rest_min = excluded.rest_min
    where trip_sheets.status <> 'accepted'`.execute(transaction);
}
