import {
  calculateDriverStatus,
  SECOND_MS,
  type DriverStatus,
  type DriverStatusInput,
} from '@kilopost/domain';
import { shallow } from 'zustand/vanilla/shallow';
import type { SyncEngine } from '../../sync/SyncEngine';
import type { CrewStore } from '../crewStore';
import type { WorkingTimeStore } from './workingTimeStore';

type Sources = Omit<DriverStatusInput, 'now'>;

/** The active driver's limits. */
export interface DriverStatusStore {
  calculateStatus: () => DriverStatus;
  /** Reuses a result of the last second while the data is unchanged, so that a tap costs one calculation. */
  getRecentStatus: () => DriverStatus;
}

export function createDriverStatusStore(
  { clock }: SyncEngine,
  { stateLog, tachoLog }: WorkingTimeStore,
  crew: CrewStore,
): DriverStatusStore {
  let latest: { sources: Sources; status: DriverStatus } | undefined;

  function getSources(): Sources {
    return {
      entries: stateLog.getView().data,
      tachoActivities: tachoLog.getView().data,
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

  return { calculateStatus, getRecentStatus };
}
