import { randomUUID } from 'node:crypto';
import type { AttachRequest, DetachRequest } from '@kilopost/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { RequestError } from '../../http/RequestError';
import type { Caller } from '../accounts/callers';
import { resolveVehicleId } from '../accounts/vehicleAccess';
import { requireCompanyUnit } from './unitReads';

interface UnitEvent extends Pick<AttachRequest, 'id' | 'vehicleId'> {
  unitId: string;
  action: 'attach' | 'detach';
  at: string | undefined;
}

export function attachUnit(
  database: Database,
  caller: Caller,
  unitId: string,
  { attachedAt, ...request }: AttachRequest,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const event = await recordEvent(transaction, caller, {
      ...request,
      unitId,
      action: 'attach',
      at: attachedAt,
    });
    if (!event) {
      return;
    }
    // This statement decides a conflict: PostgreSQL checks its condition again after waiting for the row lock.
    const { numUpdatedRows } = await transaction
      .updateTable('units')
      .set({
        attached_vehicle_id: event.vehicleId,
        attached_at: sql`coalesce(attached_at, ${event.at})`,
      })
      .where('id', '=', unitId)
      .where(eb =>
        eb('attached_vehicle_id', 'is', null).or(
          'attached_vehicle_id',
          '=',
          event.vehicleId,
        ),
      )
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) {
      throw new RequestError(
        'unit_attached_elsewhere',
        `unit id ${unitId} is attached to another vehicle`,
      );
    }
  });
}

/** Succeeds without effect when the vehicle does not hold the unit. */
export function detachUnit(
  database: Database,
  caller: Caller,
  unitId: string,
  { detachedAt, ...request }: DetachRequest,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const event = await recordEvent(transaction, caller, {
      ...request,
      unitId,
      action: 'detach',
      at: detachedAt,
    });
    if (!event) {
      return;
    }
    const attachment = await transaction
      .updateTable('units')
      .from('unit_attachments as attachment')
      .set({ attached_vehicle_id: null })
      .where('units.id', '=', unitId)
      .where('units.attached_vehicle_id', '=', event.vehicleId)
      .whereRef('attachment.unit_id', '=', 'units.id')
      .where('attachment.detached_at', 'is', null)
      .returning('attachment.id')
      .executeTakeFirst();
    if (attachment) {
      // The trigger ended the attachment at the current time, but a queued write was tapped earlier.
      await transaction
        .updateTable('unit_attachments')
        .set({ detached_at: sql`greatest(attached_at, ${event.at})` })
        .where('id', '=', attachment.id)
        .execute();
    }
  });
}

/** Authorises and stores an event. Resolves to undefined for a replay. */
async function recordEvent(
  transaction: Database,
  caller: Caller,
  { id = randomUUID(), vehicleId, unitId, action, at }: UnitEvent,
): Promise<{ vehicleId: string; at: string } | undefined> {
  await requireCompanyUnit(transaction, caller, unitId);
  const identity = { id, unit_id: unitId, driver_id: caller.driverId, action };
  const event = await transaction
    .insertInto('unit_events')
    .values({
      ...identity,
      vehicle_id: await resolveVehicleId(transaction, caller, vehicleId),
      at,
    })
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning(['vehicle_id as vehicleId', 'at'])
    .executeTakeFirst();
  if (!event) {
    await transaction
      .selectFrom('unit_events')
      .select('id')
      .where(eb => eb.and(identity))
      .executeTakeFirstOrThrow(
        () =>
          new RequestError(
            'invalid_request',
            `body.id: ${id} identifies another write`,
          ),
      );
  }
  return event;
}
