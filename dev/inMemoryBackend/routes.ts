import {
  applyRouteStart,
  applyStopOrder,
  applyStopTaskUpdate,
  applyStopUpdate,
  routeUpdateSchema,
  stopOrderSchema,
  stopTaskUpdateSchema,
  stopUpdateSchema,
  type Route,
} from '@kilopost/domain';
import type { Endpoint } from './router';

export interface RouteTables {
  routes: Route[];
}

export function createRouteTables(): RouteTables {
  return { routes: [] };
}

export function createRouteEndpoints(tables: RouteTables): Endpoint[] {
  return [
    { method: 'GET', path: '/routes', handleRequest: () => tables.routes },
    {
      method: 'PATCH',
      path: '/routes/:id',
      handleRequest({ id, body }) {
        const { startedAt } = routeUpdateSchema.parse(body);
        tables.routes = applyRouteStart(
          tables.routes,
          id,
          startedAt ?? new Date().toISOString(),
        );
        return { id };
      },
    },
    {
      method: 'PUT',
      path: '/routes/:id/stop-order',
      handleRequest({ id, body }) {
        tables.routes = applyStopOrder(
          tables.routes,
          id,
          stopOrderSchema.parse(body).stopIds,
        );
        return { id };
      },
    },
    {
      method: 'PATCH',
      path: '/stops/:id',
      handleRequest({ id, body }) {
        tables.routes = applyStopUpdate(
          tables.routes,
          id,
          stopUpdateSchema.parse(body),
        );
        return { id };
      },
    },
    {
      method: 'PATCH',
      path: '/stop-tasks/:id',
      handleRequest({ id, body }) {
        tables.routes = applyStopTaskUpdate(
          tables.routes,
          id,
          stopTaskUpdateSchema.parse(body).doneAt,
        );
        return { id };
      },
    },
  ];
}
