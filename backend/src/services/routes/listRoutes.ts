import {
  isRouteOpen,
  type Route,
  type RouteFile,
  type Stop,
  type StopTask,
} from '@kilopost/domain';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection';
import { addToNow, formatInstant } from '../../database/expressions';
import type { Caller } from '../accounts/callers';
import {
  selectStopDocuments,
  selectStopScans,
  selectStopSignatures,
} from '../proof/selectProof';
import { selectRouteVersion } from './selectRouteVersion';

const CLOSED_ROUTE_WINDOW = '14 days';
/** With parameters, the prepared plan could not use the partial index of open routes. */
const IS_OPEN = sql<boolean>`routes.status in ('assigned', 'active')`;

/**
 * Reads the vehicle's routes in one statement, so that they come from one snapshot.
 * A closed route has a version, and is replaced by it when it is in `knownVersions`.
 */
export async function listRoutes(
  database: Database,
  caller: Caller,
  knownVersions: string[],
): Promise<(Route | string)[]> {
  // A null id skips the stops and files of a known route, which are most of the cost.
  const routeId = sql<string>`case when ${IS_OPEN} or version <> all(${knownVersions}) then routes.id end`;
  const rows = await database
    .selectFrom('routes')
    .crossJoinLateral(selectRouteVersion().as('route_version'))
    .select([
      'version',
      'id',
      'vehicle_id as vehicleId',
      'driver_id as driverId',
      'name',
      'status',
      'created_at as createdAt',
      'updated_at as updatedAt',
      'started_at as startedAt',
      selectStops(database, routeId).as('stops'),
      selectFiles(database, routeId).as('files'),
    ])
    .where('vehicle_id', '=', caller.vehicleId)
    .where(eb =>
      eb.or([
        IS_OPEN,
        eb('updated_at', '>', addToNow(`-${CLOSED_ROUTE_WINDOW}`)),
      ]),
    )
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  return rows.map(({ version, ...route }) => {
    if (isRouteOpen(route)) {
      return route;
    }
    return knownVersions.includes(version) ? version : { ...route, version };
  });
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
