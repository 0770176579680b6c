import type { TempReading } from '@kilopost/domain';
import { useStore } from 'zustand';
import type { LoadStatus } from '../../../shared/components/LoadState';
import { useRefresh } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';
import type { CollectionView } from '../../../sync/collections/collectionDefinition';

const INITIAL_VIEW: CollectionView<TempReading[]> = {
  data: [],
  isLoaded: false,
  hasError: false,
};

/** Returns a unit's cached readings, oldest first, and fetches the newest each time the screen opens. */
export function useReadings(
  unitId: string,
): CollectionView<TempReading[]> & LoadStatus {
  const { temperatures } = useStores();
  const view = useStore(
    temperatures.store,
    views => views[unitId] ?? INITIAL_VIEW,
  );
  return { ...view, ...useRefresh(temperatures) };
}
