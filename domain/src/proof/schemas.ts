import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../common';
import { storageKeySchema } from '../files';
import { parseSignaturePath, SIGNATURE_PATH_PATTERN } from './signaturePath';
import { hasRealStrokes } from './signatureStrokes';

export const DOCUMENT_TYPES = [
  'delivery_note',
  'invoice',
  'order',
  'other',
] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const MAX_PAGE_COUNT = 50;
/** The number of records in a response of GET /documents or GET /scans. */
export const PROOF_PAGE_SIZE = 500;
/** The symbology of a code that the driver typed. */
export const TYPED_SYMBOLOGY = 'manual';

/** The capacity of the largest QR code. */
const MAX_SCAN_VALUE_LENGTH = 7_089;
const MAX_SYMBOLOGY_LENGTH = 40;
const MAX_SIGNER_NAME_LENGTH = 100;
const MAX_REMARKS_LENGTH = 500;
const MAX_SVG_PATH_LENGTH = 100_000;

/** Where proof was collected. The route and the name outlive a deleted stop. */
const stopLinkSchema = z.object({
  stopId: z.string().nullable(),
  routeId: z.string().nullable(),
  stopName: z.string().nullable(),
});
export type StopLink = z.infer<typeof stopLinkSchema>;

/** One page. The pages of a document share `createdAt`. */
export const stopDocumentSchema = z.object({
  id: z.string(),
  driverId: z.string(),
  type: z.enum(DOCUMENT_TYPES),
  /** Null while the file is only on the device. */
  storageKey: z.string().nullable(),
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  pageNumber: z.number(),
  pageCount: z.number(),
  createdAt: z.string(),
});
export type StopDocument = z.infer<typeof stopDocumentSchema>;

export const documentSchema = stopDocumentSchema.extend(stopLinkSchema.shape);
export type Document = z.infer<typeof documentSchema>;

export const stopScanSchema = z.object({
  id: z.string(),
  value: z.string(),
  symbology: z.string(),
  scannedAt: z.string(),
});
export type StopScan = z.infer<typeof stopScanSchema>;

export const scanSchema = stopScanSchema.extend(stopLinkSchema.shape);
export type Scan = z.infer<typeof scanSchema>;

export const signatureSchema = z.object({
  id: z.string(),
  signerName: z.string(),
  remarks: z.string().nullable(),
  /** In the space of SIGNATURE_SIZE. `parseSignaturePath` turns it into polylines. */
  svgPath: z.string(),
  signedAt: z.string(),
});
export type Signature = z.infer<typeof signatureSchema>;

/** Everything that proof needs to name its stop, so that collecting it survives the stop's removal. */
export const stopTargetSchema = z.object({
  stopId: z.string(),
  routeId: z.string(),
  stopName: z.string(),
  taskId: z.string().optional(),
});
export type StopTarget = z.infer<typeof stopTargetSchema>;

const proofTargetSchema = z.object({
  stopId: idSchema.nullish(),
  routeId: idSchema.nullish(),
  // Dispatch sets the name, and its length must never get proof refused.
  stopName: z
    .string()
    .refine(text => !text.includes('\0'), 'Must not contain a NUL character')
    .nullish(),
  /** The task to tick. Defaults to the stop's first open task of the proof's kind. */
  taskId: idSchema.nullish(),
});
export type ProofTarget = z.infer<typeof proofTargetSchema>;

export const newDocumentSchema = proofTargetSchema.extend({
  id: idSchema,
  type: z.enum(DOCUMENT_TYPES),
  storageKey: storageKeySchema,
  pageNumber: z.int().min(1).max(MAX_PAGE_COUNT).default(1),
  pageCount: z.int().min(1).max(MAX_PAGE_COUNT).default(1),
  createdAt: instantSchema.optional(),
});
export type NewDocument = z.infer<typeof newDocumentSchema>;

export const typedScanValueSchema = createTextSchema(MAX_SCAN_VALUE_LENGTH);

export const newScanSchema = proofTargetSchema.extend({
  id: idSchema,
  // PostgreSQL text cannot hold NUL, so it becomes its Unicode symbol.
  value: z
    .string()
    .min(1)
    .max(MAX_SCAN_VALUE_LENGTH)
    .overwrite(value => value.replaceAll('\0', '␀')),
  symbology: createTextSchema(MAX_SYMBOLOGY_LENGTH),
  scannedAt: instantSchema.optional(),
});
export type NewScan = z.infer<typeof newScanSchema>;

/** Blank remarks become null. */
export const remarksSchema = z
  .string()
  .transform(text => text.trim() || null)
  .pipe(createTextSchema(MAX_REMARKS_LENGTH).nullable());

export const signatureFieldsSchema = z.object({
  signerName: createTextSchema(MAX_SIGNER_NAME_LENGTH),
  remarks: remarksSchema.nullable().default(null),
  svgPath: z
    .string()
    .max(MAX_SVG_PATH_LENGTH, { abort: true })
    .regex(SIGNATURE_PATH_PATTERN, { abort: true })
    .refine(
      svgPath => hasRealStrokes(parseSignaturePath(svgPath)),
      'Expected a stroke that is more than a dot',
    ),
});
export type SignatureFields = z.infer<typeof signatureFieldsSchema>;

export const newSignatureSchema = proofTargetSchema.extend({
  ...signatureFieldsSchema.shape,
  id: idSchema,
  stopId: idSchema,
  /** The same drawing as an SVG file. */
  storageKey: storageKeySchema.nullish(),
  signedAt: instantSchema.optional(),
});
export type NewSignature = z.infer<typeof newSignatureSchema>;

export const proofPageQuerySchema = z.object({
  before: instantSchema.optional(),
});
