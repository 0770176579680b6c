import { useMemo, useState } from 'react';
import type { HistoryStatus } from '../../../shared/components/HistoryFooter';
import { useCollectionView } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';
import type { Collection } from '../../../sync/collections/Collection';

interface RecordHistory<Item> {
  /** The recent records, then the older ones that were loaded. */
  records: Item[];
  status: HistoryStatus;
  loadOlderRecords: () => void;
}

/** Extends a cached collection with older pages on demand. Those are not cached. */
export function useRecordHistory<Item extends { id: string }>(
  collection: Collection<Item[]>,
  getTime: (record: Item) => string,
): RecordHistory<Item> {
  const { api, clock, outbox, services } = useStores().sync;
  const recentRecords = useCollectionView(collection).data;
  const [loadedRecords, setLoadedRecords] = useState<Item[]>([]);
  const [status, setStatus] = useState<HistoryStatus>('idle');

  const records = useMemo(() => {
    const recentIds = new Set(recentRecords.map(record => record.id));
    return [
      ...recentRecords,
      ...loadedRecords.filter(record => !recentIds.has(record.id)),
    ];
  }, [loadedRecords, recentRecords]);

  async function fetchOlderPage(): Promise<void> {
    const { getPath, name, schema } = collection.definition;
    const now = clock.getNow();
    const before = records.map(getTime).sort()[0] ?? now;
    setStatus('loading');
    try {
      const page = await api.fetchJson(
        `${getPath(now, recentRecords)}?before=${before}`,
        schema,
      );
      // Sent recent records are kept too, because new ones can push them out of the cache.
      const sentRecords = records.filter(({ id }) => !outbox.getItem(id));
      setLoadedRecords([...sentRecords, ...page]);
      setStatus(page.length === 0 ? 'complete' : 'idle');
    } catch (error) {
      services.logger.warn(`Could not fetch older ${name}`, error);
      setStatus('failed');
    }
  }

  return {
    records,
    status,
    loadOlderRecords: () => void fetchOlderPage(),
  };
}
