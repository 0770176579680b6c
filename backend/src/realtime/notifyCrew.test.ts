import { randomUUID } from 'node:crypto';
import { dispatchMessage } from '../../../test/support/dispatchMessages';
import { setUpBackendTests } from '../../../test/support/setUpBackendTests';
import { connectSocket, waitForEvent } from '../../../test/support/sockets';

const backend = setUpBackendTests();

it('sends no event to the session that made the write', async () => {
  const socket = await connectSocket(backend.url, backend.driver.sessionToken);
  const eventNames = [];
  socket.onAny(eventName => eventNames.push(eventName));

  await backend.driver.sendRequest('POST', '/messages', {
    id: randomUUID(),
    body: 'Loaded',
  });
  // Events arrive in commit order, so any event for the write precedes this one.
  await Promise.all([
    waitForEvent(socket, 'message:new'),
    dispatchMessage(backend, backend.fleet.vehicleId),
  ]);

  expect(eventNames).toEqual(['message:new']);
});
