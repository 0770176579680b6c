import { TEST_DRIVER, TEST_PASSWORD } from '../../dev/testLogins';
import { logInDriver } from '../../test/support/apiClient';
import { sendExample } from '../../test/support/endpoints/exampleRequest';
import { createFileClient } from '../../test/support/fileClient';
import { createSocket, waitForEvent } from '../../test/support/sockets';
import { spawnBackend } from '../../test/support/spawnBackend';
import { startTestBackend } from '../../test/support/startTestBackend';
import { createApiKey } from '../src/admin/accounts';
import { hashToken } from '../src/services/accounts/tokens';

let secrets;
let output;

/** Sends each secret everywhere that a client does, in well-formed and malformed requests. */
async function sendSecrets(url, companyCode) {
  const { password, sessionToken, refreshToken, apiKey } = secrets;
  const requests = [
    { endpoint: 'GET /me' },
    {
      endpoint: 'POST /auth/login',
      body: { companyCode, username: TEST_DRIVER.username, password },
    },
    {
      endpoint: 'POST /auth/login',
      body: { companyCode, username: password, password },
    },
    { endpoint: 'POST /auth/login', body: { password } },
    { endpoint: 'POST /auth/refresh', body: { refreshToken } },
  ];
  const socket = createSocket(url, sessionToken);
  await Promise.race([
    waitForEvent(socket, 'connect'),
    waitForEvent(socket, 'connect_error'),
  ]);
  await createFileClient(url, apiKey).uploadFile();
  await sendExample(
    url,
    sessionToken,
    { endpoint: 'POST /auth/login' },
    `{"password":${password}}`,
  );
  for (const request of requests) {
    await sendExample(url, sessionToken, request);
  }
}

beforeAll(async () => {
  const backend = await startTestBackend();
  const { url, stopProcess, getOutput } = await spawnBackend(
    backend.environment,
    'debug',
  );
  try {
    const { companyCode, companyId } = await backend.createFleet();
    const { sessionToken, refreshToken } = await logInDriver(url, companyCode);
    secrets = {
      password: TEST_PASSWORD,
      sessionToken,
      refreshToken,
      refreshTokenHash: hashToken(refreshToken),
      apiKey: await createApiKey(backend.database, companyId),
    };
    await sendSecrets(url, companyCode);
    // PostgreSQL puts the whole row into the error of a failed check.
    await backend.runSql('alter table sessions add check (false) not valid');
    await sendSecrets(url, companyCode);
    await backend.runSql('drop table sessions');
    await sendSecrets(url, companyCode);
  } finally {
    await stopProcess();
    await backend.stopBackend();
  }
  output = getOutput();
});

describe('the debug log', () => {
  it.each([
    'incoming request',
    'POST /auth/refresh failed',
    'Socket handshake failed',
  ])('records "%s"', text => {
    expect(output).toContain(text);
  });

  it.each([
    'password',
    'sessionToken',
    'refreshToken',
    'refreshTokenHash',
    'apiKey',
  ])('holds no %s', name => {
    expect(output).not.toContain(secrets[name]);
  });
});
