import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { replaceDatabaseName } from '../../dev/database';
import { createApiClient } from '../../test/support/apiClient';
import { setUpBackendTests } from '../../test/support/setUpBackendTests';
import { waitUntil } from '../../test/support/waitUntil';
import { readConfiguration } from './configuration';
import { startServer } from './server';

const backend = setUpBackendTests();

async function waitUntilQueryBlocks() {
  const query =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  await waitUntil(
    'a query waits for a lock',
    async () => (await backend.runSql(query)).length > 0,
  );
}

it('reports health without a token', async () => {
  expect(
    await createApiClient(backend.url).sendRequest('GET', '/health'),
  ).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('answers /health with 503 when the database is unreachable', async () => {
  const databaseUrl = replaceDatabaseName(
    backend.environment.DATABASE_URL,
    'kilopost_missing',
  );
  const server = await startServer(
    readConfiguration({ ...backend.environment, DATABASE_URL: databaseUrl }),
  );

  const response = await createApiClient(server.url).sendRequest(
    'GET',
    '/health',
  );
  await server.close();

  expect(response.status).toBe(503);
});

it('answers malformed JSON with its own error body', async () => {
  const response = await fetch(`${backend.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{',
  });

  expect([response.status, (await response.json()).code]).toEqual([
    400,
    'invalid_request',
  ]);
});

it('finishes a running request before it shuts down', async () => {
  const server = await startServer(readConfiguration(backend.environment));
  const transaction = await backend.database.startTransaction().execute();
  await sql`lock table routes`.execute(transaction);
  const response = createApiClient(
    server.url,
    backend.driver.sessionToken,
  ).sendRequest('GET', '/routes');
  await waitUntilQueryBlocks();

  const closing = server.close();
  await sleep(100);
  await transaction.commit().execute();

  expect((await response).status).toBe(200);
  await closing;
});

it('names a missing environment variable', () => {
  expect(() => readConfiguration({})).toThrow(/DATABASE_URL/);
});
