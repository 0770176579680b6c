import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createServer } from 'vite';
import { runProgram } from '../backend/src/commandLine';
import { readConfiguration } from '../backend/src/configuration';
import { startServer } from '../backend/src/server';
import { assertPortIsFree } from './assertPortIsFree';
import { getDevDatabaseUrl } from './database';
import { getDevFileStorageDirectory } from './fileStorageDirectory';
import { createDispatchPlugin } from './preview/dispatchPlugin';
import { createViteConfig } from './preview/viteConfig';
import { prepareDevDatabase } from './seed/prepareDevDatabase';
import { startSensorFeed } from './startSensorFeed';
import {
  TEST_CO_DRIVER,
  TEST_COMPANY,
  TEST_DRIVER,
  TEST_PASSWORD,
} from './testLogins';

const REACT_NATIVE_CLI = path.join(
  path.dirname(require.resolve('react-native/package.json')),
  'cli.js',
);

runProgram(async () => {
  const { values } = parseArgs({
    options: { reset: { type: 'boolean', default: false } },
  });
  const databaseUrl = getDevDatabaseUrl();
  const configuration = readConfiguration({
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
    FILE_STORAGE_DIRECTORY: getDevFileStorageDirectory(),
  });
  // Checked first, so that --reset cannot drop the database of a running instance.
  await assertPortIsFree(configuration);
  await prepareDevDatabase(databaseUrl, { shouldReset: values.reset });
  const stopSensorFeed = startSensorFeed(databaseUrl);

  const backend = await startServer(configuration);
  const preview = await createServer(
    createViteConfig(backend.url, [createDispatchPlugin(databaseUrl)]),
  );
  await preview.listen();
  const metro = spawn(
    process.execPath,
    [REACT_NATIVE_CLI, 'start', '--no-interactive'],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  process.on('exit', () => metro.kill());
  metro.on('exit', () =>
    console.log('Metro has stopped. Run `npm start` to see its output.'),
  );

  console.log(`
Kilopost is running. Press Ctrl+C to stop.

  Preview    ${preview.resolvedUrls?.local[0]}
  Backend    ${backend.url}
  Metro      http://localhost:8081

  Company    ${TEST_COMPANY.code}
  Usernames  ${TEST_DRIVER.username} (driver), ${TEST_CO_DRIVER.username} (co-driver)
  Password   ${TEST_PASSWORD}

The data is kept between runs. For fresh sample data: npm run dev -- --reset
`);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  stopSensorFeed();
  metro.removeAllListeners('exit').kill();
  await Promise.all([preview.close(), backend.close()]);
});
