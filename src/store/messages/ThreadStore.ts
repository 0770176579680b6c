import {
  addNewerPage,
  addOlderPage,
  applyRecentMessages,
  isUnreadMessage,
  openLatestThread,
  openThreadAt,
  type Message,
  type MessageThread,
  type PageDirection,
} from '@kilopost/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../shared/utils/emitter';
import type { SyncEngine } from '../../sync/SyncEngine';
import type { MessagesStore } from './messagesStore';
import { messageWrite } from './messageWrites';

type PageStatus = 'idle' | 'loading' | 'failed';

interface ThreadState {
  thread: MessageThread;
  /** The messages that were unread at some time during this visit. */
  highlightedIds: ReadonlySet<string>;
  /** The message that the list opens at, or null for its end. Each jump increments `jumpCount`. */
  anchor: { messageId: string | null; jumpCount: number };
  /** The target of the latest jump, from its start on. */
  requestedTime: string | null;
  pageStatuses: Record<PageDirection, PageStatus>;
}

/** The state of one visit to the Messages screen: the recent messages plus the pages loaded on demand. */
export class ThreadStore {
  readonly store: StoreApi<ThreadState>;
  private readonly reportedIds = new Set<string>();

  constructor(
    private readonly sync: SyncEngine,
    private readonly messages: MessagesStore,
  ) {
    const thread = openLatestThread(messages.getRecentMessages());
    const unreadIds = getUnreadIds(thread.messages);
    this.store = createStore<ThreadState>(() => ({
      thread,
      highlightedIds: new Set(unreadIds),
      anchor: { messageId: unreadIds[0] ?? null, jumpCount: 0 },
      requestedTime: null,
      pageStatuses: { before: 'idle', after: 'idle' },
    }));
  }

  /** Keeps the thread up to date until the returned function is called. */
  startUpdates(): Unsubscribe {
    const subscriptions = [
      this.messages.collection.store.subscribe(() => this.refreshThread()),
      this.sync.outbox.onEvent(({ type, item }) => {
        // The collection itself reports an added message.
        if (item.kind === messageWrite.kind && type !== 'added') {
          this.refreshThread();
        }
      }),
    ];
    this.messages.isThreadOpen = true;
    this.refreshThread();
    return () => {
      this.messages.isThreadOpen = false;
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }

  /** It never rejects; a failure sets the direction's page status. */
  async loadPage(direction: PageDirection): Promise<void> {
    const cursor = this.getThread()[direction];
    if (
      !cursor ||
      this.store.getState().pageStatuses[direction] === 'loading'
    ) {
      return;
    }
    this.setPageStatus(direction, 'loading');
    try {
      const page = await this.messages.fetchPage(direction, cursor);
      const thread = this.getThread();
      // After a jump the page no longer adjoins the thread.
      if (thread[direction] === cursor) {
        this.setThread(
          direction === 'before'
            ? addOlderPage(thread, page)
            : addNewerPage(thread, page, this.messages.getRecentMessages()),
        );
      }
      this.setPageStatus(direction, 'idle');
    } catch (error) {
      this.sync.services.logger.warn(
        `Could not load the messages ${direction} ${cursor.sentAt}`,
        error,
      );
      this.setPageStatus(direction, 'failed');
    }
  }

  /** Opens the list at the first message sent at `sentAt`. Rejects when its page cannot be fetched. */
  async jumpToTime(sentAt: string): Promise<void> {
    this.store.setState({ requestedTime: sentAt });
    const thread = this.getThread();
    const target = thread.messages.find(message => message.sentAt === sentAt);
    if (target) {
      this.jumpToMessage(thread, target.id);
      return;
    }
    const cursor = { sentAt, seq: 0 };
    const [olderPage, page] = await Promise.all([
      this.messages.fetchPage('before', cursor),
      this.messages.fetchPage('after', cursor),
    ]);
    if (this.store.getState().requestedTime === sentAt) {
      const recent = this.messages.getRecentMessages();
      this.jumpToMessage(
        addOlderPage(openThreadAt(cursor, page, recent), olderPage),
        page[0]?.id ?? null,
      );
    }
  }

  /** Replaces a thread that ends in the past with the latest messages. */
  returnToPresent(): void {
    this.store.setState({ requestedTime: null });
    if (this.getThread().after) {
      this.jumpToMessage(
        openLatestThread(this.messages.getRecentMessages()),
        null,
      );
    }
  }

  async retryMessage(id: string): Promise<void> {
    await this.sync.sender.retryItem(id);
    this.refreshThread();
  }

  /** Sends one receipt for the unread messages among `shownMessages`. It never rejects. */
  async markShownAsRead(shownMessages: Message[]): Promise<void> {
    const ids = getUnreadIds(shownMessages).filter(
      id => !this.reportedIds.has(id),
    );
    if (ids.length === 0) {
      return;
    }
    ids.forEach(id => this.reportedIds.add(id));
    try {
      await this.messages.markRead(ids);
    } catch (error) {
      ids.forEach(id => this.reportedIds.delete(id));
      this.sync.services.logger.warn('Could not store a read receipt', error);
    }
  }

  private getThread(): MessageThread {
    return this.store.getState().thread;
  }

  private refreshThread(): void {
    const previous = this.getThread();
    const thread = applyRecentMessages(
      previous,
      this.messages.getRecentMessages(),
    );
    if (previous.messages.length === 0) {
      this.jumpToMessage(thread, getUnreadIds(thread.messages)[0] ?? null);
    } else {
      this.setThread(thread);
    }
  }

  private jumpToMessage(thread: MessageThread, messageId: string | null): void {
    const jumpCount = this.store.getState().anchor.jumpCount + 1;
    this.setThread(thread, { messageId, jumpCount });
  }

  private setThread(
    thread: MessageThread,
    anchor = this.store.getState().anchor,
  ): void {
    this.store.setState(({ highlightedIds }) => ({
      thread,
      anchor,
      highlightedIds: new Set([
        ...highlightedIds,
        ...getUnreadIds(thread.messages),
      ]),
    }));
  }

  private setPageStatus(direction: PageDirection, status: PageStatus): void {
    this.store.setState(({ pageStatuses }) => ({
      pageStatuses: { ...pageStatuses, [direction]: status },
    }));
  }
}

function getUnreadIds(messages: Message[]): string[] {
  return messages.filter(isUnreadMessage).map(message => message.id);
}
