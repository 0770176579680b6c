import {
  instantSchema,
  positionSchema,
  tripSheetUpdateSchema,
  workingStateSchema,
} from '@kilopost/domain';
import { z } from 'zod';
import { STATE_ICONS } from '../../shared/theme/workingStates';
import { defineWrite, type WriteOrigin } from '../../sync/outbox/WriteKind';

/** One key per driver: a sheet must not be sent ahead of the entries that it sums. */
function getOrderingKey({ driverId }: WriteOrigin): string {
  return `workingTime:${driverId}`;
}

export const stateChangeWrite = defineWrite({
  kind: 'stateChange',
  schema: z.object({
    state: workingStateSchema,
    position: positionSchema.nullable(),
  }),
  getOrderingKey,
  buildRequest: ({ id, vehicleId, createdAt, payload }) => ({
    method: 'POST',
    path: '/state-entries',
    body: { ...payload, id, vehicleId, createdAt, start: createdAt },
  }),
  getSummary: ({ payload }, t) => ({
    icon: STATE_ICONS[payload.state],
    title: t('workingState.title'),
    detail: t(`workingState.states.${payload.state}`),
  }),
});

const activityRecordSchema = z.object({
  state: workingStateSchema,
  start: instantSchema,
  end: instantSchema,
  note: z.string().nullable(),
});
export type ActivityRecord = z.infer<typeof activityRecordSchema>;

export const activityRecordWrite = defineWrite({
  kind: 'activityRecord',
  schema: activityRecordSchema,
  getOrderingKey,
  buildRequest: ({ id, vehicleId, createdAt, payload }) => ({
    method: 'POST',
    path: '/state-entries',
    body: { ...payload, id, vehicleId, createdAt, manual: true },
  }),
  getSummary: ({ payload }, t) => ({
    icon: 'pencil-outline',
    title: t('workingState.record.title'),
    detail: t(`workingState.states.${payload.state}`),
  }),
});

const tripSheetChangeSchema = z.object({
  day: z.iso.date(),
  /** The day as the driver reads it. */
  dayName: z.string(),
  update: tripSheetUpdateSchema,
});
export type TripSheetChange = z.infer<typeof tripSheetChangeSchema>;

export const tripSheetWrite = defineWrite({
  kind: 'tripSheet',
  schema: tripSheetChangeSchema,
  getOrderingKey,
  buildRequest: ({ payload }) => ({
    method: 'PUT',
    path: `/trip-sheets/${payload.day}`,
    body: payload.update,
  }),
  getSummary: ({ payload }, t) => ({
    icon: 'clipboard-text-clock-outline',
    title: t('tripSheets.sheet'),
    detail: payload.dayName,
    target: { name: 'TripSheet', params: { day: payload.day } },
  }),
});
