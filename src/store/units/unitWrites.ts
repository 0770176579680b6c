import { manualCelsiusSchema, unitSchema } from '@kilopost/domain';
import { z } from 'zod';
import { defineWrite } from '../../sync/outbox/WriteKind';

/** A reading must not overtake the Attach of its unit, nor an Attach the Detach before it. */
const UNITS_ORDERING_KEY = 'units';

const unitPayloadSchema = z.object({ unit: unitSchema });

export const unitAttachWrite = defineWrite({
  kind: 'unitAttach',
  schema: unitPayloadSchema,
  getOrderingKey: () => UNITS_ORDERING_KEY,
  buildRequest: ({ id, vehicleId, createdAt, payload }) => ({
    method: 'POST',
    path: `/units/${payload.unit.id}/attach`,
    body: { id, vehicleId, attachedAt: createdAt },
  }),
  getSummary: ({ payload }, t) => ({
    icon: 'link',
    title: t('units.attach.summary', { number: payload.unit.number }),
    detail: t(`units.kinds.${payload.unit.kind}`),
    target: { name: 'Units' },
  }),
});

export const unitDetachWrite = defineWrite({
  kind: 'unitDetach',
  schema: unitPayloadSchema,
  getOrderingKey: () => UNITS_ORDERING_KEY,
  buildRequest: ({ id, vehicleId, createdAt, payload }) => ({
    method: 'POST',
    path: `/units/${payload.unit.id}/detach`,
    body: { id, vehicleId, detachedAt: createdAt },
  }),
  getSummary: ({ payload }, t) => ({
    icon: 'link-off',
    title: t('units.detach.summary', { number: payload.unit.number }),
    detail: t(`units.kinds.${payload.unit.kind}`),
    target: { name: 'Units' },
  }),
});

export const manualReadingWrite = defineWrite({
  kind: 'manualReading',
  schema: unitPayloadSchema.extend({ celsius: manualCelsiusSchema }),
  getOrderingKey: () => UNITS_ORDERING_KEY,
  buildRequest: ({ id, createdAt, payload }) => ({
    method: 'POST',
    path: `/units/${payload.unit.id}/temp-readings`,
    body: { id, at: createdAt, celsius: payload.celsius },
  }),
  getSummary: ({ payload }, t) => ({
    icon: 'thermometer',
    title: t('temperatures.add.summary', { celsius: payload.celsius }),
    detail: payload.unit.number,
    target: { name: 'Temperatures', params: { unitId: payload.unit.id } },
  }),
});
