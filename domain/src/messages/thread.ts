import { compareMessages, isFetchedMessage, mergeMessages } from './order';
import { MESSAGE_PAGE_SIZE, type Message, type MessageCursor } from './schemas';

// `recent` is the result of `GET /messages` with the local messages added, oldest first.

/** The loaded part of a vehicle's messages. It is complete between the two cursors. */
export interface MessageThread {
  /** Oldest first. Unread and local messages can precede `before`. */
  messages: Message[];
  /** Where the next older page ends. Null when the first message is loaded. */
  before: MessageCursor | null;
  /** Where the next newer page starts. Null when the thread reaches the present. */
  after: MessageCursor | null;
}

/** Returns the first message of the latest page, or null when that page is not full. */
function findLatestPageStart(recent: Message[]): Message | null {
  const fetched = recent.filter(isFetchedMessage);
  return fetched[fetched.length - MESSAGE_PAGE_SIZE] ?? null;
}

function reachesCursor(messages: Message[], cursor: MessageCursor): boolean {
  return messages.some(message => compareMessages(message, cursor) >= 0);
}

export function openLatestThread(recent: Message[]): MessageThread {
  return { messages: recent, before: findLatestPageStart(recent), after: null };
}

/** Returns a thread that starts with `page`, the messages after `cursor`. */
export function openThreadAt(
  cursor: MessageCursor,
  page: Message[],
  recent: Message[],
): MessageThread {
  const emptyThread = { messages: [], before: cursor, after: cursor };
  return addNewerPage(emptyThread, page, recent);
}

export function addOlderPage(
  thread: MessageThread,
  page: Message[],
): MessageThread {
  return {
    ...thread,
    messages: mergeMessages(page, thread.messages),
    before: findLatestPageStart(page),
  };
}

export function addNewerPage(
  thread: MessageThread,
  page: Message[],
  recent: Message[],
): MessageThread {
  const messages = mergeMessages(thread.messages, page);
  const pageEnd = page[MESSAGE_PAGE_SIZE - 1];
  const latestPageStart = findLatestPageStart(recent);
  return pageEnd && latestPageStart && !reachesCursor(page, latestPageStart)
    ? { ...thread, messages, after: pageEnd }
    : { ...thread, messages: mergeMessages(messages, recent), after: null };
}

/** Follows a change of `recent`, and keeps the messages that have dropped out of it. */
export function applyRecentMessages(
  thread: MessageThread,
  recent: Message[],
): MessageThread {
  const pageStart = findLatestPageStart(recent);
  const fetched = thread.messages.filter(isFetchedMessage);
  if (!pageStart || pageStart.vehicleId !== fetched[0]?.vehicleId) {
    return openLatestThread(recent);
  }
  if (thread.after) {
    return thread;
  }
  const olderMessages = fetched.filter(
    message => compareMessages(message, pageStart) < 0,
  );
  return {
    messages: mergeMessages(olderMessages, recent),
    // More than a page of new messages leaves a gap before the latest page.
    before: reachesCursor(fetched, pageStart) ? thread.before : pageStart,
    after: null,
  };
}
