import {
  estimateArrival,
  findNextStop,
  MINUTE_MS,
  type ArrivalEstimate,
} from '@kilopost/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../shared/utils/emitter';
import type { SyncEngine } from '../../sync/SyncEngine';
import type { PositionStore } from '../positionStore';
import type { DriverStatusStore } from '../workingTime/driverStatusStore';
import type { RoutesStore } from './routesStore';

/** Simulating the drive takes several frames, so the result of a tap is drawn first. */
export const ESTIMATE_DELAY_MS = 200;

interface ArrivalState {
  /** The next stop of the active route. */
  stopId: string | null;
  estimate: ArrivalEstimate | null;
}

const EMPTY_STATE: ArrivalState = { stopId: null, estimate: null };

/** Holds one arrival estimate for all screens, so that no render calculates it. */
export interface ArrivalStore {
  store: StoreApi<ArrivalState>;
  /** Updates the estimate each minute and after each change of its inputs, while the app is in front. */
  startEstimating: () => Unsubscribe;
}

export function createArrivalStore(
  { clock, services }: SyncEngine,
  routes: RoutesStore,
  position: PositionStore,
  driverStatus: DriverStatusStore,
): ArrivalStore {
  const store = createStore(() => EMPTY_STATE);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isUpdateRequested = false;

  function calculateState(): ArrivalState {
    const route = routes.collection
      .getView()
      .data.find(({ status }) => status === 'active');
    const stop = route && findNextStop(route);
    if (!route || !stop) {
      return EMPTY_STATE;
    }
    const status = driverStatus.getRecentStatus();
    const estimate = estimateArrival({
      route,
      status,
      position: position.getRecentPosition(),
      coDriverStatus: driverStatus.calculateCoDriverStatus(
        status.rules.timeline.nowMs,
      ),
    });
    return { stopId: stop.id, estimate };
  }

  function updateEstimate(): void {
    isUpdateRequested = false;
    if (services.lifecycle.isInForeground()) {
      store.setState(calculateState());
      scheduleUpdate(MINUTE_MS - (Date.parse(clock.getNow()) % MINUTE_MS));
    }
  }

  function scheduleUpdate(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(updateEstimate, delayMs);
  }

  /** Further changes join a requested update without postponing it. */
  function requestUpdate(): void {
    if (!isUpdateRequested) {
      isUpdateRequested = true;
      scheduleUpdate(ESTIMATE_DELAY_MS);
    }
  }

  function startEstimating(): Unsubscribe {
    const subscriptions = [
      routes.collection.store.subscribe(requestUpdate),
      position.fixStore.subscribe(requestUpdate),
      driverStatus.onInputChange(requestUpdate),
      services.lifecycle.onChange(requestUpdate),
    ];
    updateEstimate();
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      clearTimeout(timer);
    };
  }

  return { store, startEstimating };
}
