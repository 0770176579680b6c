import { createStore } from 'zustand/vanilla';
import { createEmitter } from '../../shared/utils/emitter';
import type { OutboxEvent } from '../outbox/Outbox';
import type { OutboxItem, Write } from '../outbox/outboxItem';
import type { WriteKind } from '../outbox/WriteKind';
import { CollectionCache, type FetchResult } from './CollectionCache';
import {
  VEHICLE_OWNER_ID,
  type CollectionChange,
  type CollectionDefinition,
  type CollectionDependencies,
  type CollectionView,
} from './collectionDefinition';

/** What a screen needs of a collection, or of a view that joins several. */
export type ReadableCollection<Data> = Pick<
  Collection<Data>,
  'store' | 'getView' | 'fetchData'
>;

/** One GET endpoint as screens see it: each owner's cache with the pending writes applied. */
export class Collection<Data> {
  /** The views by owner id. Read it through `getView`. */
  readonly store = createStore<
    Record<string, CollectionView<Data> | undefined>
  >(() => ({}));
  private readonly changeEmitter = createEmitter<CollectionChange<Data>>();
  readonly onFetchedChange = this.changeEmitter.subscribe;
  /** What the first fetch after a change of vehicle is compared with, so that its news is announced. */
  private viewBeforeReset: CollectionView<Data> | undefined;
  private readonly caches = new Map<string, CollectionCache<Data>>();
  private readonly reducers = new Map<
    string,
    (data: Data, item: OutboxItem) => Data
  >();
  private readonly exactKinds = new Set<string>();
  /** The owners whose cache may differ from what the backend made of their writes. */
  private readonly unverifiedOwnerIds = new Set<string>();
  private readonly initialView: CollectionView<Data>;

  constructor(
    readonly definition: CollectionDefinition<Data>,
    private readonly dependencies: CollectionDependencies,
  ) {
    this.initialView = {
      data: definition.emptyData,
      isLoaded: false,
      hasError: false,
    };
  }

  /**
   * Declares how a kind of write changes the data. `applyWrite` must be pure and
   * idempotent. A write with a file is applied again once it has its storage key.
   * With `isExact` it gives the backend's own result, so no fetch follows.
   */
  addReducer<Payload>(
    writeKind: WriteKind<Payload>,
    applyWrite: (data: Data, write: Write<Payload>) => Data,
    { isExact = false } = {},
  ): void {
    if (isExact) {
      this.exactKinds.add(writeKind.kind);
    }
    this.reducers.set(writeKind.kind, (data, item) => {
      const write = writeKind.parseItem(item);
      return write ? applyWrite(data, write) : data;
    });
  }

  /** Returns the view of `driverId`, by default the active driver. */
  getView(
    driverId = this.dependencies.sessions.getActiveDriverId(),
  ): CollectionView<Data> {
    return (
      (driverId && this.store.getState()[this.getOwnerId(driverId)]) ||
      this.initialView
    );
  }

  /** Fetches every owner's data. It never rejects; a failure sets `hasError`. */
  async fetchData(): Promise<void> {
    await Promise.all(
      Array.from(this.caches.values(), cache => cache.fetchData()),
    );
  }

  /** Loads the caches that `driverIds` need, and deletes the others. */
  async setDrivers(driverIds: string[]): Promise<void> {
    const ownerIds = driverIds.map(driverId => this.getOwnerId(driverId));
    const removals = Array.from(this.caches)
      .filter(([ownerId]) => !ownerIds.includes(ownerId))
      .map(([ownerId, cache]) => {
        this.caches.delete(ownerId);
        this.store.setState({ [ownerId]: undefined });
        return cache.removeData();
      });
    await Promise.all([
      ...removals,
      ...ownerIds.map(ownerId => this.openCache(ownerId)),
    ]);
    this.caches.forEach((_cache, ownerId) => this.rebuildView(ownerId));
  }

  /** Deletes the data of the previous vehicle, and fetches that of the current one. */
  async resetVehicleData(): Promise<void> {
    const cache = this.caches.get(VEHICLE_OWNER_ID);
    if (cache) {
      this.viewBeforeReset ??= this.getOwnerView(VEHICLE_OWNER_ID);
      const clearing = cache.clearData();
      this.rebuildView(VEHICLE_OWNER_ID);
      void cache.fetchData();
      await clearing;
    }
  }

