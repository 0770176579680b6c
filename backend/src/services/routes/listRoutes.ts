import type { Route, RouteFile, Stop, StopTask } from '@kilopost/domain';
import type { Expression, RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection';
import { addToNow, formatInstant } from '../../database/expressions';
import type { Caller } from '../accounts/callers';
import {
  selectStopDocuments,
  selectStopScans,
  selectStopSignatures,
} from '../proof/listProof';

const CLOSED_ROUTE_WINDOW = '14 days';

/** Reads the vehicle's routes in one statement, so that they come from one snapshot. */
export function listRoutes(
  database: Database,
  caller: Caller,
): Promise<Route[]> {
  return database
    .selectFrom('routes')
    .select(eb => [
      'id',
      'vehicle_id as vehicleId',
      'driver_id as driverId',
      'name',
      'status',
      'created_at as createdAt',
      'updated_at as updatedAt',
      selectStops(database, eb.ref('routes.id')).as('stops'),
      selectFiles(database, eb.ref('routes.id')).as('files'),
    ])
    .where('vehicle_id', '=', caller.vehicleId)
    .where(eb =>
      eb.or([
        eb('status', 'in', ['assigned', 'active']),
        eb('updated_at', '>', addToNow(`-${CLOSED_ROUTE_WINDOW}`)),
      ]),
    )
    .orderBy('created_at')
    .orderBy('id')
    .execute();
}

function selectFiles(
  database: Database,
  routeId: Expression<string>,
): RawBuilder<RouteFile[]> {
  return jsonArrayFrom(
    database
      .selectFrom('route_files')
      .select([
        'id',
        'route_id as routeId',
        'file_name as fileName',
        'mime',
        'size_bytes as sizeBytes',
        'storage_key as storageKey',
      ])
      .where('route_id', '=', routeId)
      .orderBy('file_name')
      .orderBy('id'),
  );
}

function selectStops(
  database: Database,
  routeId: Expression<string>,
): RawBuilder<Stop[]> {
  return jsonArrayFrom(
    database
      .selectFrom('stops')
      .select(eb => [
        'id',
        'route_id as routeId',
        'seq',
        'name',
        'address',
        'lat',
        'lon',
        formatInstant(eb.ref('window_from')).as('windowFrom'),
        formatInstant(eb.ref('window_to')).as('windowTo'),
        'status',
        'skip_reason as skipReason',
        formatInstant(eb.ref('arrived_at')).as('arrivedAt'),
        formatInstant(eb.ref('done_at')).as('doneAt'),
        formatInstant(eb.ref('skipped_at')).as('skippedAt'),
        'kind',
        'reference',
        'contact_phone as contactPhone',
        'instructions',
        'time_zone as timeZone',
        'planned_drive_min as plannedDriveMin',
        selectTasks(database, eb.ref('stops.id')).as('tasks'),
        selectStopDocuments(database, eb.ref('stops.id')).as('documents'),
        selectStopScans(database, eb.ref('stops.id')).as('scans'),
        selectStopSignatures(database, eb.ref('stops.id')).as('signatures'),
      ])
      .where('route_id', '=', routeId)
      .orderBy('seq'),
  );
}

function selectTasks(
  database: Database,
  stopId: Expression<string>,
): RawBuilder<StopTask[]> {
  return jsonArrayFrom(
    database
      .selectFrom('stop_tasks')
      .select(eb => [
        'id',
        'kind',
        'text',
        formatInstant(eb.ref('done_at')).as('doneAt'),
      ])
      .where('stop_id', '=', stopId)
      .orderBy('seq')
      .orderBy('id'),
  );
}
