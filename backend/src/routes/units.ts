import {
  attachRequestSchema,
  detachRequestSchema,
  manualReadingRequestSchema,
  readingQuerySchema,
  unitQuerySchema,
} from '@kilopost/domain';
import type { Database } from '../database/connection';
import { idParamsSchema, type Api } from '../http/api';
import { notifyCrew } from '../realtime/notifyCrew';
import { addManualReading, listReadings } from '../services/units/tempReadings';
import { listAttachments, listUnits } from '../services/units/unitReads';
import { attachUnit, detachUnit } from '../services/units/unitWrites';

export function registerUnitEndpoints(api: Api, database: Database): void {
  api.get(
    '/units',
    { schema: { querystring: unitQuerySchema } },
    ({ caller, query }) => listUnits(database, caller, query.number),
  );

  api.get('/unit-attachments', ({ caller }) =>
    listAttachments(database, caller),
  );

  api.post(
    '/units/:id/attach',
    { schema: { params: idParamsSchema, body: attachRequestSchema.nullish() } },
    async ({ caller, params, body }) => {
      await attachUnit(database, caller, params.id, body ?? {});
      await notifyCrew(database, caller, 'unit-attachments');
      return { id: params.id };
    },
  );

  api.post(
    '/units/:id/detach',
    { schema: { params: idParamsSchema, body: detachRequestSchema.nullish() } },
    async ({ caller, params, body }) => {
      await detachUnit(database, caller, params.id, body ?? {});
      await notifyCrew(database, caller, 'unit-attachments');
      return { id: params.id };
    },
  );

  api.get(
    '/units/:id/temp-readings',
    { schema: { params: idParamsSchema, querystring: readingQuerySchema } },
    ({ caller, params, query }) =>
      listReadings(database, caller, params.id, query),
  );

  api.post(
    '/units/:id/temp-readings',
    { schema: { params: idParamsSchema, body: manualReadingRequestSchema } },
    async ({ caller, params, body }) => {
      await addManualReading(database, caller, params.id, body);
      return { id: body.id };
    },
  );
}
