import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { addToNow } from '../../database/expressions';
import { createNotFoundError, RequestError } from '../../http/RequestError';
import type { Caller } from './callers';

/** How long after a reassignment a queued write is still accepted. */
export const LATE_WRITE_WINDOW = '30 days';

/** Returns a SQL condition: the caller is, or recently was, assigned to `vehicleId`. */
export function isWritableVehicle(
  caller: Caller,
  vehicleId: Expression<string | null>,
): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from vehicle_assignments as assignment
    where assignment.driver_id = ${caller.driverId}
      and assignment.vehicle_id = ${vehicleId}
      and (assignment.end_at is null or assignment.end_at > ${addToNow(`-${LATE_WRITE_WINDOW}`)})
  )`;
}

/** Returns the vehicle of a write: the authorised `requestedVehicleId`, or else the caller's current one. */
export async function resolveVehicleId(
  database: Database,
  caller: Caller,
  requestedVehicleId: string | null | undefined,
): Promise<string> {
  const vehicleId = requestedVehicleId ?? caller.vehicleId;
  if (!vehicleId) {
    throw new RequestError(
      'invalid_request',
      'body.vehicleId: Required while the driver has no vehicle',
    );
  }
  if (vehicleId === caller.vehicleId) {
    return vehicleId;
  }
  const { isWritable } = await database
    .selectNoFrom(
      isWritableVehicle(caller, sql.val(vehicleId)).as('isWritable'),
    )
    .executeTakeFirstOrThrow();
  if (!isWritable) {
    throw createNotFoundError('vehicleId', vehicleId);
  }
  return vehicleId;
}
