import { isRouteOpen } from './progress';
import type { Route } from './schemas';

export interface RouteChange {
  /** `extended`: stops, tasks or files were added, and nothing else. `withdrawn`: deleted or reassigned. */
  kind: 'added' | 'extended' | 'edited' | 'cancelled' | 'withdrawn';
  route: Route;
}

/** Returns what dispatch did to the open routes between two fetches. Progress is not a change. */
export function findRouteChanges(
  previous: Route[],
  current: Route[],
): RouteChange[] {
  const previousRoutes = previous.filter(isDrivable);
  const changes = current
    .filter(isDrivable)
    .filter(route => !previousRoutes.some(({ id }) => id === route.id))
    .map((route): RouteChange => ({ kind: 'added', route }));
  for (const previousRoute of previousRoutes) {
    const route = current.find(({ id }) => id === previousRoute.id);
    const kind = route ? getChangeKind(previousRoute, route) : 'withdrawn';
    if (kind) {
      changes.push({ kind, route: route ?? previousRoute });
    }
  }
  return changes;
}

function isDrivable(route: Route): boolean {
  return isRouteOpen(route) && route.stops.length > 0;
}

function getChangeKind(
  previous: Route,
  current: Route,
): RouteChange['kind'] | null {
  if (current.status === 'cancelled') {
    return 'cancelled';
  }
  const previousEntries = listPlanEntries(previous);
  const entries = listPlanEntries(current);
  const keptEntries = entries.filter(entry => previousEntries.includes(entry));
  if (keptEntries.join() !== previousEntries.join()) {
    return 'edited';
  }
  return entries.length > keptEntries.length ? 'extended' : null;
}

/** Serialises the fields that dispatch plans: one entry for the route, and one for each stop, task and file. */
function listPlanEntries(route: Route): string[] {
  const stopEntries = route.stops.flatMap(stop => [
    [
      stop.id,
      stop.name,
      stop.address,
      stop.lat,
      stop.lon,
      stop.windowFrom,
      stop.windowTo,
      stop.kind,
      stop.reference,
      stop.contactPhone,
      stop.instructions,
      stop.status === 'skipped',
    ],
    ...stop.tasks.map(task => [task.id, task.kind, task.text]),
  ]);
  const fileEntries = route.files.map(file => [file.id, file.storageKey]);
  return [route.name, ...stopEntries, ...fileEntries].map(entry =>
    JSON.stringify(entry),
  );
}
