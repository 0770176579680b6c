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
  /** Deletes files that no outbox item or draft refers to. It never rejects. */
  removeStoredFiles: (files: StoredFile[]) => Promise<void>;
  /**
   * Moves `source` to durable storage and passes it to `saveOwner`, which stores the
   * outbox item or draft that refers to it. If either step fails, `source` stays usable.
   */
  storeFile: <Result>(
    source: TemporaryFile | TextFile,
    saveOwner: (file: StoredFile) => Promise<Result>,
  ) => Promise<Result>;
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

    async removeStoredFiles(files) {
      await Promise.all(
        files.map(({ name }) => uploadStorage.removeFile(name)),
      ).catch(logRemovalFailure);
    },

    async storeFile(source, saveOwner) {
      const { fileName, mime } = source;
      const name = generateUuid() + getFileExtension(fileName);
      try {
        await ('uri' in source
          ? uploadStorage.importFile(source.uri, name)
          : uploadStorage.writeText(name, source.text));
        const result = await saveOwner({ name, fileName, mime });
        if ('uri' in source) {
          uploadStorage
            .removeTemporaryFile(source.uri)
            .catch(logRemovalFailure);
        }
        return result;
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
