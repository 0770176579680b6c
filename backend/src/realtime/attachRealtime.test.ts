import { insertRoute } from '../../../dev/dispatch/insertRoute';
import { setUpBackendTests } from '../../../test/support/setUpBackendTests';
import {
  connectSocket,
  createSocket,
  waitForEvent,
} from '../../../test/support/sockets';

const backend = setUpBackendTests();

async function dispatchRoute(vehicleId = backend.fleet.vehicleId) {
  return (
    await insertRoute(backend.database, vehicleId, { name: 'Route', stops: [] })
  ).routeId;
}

function connectDriver() {
  return connectSocket(backend.url, backend.driver.sessionToken);
}

it.each([undefined, 'unknown', 42])(
  'refuses a handshake with the token %j',
  async token => {
    expect(
      await waitForEvent(createSocket(backend.url, token), 'connect_error'),
    ).toMatchObject({ message: 'invalid_token' });
  },
);

it("emits route:new for the driver's vehicle only", async () => {
  const event = waitForEvent(await connectDriver(), 'route:new');

  await dispatchRoute((await backend.createFleet()).vehicleId);
  const routeId = await dispatchRoute();

  expect(await event).toEqual({ collection: 'routes', id: routeId });
});

it('moves a connected socket to a newly assigned vehicle', async () => {
  const { vehicleId, driverId } = backend.fleet;
  await backend.runSql(
    'update vehicles set current_driver_id = null where id = $1',
    [vehicleId],
  );
  const socket = await connectDriver();
  const assignment = waitForEvent(socket, 'collection:changed');
  const event = waitForEvent(socket, 'route:new');

  await backend.runSql(
    'update vehicles set current_driver_id = $2 where id = $1',
    [vehicleId, driverId],
  );
  await assignment;
  const routeId = await dispatchRoute();

  expect(await event).toMatchObject({ id: routeId });
});

it("tells the co-driver's device about the driver's write", async () => {
  const routeId = await dispatchRoute();
  const coDriver = await backend.logInCoDriver();
  const event = waitForEvent(
    await connectSocket(backend.url, coDriver.sessionToken),
    'collection:changed',
  );

  await backend.driver.sendRequest('PATCH', `/routes/${routeId}`, {
    status: 'active',
  });

  expect(await event).toEqual({ collection: 'routes' });
});

it('disconnects the socket of a revoked session', async () => {
  const disconnection = waitForEvent(await connectDriver(), 'disconnect');

  await backend.driver.sendRequest('POST', '/auth/logout');

  expect(await disconnection).toBe('io server disconnect');
});

it('asks clients to fetch everything after the LISTEN connection was lost', async () => {
  const event = waitForEvent(await connectDriver(), 'collection:changed');

  await backend.runSql(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = 'kilopost-listener'`,
  );

  expect(await event).toEqual({ collection: 'all' });
});
