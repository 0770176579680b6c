import { createApiClient } from '../../../test/support/apiClient';
import { setUpBackendTests } from '../../../test/support/setUpBackendTests';
import { hashToken } from '../services/accounts/tokens';
import { runAdminCommand } from './commands';

const PASSWORD = 'a long password';

const backend = setUpBackendTests();

function runCommand(commandLine, password = PASSWORD) {
  return runAdminCommand(
    backend.database,
    commandLine.split(' '),
    async () => password,
  );
}

function postLogin(companyCode, username) {
  return createApiClient(backend.url).sendRequest('POST', '/auth/login', {
    companyCode,
    username,
    password: PASSWORD,
  });
}

it('sets up a company whose driver can log in to a vehicle', async () => {
  await runCommand(
    'create-company --code ACME --name Acme --time-zone Europe/Warsaw',
  );
  await runCommand(
    'create-driver --company acme --username piotr --name Piotr',
  );
  await runCommand(
    'create-vehicle --company acme --plate WX1234 --driver Piotr',
  );

  const { body } = await postLogin('ACME', 'piotr');

  expect(
    (
      await createApiClient(backend.url, body.sessionToken).sendRequest(
        'GET',
        '/me',
      )
    ).body.vehicle.plate,
  ).toBe('WX1234');
});

it('sets a new password', async () => {
  await runCommand(
    `set-password --company ${backend.fleet.companyCode} --username jnovak`,
  );

  expect((await postLogin(backend.fleet.companyCode, 'jnovak')).status).toBe(
    200,
  );
});

it.each(['set-password', 'revoke-sessions'])(
  'ends open sessions with %s',
  async commandName => {
    await runCommand(
      `${commandName} --company ${backend.fleet.companyCode} --username jnovak`,
    );

    expect((await backend.driver.sendRequest('GET', '/me')).status).toBe(401);
  },
);

it('stores the hash of a new API key', async () => {
  const apiKey = await runCommand(
    `create-api-key --company ${backend.fleet.companyCode}`,
  );

  expect(await backend.runSql('select key_hash from api_keys')).toEqual([
    { key_hash: hashToken(apiKey) },
  ]);
});

it.each([
  ['create-company --code A --name A', '--time-zone: Required'],
  [
    'create-company --code A --name A --time-zone Prague',
    '--time-zone: Expected an IANA time zone',
  ],
  [
    'create-company --code A --name A --time-zone CET',
    '--time-zone: Expected an IANA time zone',
  ],
  ['create-api-key --company MISSING', 'No company has the code "MISSING"'],
  ['unknown-command', 'Usage:'],
])('explains the failure of "%s"', async (commandLine, expectedMessage) => {
  await expect(runCommand(commandLine)).rejects.toThrow(expectedMessage);
});

it('refuses a username that differs only in case', async () => {
  await expect(
    runCommand(
      `create-driver --company ${backend.fleet.companyCode} --username JNOVAK --name Jan`,
    ),
  ).rejects.toThrow('already in use');
});

it('refuses a short password', async () => {
  await expect(
    runCommand(
      `set-password --company ${backend.fleet.companyCode} --username jnovak`,
      'short',
    ),
  ).rejects.toThrow('8 to 200 characters');
});
