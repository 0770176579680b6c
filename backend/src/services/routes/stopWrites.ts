import {
  isStopTransitionAllowed,
  type Stop,
  type StopUpdate,
} from '@kilopost/domain';
import type { Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { createNotFoundError, RequestError } from '../../http/RequestError';
import type { Caller } from '../accounts/callers';
import { isWritableRoute } from './routeAccess';

/** Moves a stop forward. The `finish_route` trigger ends the route after its last open stop. */
export function updateStop(
  database: Database,
  caller: Caller,
  stopId: string,
  update: StopUpdate,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const stop = await lockStop(transaction, caller, stopId);
    if (isAlreadyApplied(stop, update)) {
      return;
    }
    if (!isStopTransitionAllowed(stop.status, update.status)) {
      throw new RequestError(
        'invalid_stop_transition',
        `status: stop ${stopId} cannot move from ${stop.status} to ${update.status}`,
      );
    }
    await transaction
      .updateTable('stops')
      .set(toStopColumns(update))
      .where('id', '=', stopId)
      .execute();
  });
}

export async function updateStopTask(
  database: Database,
  caller: Caller,
  taskId: string,
  doneAt: string | null,
): Promise<void> {
  await database
    .updateTable('stop_tasks')
    .from('stops')
    .innerJoin('routes', 'routes.id', 'stops.route_id')
    .set({ done_at: doneAt })
    .whereRef('stops.id', '=', 'stop_tasks.stop_id')
    .where('stop_tasks.id', '=', taskId)
    .where(isWritableRoute(caller))
    .returning('stop_tasks.id')
    .executeTakeFirstOrThrow(() => createNotFoundError('stop task id', taskId));
}

/**
 * Locks the route and then the stop. A console transaction that holds the stop locks the
 * route at its commit, so waiting for the stop would deadlock. The app retries the failure.
 */
function lockStop(
  transaction: Database,
  caller: Caller,
  stopId: string,
): Promise<Pick<Stop, 'status' | 'arrivedAt'>> {
  return transaction
    .selectFrom('routes')
    .innerJoin('stops', 'stops.route_id', 'routes.id')
    .select(['stops.status', 'stops.arrived_at as arrivedAt'])
    .where('stops.id', '=', stopId)
    .where(isWritableRoute(caller))
    .forNoKeyUpdate('routes')
    .forNoKeyUpdate('stops')
    .noWait()
    .executeTakeFirstOrThrow(() => createNotFoundError('stop id', stopId));
}

/** Detects a replay, or the same tap on the co-driver's device. The first time stays. */
function isAlreadyApplied(
  stop: Pick<Stop, 'status' | 'arrivedAt'>,
  update: StopUpdate,
): boolean {
  return (
    stop.status === update.status ||
    (update.status === 'arrived' && update.arrivedAt === stop.arrivedAt)
  );
}

function toStopColumns(update: StopUpdate): Updateable<Tables['stops']> {
  const { status, position } = update;
  switch (status) {
    case 'arrived':
      return {
        status,
        arrived_at: update.arrivedAt,
        arrived_lat: position?.lat,
        arrived_lon: position?.lon,
      };
    case 'done':
      return {
        status,
        done_at: update.doneAt,
        done_lat: position?.lat,
        done_lon: position?.lon,
      };
    case 'skipped':
      return {
        status,
        skip_reason: update.skipReason,
        skipped_at: update.skippedAt,
        skipped_lat: position?.lat,
        skipped_lon: position?.lon,
      };
  }
}
