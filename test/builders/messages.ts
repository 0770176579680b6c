import { randomUUID } from 'node:crypto';
import { HOUR_MS, toIsoString, type Message } from '@kilopost/domain';

const LATEST_SENT_AT = '2027-01-08T08:00:00.000Z';

/** Builds an unread message from dispatch, later than any of `buildHistory`. */
export function buildMessage(fields: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    seq: 100_000,
    // The vehicle of the in-memory backend.
    vehicleId: '00000000-0000-4000-8000-000000000004',
    driverId: null,
    fromRole: 'dispatcher',
    body: 'Use gate 3',
    sentAt: '2027-01-08T09:31:00.000Z',
    readAt: null,
    deliveryState: 'sent',
    ...fields,
  };
}

/** Builds the read messages "Message 1" to "Message <count>", an hour apart. */
export function buildHistory(count: number, fields: Partial<Message> = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildMessage({
      seq: index + 1,
      body: `Message ${index + 1}`,
      sentAt: toIsoString(
        Date.parse(LATEST_SENT_AT) - (count - 1 - index) * HOUR_MS,
      ),
      readAt: LATEST_SENT_AT,
      ...fields,
    }),
  );
}
