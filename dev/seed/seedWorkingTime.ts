import {
  floorToMinutes,
  joinPeriods,
  MINUTE_MS,
  toIsoString,
  getDayAt,
  type Period,
} from '@kilopost/domain';
import { sql } from 'kysely';
import type { Database } from '../../backend/src/database/connection';
import { refreshTripSheets } from '../../backend/src/services/workingTime/refreshTripSheets';
import { TEST_COMPANY } from '../testLogins';
import { buildSampleShifts } from './sampleShifts';
import type { Fleet } from './seedFleet';

export const SAMPLE_TACHO_SOURCE = 'DTCO 4.1 remote download';
// These two agree with the sample refuels.
const YESTERDAY_END_ODOMETER_KM = 412_662;
const KM_PER_DRIVING_MIN = 1.19;

/** Adds three weeks of working states, tachograph data and trip sheets for both drivers. */
export async function seedWorkingTime(
  database: Database,
  fleet: Fleet,
): Promise<void> {
  const nowMs = floorToMinutes(Date.now()) * MINUTE_MS;
  const shifts = buildSampleShifts(nowMs);
  const crew = [
    { role: 'driver', driverId: fleet.driverId },
    { role: 'coDriver', driverId: fleet.coDriverId },
  ] as const;
  for (const { role, driverId } of crew) {
    const periods = joinPeriods(
      shifts.map((step, index) => ({
        activity: step[role],
        startMs: step.startMs,
        endMs: shifts[index + 1]?.startMs ?? nowMs,
      })),
    );
    await insertLogs(
      database,
      { driverId, vehicleId: fleet.vehicleId },
      periods,
      nowMs,
    );
  }
  await completePastSheets(
    database,
    fleet,
    getDayAt(nowMs, TEST_COMPANY.timeZone),
  );
}

async function insertLogs(
  database: Database,
  { driverId, vehicleId }: Pick<Fleet, 'driverId' | 'vehicleId'>,
  periods: Period[],
  nowMs: number,
): Promise<void> {
  const now = toIsoString(nowMs);
  const rows = periods.map(({ activity, startMs, endMs }) => ({
    driver_id: driverId,
    activity,
    start_at: toIsoString(startMs),
    end_at: toIsoString(endMs),
  }));
  await database
    .insertInto('tacho_activities')
    .values(rows.map(row => ({ ...row, source: SAMPLE_TACHO_SOURCE })))
    .execute();
  await database
    .insertInto('state_entries')
    .values(
      rows.map(({ activity, ...row }) => ({
        ...row,
        vehicle_id: vehicleId,
        state: activity,
        end_at: row.end_at === now ? null : row.end_at,
        created_at: row.start_at,
      })),
    )
    .execute();
  await refreshTripSheets(
    { transaction: database, driverId, timeZone: TEST_COMPANY.timeZone, now },
    rows[0]?.start_at,
  );
}

/** Sets the readings from the crew's driving time. Yesterday stays unsent, and the day before awaits acceptance. */
async function completePastSheets(
  database: Database,
  { driverId, coDriverId }: Fleet,
  today: string,
): Promise<void> {
  await sql`
    with distances as (
      select day, round(sum(driving_min) * ${KM_PER_DRIVING_MIN}::numeric) as km
      from trip_sheets
      where driver_id in (${driverId}, ${coDriverId}) and day < ${today}
      group by day
    ), readings as (
      select day, km, ${YESTERDAY_END_ODOMETER_KM} - sum(km) over (order by day desc) as start_km
      from distances
    )
    update trip_sheets set
      odo_start = start_km,
      odo_end = start_km + km,
      status = case ${today}::date - readings.day
        when 1 then 'draft' when 2 then 'sent' else 'accepted' end
    from readings
    where driver_id in (${driverId}, ${coDriverId}) and trip_sheets.day = readings.day and km > 0`.execute(
    database,
  );
}
