import {
  estimateArrival,
  type ArrivalEstimate,
  type Route,
} from '@kilopost/domain';
import { useStore } from 'zustand';
import { useStores } from '../../../store/hooks/useStores';
import { useDriverStatus } from '../../workingState/hooks/useDriverStatus';

/** Returns the estimate for the route's next stop, updated each minute and with each position fix. */
export function useArrivalEstimate(route: Route): ArrivalEstimate | null {
  const { driverStatus, position } = useStores();
  useStore(position.fixStore);
  // A driver without any record counts as rested.
  const status = useDriverStatus() ?? driverStatus.getRecentStatus();
  return estimateArrival({
    route,
    position: position.getRecentPosition(),
    status,
    coDriverStatus: driverStatus.calculateCoDriverStatus(
      status.rules.timeline.nowMs,
    ),
  });
}
