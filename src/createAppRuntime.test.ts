import { screen } from '@testing-library/react-native';
import { DRIVER_ID } from '../dev/inMemoryBackend/accounts';
import { buildRoute } from '../test/builders/routes';
import {
  pressControl,
  renderApp,
  runAndSettle,
} from '../test/support/renderApp';
import { CO_DRIVER_LOGIN, DRIVER_LOGIN } from '../test/support/testSetup';

const ROUTE = buildRoute({ status: 'active' });

let app;
beforeEach(async () => {
  app = await renderApp({ tables: { routes: [ROUTE] } });
});

it('opens Home from the cache while no request is answered', async () => {
  app.device.network.stallRequests('');

  await app.restartApp();

  expect(screen.getByText(ROUTE.stops[0].name)).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar', { name: 'Loading' })).toBeNull();
});

it("closes the active driver's screens when their session ends and the co-driver takes over", async () => {
  const { crew, sync } = app.getStores();
  await runAndSettle(() => crew.signInCoDriver(CO_DRIVER_LOGIN));
  await pressControl('Trip sheets');

  await runAndSettle(() =>
    sync.sessions.expireSession(sync.sessions.getSession(DRIVER_ID)),
  );

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

describe('with an unsent arrival', () => {
  beforeEach(async () => {
    app.device.network.failRequests('PATCH /stops');
    await pressControl('Arrived');
    app.device.network.clearInterceptors();
  });

  function getSentStatus() {
    return app.backend.tables.routes[0].stops[0].status;
  }

  it('sends it when every cache and setting is damaged', async () => {
    const { values } = app.device.storage;
    for (const key of [...values.keys()].filter(name =>
      /^(cache|value):/.test(name),
    )) {
      values.set(key, '{"version":1,"da');
    }

    await app.restartApp();

    expect(getSentStatus()).toBe('arrived');
  });

  it('sends it when the native storage refuses to read the routes', async () => {
    const { storage } = app.device;
    const getMany = storage.getMany.bind(storage);
    storage.getMany = keys =>
      keys.includes('cache:vehicle:routes')
        ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
        : getMany(keys);

    await app.restartApp();

    expect(getSentStatus()).toBe('arrived');
  });

  it('sends it after a new sign-in when the sessions are damaged', async () => {
    app.device.storage.values.set('sessions', 'null');
    await app.restartApp();

    await runAndSettle(() => app.getStores().auth.signIn(DRIVER_LOGIN));

    expect(getSentStatus()).toBe('arrived');
  });
});
