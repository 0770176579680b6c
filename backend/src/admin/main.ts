import { createInterface } from 'node:readline';
import { runProgram, runWithDatabase } from '../commandLine';
import { readDatabaseUrl } from '../configuration';
import { runAdminCommand } from './commands';

async function readInputLine(): Promise<string> {
  const lines = createInterface({ input: process.stdin });
  for await (const line of lines) {
    lines.close();
    return line;
  }
  return '';
}

runProgram(async () => {
  const databaseUrl = readDatabaseUrl(process.env);
  const output = await runWithDatabase(databaseUrl, database =>
    runAdminCommand(database, process.argv.slice(2), readInputLine),
  );
  console.log(output);
});
