import { calculateDriverStatus, type DriverStatus } from '@kilopost/domain';
import { useStore } from 'zustand';
import { useCollectionView } from '../../../store/hooks/useCollection';
import { useNow } from '../../../store/hooks/useNow';
import { useStores } from '../../../store/hooks/useStores';

/** Returns the active driver's limits, updated each minute. Null while nothing is recorded. */
export function useDriverStatus(): DriverStatus | null {
  const { crew, sync, workingTime } = useStores();
  const status = calculateDriverStatus({
    entries: useCollectionView(workingTime.stateLog).data,
    tachoActivities: useCollectionView(workingTime.tachoLog).data,
    now: useNow(),
    crewSince: useStore(sync.sessions.store, crew.getCrewSince),
  });
  return status.currentPeriod || status.limits.dataEndAt ? status : null;
}
