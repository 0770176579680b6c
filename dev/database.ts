import { userInfo } from 'node:os';
import { sql } from 'kysely';
import { runWithDatabase } from '../backend/src/commandLine';
import { readDatabaseUrl } from '../backend/src/configuration';
import type { Database } from '../backend/src/database/connection';

/** Returns DATABASE_URL, or else the database kilopost_dev on the local server. */
export function getDevDatabaseUrl(): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const databaseUrl =
    process.env.DATABASE_URL ||
    `postgres://${user}@localhost:5432/kilopost_dev`;
  return readDatabaseUrl({ DATABASE_URL: databaseUrl });
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runOnServer(databaseUrl, async (server, name) => {
    const { rows } =
      await sql`select from pg_database where datname = ${name}`.execute(
        server,
      );
    if (rows.length === 0) {
      await sql`create database ${sql.id(name)} template template0 encoding 'UTF8'`.execute(
        server,
      );
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnServer(databaseUrl, async (server, name) => {
    await sql`drop database ${sql.id(name)} with (force)`.execute(server);
  });
}

async function runOnServer(
  databaseUrl: string,
  runTask: (server: Database, databaseName: string) => Promise<void>,
): Promise<void> {
  const { host, pathname, username } = new URL(databaseUrl);
  try {
    await runWithDatabase(
      replaceDatabaseName(databaseUrl, 'postgres'),
      server => runTask(server, decodeURIComponent(pathname.slice(1))),
    );
  } catch (error) {
    throw new Error(
      `Cannot use the PostgreSQL server at ${host} as "${username}". Start it, or set DATABASE_URL with a role that may create databases:\n` +
        '  export DATABASE_URL=postgres://user:password@localhost:5432/kilopost_dev',
      { cause: error },
    );
  }
}
