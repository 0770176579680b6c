import { isInLogHistory, type TimeSpan } from '@kilopost/domain';
import { useEffect, useReducer, useState } from 'react';
import type { LoadStatus } from '../../../shared/components/LoadState';
import { useServices } from '../../../shared/services/ServicesContext';
import { useCollection } from '../../../store/hooks/useCollection';
import type { ActivityLog } from '../../../store/workingTime/activityLog';
import type { CollectionView } from '../../../sync/collections/collectionDefinition';

/** Returns rows that cover a span: the cached log, or for an older span a fetch of its own. */
export function useLogSpan<Row>(
  log: ActivityLog<Row>,
  { startMs, endMs }: TimeSpan,
  now: string,
): CollectionView<Row[]> & LoadStatus {
  const { logger } = useServices();
  const cached = useCollection(log);
  const isCached = isInLogHistory({ startMs, endMs }, now);
  const [retryCount, retryFetch] = useReducer((count: number) => count + 1, 0);
  // Null marks a failed request.
  const [results, setResults] = useState<Record<string, Row[] | null>>({});
  const requestKey = `${startMs}:${retryCount}`;
  const shouldFetch = !isCached && cached.isConnected;

  useEffect(() => {
    if (shouldFetch) {
      void log
        .fetchRows({ startMs, endMs })
        .catch((error: unknown) => {
          logger.warn(`Could not fetch the log from startMs ${startMs}`, error);
          return null;
        })
        .then(rows =>
          setResults(previous => ({ ...previous, [requestKey]: rows })),
        );
    }
  }, [endMs, log, logger, requestKey, shouldFetch, startMs]);

  if (isCached) {
    return cached;
  }
  const result = results[requestKey];
  return {
    data: result ?? [],
    isLoaded: Boolean(result),
    hasError: result === null,
    isConnected: cached.isConnected,
    isRefreshing: false,
    refreshData: retryFetch,
  };
}
