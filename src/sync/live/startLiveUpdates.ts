import {
  ALL_COLLECTIONS,
  MINUTE_MS,
  SECOND_MS,
  type PushMessage,
} from '@kilopost/domain';
import type { PushStatus } from '../../shared/services/PushChannel';
import type { Services } from '../../shared/services/Services';
import type { Unsubscribe } from '../../shared/utils/emitter';
import type { ApiClient } from '../api/ApiClient';
import type { Sessions } from '../api/Sessions';
import type { CollectionOptions } from '../collections/collectionDefinition';
import type { OutboxSender } from '../outbox/OutboxSender';

const URGENT_POLL_INTERVAL_MS = 10 * SECOND_MS;
const TELEMETRY_POLL_INTERVAL_MS = 5 * MINUTE_MS;
const FULL_SYNC_INTERVAL_MS = 30 * MINUTE_MS;

interface LiveUpdateTarget {
  services: Pick<
    Services,
    'connectivity' | 'lifecycle' | 'logger' | 'pushChannel'
  >;
  sessions: Sessions;
  api: ApiClient;
  sender: OutboxSender;
  fetchCollections: (
    isMatch?: (definition: CollectionOptions) => boolean,
  ) => Promise<void>;
}

/** Keeps the push channel registered for the active driver, and schedules every background fetch. */
export function startLiveUpdates(sync: LiveUpdateTarget): Unsubscribe {
  const { sessions, api, sender } = sync;
  const { connectivity, lifecycle, logger, pushChannel } = sync.services;
  let pushStatus: PushStatus = 'disconnected';
  let isStopped = false;

  function registerPushChannel(): void {
    const driverId = sessions.getActiveDriverId();
    if (!isStopped && driverId && connectivity.isConnected()) {
      pushChannel.register(() => sessions.getSession(driverId)?.sessionToken);
    } else {
      pushChannel.unregister();
    }
  }

  function restartConnection(): void {
    pushStatus = 'disconnected';
    registerPushChannel();
    catchUp();
  }

  function catchUp(): void {
    sender.resumeQueuedItems();
    void sync.fetchCollections();
  }

  function runFullSync(): void {
    sender.reattemptFailedItems();
    void sync.fetchCollections();
  }

  async function recoverFromRefusal(): Promise<void> {
    const driverId = sessions.getActiveDriverId();
    if (!driverId) {
      return;
    }
    try {
      await api.refreshSession(driverId);
      registerPushChannel();
    } catch (error) {
      logger.warn(
        'Could not refresh the token after a refused handshake',
        error,
      );
    }
  }

  function applyPushStatus(status: PushStatus): void {
    // A repeated refusal waits for the next poll, which prevents a tight loop.
    const isFirstRefusal = status === 'refused' && pushStatus !== 'refused';
    pushStatus = status;
    if (status === 'connected') {
      sender.resumeQueuedItems();
      runFullSync();
    } else if (isFirstRefusal) {
      void recoverFromRefusal();
    }
  }

  function fetchNamedCollection({ collection }: PushMessage): void {
    void sync.fetchCollections(
      ({ name, topic = name }) =>
        collection === ALL_COLLECTIONS || collection === topic,
    );
  }

  function pollWithoutSocket(): void {
    if (pushStatus !== 'connected') {
      void sync.fetchCollections(({ polling }) => polling === 'urgent');
    }
    if (pushStatus === 'refused') {
      void recoverFromRefusal();
    }
  }

  function pollTelemetry(): void {
    void sync.fetchCollections(({ polling }) => polling === 'telemetry');
  }

  const subscriptions = [
    pushChannel.onMessage(fetchNamedCollection),
    pushChannel.onStatusChange(applyPushStatus),
    connectivity.onChange(restartConnection),
    sessions.onCrewChange(restartConnection),
    lifecycle.onChange(isInForeground => {
      if (isInForeground) {
        catchUp();
      }
    }),
  ];
  const timers = [
    setInterval(pollWithoutSocket, URGENT_POLL_INTERVAL_MS),
    setInterval(pollTelemetry, TELEMETRY_POLL_INTERVAL_MS),
    setInterval(runFullSync, FULL_SYNC_INTERVAL_MS),
  ];
  restartConnection();

  return () => {
    isStopped = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
    timers.forEach(timer => clearInterval(timer));
    pushChannel.unregister();
  };
}
