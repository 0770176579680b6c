import { once } from 'node:events';
import { runProgram } from './commandLine';
import { readConfiguration } from './configuration';
import { startServer } from './server';

runProgram(async () => {
  const server = await startServer(readConfiguration(process.env));
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.close();
});
