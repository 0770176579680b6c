import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../common';

export const MAX_MESSAGE_LENGTH = 2_000;
export const MESSAGE_PAGE_SIZE = 50;
/** Bounds `GET /messages`, and with it the cached value. Older unread messages follow as these are read. */
export const MAX_UNREAD_MESSAGE_COUNT = 300;

export const messageSchema = z.object({
  id: z.string(),
  /** Insertion order. It orders messages with equal `sentAt`. */
  seq: z.number(),
  vehicleId: z.string().nullable(),
  /** The author of a driver's message, or the first reader of a dispatcher's. */
  driverId: z.string().nullable(),
  fromRole: z.enum(['driver', 'dispatcher']),
  body: z.string(),
  sentAt: z.string(),
  readAt: z.string().nullable(),
  deliveryState: z.enum(['queued', 'sent', 'failed']),
});
export type Message = z.infer<typeof messageSchema>;

/** A position in a thread. */
export type MessageCursor = Pick<Message, 'sentAt' | 'seq'>;
export type PageDirection = 'before' | 'after';

export const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH);

export const newMessageSchema = z.object({
  id: idSchema,
  vehicleId: idSchema.nullish(),
  body: messageBodySchema,
  sentAt: instantSchema.optional(),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

export const readReceiptSchema = z.object({
  ids: z.array(idSchema).min(1).max(MAX_UNREAD_MESSAGE_COUNT),
  readAt: instantSchema.optional(),
});
export type ReadReceipt = z.infer<typeof readReceiptSchema>;

/** Without `seq`, `after` includes the messages sent at that time and `before` excludes them. */
export const messagePageQuerySchema = z
  .object({
    before: instantSchema.optional(),
    after: instantSchema.optional(),
    seq: z.coerce.number().int().min(0).default(0),
  })
  .refine(query => !(query.before && query.after), {
    path: ['after'],
    error: 'Must not be combined with before',
  });
export type MessagePageQuery = z.infer<typeof messagePageQuerySchema>;

export const messageDaysQuerySchema = z.object({
  timeZone: createTextSchema(100).optional(),
});

export const messageDaySchema = z.object({
  /** YYYY-MM-DD */
  day: z.string(),
  firstSentAt: z.string(),
  messageCount: z.number(),
});
export type MessageDay = z.infer<typeof messageDaySchema>;
