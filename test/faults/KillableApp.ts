import type { KeyValueStorage } from '../../src/shared/services/device';
import type { AppStores } from '../../src/store/createAppStores';
import { createSocketPushChannel } from '../../src/sync/live/socketPushChannel';
import { startHeadlessApp, type ConnectedDevice } from '../support/headlessApp';

export interface KillableApp {
  stores: AppStores;
  isKilled: () => boolean;
  killApp: () => void;
  /** Kills the app when `operationCount` more storage writes or removals have committed, before it learns of the last. */
  scheduleKill: (operationCount: number) => void;
  /** Resolves to undefined when the app is killed before `operation` settles. */
  raceAgainstKill: <Result>(
    operation: Promise<Result>,
  ) => Promise<Result | undefined>;
}

/** Starts one launch of the app. Once killed, it reaches neither the device's storage nor the network. */
export async function launchKillableApp(
  device: ConnectedDevice,
): Promise<KillableApp> {
  const controller = new AbortController();
  const { signal } = controller;
  const kill = new Promise<undefined>(resolve =>
    signal.addEventListener('abort', () => resolve(undefined)),
  );
  let remainingOperationCount = Infinity;

  async function blockWhenKilled() {
    if (signal.aborted) {
      await new Promise(() => {});
    }
  }

  async function commitOperation(runOperation: () => Promise<void>) {
    // Native storage answers in a later task, so responses can arrive in between.
    await new Promise(setImmediate);
    await blockWhenKilled();
    await runOperation();
    remainingOperationCount -= 1;
    if (remainingOperationCount === 0) {
      controller.abort();
    }
    await blockWhenKilled();
  }

  const storage: KeyValueStorage = {
    getAllKeys: () => device.storage.getAllKeys(),
    getMany: keys => device.storage.getMany(keys),
    setItem: (key, value) =>
      commitOperation(() => device.storage.setItem(key, value)),
    removeMany: keys => commitOperation(() => device.storage.removeMany(keys)),
  };
  const { stores, stopApp } = await startHeadlessApp({
    ...device,
    storage,
    pushChannel: createSocketPushChannel(device.configuration.apiUrl),
    async fetch(url, init) {
      signal.throwIfAborted();
      return device.fetch(url, init);
    },
  });
  signal.addEventListener('abort', stopApp);

  return {
    stores,
    isKilled: () => signal.aborted,
    killApp: () => controller.abort(),
    scheduleKill(operationCount) {
      remainingOperationCount = operationCount;
    },
    raceAgainstKill: operation => Promise.race([operation, kill]),
  };
}
