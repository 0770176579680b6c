import type { DriverStatus } from '@kilopost/domain';
import { useStore } from 'zustand';
import { useCollectionView } from '../../../store/hooks/useCollection';
import { useNow } from '../../../store/hooks/useNow';
import { useStores } from '../../../store/hooks/useStores';

/** Returns the active driver's limits, updated each minute. Null while nothing is recorded. */
export function useDriverStatus(): DriverStatus | null {
  const { crew, driverStatus, sync, workingTime } = useStores();
  // The store reads the inputs itself. These hooks subscribe the component to them.
  useCollectionView(workingTime.stateLog);
  useCollectionView(workingTime.tachoLog);
  useStore(sync.sessions.store, crew.getCrewSince);
  useNow();
  const status = driverStatus.getRecentStatus();
  return status.currentPeriod || status.limits.dataEndAt ? status : null;
}
