import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { EXAMPLES } from '../../test/support/endpoints/buildExamples';
import { sendExample } from '../../test/support/endpoints/exampleRequest';
import { seedDriverRecords } from '../../test/support/endpoints/seedDriverRecords';
import { setUpBackendTests } from '../../test/support/setUpBackendTests';
import { createSocket, waitForEvent } from '../../test/support/sockets';

const backend = setUpBackendTests();

/**
 * Locks every table, and drops each connection that waits for the lock until `runTask` settles.
 * The mode "exclusive" lets reads pass, so that a request fails at its first write.
 */
async function runWithDroppedConnections(lockMode, runTask) {
  const tables = await backend.database.introspection.getTables();
  return backend.database.transaction().execute(async transaction => {
    await sql
      .raw(
        `lock table ${tables.map(table => table.name).join()} in ${lockMode} mode`,
      )
      .execute(transaction);
    const task = runTask();
    while (!(await Promise.race([task, sleep(10)]))) {
      await backend.runSql(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and application_name = 'kilopost-backend' and wait_event_type = 'Lock'`,
      );
    }
    return task;
  });
}

describe('when its database connection drops', () => {
  it.each(EXAMPLES.filter(({ endpoint }) => !endpoint.startsWith('GET ')))(
    '$endpoint answers 500, and succeeds when it is retried',
    async ({ buildRequest }) => {
      const driver = await seedDriverRecords(backend, backend.fleet);
      const request = buildRequest(driver);
      const sendRequest = () =>
        sendExample(backend.url, driver.sessionToken, request);

      const failure = await runWithDroppedConnections('exclusive', sendRequest);
      const retry = await sendRequest();

      expect([failure, retry]).toMatchObject([{ status: 500 }, { isOk: true }]);
    },
  );

  it('the token check answers 500, because 401 could sign the driver out', async () => {
    const response = await runWithDroppedConnections('access exclusive', () =>
      backend.driver.sendRequest('GET', '/me'),
    );

    expect(response.status).toBe(500);
  });

  it('the socket handshake does not blame the token', async () => {
    const error = await runWithDroppedConnections('access exclusive', () =>
      waitForEvent(
        createSocket(backend.url, backend.driver.sessionToken),
        'connect_error',
      ),
    );

    expect(error.message).toBe('database_unavailable');
  });
});
