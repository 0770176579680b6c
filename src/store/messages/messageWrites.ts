import {
  instantSchema,
  messageBodySchema,
  readReceiptSchema,
} from '@kilopost/domain';
import { z } from 'zod';
import { defineWrite } from '../../sync/outbox/WriteKind';

const messagePayloadSchema = z.object({
  body: messageBodySchema,
  sentAt: instantSchema,
});
export type MessagePayload = z.infer<typeof messagePayloadSchema>;

export const messageWrite = defineWrite({
  kind: 'message',
  schema: messagePayloadSchema,
  getOrderingKey: () => 'messages',
  buildRequest: ({ id, vehicleId, payload }) => ({
    method: 'POST',
    path: '/messages',
    body: { id, vehicleId, ...payload },
  }),
  getSummary: ({ payload }, t) => ({
    icon: 'message-text-outline',
    title: t('messages.message'),
    detail: t('messages.quotation', { body: payload.body }),
    target: { name: 'Messages' },
  }),
});

export const readReceiptWrite = defineWrite({
  kind: 'readReceipt',
  schema: readReceiptSchema.pick({ ids: true }),
  // A key of its own, so that a receipt never delays a message.
  getOrderingKey: () => 'readReceipts',
  buildRequest: ({ createdAt, payload }) => ({
    method: 'POST',
    path: '/messages/read',
    body: { ids: payload.ids, readAt: createdAt },
  }),
  getSummary: ({ payload }, t) => ({
    icon: 'check-all',
    title: t('messages.markedRead'),
    detail: t('messages.count', { count: payload.ids.length }),
  }),
});
