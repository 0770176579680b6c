import { buildHistory } from '../../../test/builders/messages';
import { createTestSetup, DRIVER_LOGIN } from '../../../test/support/testSetup';
import { createAppStores } from '../createAppStores';
import { ThreadStore } from './ThreadStore';

const history = buildHistory(500);

async function openThread() {
  const { device } = createTestSetup({ messages: history });
  const { auth, messages, sync } = createAppStores(device);
  await auth.signIn(DRIVER_LOGIN);
  await messages.collection.fetchData();
  const threadStore = new ThreadStore(sync, messages);
  return { device, threadStore, getState: threadStore.store.getState };
}

it('opens a long thread with one page', async () => {
  const { getState } = await openThread();

  expect(getState().thread.messages).toEqual(history.slice(450));
});

it('loads a page on each side of a jump target', async () => {
  const { threadStore, getState } = await openThread();

  await threadStore.jumpToTime(history[100].sentAt);

  expect(getState().thread.messages).toEqual(history.slice(50, 150));
});

it('jumps to a loaded message without a connection', async () => {
  const { device, threadStore, getState } = await openThread();
  device.network.setConnected(false);

  await threadStore.jumpToTime(history[460].sentAt);

  expect(getState().anchor.messageId).toBe(history[460].id);
});

it('ignores a slow jump that a later one has overtaken', async () => {
  const { threadStore, getState } = await openThread();

  await Promise.all([
    threadStore.jumpToTime(history[100].sentAt),
    threadStore.jumpToTime(history[460].sentAt),
  ]);

  expect(getState().anchor.messageId).toBe(history[460].id);
});

it('returns from the past to the latest page', async () => {
  const { threadStore, getState } = await openThread();
  await threadStore.jumpToTime(history[100].sentAt);

  threadStore.returnToPresent();

  expect(getState().thread.messages).toEqual(history.slice(450));
});

it('reports a page that fails to load', async () => {
  const { device, threadStore, getState } = await openThread();
  device.network.setConnected(false);

  await threadStore.loadPage('before');

  expect(getState().pageStatuses.before).toBe('failed');
});
