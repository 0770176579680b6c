import { MINUTE_MS } from '@kilopost/domain';
import { startNotesSync } from '../../../test/support/startNotesSync';

let context;
beforeEach(async () => {
  context = await startNotesSync();
});

async function getRequestLinesAfter(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return context.network.requests.map(request => request.line);
}

it('fetches only the collection that an event names', async () => {
  context.device.pushChannel.emitMessage({ collection: 'notes' });

  expect(await getRequestLinesAfter(0)).toEqual(['GET /notes']);
});

it('fetches everything every 30 minutes while the socket is up', async () => {
  expect(await getRequestLinesAfter(30 * MINUTE_MS)).toEqual([
    'GET /me',
    'GET /notes',
  ]);
});

it('polls every 10 s while the socket is down', async () => {
  context.device.pushChannel.emitStatus('disconnected');

  await jest.advanceTimersByTimeAsync(30_000);

  expect(context.network.findRequests('GET /notes')).toHaveLength(3);
});

it('fetches everything on return to the foreground', async () => {
  context.device.lifecycle.setInForeground(true);

  expect(await getRequestLinesAfter(0)).toEqual(['GET /me', 'GET /notes']);
});

it('registers with a fresh token after a refused handshake', async () => {
  context.backend.tables.sessions[0].sessionToken = 'rotated';

  context.device.pushChannel.emitStatus('refused');
  await jest.advanceTimersByTimeAsync(0);

  expect(context.device.pushChannel.registeredTokens.at(-1)).toBe(
    context.backend.tables.sessions[0].sessionToken,
  );
});

it('waits for the next poll after a repeated refusal', async () => {
  context.device.pushChannel.emitStatus('refused');
  await jest.advanceTimersByTimeAsync(0);

  context.device.pushChannel.emitStatus('refused');

  expect(await getRequestLinesAfter(0)).toEqual(['POST /auth/refresh']);
});
