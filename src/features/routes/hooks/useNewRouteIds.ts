import { useCollectionView } from '../../../store/hooks/useCollection';
import { useStoredValue } from '../../../store/hooks/useStoredValue';
import { useStores } from '../../../store/hooks/useStores';
import { groupRoutes } from '../groupRoutes';

/** Returns the ids of the assigned routes that have not been opened on this device. */
export function useNewRouteIds(): string[] {
  const { routes } = useStores();
  const openedIds = useStoredValue(routes.openedRouteIds);
  const { assigned } = groupRoutes(useCollectionView(routes.collection).data);
  return assigned.map(route => route.id).filter(id => !openedIds.includes(id));
}
