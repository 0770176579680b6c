import { createInterface } from 'node:readline';
import { runProgram, runWithDatabase } from '../commandLine';
import { readConfiguration } from '../configuration';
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
  const { DATABASE_URL } = readConfiguration(process.env);
  const output = await runWithDatabase(DATABASE_URL, database =>
    runAdminCommand(database, process.argv.slice(2), readInputLine),
  );
  console.log(output);
});
