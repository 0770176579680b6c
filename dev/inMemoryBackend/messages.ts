import {
  applyReadReceipt,
  buildLocalMessage,
  compareMessages,
  groupMessageDays,
  isUnreadMessage,
  MAX_UNREAD_MESSAGE_COUNT,
  mergeMessages,
  MESSAGE_PAGE_SIZE,
  messageDaysQuerySchema,
  messagePageQuerySchema,
  newMessageSchema,
  readReceiptSchema,
  type Message,
  type MessagePageQuery,
} from '@kilopost/domain';
import { TEST_COMPANY } from '../testLogins';
import { VEHICLE_ID } from './accounts';
import type { Endpoint } from './router';

export interface MessageTables {
  /** Oldest first. */
  messages: Message[];
}

export function createMessageTables(): MessageTables {
  return { messages: [] };
}

export function createMessageEndpoints(tables: MessageTables): Endpoint[] {
  return [
    {
      method: 'GET',
      path: '/messages',
      handleRequest: ({ query }) =>
        selectPage(tables.messages, messagePageQuerySchema.parse(query)),
    },
    {
      method: 'GET',
      path: '/messages/days',
      handleRequest: ({ query }) =>
        groupMessageDays(
          tables.messages,
          messageDaysQuerySchema.parse(query).timeZone ?? TEST_COMPANY.timeZone,
        ),
    },
    {
      method: 'POST',
      path: '/messages',
      handleRequest({ body, driverId }) {
        const fields = newMessageSchema.required({ sentAt: true }).parse(body);
        const message = {
          ...buildLocalMessage({ ...fields, driverId, vehicleId: VEHICLE_ID }),
          seq: Math.max(0, ...tables.messages.map(({ seq }) => seq)) + 1,
        };
        tables.messages = mergeMessages([message], tables.messages);
        return { id: message.id };
      },
    },
    {
      method: 'POST',
      path: '/messages/read',
      handleRequest({ body }) {
        const { ids, readAt } = readReceiptSchema.required().parse(body);
        tables.messages = applyReadReceipt(tables.messages, ids, readAt);
        return { ids };
      },
    },
  ];
}

function selectPage(
  messages: Message[],
  { before, after, seq }: MessagePageQuery,
): Message[] {
  if (before) {
    return messages
      .filter(message => compareMessages(message, { sentAt: before, seq }) < 0)
      .slice(-MESSAGE_PAGE_SIZE);
  }
  if (after) {
    return messages
      .filter(message => compareMessages(message, { sentAt: after, seq }) > 0)
      .slice(0, MESSAGE_PAGE_SIZE);
  }
  return mergeMessages(
    messages.filter(isUnreadMessage).slice(-MAX_UNREAD_MESSAGE_COUNT),
    messages.slice(-MESSAGE_PAGE_SIZE),
  );
}
