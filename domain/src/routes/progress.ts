import type { Route, Stop } from './schemas';

const NEXT_STATUSES: Record<Stop['status'], Stop['status'][]> = {
  pending: ['arrived', 'skipped'],
  arrived: ['done', 'skipped'],
  done: [],
  skipped: [],
};

export function isStopTransitionAllowed(
  from: Stop['status'],
  to: Stop['status'],
): boolean {
  return NEXT_STATUSES[from].includes(to);
}

export function isStopOpen(stop: Stop): boolean {
  return stop.status === 'pending' || stop.status === 'arrived';
}

export function isRouteOpen(route: Route): boolean {
  return route.status === 'assigned' || route.status === 'active';
}

/** Returns the stop that the driver is at, or else the first pending one. */
export function findNextStop(route: Route): Stop | undefined {
  return (
    route.stops.find(stop => stop.status === 'arrived') ??
    route.stops.find(stop => stop.status === 'pending')
  );
}

/** Returns the 1-based number shown for a stop. `seq` can start anywhere and have gaps. */
export function getStopNumber(route: Route, stopId: string): number {
  return route.stops.findIndex(stop => stop.id === stopId) + 1;
}

/** Returns the first time that dispatch planned for the route, if there is one. */
export function getPlannedStart(route: Route): string | null {
  const stop = route.stops.find(
    ({ windowFrom, windowTo }) => windowFrom ?? windowTo,
  );
  return stop?.windowFrom ?? stop?.windowTo ?? null;
}