  /** Moves an accepted write into the cache. The view already shows it. */
  async mergeItem(item: OutboxItem): Promise<void> {
    if (this.reducers.has(item.kind)) {
      await this.caches
        .get(this.getOwnerId(item.driverId))
        ?.mergeWrite(data => this.applyItem(data, item));
    }
  }

  applyOutboxEvent({ type, item }: OutboxEvent): void {
    const ownerId = this.getOwnerId(item.driverId);
    if (!this.reducers.has(item.kind) || !this.caches.has(ownerId)) {
      return;
    }
    if (type === 'added') {
      this.applyToView(ownerId, [item]);
    } else if (type === 'rejected' || type === 'discarded') {
      this.rebuildView(ownerId);
    } else if (type === 'sent' && item.file) {
      // The view applied the item before its storage key was known.
      const successors = this.getPendingItems(ownerId).filter(
        ({ orderingKey }) => orderingKey === item.orderingKey,
      );
      this.applyToView(ownerId, [item, ...successors]);
    }
    if (type === 'rejected' || !this.exactKinds.has(item.kind)) {
      this.unverifiedOwnerIds.add(ownerId);
    }
    // After the last pending write, fetch what the backend made of them.
    if (
      (type === 'sent' || type === 'rejected') &&
      this.unverifiedOwnerIds.has(ownerId) &&
      this.getPendingItems(ownerId).length === 0
    ) {
      this.unverifiedOwnerIds.delete(ownerId);
      void this.caches.get(ownerId)?.fetchData();
    }
  }

  private async openCache(ownerId: string): Promise<void> {
    if (!this.caches.has(ownerId)) {
      const cache = new CollectionCache(
        this.definition,
        ownerId,
        this.dependencies,
        result => this.applyFetchResult(ownerId, result),
      );
      this.caches.set(ownerId, cache);
      await cache.loadData();
    }
  }

  private applyFetchResult(ownerId: string, result: FetchResult): void {
    const hasError = result === 'failed';
    if (hasError !== this.getOwnerView(ownerId).hasError) {
      this.updateView(ownerId, { hasError });
    }
    if (result === 'changed') {
      const previousView = this.viewBeforeReset ?? this.getOwnerView(ownerId);
      this.viewBeforeReset = undefined;
      this.rebuildView(ownerId);
      this.changeEmitter.emit({
        ownerId,
        previous: previousView.isLoaded ? previousView.data : undefined,
        current: this.getOwnerView(ownerId).data,
      });
    }
  }

  private rebuildView(ownerId: string): void {
    const cachedData = this.caches.get(ownerId)?.data;
    const data = this.applyItems(
      cachedData ?? this.definition.emptyData,
      this.getPendingItems(ownerId),
    );
    this.updateView(ownerId, { data, isLoaded: cachedData !== undefined });
  }

  private applyToView(ownerId: string, items: OutboxItem[]): void {
    const previousData = this.getOwnerView(ownerId).data;
    const data = this.applyItems(previousData, items);
    if (data !== previousData) {
      this.updateView(ownerId, { data });
    }
  }

  private updateView(
    ownerId: string,
    changes: Partial<CollectionView<Data>>,
  ): void {
    this.store.setState({
      [ownerId]: { ...this.getOwnerView(ownerId), ...changes },
    });
  }

  private getOwnerView(ownerId: string): CollectionView<Data> {
    return this.store.getState()[ownerId] ?? this.initialView;
  }

  private getPendingItems(ownerId: string): OutboxItem[] {
    return this.dependencies.outbox
      .getItems()
      .filter(
        item =>
          item.status !== 'rejected' &&
          this.reducers.has(item.kind) &&
          this.getOwnerId(item.driverId) === ownerId,
      );
  }

  private applyItems(data: Data, items: OutboxItem[]): Data {
    return items.reduce((result, item) => this.applyItem(result, item), data);
  }

  private applyItem(data: Data, item: OutboxItem): Data {
    const { owner, hasMovableRecords } = this.definition;
    const applyWrite = this.reducers.get(item.kind);
    const isInScope =
      owner === 'driver' ||
      hasMovableRecords ||
      this.dependencies.vehicle.isOriginOf(item);
    return applyWrite && isInScope ? applyWrite(data, item) : data;
  }

  private getOwnerId(driverId: string): string {
    return this.definition.owner === 'vehicle' ? VEHICLE_OWNER_ID : driverId;
  }
}
