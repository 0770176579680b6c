import { getFileExtension, type Route } from '@kilopost/domain';
import { v4 as generateUuid } from 'uuid';
import type { TemporaryFile } from '../../shared/services/files';
import type { StoredFile } from '../../shared/services/UploadStorage';
import type { Unsubscribe } from '../../shared/utils/emitter';
import type { Collection } from '../../sync/collections/Collection';
import type { SyncEngine } from '../../sync/SyncEngine';
import { BoundedFileCache } from './BoundedFileCache';
import { FileDownloads } from './FileDownloads';
import {
  selectPrefetchFiles,
  startRouteFilePrefetch,
} from './routeFilePrefetch';

interface TextFile {
  text: string;
  fileName: string;
  mime: string;
}

export interface FilesStore {
  cache: BoundedFileCache;
  downloads: FileDownloads;
  /**
   * Moves `source` to durable storage and passes it to `enqueueWrite`, whose
   * item then owns it. If either step fails, `source` stays usable for a retry.
   */
  enqueueWithFile: (
    source: TemporaryFile | TextFile,
    enqueueWrite: (file: StoredFile) => Promise<string>,
  ) => Promise<string>;
  /** Opens the cache and keeps the files of the open routes in it. */
  startCaching: () => Unsubscribe;
}

export function createFilesStore(
  sync: SyncEngine,
  routes: Collection<Route[]>,
): FilesStore {
  const { logger, uploadStorage } = sync.services;
  const cache = new BoundedFileCache(sync, () =>
    selectPrefetchFiles(routes.getView().data).map(file => file.storageKey),
  );
  const downloads = new FileDownloads(sync, cache);

  function logRemovalFailure(error: unknown): void {
    logger.warn('Could not remove an unused file', error);
  }

  return {
    cache,
    downloads,

    async enqueueWithFile(source, enqueueWrite) {
      const { fileName, mime } = source;
      const name = generateUuid() + getFileExtension(fileName);
      try {
        await ('uri' in source
          ? uploadStorage.importFile(source.uri, name)
          : uploadStorage.writeText(name, source.text));
        const itemId = await enqueueWrite({ name, fileName, mime });
        if ('uri' in source) {
          uploadStorage
            .removeTemporaryFile(source.uri)
            .catch(logRemovalFailure);
        }
        return itemId;
      } catch (error) {
        await uploadStorage.removeFile(name).catch(logRemovalFailure);
        throw error;
      }
    },

    startCaching() {
      const tasks = [
        cache.startCache(),
        startRouteFilePrefetch(sync, routes, downloads),
      ];
      return () => tasks.forEach(stopTask => stopTask());
    },
  };
}
