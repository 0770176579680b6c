import type { Stop } from '@kilopost/domain';
import { useCollectionView } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';

/** Returns undefined without a `stopId`, and once dispatch has removed the stop. */
export function useStop(stopId: string | undefined): Stop | undefined {
  return useCollectionView(useStores().routes.collection)
    .data.flatMap(route => route.stops)
    .find(stop => stop.id === stopId);
}
