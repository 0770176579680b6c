import { CO_DRIVER_ID, DRIVER_ID } from '../../../dev/inMemoryBackend/accounts';
import { startNotesSync } from '../../../test/support/startNotesSync';
import { CO_DRIVER_LOGIN } from '../../../test/support/testSetup';

it('restores an automatic session offline', async () => {
  const context = await startNotesSync();
  context.network.setConnected(false);

  await context.restartEngine();

  expect(context.sync.sessions.getActiveDriverId()).toBe(DRIVER_ID);
});

it('writes no token to storage when automatic sign-in is off', async () => {
  const { sync, device } = await startNotesSync({ autoLogin: false });

  await sync.api.refreshSession(DRIVER_ID);

  const { sessionToken, refreshToken } = sync.sessions.getSession(DRIVER_ID);
  expect([...device.storage.values.values()].join()).not.toMatch(
    new RegExp(`${sessionToken}|${refreshToken}`),
  );
});

it('deletes the caches of a non-automatic session at the next start', async () => {
  const context = await startNotesSync({ autoLogin: false });

  await context.restartEngine();

  expect([...context.device.storage.values.keys()].join()).not.toContain(
    'cache:',
  );
});

it("keeps each signed-in driver's own collection fetched", async () => {
  const { sync } = await startNotesSync();

  await sync.sessions.addSession(await sync.api.logIn(CO_DRIVER_LOGIN));
  await jest.advanceTimersByTimeAsync(0);

  expect(
    [DRIVER_ID, CO_DRIVER_ID].map(
      id => sync.profile.getView(id).data.driver.name,
    ),
  ).toEqual(['Jan Novák', 'Anna Kowalska']);
});

it('does not restore a driver who signed out while the storage was full', async () => {
  const context = await startNotesSync();
  const { api, sessions } = context.sync;
  await sessions.addSession(await api.logIn(CO_DRIVER_LOGIN));
  context.device.storage.isFull = true;
  await sessions.removeSession(DRIVER_ID);

  await context.restartEngine();

  expect(context.sync.sessions.getDriverIds()).not.toContain(DRIVER_ID);
});

it('keeps an automatic session whose refreshed token could not be stored', async () => {
  const context = await startNotesSync();
  context.device.storage.isFull = true;
  await context.sync.api.refreshSession(DRIVER_ID);

  await context.restartEngine();

  expect(context.sync.sessions.getActiveDriverId()).toBe(DRIVER_ID);
});
