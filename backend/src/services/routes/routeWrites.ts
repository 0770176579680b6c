import { reorderStops, type Route } from '@kilopost/domain';
import type { Database } from '../../database/connection';
import { isConstraintViolation } from '../../database/errors';
import { createNotFoundError, RequestError } from '../../http/RequestError';
import type { Caller } from '../accounts/callers';
import { isWritableRoute } from './routeAccess';

// A start or reorder that arrives after the route has left the caller's vehicle
// succeeds without effect: the plan now belongs to another crew.

export async function startRoute(
  database: Database,
  caller: Caller,
  routeId: string,
  startedAt = new Date().toISOString(),
): Promise<void> {
  try {
    await database.transaction().execute(async transaction => {
      const route = await lockRoute(transaction, caller, routeId);
      if (route.status === 'assigned' && route.vehicleId === caller.vehicleId) {
        await transaction
          .updateTable('routes')
          .set(eb => ({
            status: 'active',
            started_at: startedAt,
            driver_id: eb.fn.coalesce('driver_id', eb.val(caller.driverId)),
          }))
          .where('id', '=', routeId)
          .execute();
      }
    });
  } catch (error) {
    if (isConstraintViolation(error, 'one_active_route_per_vehicle')) {
      throw new RequestError(
        'another_route_active',
        `status: route ${routeId} cannot become active while its vehicle has another active route`,
      );
    }
    throw error;
  }
}

export function saveStopOrder(
  database: Database,
  caller: Caller,
  routeId: string,
  stopIds: string[],
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const route = await lockRoute(transaction, caller, routeId);
    if (route.vehicleId !== caller.vehicleId) {
      return;
    }
    // NOWAIT avoids a deadlock with the console, as in `lockStop`.
    const stops = await transaction
      .selectFrom('stops')
      .select([
        'id',
        'status',
        'seq',
        'seq as previousSeq',
        'planned_drive_min as plannedDriveMin',
        'planned_drive_min as previousDriveMin',
      ])
      .where('route_id', '=', routeId)
      .forNoKeyUpdate()
      .noWait()
      .execute();
    const changedStops = reorderStops(stops, stopIds).filter(
      stop =>
        stop.seq !== stop.previousSeq ||
        stop.plannedDriveMin !== stop.previousDriveMin,
    );
    for (const { id, seq, plannedDriveMin } of changedStops) {
      await transaction
        .updateTable('stops')
        .set({ seq, planned_drive_min: plannedDriveMin })
        .where('id', '=', id)
        .execute();
    }
  });
}

function lockRoute(
  transaction: Database,
  caller: Caller,
  routeId: string,
): Promise<Pick<Route, 'status' | 'vehicleId'>> {
  return transaction
    .selectFrom('routes')
    .select(['status', 'vehicle_id as vehicleId'])
    .where('id', '=', routeId)
    .where(isWritableRoute(caller))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('route id', routeId));
}
