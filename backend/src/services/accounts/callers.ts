import { queryRows, type Database } from '../../database/connection';

/** The authenticated driver of a request or socket. */
export interface Caller {
  sessionId: string;
  driverId: string;
  companyId: string;
  vehicleId: string | null;
  hasCoDriver: boolean;
}

const SELECT_CALLERS = `
  select sessions.id as "sessionId", drivers.id as "driverId", drivers.company_id as "companyId",
    vehicles.id as "vehicleId", vehicles.co_driver_id is not null as "hasCoDriver",
    session_token_hash as "tokenHash"
  from sessions
  join drivers using (auth_user_id)
  left join vehicle_assignments as assignment
    on assignment.driver_id = drivers.id and assignment.end_at is null
  left join vehicles on vehicles.id = assignment.vehicle_id`;

// The subquery hides the array's length. Otherwise PostgreSQL plans the join again for each short array.
const SELECT_CALLERS_BY_TOKEN_HASHES = `${SELECT_CALLERS}
  where session_token_hash = any(array(select unnest($1::text[]))) and session_expires_at > now()`;

/** Returns the callers of the session tokens that are valid, keyed by token hash. */
export async function findCallersByTokenHashes(
  database: Database,
  tokenHashes: string[],
): Promise<Map<string, Caller>> {
  const rows = await queryRows<Caller & { tokenHash: string }>(
    database,
    SELECT_CALLERS_BY_TOKEN_HASHES,
    [tokenHashes],
  );
  return new Map(rows.map(row => [row.tokenHash, row]));
}

/** Returns the callers of the sessions that still exist. */
export function findCallersBySessionIds(
  database: Database,
  sessionIds: string[],
): Promise<Caller[]> {
  return queryRows(database, `${SELECT_CALLERS} where sessions.id = any($1)`, [
    sessionIds,
  ]);
}
