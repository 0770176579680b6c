import {
  applyLocalMessage,
  applyReadReceipt,
  buildLocalMessage,
  isFetchedMessage,
  mergeMessages,
  messageDaySchema,
  messageSchema,
  MINUTE_MS,
  type Message,
  type MessageCursor,
  type MessageDay,
  type PageDirection,
} from '@kilopost/domain';
import { z } from 'zod';
import { joinParts } from '../../shared/utils/joinParts';
import type { Collection } from '../../sync/collections/Collection';
import type { Write } from '../../sync/outbox/outboxItem';
import type { StoredValue } from '../../sync/storage/StoredValue';
import type { SyncEngine } from '../../sync/SyncEngine';
import {
  messageWrite,
  readReceiptWrite,
  type MessagePayload,
} from './messageWrites';

/** The largest error of the device's clock that `sync.clock` leaves uncorrected. */
const MAX_CLOCK_ERROR_MS = 2 * MINUTE_MS;

const messagesSchema = z.array(messageSchema);

export interface MessagesStore {
  /** The latest page and the unread messages. */
  collection: Collection<Message[]>;
  /** The text in the input field. */
  draft: StoredValue<string>;
  /** True while the Messages screen is the top screen. */
  isThreadOpen: boolean;
  /** Puts `text` in the draft, on a new line after whatever the driver has typed. */
  addToDraft: (text: string) => void;
  /** Resolves once the message is stored. If that fails, the draft stays. */
  sendDraft: () => Promise<void>;
  markRead: (ids: string[]) => Promise<string>;
  /** Returns the collection plus every unsent message in its delivery state, oldest first. */
  getRecentMessages: () => Message[];
  fetchPage: (
    direction: PageDirection,
    cursor: MessageCursor,
  ) => Promise<Message[]>;
  fetchDays: (timeZone: string) => Promise<MessageDay[]>;
}

export function createMessagesStore(sync: SyncEngine): MessagesStore {
  const messageKind = sync.addWriteKind(messageWrite);
  const readReceiptKind = sync.addWriteKind(readReceiptWrite);

  const collection = sync.addCollection({
    name: 'messages',
    owner: 'vehicle',
    polling: 'urgent',
    getPath: () => '/messages',
    schema: messagesSchema,
    emptyData: [],
  });
  collection.addReducer(messageKind, (messages, write) =>
    applyLocalMessage(messages, toMessage(write)),
  );
  collection.addReducer(readReceiptKind, (messages, { payload, createdAt }) =>
    applyReadReceipt(messages, payload.ids, createdAt),
  );

  const draft = sync.addStoredValue({
    key: 'messageDraft',
    schema: z.string(),
    initialValue: '',
    lifetime: 'signIn',
  });

  /** A slow device clock must not put a reply before its question. */
  function getSendTime(): string {
    const now = sync.clock.getNow();
    const messages = collection.getView().data;
    const latestSentAt = messages[messages.length - 1]?.sentAt ?? now;
    const lagMs = Date.parse(latestSentAt) - Date.parse(now);
    return lagMs > 0 && lagMs <= MAX_CLOCK_ERROR_MS ? latestSentAt : now;
  }

  function getUnsentMessages(): Message[] {
    return sync.outbox.getItems().flatMap(item => {
      const write = messageKind.parseItem(item);
      const deliveryState = item.status === 'queued' ? 'queued' : 'failed';
      return write && sync.vehicle.isOriginOf(write)
        ? { ...toMessage(write), deliveryState }
        : [];
    });
  }

  return {
    collection,
    draft,
    isThreadOpen: false,

    addToDraft(text) {
      const typedText = draft.getValue().trim();
      if (!typedText.split('\n').includes(text)) {
        void draft.trySetValue(joinParts([typedText, text], '\n'));
      }
    },

    async sendDraft() {
      const body = draft.getValue();
      await messageKind.enqueueWrite({ body, sentAt: getSendTime() });
      // Keeps what was typed while the message was being stored.
      await draft.trySetValue(draft.getValue().replace(body, ''));
    },

    markRead: ids => readReceiptKind.enqueueWrite({ ids }),

    getRecentMessages() {
      const { data } = collection.getView();
      // A fetched message is sent, even if a lost response has left it in the outbox.
      return mergeMessages(
        [...data, ...getUnsentMessages()],
        data.filter(isFetchedMessage),
      );
    },

    fetchPage: (direction, { sentAt, seq }) =>
      sync.api.fetchJson(
        `/messages?${direction}=${encodeURIComponent(sentAt)}&seq=${seq}`,
        messagesSchema,
      ),

    fetchDays: timeZone =>
      sync.api.fetchJson(
        `/messages/days?timeZone=${encodeURIComponent(timeZone)}`,
        z.array(messageDaySchema),
      ),
  };
}

function toMessage(write: Write<MessagePayload>): Message {
  const { id, vehicleId, driverId, payload } = write;
  return buildLocalMessage({ id, vehicleId, driverId, ...payload });
}
