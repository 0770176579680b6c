import { getPlannedStart, isRouteOpen, type Route } from '@kilopost/domain';

export const ROUTE_GROUPS = ['assigned', 'active', 'done'] as const;
export type RouteGroup = (typeof ROUTE_GROUPS)[number];

/**
 * Sorts routes into the tabs of the Routes screen: assigned ones by planned
 * start, closed ones newest first. An assigned route appears once it has a stop.
 */
export function groupRoutes(routes: Route[]): Record<RouteGroup, Route[]> {
  return {
    assigned: routes
      .filter(route => route.status === 'assigned' && route.stops.length > 0)
      .sort((a, b) => getStartMs(a) - getStartMs(b)),
    active: routes.filter(route => route.status === 'active'),
    done: routes
      .filter(route => !isRouteOpen(route))
      .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt)),
  };
}

function getStartMs(route: Route): number {
  return Date.parse(getPlannedStart(route) ?? route.createdAt);
}
