import {
  activeDriverUpdateSchema,
  logQuerySchema,
  newStateEntrySchema,
  tripSheetQuerySchema,
  tripSheetUpdateSchema,
} from '@kilopost/domain';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { idParamsSchema, type Api } from '../http/api';
import { notifyCrew } from '../realtime/notifyCrew';
import { addStateEntry } from '../services/workingTime/addStateEntry';
import {
  listStateEntries,
  listTachoActivities,
} from '../services/workingTime/driverLogs';
import { setActiveDriver } from '../services/workingTime/setActiveDriver';
import {
  listTripSheets,
  saveTripSheet,
} from '../services/workingTime/tripSheets';

const dayParamsSchema = z.object({ day: z.iso.date() });

export function registerWorkingTimeEndpoints(
  api: Api,
  database: Database,
): void {
  api.get(
    '/state-entries',
    { schema: { querystring: logQuerySchema } },
    ({ caller, query }) => listStateEntries(database, caller.driverId, query),
  );

  api.post(
    '/state-entries',
    { schema: { body: newStateEntrySchema } },
    async ({ caller, body }) => {
      await addStateEntry(database, caller, body);
      await notifyCrew(database, caller, 'stateEntries');
      return { id: body.id };
    },
  );

  api.get(
    '/tacho/activities',
    { schema: { querystring: logQuerySchema } },
    ({ caller, query }) =>
      listTachoActivities(database, caller.driverId, query),
  );

  api.get(
    '/trip-sheets',
    { schema: { querystring: tripSheetQuerySchema } },
    ({ caller, query }) =>
      listTripSheets(database, caller.driverId, query.limit),
  );

  api.put(
    '/trip-sheets/:day',
    { schema: { params: dayParamsSchema, body: tripSheetUpdateSchema } },
    async ({ caller, params, body }) => {
      await saveTripSheet(database, caller.driverId, params.day, body);
      await notifyCrew(database, caller, 'tripSheets');
      return { day: params.day };
    },
  );

  api.put(
    '/vehicles/:id/active-driver',
    { schema: { params: idParamsSchema, body: activeDriverUpdateSchema } },
    async ({ caller, params, body }) => {
      await setActiveDriver(database, caller, params.id, body.changedAt);
      await notifyCrew(database, caller, 'me');
      return { id: params.id };
    },
  );
}
