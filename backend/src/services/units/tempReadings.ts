import {
  MAX_PLAUSIBLE_CELSIUS,
  MIN_PLAUSIBLE_CELSIUS,
  type ManualReadingRequest,
  type TempReading,
} from '@kilopost/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { addToNow } from '../../database/expressions';
import { createNotFoundError, RequestError } from '../../http/RequestError';
import type { Caller } from '../accounts/callers';
import {
  isWritableVehicle,
  LATE_WRITE_WINDOW,
} from '../accounts/vehicleAccess';
import { requireCompanyUnit } from './unitReads';

/**
 * Lists the readings in [from, to) up to the end of the unit's last attachment to
 * the caller's vehicle. Of a sensor's readings within one minute it keeps the lowest
 * and the highest, which bounds a day's size without hiding an extreme.
 */
export async function listReadings(
  database: Database,
  caller: Caller,
  unitId: string,
  { from, to }: { from: string; to: string },
): Promise<TempReading[]> {
  await requireCompanyUnit(database, caller, unitId);
  const { rows } = await sql<TempReading>`
    with visible as (
      select at, celsius, manual,
        celsius between ${MIN_PLAUSIBLE_CELSIUS} and ${MAX_PLAUSIBLE_CELSIUS} as is_valid
      from temp_readings
      where unit_id = ${unitId} and at >= ${from} and at < ${to}
        and at <= (
          select max(coalesce(detached_at::timestamptz, 'infinity')) from unit_attachments
          where unit_id = ${unitId} and vehicle_id = ${caller.vehicleId}
        )
    ), ranked as (
      select *,
        lag(celsius) over minute_window is null as is_lowest,
        lead(celsius) over minute_window is null as is_highest
      from visible
      window minute_window as (
        partition by date_trunc('minute', at), manual, is_valid order by celsius, at
      )
    )
    -- Without rounding, a value such as 1e-400 makes the cast fail.
    select format_instant(at) as at, round(celsius, 6)::float8 as celsius, manual from ranked
    where manual or is_lowest or (is_highest and is_valid)
    order by ranked.at, manual, celsius`.execute(database);
  return rows;
}

/** Stores a driver's reading of a unit that is, or recently was, on their vehicle. */
export async function addManualReading(
  database: Database,
  caller: Caller,
  unitId: string,
  { id, at, celsius }: ManualReadingRequest,
): Promise<void> {
  await database
    .selectFrom('unit_attachments')
    .select('id')
    .where('unit_id', '=', unitId)
    .where(isWritableVehicle(caller, sql.ref('unit_attachments.vehicle_id')))
    .where(eb =>
      eb('detached_at', 'is', null).or(
        'detached_at',
        '>',
        addToNow(`-${LATE_WRITE_WINDOW}`),
      ),
    )
    .executeTakeFirstOrThrow(() => createNotFoundError('unit id', unitId));

  await database
    .insertInto('temp_readings')
    .values({
      id,
      unit_id: unitId,
      driver_id: caller.driverId,
      at,
      celsius,
      manual: true,
    })
    // The update changes nothing. It returns a row for a replay, and none for another reading's id.
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet({ manual: true })
        .where('temp_readings.unit_id', '=', unitId)
        .where('temp_readings.driver_id', '=', caller.driverId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(
      () =>
        new RequestError(
          'invalid_request',
          `body.id: ${id} identifies another reading`,
        ),
    );
}
