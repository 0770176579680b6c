import {
  applyRouteStart,
  applyStopOrder,
  applyStopTaskUpdate,
  applyStopUpdate,
  buildRoutesPath,
  parseRoutesResponse,
  routeSchema,
  type Route,
  type Stop,
  type StopTask,
  type StopUpdate,
} from '@kilopost/domain';
import { z } from 'zod';
import type { Collection } from '../../sync/collections/Collection';
import type { StoredValue } from '../../sync/storage/StoredValue';
import type { SyncEngine } from '../../sync/SyncEngine';
import type { PositionStore } from '../positionStore';
import {
  routeStartWrite,
  stopOrderWrite,
  stopTaskWrite,
  stopUpdateWrite,
} from './routeWrites';

/** Each write resolves to the id of its outbox item, once that is stored. */
export interface RoutesStore {
  collection: Collection<Route[]>;
  openedRouteIds: StoredValue<string[]>;
  markRouteOpened: (routeId: string) => void;
  startRoute: (route: Route) => Promise<string>;
  reorderStops: (route: Route, stops: Stop[]) => Promise<string>;
  markStopArrived: (stop: Stop) => Promise<string>;
  markStopDone: (stop: Stop) => Promise<string>;
  skipStop: (stop: Stop, skipReason: string) => Promise<string>;
  toggleTask: (task: StopTask) => Promise<string>;
}

export function createRoutesStore(
  sync: SyncEngine,
  position: PositionStore,
): RoutesStore {
  const { clock } = sync;
  const routeStart = sync.addWriteKind(routeStartWrite);
  const stopOrder = sync.addWriteKind(stopOrderWrite);
  const stopUpdate = sync.addWriteKind(stopUpdateWrite);
  const stopTask = sync.addWriteKind(stopTaskWrite);

  const collection = sync.addCollection<Route[]>({
    name: 'routes',
    owner: 'vehicle',
    hasMovableRecords: true,
    polling: 'urgent',
    getPath: (_now, cachedRoutes) => buildRoutesPath(cachedRoutes),
    parseResponse: parseRoutesResponse,
    schema: z.array(routeSchema),
    emptyData: [],
  });
  collection.addReducer(routeStart, (routes, { payload, createdAt }) =>
    applyRouteStart(routes, payload.routeId, createdAt),
  );
  collection.addReducer(stopOrder, (routes, { payload }) =>
    applyStopOrder(routes, payload.routeId, payload.stopIds),
  );
  collection.addReducer(stopUpdate, (routes, { payload }) =>
    applyStopUpdate(routes, payload.stopId, payload.update),
  );
  collection.addReducer(stopTask, (routes, { payload }) =>
    applyStopTaskUpdate(routes, payload.taskId, payload.doneAt),
  );

  const openedRouteIds = sync.addStoredValue({
    key: 'openedRouteIds',
    schema: z.array(z.string()),
    initialValue: [],
    lifetime: 'signIn',
  });

  function updateStop(stop: Stop, update: StopUpdate): Promise<string> {
    return stopUpdate.enqueueWrite({
      stopId: stop.id,
      stopName: stop.name,
      update: { ...update, position: position.getRecentPosition() },
    });
  }

  function markRouteOpened(routeId: string): void {
    const previousIds = openedRouteIds.getValue();
    if (!previousIds.includes(routeId)) {
      const currentIds = collection.getView().data.map(route => route.id);
      void openedRouteIds.trySetValue([
        ...previousIds.filter(id => currentIds.includes(id)),
        routeId,
      ]);
    }
  }

  return {
    collection,
    openedRouteIds,
    markRouteOpened,
    startRoute: route =>
      routeStart.enqueueWrite({ routeId: route.id, routeName: route.name }),
    reorderStops: (route, stops) =>
      stopOrder.enqueueWrite({
        routeId: route.id,
        routeName: route.name,
        stopIds: stops.map(stop => stop.id),
      }),
    markStopArrived: stop =>
      updateStop(stop, { status: 'arrived', arrivedAt: clock.getNow() }),
    markStopDone: stop =>
      updateStop(stop, { status: 'done', doneAt: clock.getNow() }),
    skipStop: (stop, skipReason) =>
      updateStop(stop, {
        status: 'skipped',
        skippedAt: clock.getNow(),
        skipReason,
      }),
    toggleTask: task =>
      stopTask.enqueueWrite({
        taskId: task.id,
        taskText: task.text,
        doneAt: task.doneAt ? null : clock.getNow(),
      }),
  };
}
