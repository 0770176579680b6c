import assert from 'node:assert/strict';
import {
  buildStopTarget,
  isRouteOpen,
  isStopOpen,
  type ProofKind,
} from '@kilopost/domain';
import { insertRoute } from '../../dev/dispatch/insertRoute';
import { SITES } from '../../dev/seed/sites';
import type { AppStores } from '../../src/store/createAppStores';
import type { TestBackend } from '../support/startTestBackend';

const STOP_NAMES = ['Stop A', 'Stop B', 'Stop C'];
/** A reorder and a start, then four writes a stop. */
const WRITES_PER_ROUTE = 2 + 4 * STOP_NAMES.length;

/** Inserts enough routes for `writeCount` calls of `advanceRoute`, with an open one left over. */
export async function insertWorkloadRoutes(
  { database }: TestBackend,
  vehicleId: string,
  writeCount: number,
) {
  for (let index = 0; index <= writeCount / WRITES_PER_ROUTE; index += 1) {
    await insertRoute(database, vehicleId, {
      name: `Route ${index}`,
      stops: STOP_NAMES.map(name => ({
        ...SITES.nuremberg,
        name,
        tasks: [{ kind: 'check', text: 'Check the seal' }],
      })),
    });
  }
}

function getCurrentWork({ routes }: AppStores) {
  const route = routes.collection.getView().data.find(isRouteOpen);
  const stop = route?.stops.find(isStopOpen);
  const task = stop?.tasks[0];
  assert(route && stop && task, 'Expected an open stop with a task');
  return { route, stop, task };
}

export function getProofTarget(stores: AppStores, kind: ProofKind) {
  return buildStopTarget(getCurrentWork(stores).stop, kind);
}

/**
 * Takes the step that the app shows as the next one. If the view ever loses a
 * write, the step is repeated without an effect, which is reported as lost.
 */
export async function advanceRoute(stores: AppStores, index: number) {
  return { marker: await takeNextStep(stores, index), orderingGroup: 'routes' };
}

async function takeNextStep(stores: AppStores, index: number) {
  const { routes } = stores;
  const { route, stop, task } = getCurrentWork(stores);
  if (route.status === 'assigned' && stop.name === STOP_NAMES[0]) {
    await routes.reorderStops(route, route.stops.toReversed());
    return `order:${route.id}`;
  }
  if (route.status === 'assigned') {
    await routes.startRoute(route);
    return `start:${route.id}`;
  }
  if (stop.status === 'pending' && !task.doneAt) {
    await routes.toggleTask(task);
    return `tick:${task.id}`;
  }
  if (stop.status === 'pending') {
    await routes.markStopArrived(stop);
    return `arrived:${stop.id}`;
  }
  if (task.doneAt) {
    await routes.toggleTask(task);
    return `reopen:${task.id}`;
  }
  if (index % 3 === 0) {
    await routes.skipStop(stop, 'Site closed');
    return `skipped:${stop.id}`;
  }
  await routes.markStopDone(stop);
  return `done:${stop.id}`;
}
