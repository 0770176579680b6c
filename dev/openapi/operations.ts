import {
  documentSchema,
  fuelDirectiveSchema,
  fuelRecordSchema,
  loginResponseSchema,
  MAX_FILE_SIZE_BYTES,
  messageDaySchema,
  messageSchema,
  profileSchema,
  routesResponseSchema,
  scanSchema,
  stateEntrySchema,
  tachoActivitySchema,
  tempReadingSchema,
  tokenPairSchema,
  tripSheetSchema,
  unitAttachmentSchema,
  unitSchema,
  uploadFieldsSchema,
} from '@kilopost/domain';
import type { FastifySchema } from 'fastify';
import { z } from 'zod';

interface Operation extends FastifySchema {
  /** The body of status 200. */
  result: z.ZodType | { content: object };
}

const idResultSchema = z.object({ id: z.string() });
const FILE_SECURITY: FastifySchema['security'] = [
  { sessionToken: [] },
  { apiKey: [] },
];

/** What the OpenAPI file needs besides the request schemas, which come from the backend's routes. */
export const OPERATIONS: Record<string, Operation> = {
  'GET /health': {
    summary: 'Check the database connection',
    security: [],
    result: z.object({ status: z.literal('ok') }),
  },
  'POST /auth/login': {
    summary: 'Open a session',
    security: [],
    result: loginResponseSchema,
  },
  'POST /auth/refresh': {
    summary: 'Replace the session token',
    security: [],
    result: tokenPairSchema,
  },
  'POST /auth/logout': { summary: 'Revoke the session', result: z.null() },
  'GET /me': {
    summary: 'Get the driver, company and vehicle',
    result: profileSchema,
  },

  'GET /routes': {
    summary:
      'List open and recent routes, giving only the version of those in `known`',
    result: routesResponseSchema,
  },
  'PATCH /routes/:id': { summary: 'Start a route', result: idResultSchema },
  'PUT /routes/:id/stop-order': {
    summary: 'Reorder the pending stops',
    result: idResultSchema,
  },
  'PATCH /stops/:id': {
    summary: 'Mark a stop arrived, done or skipped',
    result: idResultSchema,
  },
  'PATCH /stop-tasks/:id': {
    summary: 'Complete or reopen a task',
    result: idResultSchema,
  },

  'GET /messages': {
    summary: 'List a page of messages',
    result: messageSchema.array(),
  },
  'GET /messages/days': {
    summary: 'List the days that have messages',
    result: messageDaySchema.array(),
  },
  'POST /messages': { summary: 'Send a message', result: idResultSchema },
  'POST /messages/read': {
    summary: 'Mark messages read',
    result: z.object({ ids: z.string().array() }),
  },

  'GET /state-entries': {
    summary: 'List working states',
    result: stateEntrySchema.array(),
  },
  'POST /state-entries': { summary: 'Record a state', result: idResultSchema },
  'GET /tacho/activities': {
    summary: 'List tachograph activities',
    result: tachoActivitySchema.array(),
  },
  'GET /trip-sheets': {
    summary: 'List trip sheets',
    result: tripSheetSchema.array(),
  },
  'PUT /trip-sheets/:day': {
    summary: 'Save or send a trip sheet',
    result: z.object({ day: z.string() }),
  },
  'PUT /vehicles/:id/active-driver': {
    summary: 'Become the current driver',
    result: idResultSchema,
  },

  'GET /fuel-directives': {
    summary: 'List fuel directives',
    result: fuelDirectiveSchema.array(),
  },
  'GET /fuel-records': {
    summary: 'List refuels',
    result: fuelRecordSchema.array(),
  },
  'POST /fuel-records': { summary: 'Add a refuel', result: fuelRecordSchema },
  'PUT /fuel-records/:id': {
    summary: 'Correct a refuel',
    result: fuelRecordSchema,
  },

  'GET /units': { summary: 'List units', result: unitSchema.array() },
  'GET /unit-attachments': {
    summary: 'List open and recent attachments',
    result: unitAttachmentSchema.array(),
  },
  'POST /units/:id/attach': {
    summary: 'Attach a unit',
    result: idResultSchema,
  },
  'POST /units/:id/detach': {
    summary: 'Detach a unit',
    result: idResultSchema,
  },
  'GET /units/:id/temp-readings': {
    summary: 'List temperature readings',
    result: tempReadingSchema.array(),
  },
  'POST /units/:id/temp-readings': {
    summary: 'Add a manual reading',
    result: idResultSchema,
  },

  'GET /documents': {
    summary: 'List documents',
    result: documentSchema.array(),
  },
  'POST /documents': { summary: 'Add a document page', result: idResultSchema },
  'GET /scans': { summary: 'List scans', result: scanSchema.array() },
  'POST /scans': { summary: 'Add a scan', result: idResultSchema },
  'POST /signatures': { summary: 'Add a signature', result: idResultSchema },
  'POST /files': {
    summary: 'Upload a file',
    security: FILE_SECURITY,
    consumes: ['multipart/form-data'],
    // The route streams its body, so it declares no schema.
    body: uploadFieldsSchema
      .pick({ id: true, fileName: true })
      .partial()
      .extend({ file: z.file().min(1).max(MAX_FILE_SIZE_BYTES) }),
    result: z.object({ storageKey: z.string() }),
  },
  'GET /files/:key': {
    summary: 'Download a file',
    security: FILE_SECURITY,
    result: { content: { '*/*': { schema: z.file() } } },
  },
};
