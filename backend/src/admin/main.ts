import { createInterface } from 'node:readline';
import { runProgram, runWithDatabase } from '../commandLine';
import { readDatabaseUrl } from '../configuration';
import { runAdminCommand } from './commands';

/** Reads one line of standard input. Without an `output` stream, readline does not echo what is typed. */
async function readPassword(): Promise<string> {
  const { isTTY } = process.stdin;
  const lines = createInterface({ input: process.stdin, terminal: isTTY });
  if (isTTY) {
    console.error('Type the password and press Enter. It is not shown.');
  }
  for await (const line of lines) {
    lines.close();
    return line;
  }
  return '';
}

runProgram(async () => {
  const databaseUrl = readDatabaseUrl(process.env);
  const output = await runWithDatabase(databaseUrl, database =>
    runAdminCommand(database, process.argv.slice(2), readPassword),
  );
  console.log(output);
});
