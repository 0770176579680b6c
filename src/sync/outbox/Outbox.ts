import { createStore } from 'zustand/vanilla';
import type { Services } from '../../shared/services/Services';
import { createEmitter } from '../../shared/utils/emitter';
import type { Sessions } from '../api/Sessions';
import type { DeviceStorage } from '../storage/DeviceStorage';
import { outboxItemSchema, type OutboxItem } from './outboxItem';

const KEY_PREFIX = 'outbox:';

export interface OutboxState {
  /** The items of the signed-in drivers, oldest first. */
  items: OutboxItem[];
  sendingIds: string[];
}

export interface OutboxEvent {
  type: 'added' | 'sent' | 'failed' | 'rejected' | 'discarded';
  item: OutboxItem;
}

type NewItem = Omit<
  OutboxItem,
  'sequence' | 'storageKey' | 'status' | 'attemptCount' | 'errorCode'
>;

/** The durable list of unsent writes, one storage key each. `OutboxSender` drains it. */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({
    items: [],
    sendingIds: [],
  }));
  private readonly emitter = createEmitter<OutboxEvent>();
  readonly onEvent = this.emitter.subscribe;
  /** In sequence order. Includes the items of signed-out drivers. */
  private readonly itemsById = new Map<string, OutboxItem>();
  private readonly itemsBeingStored = new Set<OutboxItem>();
  private lastSequence = 0;

  constructor(
    private readonly services: Pick<Services, 'logger' | 'uploadStorage'>,
    private readonly storage: DeviceStorage,
    private readonly sessions: Sessions,
  ) {}

  async loadItems(): Promise<void> {
    const items = await this.storage.readByPrefix(KEY_PREFIX, outboxItemSchema);
    for (const item of items.sort((a, b) => a.sequence - b.sequence)) {
      this.itemsById.set(item.id, item);
      this.lastSequence = item.sequence;
    }
    this.publishItems();
  }

  getItems(): OutboxItem[] {
    return this.store.getState().items;
  }

  getItem(id: string): OutboxItem | undefined {
    return this.itemsById.get(id);
  }

  /** Resolves once the item is stored. If storing fails, it rejects and nothing changes. */
  async addItem(newItem: NewItem): Promise<void> {
    this.lastSequence += 1;
    const item: OutboxItem = {
      ...newItem,
      sequence: this.lastSequence,
      storageKey: null,
      status: 'queued',
      attemptCount: 0,
      errorCode: null,
    };
    this.itemsBeingStored.add(item);
    try {
      await this.storage.writeValue(KEY_PREFIX + item.id, item);
    } finally {
      this.itemsBeingStored.delete(item);
    }
    this.itemsById.set(item.id, item);
    this.publishItems();
    this.emitter.emit({ type: 'added', item });
  }

  /** Records delivery progress. If storing it fails, a restart merely repeats an attempt. */
  async updateItem(
    id: string,
    changes: Partial<
      Pick<OutboxItem, 'status' | 'attemptCount' | 'errorCode' | 'storageKey'>
    >,
  ): Promise<void> {
    const previousItem = this.itemsById.get(id);
    if (!previousItem) {
      return;
    }
    const item = { ...previousItem, ...changes };
    this.itemsById.set(id, item);
    const saving = this.storage.tryWriteValue(KEY_PREFIX + id, item);
    this.publishItems();
    if (item.status !== previousItem.status && item.status !== 'queued') {
      this.emitter.emit({ type: item.status, item });
    }
    await saving;
  }

  async removeItem(id: string, reason: 'sent' | 'discarded'): Promise<void> {
    const item = this.itemsById.get(id);
    if (!item) {
      return;
    }
    await this.storage.removeValue(KEY_PREFIX + id);
    this.itemsById.delete(id);
    this.publishItems();
    this.emitter.emit({ type: reason, item });
    if (item.file) {
      await this.releaseFile(item.file.name);
    }
  }

  /** Recomputes `items`. Call it when the set of signed-in drivers changes. */
  publishItems(): void {
    const driverIds = this.sessions.getDriverIds();
    const items = Array.from(this.itemsById.values()).filter(item =>
      driverIds.includes(item.driverId),
    );
    this.store.setState({ items });
  }

  /** Deletes a file unless another item, such as a correction, still refers to it. */
  private async releaseFile(name: string): Promise<void> {
    const items = [...this.itemsById.values(), ...this.itemsBeingStored];
    if (items.some(item => item.file?.name === name)) {
      return;
    }
    try {
      await this.services.uploadStorage.removeFile(name);
    } catch (error) {
      this.services.logger.warn(`Could not remove the file "${name}"`, error);
    }
  }
}
