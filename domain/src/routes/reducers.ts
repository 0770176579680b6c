import { isRouteOpen, isStopOpen, isStopTransitionAllowed } from './progress';
import type { Route, Stop, StopUpdate } from './schemas';

// Every reducer is idempotent: a fetched collection can already contain a pending write.

export function applyRouteStart(
  routes: Route[],
  routeId: string,
  startedAt: string,
): Route[] {
  if (routes.some(route => route.status === 'active')) {
    return routes;
  }
  return routes.map(route =>
    route.id === routeId && route.status === 'assigned'
      ? { ...route, status: 'active', startedAt, updatedAt: startedAt }
      : route,
  );
}

/** Replaces one stop. Routes without that stop keep their identity. */
export function mapStop(
  routes: Route[],
  stopId: string,
  transformStop: (stop: Stop) => Stop,
): Route[] {
  return routes.map(route =>
    hasStop(route, stopId)
      ? {
          ...route,
          stops: route.stops.map(stop =>
            stop.id === stopId ? transformStop(stop) : stop,
          ),
        }
      : route,
  );
}

export function applyStopUpdate(
  routes: Route[],
  stopId: string,
  update: StopUpdate,
): Route[] {
  return mapStop(routes, stopId, stop => advanceStop(stop, update)).map(
    route => {
      const isFinished =
        isRouteOpen(route) &&
        hasStop(route, stopId) &&
        !route.stops.some(isStopOpen);
      return isFinished
        ? { ...route, status: 'done', updatedAt: getStopUpdateTime(update) }
        : route;
    },
  );
}

export function applyStopOrder(
  routes: Route[],
  routeId: string,
  stopIds: string[],
): Route[] {
  return routes.map(route =>
    route.id === routeId
      ? { ...route, stops: reorderStops(route.stops, stopIds) }
      : route,
  );
}

export function applyStopTaskUpdate(
  routes: Route[],
  taskId: string,
  doneAt: string | null,
): Route[] {
  const hasTask = (stop: Stop): boolean =>
    stop.tasks.some(task => task.id === taskId);
  const taskStop = routes
    .find(route => route.stops.some(hasTask))
    ?.stops.find(hasTask);
  if (!taskStop) {
    return routes;
  }
  return mapStop(routes, taskStop.id, stop => ({
    ...stop,
    tasks: stop.tasks.map(task =>
      task.id === taskId ? { ...task, doneAt } : task,
    ),
  }));
}

/**
 * Redistributes the `seq` values of the pending stops in `stopIds`, in that
 * order. Other stops keep theirs and unknown ids are ignored, so the order
 * still applies after dispatch has added or removed stops. A stop that gets
 * another predecessor loses `plannedDriveMin`, which described its old leg.
 */
export function reorderStops<
  OrderedStop extends Pick<Stop, 'id' | 'seq' | 'status' | 'plannedDriveMin'>,
>(stops: OrderedStop[], stopIds: string[]): OrderedStop[] {
  const pendingStops = new Map(
    stops
      .filter(stop => stop.status === 'pending')
      .map(stop => [stop.id, stop]),
  );
  const movedStops = stopIds.flatMap(id => pendingStops.get(id) ?? []);
  const sortedSeqs = movedStops.map(stop => stop.seq).sort((a, b) => a - b);
  const seqById = new Map(
    movedStops.map((stop, index) => [stop.id, sortedSeqs[index]]),
  );
  const previousOrder = sortBySeq(stops);
  const predecessorIds = new Map(
    previousOrder.map((stop, index) => [stop.id, previousOrder[index - 1]?.id]),
  );
  const newOrder = sortBySeq(
    stops.map(stop => ({ ...stop, seq: seqById.get(stop.id) ?? stop.seq })),
  );
  return newOrder.map((stop, index) =>
    stop.status === 'pending' &&
    newOrder[index - 1]?.id !== predecessorIds.get(stop.id)
      ? { ...stop, plannedDriveMin: null }
      : stop,
  );
}

function sortBySeq<OrderedStop extends Pick<Stop, 'seq'>>(
  stops: OrderedStop[],
): OrderedStop[] {
  return [...stops].sort((a, b) => a.seq - b.seq);
}

function hasStop(route: Route, stopId: string): boolean {
  return route.stops.some(stop => stop.id === stopId);
}

function advanceStop(stop: Stop, update: StopUpdate): Stop {
  if (!isStopTransitionAllowed(stop.status, update.status)) {
    return stop;
  }
  switch (update.status) {
    case 'arrived':
      return { ...stop, status: 'arrived', arrivedAt: update.arrivedAt };
    case 'done':
      return { ...stop, status: 'done', doneAt: update.doneAt };
    case 'skipped':
      return {
        ...stop,
        status: 'skipped',
        skippedAt: update.skippedAt,
        skipReason: update.skipReason,
      };
  }
}

function getStopUpdateTime(update: StopUpdate): string {
  switch (update.status) {
    case 'arrived':
      return update.arrivedAt;
    case 'done':
      return update.doneAt;
    case 'skipped':
      return update.skippedAt;
  }
}
