import {
  calculateDriverStatus,
  SECOND_MS,
  toIsoString,
  type DriverStatus,
  type DriverStatusInput,
} from '@kilopost/domain';
import { shallow } from 'zustand/vanilla/shallow';
import type { Unsubscribe } from '../../shared/utils/emitter';
import type { SyncEngine } from '../../sync/SyncEngine';
import type { CrewStore } from '../crewStore';
import type { WorkingTimeStore } from './workingTimeStore';

type Sources = Omit<DriverStatusInput, 'now'>;

/** The active driver's limits. */
export interface DriverStatusStore {
  calculateStatus: () => DriverStatus;
  /** Reuses a result of the last second while the data is unchanged, so that a tap costs one calculation. */
  getRecentStatus: () => DriverStatus;
  /** Returns the limits of the other signed-in driver at `timeMs`, or null without one. */
  calculateCoDriverStatus: (timeMs: number) => DriverStatus | null;
  /** Fires when a log or the crew changes. */
  onInputChange: (listener: () => void) => Unsubscribe;
}

export function createDriverStatusStore(
  { clock, sessions }: SyncEngine,
  { stateLog, tachoLog }: WorkingTimeStore,
  crew: CrewStore,
): DriverStatusStore {
  let latest: { sources: Sources; status: DriverStatus } | undefined;

  function getSources(driverId?: string): Sources {
    return {
      entries: stateLog.getView(driverId).data,
      tachoActivities: tachoLog.getView(driverId).data,
      crewSince: crew.getCrewSince(),
    };
  }

  function calculateStatus(): DriverStatus {
    const sources = getSources();
    const status = calculateDriverStatus({ ...sources, now: clock.getNow() });
    latest = { sources, status };
    return status;
  }

  function getRecentStatus(): DriverStatus {
    if (!latest || !shallow(latest.sources, getSources())) {
      return calculateStatus();
    }
    const ageMs =
      Date.parse(clock.getNow()) - latest.status.rules.timeline.nowMs;
    return Math.abs(ageMs) < SECOND_MS ? latest.status : calculateStatus();
  }

  function calculateCoDriverStatus(timeMs: number): DriverStatus | null {
    const coDriverId = sessions
      .getDriverIds()
      .find(driverId => driverId !== sessions.getActiveDriverId());
    return coDriverId
      ? calculateDriverStatus({
          ...getSources(coDriverId),
          now: toIsoString(timeMs),
        })
      : null;
  }

  function onInputChange(listener: () => void): Unsubscribe {
    const subscriptions = [
      stateLog.store.subscribe(listener),
      tachoLog.store.subscribe(listener),
      sessions.onCrewChange(listener),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  return {
    calculateStatus,
    getRecentStatus,
    calculateCoDriverStatus,
    onInputChange,
  };
}
