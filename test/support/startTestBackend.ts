import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CompiledQuery } from 'kysely';
import { readConfiguration } from '../../backend/src/configuration';
import { createDatabase } from '../../backend/src/database/connection';
import { migrateDatabase } from '../../backend/src/database/migrator';
import { startServer } from '../../backend/src/server';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/database';
import { seedFleet } from '../../dev/seed/seedFleet';

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;

/** Starts the real backend on a free port and a temporary database. */
export async function startTestBackend() {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `kilopost_test_${randomUUID().slice(0, 8)}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  // Tests terminate connections on purpose, and the pool replaces them.
  const database = createDatabase({
    databaseUrl,
    applicationName: 'console',
    onConnectionError: () => {},
  });
  await migrateDatabase(database);
  const environment = {
    DATABASE_URL: databaseUrl,
    FILE_STORAGE_DIRECTORY: await mkdtemp(
      path.join(tmpdir(), 'kilopost-test-'),
    ),
    PORT: '0',
    LOG_LEVEL: 'error',
  };
  const server = await startServer(readConfiguration(environment));

  return {
    url: server.url,
    /** Starts another backend on the same database when passed to `readConfiguration`. */
    environment,
    /** A connection of the dispatch console, whose writes fire the NOTIFY triggers. */
    database,

    /** Runs plain SQL as the dispatch console and returns the rows. */
    async runSql<Row = Record<string, unknown>>(
      text: string,
      parameters: unknown[] = [],
    ) {
      return (
        await database.executeQuery<Row>(CompiledQuery.raw(text, parameters))
      ).rows;
    },

    /** Creates a company of its own for one test. */
    createFleet: () => seedFleet(database, `FLEET-${randomUUID().slice(0, 8)}`),

    async stopBackend() {
      await server.close();
      await database.destroy();
      await dropDatabase(databaseUrl);
      await rm(environment.FILE_STORAGE_DIRECTORY, { recursive: true });
    },
  };
}
