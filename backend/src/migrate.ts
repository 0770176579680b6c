import { runProgram, runWithDatabase } from './commandLine';
import { readDatabaseUrl } from './configuration';
import { migrateDatabase } from './database/migrator';

runProgram(async () => {
  const databaseUrl = readDatabaseUrl(process.env);
  const migrationNames = await runWithDatabase(databaseUrl, migrateDatabase);
  console.log(
    migrationNames.length > 0
      ? `Applied ${migrationNames.join(', ')}`
      : 'The database is up to date',
  );
});
