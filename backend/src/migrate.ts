import { runProgram, runWithDatabase } from './commandLine';
import { readConfiguration } from './configuration';
import { migrateDatabase } from './database/migrator';

runProgram(async () => {
  const { DATABASE_URL } = readConfiguration(process.env);
  const migrationNames = await runWithDatabase(DATABASE_URL, migrateDatabase);
  console.log(
    migrationNames.length > 0
      ? `Applied ${migrationNames.join(', ')}`
      : 'The database is up to date',
  );
});
