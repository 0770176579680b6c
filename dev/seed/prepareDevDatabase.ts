import { sql } from 'kysely';
import { runWithDatabase } from '../../backend/src/commandLine';
import type { Database } from '../../backend/src/database/connection';
import { migrateDatabase } from '../../backend/src/database/migrator';
import { createDatabaseIfMissing, dropDatabase } from '../database';
import { getDevFileStorageDirectory } from '../fileStorageDirectory';
import { TEST_COMPANY } from '../testLogins';
import { seedFleet } from './seedFleet';
import { seedProof } from './seedProof';
import { seedSampleData } from './seedSampleData';

/** Creates, migrates and seeds the database. Existing test data is kept unless `shouldReset` is set. */
export async function prepareDevDatabase(
  databaseUrl: string,
  { shouldReset }: { shouldReset: boolean },
): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  await runWithDatabase(databaseUrl, assertOnlyTestData);
  if (shouldReset) {
    await dropDatabase(databaseUrl);
    await createDatabaseIfMissing(databaseUrl);
  }
  await runWithDatabase(databaseUrl, async database => {
    await migrateDatabase(database);
    if ((await listCompanyCodes(database)).length === 0) {
      await database.transaction().execute(async transaction => {
        const fleet = await seedFleet(transaction, TEST_COMPANY.code);
        await seedSampleData(transaction, fleet);
        await seedProof(transaction, fleet, getDevFileStorageDirectory());
      });
    }
  });
}

async function assertOnlyTestData(database: Database): Promise<void> {
  const tables = await database.introspection.getTables();
  if (tables.length === 0) {
    return;
  }
  const isKilopostSchema = tables.some(
    table => table.name === 'vehicle_assignments',
  );
  if (
    !isKilopostSchema ||
    (await listCompanyCodes(database)).some(code => code !== TEST_COMPANY.code)
  ) {
    throw new Error(
      `Refusing to seed: the database holds data other than the test company ${TEST_COMPANY.code}. Set DATABASE_URL to another database.`,
    );
  }
}

async function listCompanyCodes(database: Database): Promise<string[]> {
  const { rows } = await sql<{
    code: string;
  }>`select code from companies`.execute(database);
  return rows.map(row => row.code);
}
