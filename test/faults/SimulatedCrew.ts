import assert from 'node:assert/strict';
import type { Fleet } from '../../dev/seed/seedFleet';
import { isRejection } from '../../src/sync/api/errors';
import type { OutboxItem } from '../../src/sync/outbox/outboxItem';
import { signInCrew, type ConnectedDevice } from '../support/headlessApp';
import { waitUntil } from '../support/waitUntil';
import type { ConfirmedWrite } from './compareWrites';
import { launchKillableApp, type KillableApp } from './KillableApp';
import type { LossyNetwork } from './LossyNetwork';
import type { DriverAction } from './workload';

/** Two drivers with one device. They reopen a killed app, sign in again, and list what it reported as saved. */
export class SimulatedCrew {
  readonly confirmedWrites: ConfirmedWrite[] = [];
  /** The most writes that the actions interrupted by a kill can have stored. */
  interruptedCount = 0;
  restartCount = 0;

  constructor(
    public app: KillableApp,
    private readonly device: ConnectedDevice,
    private readonly network: LossyNetwork,
    private readonly fleet: Fleet,
  ) {}

  async performAction(runAction: DriverAction, index: number) {
    await this.waitUntilReady();
    const driverId = this.getActiveDriverId();
    const write = await this.app.raceAgainstKill(
      runAction(this.app.stores, index),
    );
    if (write) {
      this.confirmedWrites.push({ ...write, driverId });
    } else {
      this.interruptedCount += 1;
    }
  }

  /** Makes two writes: the outgoing driver's state, and the incoming driver's takeover. */
  async changeCrew() {
    await this.waitUntilReady();
    const { crew, sync } = this.app.stores;
    const outgoingId = this.getActiveDriverId();
    const items: OutboxItem[] = [];
    const unsubscribe = sync.outbox.onEvent(({ type, item }) => {
      if (type === 'added') {
        items.push(item);
      }
    });
    await this.app.raceAgainstKill(crew.changeCrew('rest'));
    unsubscribe();
    if (this.app.isKilled()) {
      this.interruptedCount += 2;
      return;
    }
    const [state, takeover] = items;
    this.confirmedWrites.push(
      {
        marker: `state_entries:${state?.id}`,
        orderingGroup: `workingTime:${outgoingId}`,
        driverId: outgoingId,
      },
      {
        marker: `crew:${takeover?.createdAt}`,
        orderingGroup: 'crew',
        driverId: this.getActiveDriverId(),
      },
    );
  }

  getActiveDriverId() {
    const driverId = this.app.stores.sync.sessions.getActiveDriverId();
    assert(driverId, 'Expected an active driver');
    return driverId;
  }

  /** Presses "Send now", which skips the retry delays, until at most `maxItemCount` items are unsent. */
  drainOutbox(maxItemCount: number) {
    return this.waitForApp(
      `at most ${maxItemCount} items are unsent`,
      async () => {
        const { outbox, sender } = this.app.stores.sync;
        sender.resumeQueuedItems();
        sender.reattemptFailedItems();
        const unsentItems = outbox
          .getItems()
          .filter(({ status }) => status !== 'rejected');
        return unsentItems.length <= maxItemCount;
      },
    );
  }

  /** Waits until both drivers are signed in, and the data that the actions read is loaded. */
  waitUntilReady() {
    return this.waitForApp('the app is ready', async () => {
      const { stores } = this.app;
      const { fuel, messages, routes, sync, units } = stores;
      try {
        await signInCrew(stores, this.fleet);
      } catch (error) {
        assert(!isRejection(error), String(error));
        return false;
      }
      const missingCollections = [
        sync.profile,
        routes.collection,
        messages.collection,
        fuel.records,
        units.companyUnits,
        units.attachments,
      ].filter(collection => !collection.getView().isLoaded);
      await Promise.all(
        missingCollections.map(collection => collection.fetchData()),
      );
      return missingCollections.length === 0;
    });
  }

  /** Polls `checkCondition` on a running app. While it is false, the device is brought back online. */
  waitForApp(description: string, checkCondition: () => Promise<boolean>) {
    return waitUntil(description, async () => {
      if (this.app.isKilled()) {
        // A real restart takes longer than the requests that the killed app left running.
        await this.network.waitForRunningRequests();
        this.app = await launchKillableApp(this.device);
        this.restartCount += 1;
      }
      const isSatisfied = await this.app.raceAgainstKill(checkCondition());
      if (!isSatisfied && !this.device.network.isConnected()) {
        this.device.network.setConnected(true);
      }
      return isSatisfied ?? false;
    });
  }
}
