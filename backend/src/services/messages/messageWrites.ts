import type { NewMessage, ReadReceipt } from '@kilopost/domain';
import { sql } from 'kysely';
import { queryRows, type Database } from '../../database/connection';
import { createNotFoundError } from '../../http/RequestError';
import type { Caller } from '../accounts/callers';
import { isWritableVehicle, resolveVehicleId } from '../accounts/vehicleAccess';

// Both writes limit the device's time to now(), because a clock that runs
// ahead must not put a message after its reply.

/** The update changes nothing. It returns a row for a replay, and none for another author's id. */
export const INSERT_MESSAGE = `
  insert into messages (id, company_id, vehicle_id, driver_id, from_role, body, sent_at)
  values ($1, $2, $3, $4, 'driver', $5, least($6::timestamptz, now()))
  on conflict (id) do update set delivery_state = 'sent'
    where messages.from_role = 'driver' and messages.driver_id = excluded.driver_id
  returning id`;

export async function insertMessage(
  database: Database,
  caller: Caller,
  { id, vehicleId, body, sentAt }: NewMessage,
): Promise<void> {
  const rows = await queryRows(database, INSERT_MESSAGE, [
    id,
    caller.companyId,
    await resolveVehicleId(database, caller, vehicleId),
    caller.driverId,
    body,
    sentAt ?? null,
  ]);
  if (rows.length === 0) {
    throw createNotFoundError('message id', id);
  }
}

/** Ignores ids that are unknown or already read, so that one deleted message cannot void a receipt. */
export async function markMessagesRead(
  database: Database,
  caller: Caller,
  { ids, readAt }: ReadReceipt,
): Promise<void> {
  await database
    .updateTable('messages')
    .set({
      read_at: sql`least(${readAt ?? null}::timestamptz, now())`,
      driver_id: caller.driverId,
    })
    .where('id', '=', sql<string>`any(${ids})`)
    .where('from_role', '=', 'dispatcher')
    .where('read_at', 'is', null)
    .where(eb => isWritableVehicle(caller, eb.ref('messages.vehicle_id')))
    .execute();
}
