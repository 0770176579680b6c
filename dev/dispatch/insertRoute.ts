import type { Route, Stop, StopTask } from '@kilopost/domain';
import type { Database } from '../../backend/src/database/connection';

export interface StopDraft extends Partial<
  Omit<Stop, 'id' | 'routeId' | 'seq' | 'tasks'>
> {
  name: string;
  lat: number;
  lon: number;
  tasks?: Pick<StopTask, 'kind' | 'text'>[];
}

export interface RouteDraft extends Partial<
  Pick<Route, 'status' | 'updatedAt'>
> {
  name: string;
  stops: StopDraft[];
}

/** Inserts a route as a dispatch console does: straight into the tables, past the backend. */
export async function insertRoute(
  database: Database,
  vehicleId: string,
  route: RouteDraft,
): Promise<{ routeId: string; stopIds: string[] }> {
  const { id: routeId } = await database
    .insertInto('routes')
    .values({
      vehicle_id: vehicleId,
      name: route.name,
      status: route.status,
      updated_at: route.updatedAt,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const stopIds = [];
  for (const [index, stop] of route.stops.entries()) {
    stopIds.push(await insertStop(database, routeId, index + 1, stop));
  }
  return { routeId, stopIds };
}

async function insertStop(
  database: Database,
  routeId: string,
  seq: number,
  stop: StopDraft,
): Promise<string> {
  const { id } = await database
    .insertInto('stops')
    .values({
      route_id: routeId,
      seq,
      name: stop.name,
      address: stop.address,
      lat: stop.lat,
      lon: stop.lon,
      window_from: stop.windowFrom,
      window_to: stop.windowTo,
      status: stop.status,
      skip_reason: stop.skipReason,
      arrived_at: stop.arrivedAt,
      done_at: stop.doneAt,
      skipped_at: stop.skippedAt,
      kind: stop.kind,
      reference: stop.reference,
      contact_phone: stop.contactPhone,
      instructions: stop.instructions,
      time_zone: stop.timeZone,
      planned_drive_min: stop.plannedDriveMin,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  for (const task of stop.tasks ?? []) {
    await database
      .insertInto('stop_tasks')
      .values({ ...task, stop_id: id, done_at: stop.doneAt })
      .execute();
  }
  return id;
}
