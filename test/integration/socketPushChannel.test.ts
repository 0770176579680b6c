import { createSocketPushChannel } from '../../src/sync/live/socketPushChannel';
import { logInDriver } from '../support/apiClient';
import { dispatchMessage } from '../support/dispatchMessages';
import { setUpBackendTests } from '../support/setUpBackendTests';
import { connectSocket, waitForEvent } from '../support/sockets';
import { startTcpProxy } from '../support/startTcpProxy';
import { waitUntil } from '../support/waitUntil';

const backend = setUpBackendTests();

let proxy, channel, statuses, messages;
beforeEach(async () => {
  proxy = await startTcpProxy(backend.url);
  channel = createSocketPushChannel(proxy.url);
  statuses = [];
  messages = [];
  channel.onStatusChange(status => statuses.push(status));
  channel.onMessage(message => messages.push(message));
});
afterEach(async () => {
  channel.unregister();
  await proxy.stopProxy();
});

function waitForStatusCount(count: number) {
  return waitUntil(
    `${count} statuses are reported`,
    () => statuses.length >= count,
  );
}

function registerChannel(getToken = () => backend.driver.sessionToken) {
  channel.register(getToken);
  return waitForStatusCount(statuses.length + 1);
}

it("delivers the event of a console's INSERT", async () => {
  await registerChannel();

  const id = await dispatchMessage(backend, backend.fleet.vehicleId);

  await waitUntil('a message arrives', () => messages.length > 0);
  expect(messages).toEqual([{ collection: 'messages', id }]);
});

it('reports an unknown token as refused', async () => {
  await registerChannel(() => 'unknown');

  expect(statuses).toEqual(['refused']);
});

it('reports a revoked session as refused', async () => {
  await registerChannel();

  await backend.driver.sendRequest('POST', '/auth/logout', {});

  await waitForStatusCount(2);
  expect(statuses).toEqual(['connected', 'refused']);
});

it('reports an unreachable backend as disconnected', async () => {
  proxy.setTarget(undefined);

  await registerChannel();

  expect(statuses[0]).toBe('disconnected');
});

it('reconnects by itself after a lost connection', async () => {
  await registerChannel();

  proxy.dropConnections();

  await waitForStatusCount(3);
  expect(statuses).toEqual(['connected', 'disconnected', 'connected']);
});

it('reads the token again for each reconnection', async () => {
  let token = backend.driver.sessionToken;
  await registerChannel(() => token);

  token = 'unknown';
  proxy.dropConnections();

  await waitForStatusCount(3);
  expect(statuses.at(-1)).toBe('refused');
});

it("delivers only the new driver's events after a second registration", async () => {
  const otherFleet = await backend.createFleet();
  const otherDriver = await logInDriver(backend.url, otherFleet.companyCode);
  await registerChannel();
  await registerChannel(() => otherDriver.sessionToken);

  await dispatchMessage(backend, backend.fleet.vehicleId);
  const id = await dispatchMessage(backend, otherFleet.vehicleId);

  await waitUntil('a message arrives', () => messages.length > 0);
  expect(messages).toEqual([{ collection: 'messages', id }]);
});

it('delivers nothing after it is unregistered', async () => {
  await registerChannel();
  const observer = await connectSocket(
    backend.url,
    backend.driver.sessionToken,
  );

  channel.unregister();
  await Promise.all([
    waitForEvent(observer, 'message:new'),
    dispatchMessage(backend, backend.fleet.vehicleId),
  ]);

  expect(messages).toEqual([]);
});
