import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import type { LoadStatus } from '../../shared/components/LoadState';
import { useIsConnected } from '../../shared/hooks/useIsConnected';
import type { ReadableCollection } from '../../sync/collections/Collection';
import type { CollectionView } from '../../sync/collections/collectionDefinition';
import { useStores } from './useStores';

/** Returns the active driver's view of a collection, without fetching it. */
export function useCollectionView<Data>(
  collection: ReadableCollection<Data>,
): CollectionView<Data> {
  const driverId = useStore(
    useStores().sync.sessions.store,
    state => state.activeDriverId,
  );
  return useStore(collection.store, () => collection.getView(driverId));
}

/** Returns a screen's collection from the cache, and fetches it each time the screen opens. */
export function useCollection<Data>(
  collection: ReadableCollection<Data>,
): CollectionView<Data> & LoadStatus {
  return { ...useCollectionView(collection), ...useRefresh(collection) };
}

/** Fetches `source` each time the screen opens, and when the driver asks. */
export function useRefresh(source: {
  fetchData: () => Promise<void>;
}): Omit<LoadStatus, 'hasError'> {
  const isConnected = useIsConnected();
  const [isRefreshing, setIsRefreshing] = useState(false);

  useFocusEffect(useCallback(() => void source.fetchData(), [source]));

  function refreshData(): void {
    setIsRefreshing(true);
    void source.fetchData().then(() => setIsRefreshing(false));
  }

  return { isConnected, isRefreshing, refreshData };
}
