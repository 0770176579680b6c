import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  positionSchema,
} from '../common';
import { routeFileSchema } from '../files';
import {
  signatureSchema,
  stopDocumentSchema,
  stopScanSchema,
} from '../proof/schemas';

const MAX_SKIP_REASON_LENGTH = 500;
const MAX_REORDERED_STOP_COUNT = 1_000;

const stopTaskSchema = z.object({
  id: z.string(),
  kind: z.enum(['check', 'document', 'scan', 'signature']),
  text: z.string(),
  doneAt: z.string().nullable(),
});
export type StopTask = z.infer<typeof stopTaskSchema>;

const stopSchema = z.object({
  id: z.string(),
  routeId: z.string(),
  seq: z.number(),
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
  windowFrom: z.string().nullable(),
  windowTo: z.string().nullable(),
  status: z.enum(['pending', 'arrived', 'done', 'skipped']),
  skipReason: z.string().nullable(),
  arrivedAt: z.string().nullable(),
  doneAt: z.string().nullable(),
  skippedAt: z.string().nullable(),
  kind: z.enum(['load', 'unload', 'other']),
  reference: z.string().nullable(),
  contactPhone: z.string().nullable(),
  instructions: z.string().nullable(),
  timeZone: z.string().nullable(),
  plannedDriveMin: z.number().nullable(),
  tasks: z.array(stopTaskSchema),
  // The proof collected at the stop, oldest first.
  documents: z.array(stopDocumentSchema),
  scans: z.array(stopScanSchema),
  signatures: z.array(signatureSchema),
});
export type Stop = z.infer<typeof stopSchema>;

export const routeSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  driverId: z.string().nullable(),
  name: z.string(),
  status: z.enum(['assigned', 'active', 'done', 'cancelled']),
  createdAt: z.string(),
  updatedAt: z.string(),
  /** The time of the driver's tap on Start. Absent when dispatch made the route active. */
  startedAt: z.string().nullish(),
  /** Sorted by `seq`. */
  stops: z.array(stopSchema),
  files: z.array(routeFileSchema),
  /** A hash of a closed route's content. */
  version: z.string().optional(),
});
export type Route = z.infer<typeof routeSchema>;

export const routeUpdateSchema = z.object({
  status: z.literal('active'),
  startedAt: instantSchema.optional(),
});

export const skipReasonSchema = createTextSchema(MAX_SKIP_REASON_LENGTH);

export const stopUpdateSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('arrived'),
    arrivedAt: instantSchema,
    position: positionSchema.nullish(),
  }),
  z.object({
    status: z.literal('done'),
    doneAt: instantSchema,
    position: positionSchema.nullish(),
  }),
  z.object({
    status: z.literal('skipped'),
    skippedAt: instantSchema,
    skipReason: skipReasonSchema,
    position: positionSchema.nullish(),
  }),
]);
export type StopUpdate = z.infer<typeof stopUpdateSchema>;

export const stopOrderSchema = z.object({
  stopIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_REORDERED_STOP_COUNT)
    .refine(ids => new Set(ids).size === ids.length, 'Must not repeat an id'),
});

/** `doneAt: null` reopens the task. */
export const stopTaskUpdateSchema = z.object({
  doneAt: instantSchema.nullable(),
});
