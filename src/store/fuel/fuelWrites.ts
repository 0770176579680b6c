import { fuelRecordSchema, type FuelRecord } from '@kilopost/domain';
import { z } from 'zod';
import type { Write } from '../../sync/outbox/outboxItem';
import { defineWrite } from '../../sync/outbox/WriteKind';

const payloadSchema = z.object({
  /** `upsert` corrects a record whose creation the backend has not confirmed. */
  operation: z.enum(['create', 'update', 'upsert']),
  /** Its flags are the device's prediction. The backend computes its own. */
  record: fuelRecordSchema,
});

export type FuelWrite = Write<z.infer<typeof payloadSchema>>;

/** Returns a write's record, with the key of its receipt once that is uploaded. */
export function getWrittenRecord({
  payload: { record },
  storageKey,
}: FuelWrite): FuelRecord {
  return { ...record, receiptKey: storageKey ?? record.receiptKey };
}

export const fuelRecordWrite = defineWrite({
  kind: 'fuelRecord',
  schema: payloadSchema,
  getOrderingKey: ({ payload }) => `fuel:${payload.record.vehicleId}`,
  buildRequest(write) {
    const { operation } = write.payload;
    const record = getWrittenRecord(write);
    if (operation === 'create') {
      return { method: 'POST', path: '/fuel-records', body: record };
    }
    return {
      method: 'PUT',
      path: `/fuel-records/${record.id}`,
      body: { ...record, createIfMissing: operation === 'upsert' },
    };
  },
  getSummary: ({ payload: { operation, record } }, t) => ({
    icon: 'gas-station',
    title: t(
      operation === 'update'
        ? 'fuel.record.correctionSummary'
        : 'fuel.record.summary',
      {
        litres: Number(record.litres),
      },
    ),
    detail: record.station,
    target: { name: 'FuelRecord', params: { recordId: record.id } },
  }),
});
