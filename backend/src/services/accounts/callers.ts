import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection';
import { hashToken } from './tokens';

/** The authenticated driver of a request or socket. */
export interface Caller {
  sessionId: string;
  driverId: string;
  companyId: string;
  vehicleId: string | null;
  hasCoDriver: boolean;
}

export async function findCallerByToken(
  database: Database,
  sessionToken: string,
): Promise<Caller | undefined> {
  const [caller] = await findCallers(
    database,
    sql`session_token_hash = ${hashToken(sessionToken)} and session_expires_at > now()`,
  );
  return caller;
}

/** Returns the callers of the sessions that still exist. */
export function findCallersBySessionIds(
  database: Database,
  sessionIds: string[],
): Promise<Caller[]> {
  return findCallers(database, sql`sessions.id = any(${sessionIds})`);
}

function findCallers(
  database: Database,
  condition: Expression<SqlBool>,
): Promise<Caller[]> {
  return database
    .selectFrom('sessions')
    .innerJoin('drivers', 'drivers.auth_user_id', 'sessions.auth_user_id')
    .leftJoin('vehicle_assignments as assignment', join =>
      join
        .onRef('assignment.driver_id', '=', 'drivers.id')
        .on('assignment.end_at', 'is', null),
    )
    .leftJoin('vehicles', 'vehicles.id', 'assignment.vehicle_id')
    .select([
      'sessions.id as sessionId',
      'drivers.id as driverId',
      'drivers.company_id as companyId',
      'vehicles.id as vehicleId',
      sql<boolean>`vehicles.co_driver_id is not null`.as('hasCoDriver'),
    ])
    .where(condition)
    .execute();
}
