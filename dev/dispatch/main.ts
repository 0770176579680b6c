import { runProgram } from '../../backend/src/commandLine';
import { getDevDatabaseUrl } from '../database';
import { runDispatchCommand } from './runDispatchCommand';

runProgram(async () => {
  const [name, ...words] = process.argv.slice(2);
  const output = await runDispatchCommand(
    getDevDatabaseUrl(),
    name,
    words.join(' ').trim() || undefined,
  );
  console.table(output.length > 0 ? output : 'No matching rows');
});
