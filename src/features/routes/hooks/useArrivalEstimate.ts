import {
  estimateArrival,
  type ArrivalEstimate,
  type Route,
} from '@kilopost/domain';
import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useStores } from '../../../store/hooks/useStores';
import { useDriverStatus } from '../../workingState/hooks/useDriverStatus';

/** Returns the estimate for the route's next stop, updated each minute and with each position fix. */
export function useArrivalEstimate(route: Route): ArrivalEstimate | null {
  const { driverStatus, position: positionStore } = useStores();
  const position = useStore(
    positionStore.fixStore,
    useShallow(positionStore.getRecentPosition),
  );
  // A driver without any record counts as rested.
  const currentStatus = useDriverStatus() ?? driverStatus.getRecentStatus();
  // A change of working state is drawn before the drive is simulated again.
  const status = useDeferredValue(currentStatus);
  return useMemo(() => {
    const { nowMs } = status.rules.timeline;
    const coDriverStatus = driverStatus.calculateCoDriverStatus(nowMs);
    return estimateArrival({ route, position, status, coDriverStatus });
  }, [driverStatus, position, route, status]);
}
