import {
  DAY_MS,
  fuelRecordCorrectionSchema,
  fuelRecordQuerySchema,
  getDayAt,
  newFuelRecordSchema,
  toIsoString,
} from '@kilopost/domain';
import type { Database } from '../database/connection';
import { idParamsSchema, type Api } from '../http/api';
import { notifyCrew } from '../realtime/notifyCrew';
import {
  correctFuelRecord,
  createFuelRecord,
} from '../services/fuel/fuelRecordWrites';
import { listFuelDirectives } from '../services/fuel/listFuelDirectives';
import {
  listOlderFuelRecords,
  listRecentFuelRecords,
} from '../services/fuel/listFuelRecords';

/** Expired directives stay listed, so that the app can check a refuel that is entered late. */
const EXPIRED_DIRECTIVE_WINDOW_MS = 31 * DAY_MS;

export function registerFuelEndpoints(api: Api, database: Database): void {
  api.get('/fuel-directives', ({ caller }) => {
    const windowStart = toIsoString(Date.now() - EXPIRED_DIRECTIVE_WINDOW_MS);
    return listFuelDirectives(
      database,
      caller.vehicleId,
      getDayAt(windowStart, 'UTC'),
    );
  });

  api.get(
    '/fuel-records',
    { schema: { querystring: fuelRecordQuerySchema } },
    ({ caller, query }) =>
      query.before
        ? listOlderFuelRecords(database, caller, query.before)
        : listRecentFuelRecords(database, caller),
  );

  api.post(
    '/fuel-records',
    { schema: { body: newFuelRecordSchema } },
    async ({ caller, body }) => {
      const record = await createFuelRecord(database, caller, body);
      await notifyCrew(database, caller, 'fuel-records');
      return record;
    },
  );

  api.put(
    '/fuel-records/:id',
    { schema: { params: idParamsSchema, body: fuelRecordCorrectionSchema } },
    async ({ caller, params, body }) => {
      const record = await correctFuelRecord(database, caller, params.id, body);
      await notifyCrew(database, caller, 'fuel-records');
      return record;
    },
  );
}
