import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Caller } from '../services/accounts/callers';

/**
 * Tells a co-driver's second device about a write, which triggers do not
 * publish for the backend. The caller's own session gets no event. Call it after the commit.
 */
export async function notifyCrew(
  database: Database,
  caller: Caller,
  collection: string,
): Promise<void> {
  if (caller.hasCoDriver) {
    await sql`select publish_event('vehicle', ${caller.vehicleId}, ${collection}, source_session_id => ${caller.sessionId})`.execute(
      database,
    );
  }
}
