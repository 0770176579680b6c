import {
  getPastMidnightMs,
  LOG_HISTORY_DAY_COUNT,
  toIsoString,
  type LogQuery,
  type StateEntry,
  type TachoActivity,
} from '@kilopost/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';

export function listStateEntries(
  database: Database,
  driverId: string,
  query: LogQuery,
): Promise<StateEntry[]> {
  return database
    .selectFrom('state_entries')
    .select([
      'id',
      'driver_id as driverId',
      'vehicle_id as vehicleId',
      'state',
      'start_at as start',
      'end_at as end',
      'manual',
      'note',
      'created_at as createdAt',
    ])
    .where(matchesLogQuery(driverId, query))
    .orderBy('start_at')
    .orderBy('end_at')
    .orderBy('id')
    .execute();
}

export function listTachoActivities(
  database: Database,
  driverId: string,
  query: LogQuery,
): Promise<TachoActivity[]> {
  return database
    .selectFrom('tacho_activities')
    .select([
      'id',
      'driver_id as driverId',
      'activity',
      'start_at as start',
      'end_at as end',
      'source',
    ])
    .where(matchesLogQuery(driverId, query))
    .orderBy('start_at')
    .orderBy('id')
    .execute();
}

function matchesLogQuery(
  driverId: string,
  { from = getDefaultFrom(), to = 'infinity' }: LogQuery,
): RawBuilder<boolean> {
  return sql<boolean>`driver_id = ${driverId}
    and (end_at > ${from} or end_at is null)
    and start_at < ${to}::timestamptz`;
}

function getDefaultFrom(): string {
  return toIsoString(
    getPastMidnightMs(toIsoString(Date.now()), LOG_HISTORY_DAY_COUNT),
  );
}
