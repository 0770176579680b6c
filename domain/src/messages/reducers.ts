import { isUnreadMessage } from './newMessages';
import { compareMessages, isFetchedMessage, LOCAL_MESSAGE_SEQ } from './order';
import { MESSAGE_PAGE_SIZE, type Message } from './schemas';

export function buildLocalMessage(
  fields: Pick<Message, 'id' | 'vehicleId' | 'driverId' | 'body' | 'sentAt'>,
): Message {
  return {
    ...fields,
    seq: LOCAL_MESSAGE_SEQ,
    fromRole: 'driver',
    readAt: null,
    deliveryState: 'sent',
  };
}

/**
 * Adds a local message to the cached ones. At most one page of local messages is
 * kept, so that the cost of a long queue stays linear.
 */
export function applyLocalMessage(
  messages: Message[],
  message: Message,
): Message[] {
  if (messages.some(({ id }) => id === message.id)) {
    return messages;
  }
  const localMessages = messages.filter(other => !isFetchedMessage(other));
  const excessMessage = localMessages[localMessages.length - MESSAGE_PAGE_SIZE];
  const result = messages.filter(other => other !== excessMessage);
  const lastMessage = result[result.length - 1];
  result.push(message);
  return lastMessage && compareMessages(lastMessage, message) > 0
    ? result.sort(compareMessages)
    : result;
}

export function applyReadReceipt(
  messages: Message[],
  ids: string[],
  readAt: string,
): Message[] {
  return messages.map(message =>
    isUnreadMessage(message) && ids.includes(message.id)
      ? { ...message, readAt }
      : message,
  );
}
