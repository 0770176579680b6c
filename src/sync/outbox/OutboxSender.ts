import type { Services } from '../../shared/services/Services';
import { isRejection, NetworkError, SignedOutError } from '../api/errors';
import type { Outbox } from './Outbox';
import type { OutboxItem } from './outboxItem';
import { getRetryDelayMs, MAX_ATTEMPT_COUNT } from './retryPolicy';
import { UnsendableItemError } from './UnsendableItemError';

// Android runs five requests per host at a time. Uploads get two of them, so
// that a queue of photos never delays a message.
const MAX_CONCURRENT_UPLOADS = 2;
const MAX_CONCURRENT_RECORDS = 6;

/** Decides when each outbox item is attempted, and records the result. */
export class OutboxSender {
  private readonly sendingItems = new Map<string, OutboxItem>();
  private readonly backoffTimers = new Map<
    string,
    ReturnType<typeof setTimeout>
  >();
  /** Failed items that are owed one more attempt. */
  private readonly extraAttemptIds = new Set<string>();
  private isRunning = false;

  constructor(
    private readonly services: Pick<Services, 'connectivity' | 'logger'>,
    private readonly outbox: Outbox,
    private readonly deliverItem: (item: OutboxItem) => Promise<void>,
  ) {}

  startSending(): void {
    this.isRunning = true;
    this.sendDueItems();
  }

  stopSending(): void {
    this.isRunning = false;
    this.clearBackoffTimers();
  }

  /** Sends the first item of each ordering key, unless it is failed or backing off. */
  sendDueItems(): void {
    if (!this.isRunning || !this.services.connectivity.isConnected()) {
      return;
    }
    const blockedKeys = new Set(
      Array.from(this.sendingItems.values(), item => item.orderingKey),
    );
    for (const item of this.outbox.getItems()) {
      if (item.status !== 'rejected' && !blockedKeys.has(item.orderingKey)) {
        blockedKeys.add(item.orderingKey);
        if (this.isDue(item) && this.hasCapacity(item)) {
          void this.attemptItem(item);
        }
      }
    }
  }

  /** Ends every backoff, for when the connection has returned. */
  resumeQueuedItems(): void {
    this.clearBackoffTimers();
    this.sendDueItems();
  }

  /** Gives each failed item one more attempt. */
  reattemptFailedItems(): void {
    for (const item of this.outbox.getItems()) {
      if (item.status === 'failed') {
        this.extraAttemptIds.add(item.id);
      }
    }
    this.sendDueItems();
  }

  /** The driver's "Try again": the item starts over with a full set of attempts. */
  async retryItem(id: string): Promise<void> {
    await this.outbox.updateItem(id, {
      status: 'queued',
      attemptCount: 0,
      errorCode: null,
    });
    this.resumeQueuedItems();
  }

  private isDue(item: OutboxItem): boolean {
    return item.status === 'failed'
      ? this.extraAttemptIds.has(item.id)
      : !this.backoffTimers.has(item.id);
  }

  private hasCapacity(item: OutboxItem): boolean {
    const peers = Array.from(this.sendingItems.values()).filter(
      other => needsUpload(other) === needsUpload(item),
    );
    return (
      peers.length <
      (needsUpload(item) ? MAX_CONCURRENT_UPLOADS : MAX_CONCURRENT_RECORDS)
    );
  }

  private async attemptItem(item: OutboxItem): Promise<void> {
    this.extraAttemptIds.delete(item.id);
    this.sendingItems.set(item.id, item);
    this.publishSendingIds();
    try {
      await this.deliverItem(item);
      await this.outbox.removeItem(item.id, 'sent');
    } catch (error) {
      await this.recordFailure(item, error);
    }
    this.sendingItems.delete(item.id);
    this.publishSendingIds();
    this.sendDueItems();
  }

  private async recordFailure(item: OutboxItem, error: unknown): Promise<void> {
    if (isRejection(error) || error instanceof UnsendableItemError) {
      await this.outbox.updateItem(item.id, {
        status: 'rejected',
        errorCode: error.code,
      });
      return;
    }
    if (
      !this.isRunning ||
      error instanceof SignedOutError ||
      !this.services.connectivity.isConnected()
    ) {
      return;
    }
    if (!(error instanceof NetworkError)) {
      this.services.logger.warn(
        `Could not deliver the ${item.kind} item ${item.id}`,
        error,
      );
    }
    const attemptCount = item.attemptCount + 1;
    const status = attemptCount < MAX_ATTEMPT_COUNT ? 'queued' : 'failed';
    if (status === 'queued') {
      this.scheduleRetry(item.id, getRetryDelayMs(attemptCount));
    }
    await this.outbox.updateItem(item.id, { status, attemptCount });
  }

  private scheduleRetry(id: string, delayMs: number): void {
    const timer = setTimeout(() => {
      this.backoffTimers.delete(id);
      this.sendDueItems();
    }, delayMs);
    this.backoffTimers.set(id, timer);
  }

  private clearBackoffTimers(): void {
    this.backoffTimers.forEach(timer => clearTimeout(timer));
    this.backoffTimers.clear();
  }

  private publishSendingIds(): void {
    this.outbox.store.setState({
      sendingIds: Array.from(this.sendingItems.keys()),
    });
  }
}

function needsUpload(item: OutboxItem): boolean {
  return item.file !== null && item.storageKey === null;
}
