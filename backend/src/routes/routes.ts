import {
  routeQuerySchema,
  routeUpdateSchema,
  stopOrderSchema,
  stopTaskUpdateSchema,
  stopUpdateSchema,
} from '@kilopost/domain';
import type { Database } from '../database/connection';
import { idParamsSchema, type Api } from '../http/api';
import { notifyCrew } from '../realtime/notifyCrew';
import { listRoutes } from '../services/routes/listRoutes';
import { saveStopOrder, startRoute } from '../services/routes/routeWrites';
import { updateStop, updateStopTask } from '../services/routes/stopWrites';

export function registerRouteEndpoints(api: Api, database: Database): void {
  api.get(
    '/routes',
    { schema: { querystring: routeQuerySchema } },
    ({ caller, query }) =>
      listRoutes(database, caller, query.known?.split(',') ?? []),
  );

  api.patch(
    '/routes/:id',
    { schema: { params: idParamsSchema, body: routeUpdateSchema } },
    async ({ caller, params, body }) => {
      await startRoute(database, caller, params.id, body.startedAt);
      await notifyCrew(database, caller, 'routes');
      return { id: params.id };
    },
  );

  api.put(
    '/routes/:id/stop-order',
    { schema: { params: idParamsSchema, body: stopOrderSchema } },
    async ({ caller, params, body }) => {
      await saveStopOrder(database, caller, params.id, body.stopIds);
      await notifyCrew(database, caller, 'routes');
      return { id: params.id };
    },
  );

  api.patch(
    '/stops/:id',
    { schema: { params: idParamsSchema, body: stopUpdateSchema } },
    async ({ caller, params, body }) => {
      await updateStop(database, caller, params.id, body);
      await notifyCrew(database, caller, 'routes');
      return { id: params.id };
    },
  );

  api.patch(
    '/stop-tasks/:id',
    { schema: { params: idParamsSchema, body: stopTaskUpdateSchema } },
    async ({ caller, params, body }) => {
      await updateStopTask(database, caller, params.id, body.doneAt);
      await notifyCrew(database, caller, 'routes');
      return { id: params.id };
    },
  );
}
