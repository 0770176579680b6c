import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  positionSchema,
} from '../common';
import { MAX_ODOMETER_KM } from '../numbers';

export const MAX_ACTIVITY_NOTE_LENGTH = 500;
const MAX_TRIP_SHEET_COUNT = 5_000;

/** From the strictest to the most lenient. */
export const WORKING_STATES = [
  'driving',
  'other_work',
  'availability',
  'rest',
] as const;
export const workingStateSchema = z.enum(WORKING_STATES);
export type WorkingState = z.infer<typeof workingStateSchema>;

export const stateEntrySchema = z.object({
  id: z.string(),
  driverId: z.string(),
  vehicleId: z.string().nullable(),
  state: workingStateSchema,
  start: z.string(),
  end: z.string().nullable(),
  manual: z.boolean(),
  note: z.string().nullable(),
  /** Decides between overlapping manual records. */
  createdAt: z.string().optional(),
});
export type StateEntry = z.infer<typeof stateEntrySchema>;

/** The body of `POST /state-entries`. */
export const newStateEntrySchema = z
  .object({
    id: idSchema,
    vehicleId: idSchema.nullish(),
    state: workingStateSchema,
    start: instantSchema,
    end: instantSchema.nullable().default(null),
    manual: z.boolean().default(false),
    note: createTextSchema(MAX_ACTIVITY_NOTE_LENGTH).nullable().default(null),
    createdAt: instantSchema.optional(),
    position: positionSchema.nullish(),
  })
  .refine(({ manual, end }) => manual === (end !== null), {
    path: ['end'],
    error: 'Expected a time when manual is true, and null otherwise',
  });
export type NewStateEntry = z.infer<typeof newStateEntrySchema>;

export const tachoActivitySchema = z.object({
  id: z.string(),
  driverId: z.string(),
  activity: workingStateSchema,
  start: z.string(),
  end: z.string(),
  source: z.string(),
});
export type TachoActivity = z.infer<typeof tachoActivitySchema>;

/** Selects the records that overlap `[from, to)`. */
export const logQuerySchema = z
  .object({ from: instantSchema.optional(), to: instantSchema.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'Must not be before from',
  });
export type LogQuery = z.infer<typeof logQuerySchema>;

export const tripSheetSchema = z.object({
  /** YYYY-MM-DD in the company's time zone. */
  day: z.string(),
  drivingMin: z.number(),
  workMin: z.number(),
  availMin: z.number(),
  restMin: z.number(),
  odoStart: z.number().nullable(),
  odoEnd: z.number().nullable(),
  status: z.enum(['draft', 'sent', 'accepted']),
  changedAfterAcceptance: z.boolean(),
});
export type TripSheet = z.infer<typeof tripSheetSchema>;

/** `limit` asks for that many of the newest sheets, however old they are. */
export const tripSheetQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_TRIP_SHEET_COUNT).optional(),
});

const tripOdometerSchema = z
  .int()
  .min(0)
  .max(MAX_ODOMETER_KM)
  .nullable()
  .default(null);

/** The body of `PUT /trip-sheets/:day`. */
export const tripSheetUpdateSchema = z
  .object({
    odoStart: tripOdometerSchema,
    odoEnd: tripOdometerSchema,
    status: z.enum(['draft', 'sent']).default('draft'),
  })
  .refine(
    ({ odoStart, odoEnd }) =>
      odoStart === null || odoEnd === null || odoStart <= odoEnd,
    { path: ['odoEnd'], error: 'Must not be less than odoStart' },
  );
export type TripSheetUpdate = z.infer<typeof tripSheetUpdateSchema>;

/** The body of `PUT /vehicles/:id/active-driver`. The driver is the caller. */
export const activeDriverUpdateSchema = z.object({
  changedAt: instantSchema.optional(),
});
