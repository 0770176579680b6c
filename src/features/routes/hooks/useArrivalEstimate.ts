import type { ArrivalEstimate, Stop } from '@kilopost/domain';
import { useStore } from 'zustand';
import { useStores } from '../../../store/hooks/useStores';

/** Returns null unless the truck is on its way to `stop`. */
export function useArrivalEstimate(stop: Stop): ArrivalEstimate | null {
  const { stopId, estimate } = useStore(useStores().arrival.store);
  return stopId === stop.id && stop.status === 'pending' ? estimate : null;
}
