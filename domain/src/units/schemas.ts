import { z } from 'zod';
import { createTextSchema, DAY_MS, idSchema, instantSchema } from '../common';

const MAX_UNIT_NUMBER_LENGTH = 40;

// Ultra-low freezer containers reach -70 °C. Broken sensors report values such as -127 and 85.
export const MIN_PLAUSIBLE_CELSIUS = -80;
export const MAX_PLAUSIBLE_CELSIUS = 80;

const MAX_READING_QUERY_DAY_COUNT = 31;

export const unitSchema = z.object({
  id: z.string(),
  kind: z.enum(['trailer', 'container']),
  number: z.string(),
  /** The temperature range that dispatch set. Each end is optional. */
  minCelsius: z.number().nullable(),
  maxCelsius: z.number().nullable(),
});
export type Unit = z.infer<typeof unitSchema>;

/** One period that a unit spent on a vehicle. `detachedAt` is null while it lasts. */
export const unitAttachmentSchema = z.object({
  unit: unitSchema,
  attachedAt: z.string(),
  detachedAt: z.string().nullable(),
});
export type UnitAttachment = z.infer<typeof unitAttachmentSchema>;

/** A reading has no id on the wire: a UUID would be most of its compressed size. */
export const tempReadingSchema = z.object({
  at: z.string(),
  celsius: z.number(),
  manual: z.boolean(),
});
export type TempReading = z.infer<typeof tempReadingSchema>;

export const unitQuerySchema = z.object({
  number: createTextSchema(MAX_UNIT_NUMBER_LENGTH).optional(),
});

/** `id` identifies the write, so that a replay has no second effect. */
const unitWriteSchema = z.object({
  id: idSchema.optional(),
  vehicleId: idSchema.nullish(),
});

export const attachRequestSchema = unitWriteSchema.extend({
  attachedAt: instantSchema.optional(),
});
export type AttachRequest = z.infer<typeof attachRequestSchema>;

export const detachRequestSchema = unitWriteSchema.extend({
  detachedAt: instantSchema.optional(),
});
export type DetachRequest = z.infer<typeof detachRequestSchema>;

export const manualCelsiusSchema = z
  .number()
  .min(MIN_PLAUSIBLE_CELSIUS)
  .max(MAX_PLAUSIBLE_CELSIUS);

export const manualReadingRequestSchema = z.object({
  id: idSchema,
  at: instantSchema,
  celsius: manualCelsiusSchema,
});
export type ManualReadingRequest = z.infer<typeof manualReadingRequestSchema>;

/** `from` is inclusive and `to` is exclusive. */
export const readingQuerySchema = z
  .object({ from: instantSchema, to: instantSchema })
  .refine(
    ({ from, to }) =>
      from <= to &&
      Date.parse(to) - Date.parse(from) <= MAX_READING_QUERY_DAY_COUNT * DAY_MS,
    {
      path: ['to'],
      error: `Expected 0 to ${MAX_READING_QUERY_DAY_COUNT} days after from`,
    },
  );
