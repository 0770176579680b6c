import { SECOND_MS } from '@kilopost/domain';
import { CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types, type PoolConfig } from 'pg';
import { PreparingClient } from './PreparingClient';
import type { Tables } from './tables';

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

/** Triggers skip NOTIFY for connections with this name. See `is_external_write()`. */
export const BACKEND_APPLICATION_NAME = 'kilopost-backend';
export const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
/** Below the app's request timeout, so that its retries cannot pile up behind a lock. */
const STATEMENT_TIMEOUT_MS = 15 * SECOND_MS;

interface DatabaseOptions {
  databaseUrl: string;
  onConnectionError: (error: Error) => void;
}

/** Opens a pool for a tool. Its statements have no time limit. */
export function createDatabase(
  options: DatabaseOptions & { applicationName: string },
): Database {
  const pool = createPool(options, {
    application_name: options.applicationName,
  });
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

/** Opens the pool that serves requests. */
export function createBackendDatabase(
  options: DatabaseOptions,
  statementTimeoutMs = STATEMENT_TIMEOUT_MS,
): Database {
  const pool = createPool(options, {
    application_name: BACKEND_APPLICATION_NAME,
    statement_timeout: statementTimeoutMs,
    // Frees the locks of a process whose host has vanished.
    idle_in_transaction_session_timeout: statementTimeoutMs,
    // The client's own timeout detects a connection that died silently.
    query_timeout: 2 * statementTimeoutMs,
    // JIT compilation pays off only for statements that run for seconds.
    options: '-c jit=off',
  });
  const dialect = new PostgresDialect({
    pool: {
      connect: async () => new PreparingClient(await pool.connect()),
      end: () => pool.end(),
    },
  });
  return new Kysely<Tables>({ dialect });
}

/** Runs constant SQL text. The busiest endpoints use it to skip the cost of the query builder. */
export async function queryRows<Row>(
  database: Database,
  statement: string,
  parameters: unknown[],
): Promise<Row[]> {
  const query = CompiledQuery.raw(statement, parameters);
  return (await database.executeQuery<Row>(query)).rows;
}

function createPool(
  { databaseUrl, onConnectionError }: DatabaseOptions,
  settings: PoolConfig,
): Pool {
  const pool = new Pool({
    ...settings,
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  // A dropped connection emits `error` on the pool while idle and on the client
  // while in use. Either would end the process without a listener.
  pool.on('error', onConnectionError);
  pool.on('connect', client => client.on('error', onConnectionError));
  return pool;
}

/** Reads times as ISO strings in UTC and dates as YYYY-MM-DD, the formats of the API. */
function createTypeParsers(): TypeOverrides {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, text =>
    new Date(text).toISOString(),
  );
  parsers.setTypeParser(types.builtins.DATE, text => text);
  return parsers;
}
