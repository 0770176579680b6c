import { z } from 'zod';

export const outboxItemSchema = z.object({
  /** Client UUID. A write that creates a record uses it as the record's id. */
  id: z.string(),
  /** Orders the items. Unlike `createdAt`, it is immune to clock changes. */
  sequence: z.number(),
  kind: z.string(),
  orderingKey: z.string(),
  /** The author, whose token sends the item. */
  driverId: z.string(),
  vehicleId: z.string().nullable(),
  /** The time of the tap. */
  createdAt: z.string(),
  payload: z.unknown(),
  file: z
    .object({ name: z.string(), fileName: z.string(), mime: z.string() })
    .nullable(),
  /** Set once `file` is uploaded. */
  storageKey: z.string().nullable(),
  status: z.enum(['queued', 'failed', 'rejected']),
  attemptCount: z.number(),
  /** Why the item was rejected. */
  errorCode: z.string().nullable(),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

/** An outbox item whose payload has been validated. */
export type Write<Payload> = Omit<OutboxItem, 'payload'> & { payload: Payload };
