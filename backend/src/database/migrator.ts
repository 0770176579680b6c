import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './connection';

const MIGRATIONS_DIRECTORY = path.join(__dirname, 'migrations');

/** Applies the pending SQL files in one transaction and returns their names. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const migrator = new Migrator({ db: database, provider: { getMigrations } });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error) {
    throw new Error('Migration failed and was rolled back', { cause: error });
  }
  return results.map(result => result.migrationName);
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const migrations: Record<string, Migration> = {};
  for (const fileName of fileNames.filter(name => name.endsWith('.sql'))) {
    const statements = await readFile(
      path.join(MIGRATIONS_DIRECTORY, fileName),
      'utf8',
    );
    migrations[path.basename(fileName, '.sql')] = {
      async up(database) {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}
