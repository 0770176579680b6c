import { PRIVATE_EXAMPLES } from '../../test/support/endpoints/buildExamples';
import { sendExample } from '../../test/support/endpoints/exampleRequest';
import { listStoredRows } from '../../test/support/endpoints/listStoredRows';
import { seedDriverRecords } from '../../test/support/endpoints/seedDriverRecords';
import { createSocket, waitForEvent } from '../../test/support/sockets';
import { startTestBackend } from '../../test/support/startTestBackend';
import { createApiKey } from '../src/admin/accounts';

let backend;
let fleet;
beforeAll(async () => {
  backend = await startTestBackend();
  fleet = await backend.createFleet();
});
afterAll(() => backend.stopBackend());

/** Uses the session token first, so that a cache of sessions would fail the tests. */
async function invalidateToken({ sessionToken, authUserId }, statement) {
  await sendExample(backend.url, sessionToken, { endpoint: 'GET /me' });
  await backend.runSql(`${statement} where auth_user_id = $1`, [authUserId]);
  return sessionToken;
}

describe.each([
  ['no token', () => undefined],
  ['a refresh token', driver => driver.refreshToken],
  [
    'a revoked token',
    driver => invalidateToken(driver, 'delete from sessions'),
  ],
  [
    'an expired token',
    driver =>
      invalidateToken(driver, 'update sessions set session_expires_at = now()'),
  ],
  [
    'the token of a disabled driver',
    driver => invalidateToken(driver, 'update drivers set auth_user_id = null'),
  ],
])('with %s', (_description, getToken) => {
  let driver;
  let token;
  let storedRows;
  beforeAll(async () => {
    driver = await seedDriverRecords(backend, fleet);
    token = await getToken(driver);
    storedRows = await listStoredRows(backend);
  });

  it.each(PRIVATE_EXAMPLES)(
    '$endpoint is refused without effect',
    async ({ buildRequest }) => {
      const response = await sendExample(
        backend.url,
        token,
        buildRequest(driver),
      );

      expect(response).toMatchObject({
        status: 401,
        text: expect.stringContaining('"invalid_token"'),
      });
      expect(await listStoredRows(backend)).toEqual(storedRows);
    },
  );

  it('the socket handshake is refused', async () => {
    const error = await waitForEvent(
      createSocket(backend.url, token),
      'connect_error',
    );

    expect(error.message).toBe('invalid_token');
  });
});

describe('with an API key', () => {
  let driver;
  let apiKey;
  beforeAll(async () => {
    driver = await seedDriverRecords(backend, fleet);
    apiKey = await createApiKey(backend.database, fleet.companyId);
  });

  it.each(
    PRIVATE_EXAMPLES.filter(({ endpoint }) => !endpoint.includes('/files')),
  )('$endpoint is refused', async ({ buildRequest }) => {
    const response = await sendExample(
      backend.url,
      apiKey,
      buildRequest(driver),
    );

    expect(response.status).toBe(401);
  });

  it('the socket handshake is refused', async () => {
    const error = await waitForEvent(
      createSocket(backend.url, apiKey),
      'connect_error',
    );

    expect(error.message).toBe('invalid_token');
  });
});

it('gives each of many concurrent requests its own caller', async () => {
  const drivers = await Promise.all(
    [1, 2, 3].map(() => seedDriverRecords(backend, fleet)),
  );
  const callers = Array(10)
    .fill([...drivers, { sessionToken: 'unknown' }])
    .flat();

  const responses = await Promise.all(
    callers.map(({ sessionToken }) =>
      sendExample(backend.url, sessionToken, { endpoint: 'GET /me' }),
    ),
  );

  expect(responses.map(({ text }) => JSON.parse(text).driver?.id)).toEqual(
    callers.map(caller => caller.driverId),
  );
});
