import { MINUTE_MS, type Route, type RouteFile } from '@kilopost/domain';
import type { Unsubscribe } from '../../shared/utils/emitter';
import type { Collection } from '../../sync/collections/Collection';
import type { SyncEngine } from '../../sync/SyncEngine';
import { MAX_CACHE_SIZE_BYTES } from './BoundedFileCache';
import type { FileDownloads } from './FileDownloads';

/** The rest of the cache is left for the files that the driver opens. */
const MAX_PREFETCH_SIZE_BYTES = 0.8 * MAX_CACHE_SIZE_BYTES;
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

/** Returns the files of the open routes that fit into the cache, the active route's first. */
export function selectPrefetchFiles(routes: Route[]): RouteFile[] {
  let totalBytes = 0;
  return ['active', 'assigned']
    .flatMap(status => routes.filter(route => route.status === status))
    .flatMap(route => route.files)
    .filter(file => {
      totalBytes += file.sizeBytes;
      return totalBytes <= MAX_PREFETCH_SIZE_BYTES;
    });
}

/** Downloads the files of the open routes one at a time, so that they open without a connection. */
export function startRouteFilePrefetch(
  { services }: SyncEngine,
  routes: Collection<Route[]>,
  downloads: FileDownloads,
): Unsubscribe {
  const attemptedKeys = new Set<string>();
  let isRunning = false;
  let isStopped = false;

  function findNextFile(): RouteFile | undefined {
    return selectPrefetchFiles(routes.getView().data).find(
      file => !attemptedKeys.has(file.storageKey),
    );
  }

  async function prefetchFiles(): Promise<void> {
    if (isRunning) {
      return;
    }
    isRunning = true;
    for (let file = findNextFile(); file && !isStopped; file = findNextFile()) {
      attemptedKeys.add(file.storageKey);
      await downloads.fetchFile(file);
    }
    isRunning = false;
  }

  function retryMissingFiles(): void {
    attemptedKeys.clear();
    void prefetchFiles();
  }

  const timer = setInterval(retryMissingFiles, RETRY_INTERVAL_MS);
  const subscriptions = [
    routes.store.subscribe(() => void prefetchFiles()),
    services.connectivity.onChange(retryMissingFiles),
    services.pushChannel.onStatusChange(status => {
      if (status === 'connected') {
        retryMissingFiles();
      }
    }),
  ];
  void prefetchFiles();

  return () => {
    isStopped = true;
    clearInterval(timer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
