import { buildLiveTripSheets, type TripSheet } from '@kilopost/domain';
import type { LoadStatus } from '../../../shared/components/LoadState';
import {
  useCollection,
  useCollectionView,
} from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';
import type { CollectionView } from '../../../sync/collections/collectionDefinition';

/** Returns the active driver's sheets, newest first, with totals that include unsent entries. */
export function useTripSheets(
  now: string,
  timeZone: string,
): CollectionView<TripSheet[]> & LoadStatus {
  const { stateLog, tripSheets } = useStores().workingTime;
  const storedSheets = useCollection(tripSheets);
  const entries = useCollectionView(stateLog).data;
  return {
    ...storedSheets,
    data: buildLiveTripSheets(storedSheets.data, { entries, now, timeZone }),
    refreshData() {
      storedSheets.refreshData();
      void stateLog.fetchData();
    },
  };
}
