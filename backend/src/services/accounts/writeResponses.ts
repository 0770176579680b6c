import type { Database } from '../../database/connection';
import { addToNow } from '../../database/expressions';
import { LATE_WRITE_WINDOW } from './vehicleAccess';

export interface WriteIdentity {
  driverId: string;
  idempotencyKey: string;
  url: string;
}

/** Returns the response to an applied write, or undefined for a new one. */
export async function findWriteResponse(
  database: Database,
  { driverId, idempotencyKey, url }: WriteIdentity,
): Promise<unknown> {
  const write = await database
    .selectFrom('write_responses')
    .select('response')
    .where('driver_id', '=', driverId)
    .where('idempotency_key', '=', idempotencyKey)
    .where('url', '=', url)
    .executeTakeFirst();
  return write?.response;
}

/** Records an applied write, and deletes the driver's expired ones. */
export async function saveWriteResponse(
  database: Database,
  { driverId, idempotencyKey, url }: WriteIdentity,
  response: unknown,
): Promise<void> {
  await database
    .with('expired', query =>
      query
        .deleteFrom('write_responses')
        .where('driver_id', '=', driverId)
        .where('applied_at', '<', addToNow(`-${LATE_WRITE_WINDOW}`)),
    )
    .insertInto('write_responses')
    .values({
      driver_id: driverId,
      idempotency_key: idempotencyKey,
      url,
      response: JSON.stringify(response),
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
