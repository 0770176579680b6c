import { DRIVER_ID } from '../../../dev/inMemoryBackend/accounts';
import { startNotesSync } from '../../../test/support/startNotesSync';

let context;
beforeEach(async () => {
  context = await startNotesSync();
  context.receivedNotes.push({ text: 'fetched' });
  await context.notes.fetchData();
  context.network.requests = [];
});

/** Starts a fetch whose response is computed now but delivered when the returned function is called. */
async function startDelayedFetch() {
  let deliverResponse;
  context.network.interceptRequests('GET /notes', async forwardRequest => {
    const response = await forwardRequest();
    return new Promise(resolve => (deliverResponse = () => resolve(response)));
  });
  context.notes.fetchData();
  await jest.advanceTimersByTimeAsync(0);
  context.network.clearInterceptors();
  return deliverResponse;
}

it('opens from the cache with pending writes after an offline restart', async () => {
  context.network.setConnected(false);
  await context.addNote('pending');

  await context.restartEngine();

  expect(context.notes.getView()).toMatchObject({
    data: ['fetched', 'pending'],
    isLoaded: true,
  });
});

it('keeps the same view when the backend answers 304', async () => {
  const view = context.notes.getView();

  await context.notes.fetchData();

  expect(context.notes.getView()).toBe(view);
});

it('drops a record that the backend no longer returns', async () => {
  context.receivedNotes.pop();

  await context.notes.fetchData();

  expect(context.notes.getView().data).toEqual([]);
});

it('keeps the data and sets hasError when a fetch fails', async () => {
  context.network.failRequests('GET /notes');

  await context.notes.fetchData();

  expect(context.notes.getView()).toMatchObject({
    data: ['fetched'],
    hasError: true,
  });
});

it('keeps an accepted write in the cache when no fetch follows', async () => {
  context.network.failRequests('GET /notes');
  await context.addNote('accepted');

  await context.restartEngine();

  expect(context.notes.getView().data).toEqual(['fetched', 'accepted']);
});

it('never shows a response that predates an accepted write', async () => {
  context.receivedNotes.push({ text: 'from dispatch' });
  const deliverResponse = await startDelayedFetch();
  await context.addNote('accepted');
  const shownData = [];
  context.notes.store.subscribe(() =>
    shownData.push(context.notes.getView().data),
  );

  deliverResponse();
  await jest.advanceTimersByTimeAsync(0);

  expect(shownData).toEqual([['fetched', 'from dispatch', 'accepted']]);
});

it('fetches once more for any number of events during a fetch', async () => {
  const deliverResponse = await startDelayedFetch();
  context.device.pushChannel.emitMessage({ collection: 'notes' });
  context.device.pushChannel.emitMessage({ collection: 'notes' });

  deliverResponse();
  await jest.advanceTimersByTimeAsync(0);

  expect(context.network.findRequests('GET /notes')).toHaveLength(2);
});

it('stores no cache after sign-out, even from a response under way', async () => {
  context.receivedNotes.push({ text: 'late' });
  const deliverResponse = await startDelayedFetch();

  await context.sync.sessions.removeSession(DRIVER_ID);
  deliverResponse();
  await jest.advanceTimersByTimeAsync(0);

  expect(
    [...context.device.storage.values.keys()].filter(key =>
      key.startsWith('cache:'),
    ),
  ).toEqual([]);
});
