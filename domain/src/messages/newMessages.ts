import { compareMessages } from './order';
import type { Message } from './schemas';

export function isUnreadMessage(message: Message): boolean {
  return message.fromRole === 'dispatcher' && message.readAt === null;
}

/** Returns the unread messages that arrived between two results of `GET /messages`. */
export function findNewMessages(
  previous: Message[],
  current: Message[],
): Message[] {
  const received = previous.filter(({ fromRole }) => fromRole === 'dispatcher');
  const knownIds = new Set(received.map(message => message.id));
  const [oldest] = received;

  // Reading part of a backlog makes room in the response for older unread messages.
  function isHistory(message: Message): boolean {
    return (
      oldest?.vehicleId === message.vehicleId &&
      compareMessages(message, oldest) < 0 &&
      received.some(({ seq }) => seq > message.seq)
    );
  }

  return current.filter(
    message =>
      isUnreadMessage(message) &&
      !knownIds.has(message.id) &&
      !isHistory(message),
  );
}
