import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Api } from '../http/api';
import { RequestError } from '../http/RequestError';

export function registerHealthEndpoint(api: Api, database: Database): void {
  api.get('/health', async request => {
    try {
      await sql`select 1`.execute(database);
    } catch (error) {
      request.log.warn(`Health check failed: ${String(error)}`);
      throw new RequestError(
        'database_unavailable',
        'The database is unreachable',
      );
    }
    return { status: 'ok' };
  });
}
