import { profileSchema } from '@kilopost/domain';
import { TEST_PASSWORD } from '../../../dev/testLogins';
import { createApiClient } from '../../../test/support/apiClient';
import { setUpBackendTests } from '../../../test/support/setUpBackendTests';

const backend = setUpBackendTests();

function postLogin(fields = {}) {
  const login = {
    companyCode: backend.fleet.companyCode,
    username: 'jnovak',
    password: TEST_PASSWORD,
  };
  return createApiClient(backend.url).sendRequest('POST', '/auth/login', {
    ...login,
    ...fields,
  });
}

function postRefresh() {
  return createApiClient(backend.url).sendRequest('POST', '/auth/refresh', {
    refreshToken: backend.driver.refreshToken,
  });
}

function exhaustLoginAttempts() {
  return Promise.all(
    Array.from({ length: 10 }, () =>
      postLogin({ username: 'JNovak', password: 'incorrect' }),
    ),
  );
}

describe('POST /auth/login', () => {
  it('ignores case and surrounding spaces in company code and username', async () => {
    const response = await postLogin({
      companyCode: ` ${backend.fleet.companyCode.toLowerCase()} `,
      username: ' JNovak ',
    });

    expect(response.body.driver).toEqual({
      id: backend.fleet.driverId,
      name: 'Jan Novák',
    });
  });

  it.each(['companyCode', 'username', 'password'])(
    'answers 401 for a wrong %s',
    async fieldName => {
      expect(await postLogin({ [fieldName]: 'incorrect' })).toMatchObject({
        status: 401,
        body: { code: 'invalid_credentials' },
      });
    },
  );

  it('names a missing field', async () => {
    expect(await postLogin({ username: undefined })).toMatchObject({
      status: 400,
      body: {
        code: 'invalid_request',
        message: expect.stringContaining('body.username'),
      },
    });
  });

  it('stores the automatic sign-in choice', async () => {
    await postLogin({ autoLogin: true });

    expect(
      await backend.runSql('select auto_login from drivers where id = $1', [
        backend.fleet.driverId,
      ]),
    ).toEqual([{ auto_login: true }]);
  });

  it('stores no token in clear text', async () => {
    const { body } = await postLogin();

    const storedText = JSON.stringify(
      await backend.runSql('select * from sessions'),
    );
    expect(storedText).not.toContain(body.sessionToken);
    expect(storedText).not.toContain(body.refreshToken);
  });

  it('answers 429 after 10 failed attempts on an account', async () => {
    await exhaustLoginAttempts();

    expect((await postLogin()).status).toBe(429);
  });

  it('does not limit another account at the same address', async () => {
    await exhaustLoginAttempts();

    expect((await postLogin({ username: 'akowalska' })).status).toBe(200);
  });
});

describe('POST /auth/refresh', () => {
  it('can be repeated after a lost response', async () => {
    await postRefresh();

    const { body } = await postRefresh();

    expect(
      (
        await createApiClient(backend.url, body.sessionToken).sendRequest(
          'GET',
          '/me',
        )
      ).status,
    ).toBe(200);
  });

  it('answers 401 for an expired refresh token', async () => {
    await backend.runSql('update sessions set refresh_expires_at = now()');

    expect((await postRefresh()).status).toBe(401);
  });
});

describe('POST /auth/logout', () => {
  it('revokes both tokens', async () => {
    await backend.driver.sendRequest('POST', '/auth/logout');

    expect((await backend.driver.sendRequest('GET', '/me')).status).toBe(401);
    expect((await postRefresh()).status).toBe(401);
  });
});

describe('GET /me', () => {
  it('returns the driver, company, vehicle and crew', async () => {
    const { body } = await backend.driver.sendRequest('GET', '/me');

    expect(profileSchema.parse(body)).toMatchObject({
      driver: { name: 'Jan Novák' },
      company: { timeZone: 'Europe/Prague' },
      vehicle: { plate: '5AX 2841' },
      crew: [{ name: 'Anna Kowalska' }, { name: 'Jan Novák' }],
    });
  });

  it('returns no vehicle for an unassigned driver', async () => {
    await backend.runSql(
      'update vehicles set current_driver_id = null where id = $1',
      [backend.fleet.vehicleId],
    );

    expect((await backend.driver.sendRequest('GET', '/me')).body).toMatchObject(
      { vehicle: null, crew: [] },
    );
  });

  it('answers 401 for an expired session token', async () => {
    await backend.runSql('update sessions set session_expires_at = now()');

    expect((await backend.driver.sendRequest('GET', '/me')).status).toBe(401);
  });

  it('forbids caching', async () => {
    expect(
      (await backend.driver.sendRequest('GET', '/me')).headers.get(
        'cache-control',
      ),
    ).toBe('no-store');
  });
});
