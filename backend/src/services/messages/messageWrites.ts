import type { NewMessage, ReadReceipt } from '@kilopost/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/RequestError';
import type { Caller } from '../accounts/callers';
import { isWritableVehicle, resolveVehicleId } from '../accounts/vehicleAccess';

/** A device clock that runs ahead must not put a message after its reply. */
function limitToNow(time: string | undefined): RawBuilder<string> {
  return sql<string>`least(${time ?? null}::timestamptz, now())`;
}

export async function insertMessage(
  database: Database,
  caller: Caller,
  { id, vehicleId, body, sentAt }: NewMessage,
): Promise<void> {
  await database
    .insertInto('messages')
    .values({
      id,
      company_id: caller.companyId,
      vehicle_id: await resolveVehicleId(database, caller, vehicleId),
      driver_id: caller.driverId,
      from_role: 'driver',
      body,
      sent_at: limitToNow(sentAt),
    })
    // The update changes nothing. It returns the row for a replay, and no row for another author's id.
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet({ delivery_state: 'sent' })
        .where('messages.from_role', '=', 'driver')
        .where('messages.driver_id', '=', caller.driverId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('message id', id));
}

/** Ignores ids that are unknown or already read, so that one deleted message cannot void a receipt. */
export async function markMessagesRead(
  database: Database,
  caller: Caller,
  { ids, readAt }: ReadReceipt,
): Promise<void> {
  await database
    .updateTable('messages')
    .set({ read_at: limitToNow(readAt), driver_id: caller.driverId })
    .where('id', 'in', ids)
    .where('from_role', '=', 'dispatcher')
    .where('read_at', 'is', null)
    .where(eb => isWritableVehicle(caller, eb.ref('messages.vehicle_id')))
    .execute();
}
