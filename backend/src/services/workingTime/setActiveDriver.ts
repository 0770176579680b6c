import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Caller } from '../accounts/callers';
import { resolveVehicleId } from '../accounts/vehicleAccess';

/**
 * Makes the caller the vehicle's current driver. It changes nothing after a
 * newer crew change, or when dispatch has since taken the caller off the vehicle.
 */
export async function setActiveDriver(
  database: Database,
  caller: Caller,
  requestedVehicleId: string,
  changedAt: string | undefined,
): Promise<void> {
  const vehicleId = await resolveVehicleId(
    database,
    caller,
    requestedVehicleId,
  );
  // A time in the future would block every later change.
  const changeTime = sql`least(${changedAt ?? null}::timestamptz, now())`;
  await sql`
    update vehicles set
      current_driver_id = ${caller.driverId},
      co_driver_id = case when co_driver_id = ${caller.driverId}
        then current_driver_id else co_driver_id end,
      crew_changed_at = ${changeTime}
    where id = ${vehicleId}
      and ${caller.driverId} in (current_driver_id, co_driver_id)
      and (crew_changed_at is null or crew_changed_at <= ${changeTime})`.execute(
    database,
  );
}
