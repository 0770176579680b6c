import type { Route, Stop } from '../routes';

export interface RouteStop {
  route: Route;
  stop: Stop;
}

/**
 * Returns the stops that a driver may want a handover for, most likely first: the
 * visited ones from the latest back, then the rest of the active route and `requestedStopId`.
 */
export function listHandoverStops(
  routes: Route[],
  requestedStopId?: string,
): RouteStop[] {
  return routes
    .flatMap(route => route.stops.map(stop => ({ route, stop })))
    .filter(
      ({ route, stop }) =>
        stop.status !== 'pending' ||
        route.status === 'active' ||
        stop.id === requestedStopId,
    )
    .sort((a, b) => getVisitTimeMs(b.stop) - getVisitTimeMs(a.stop));
}

function getVisitTimeMs({ arrivedAt, doneAt, skippedAt }: Stop): number {
  const time = doneAt ?? skippedAt ?? arrivedAt;
  return time ? Date.parse(time) : 0;
}
