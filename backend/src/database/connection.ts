import { Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Tables } from './tables';

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

/** Triggers skip NOTIFY for connections with this name. See `is_external_write()`. */
export const BACKEND_APPLICATION_NAME = 'kilopost-backend';
export const CONNECTION_TIMEOUT_MS = 10_000;

interface DatabaseOptions {
  databaseUrl: string;
  applicationName: string;
  onConnectionError: (error: Error) => void;
}

export function createDatabase({
  databaseUrl,
  applicationName,
  onConnectionError,
}: DatabaseOptions): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    application_name: applicationName,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  // A dropped connection emits `error` on the pool while idle and on the client
  // while in use. Either would end the process without a listener.
  pool.on('error', onConnectionError);
  pool.on('connect', client => client.on('error', onConnectionError));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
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
