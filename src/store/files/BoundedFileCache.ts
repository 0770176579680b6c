import { MEGABYTE } from '@kilopost/domain';
import { v4 as generateUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { CachedFile } from '../../shared/services/files';
import type { Unsubscribe } from '../../shared/utils/emitter';
import { SignedOutError } from '../../sync/api/errors';
import type { SyncEngine } from '../../sync/SyncEngine';

export const MAX_CACHE_SIZE_BYTES = 300 * MEGABYTE;
const PARTIAL_PREFIX = 'partial-';

/** The complete files on the device, each named `<storage key><extension>`. */
export class BoundedFileCache {
  /** By storage key. */
  readonly store = createStore<Record<string, CachedFile>>(() => ({}));
  private lastScan = Promise.resolve();
  private signOutCount = 0;

  constructor(
    private readonly sync: Pick<SyncEngine, 'services' | 'sessions'>,
    /** Returns the storage keys that are never evicted. */
    private readonly getPinnedKeys: () => string[],
  ) {}

  /** Reads the directory, and empties it whenever the last driver signs out. */
  startCache(): Unsubscribe {
    const { sessions } = this.sync;
    this.scanDirectory({ shouldClear: sessions.getDriverIds().length === 0 });
    return sessions.onCrewChange(() => {
      if (sessions.getDriverIds().length === 0) {
        this.signOutCount += 1;
        this.scanDirectory({ shouldClear: true });
      }
    });
  }

  async findFile(storageKey: string): Promise<CachedFile | undefined> {
    await this.lastScan;
    return this.store.getState()[storageKey];
  }

  /** Lets `writeFile` fill a temporary name, and adds the result only if it succeeds. */
  async addFile(
    storageKey: string,
    extension: string,
    writeFile: (name: string) => Promise<void>,
  ): Promise<CachedFile> {
    const { fileCache } = this.sync.services;
    const signOutCountAtStart = this.signOutCount;
    const partialName = PARTIAL_PREFIX + generateUuid();
    await this.lastScan;
    try {
      await writeFile(partialName);
      if (
        this.signOutCount !== signOutCountAtStart ||
        !this.sync.sessions.getActiveDriverId()
      ) {
        throw new SignedOutError(
          `The file ${storageKey} arrived after sign-out`,
        );
      }
      await fileCache.renameFile(partialName, storageKey + extension);
    } finally {
      await fileCache.removeFile(partialName);
    }
    const file = await fileCache.getFile(storageKey + extension);
    this.store.setState({ [storageKey]: file });
    await this.evictOldestFiles([storageKey, ...this.getPinnedKeys()]);
    return file;
  }

  private async evictOldestFiles(pinnedKeys: string[]): Promise<void> {
    const files = Object.values(this.store.getState()).sort(
      (a, b) => a.modifiedMs - b.modifiedMs,
    );
    let totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
    const evictedFiles = [];
    for (const file of files) {
      if (
        totalBytes > MAX_CACHE_SIZE_BYTES &&
        !pinnedKeys.includes(getStorageKey(file))
      ) {
        totalBytes -= file.sizeBytes;
        evictedFiles.push(file);
      }
    }
    await this.replaceIndex(files, evictedFiles);
  }

  private scanDirectory({ shouldClear }: { shouldClear: boolean }): void {
    const { fileCache, logger } = this.sync.services;
    this.lastScan = this.lastScan
      .then(async () => {
        const files = await fileCache.listFiles();
        await this.replaceIndex(
          files,
          files.filter(
            ({ name }) => shouldClear || name.startsWith(PARTIAL_PREFIX),
          ),
        );
      })
      .catch((error: unknown) =>
        logger.warn('Could not scan the file cache', error),
      );
  }

  /** Indexes `files` without `obsoleteFiles`, and deletes those. */
  private async replaceIndex(
    files: CachedFile[],
    obsoleteFiles: CachedFile[],
  ): Promise<void> {
    const keptFiles = files.filter(file => !obsoleteFiles.includes(file));
    this.store.setState(
      Object.fromEntries(keptFiles.map(file => [getStorageKey(file), file])),
      true,
    );
    await Promise.all(
      obsoleteFiles.map(({ name }) =>
        this.sync.services.fileCache.removeFile(name),
      ),
    );
  }
}

function getStorageKey({ name }: CachedFile): string {
  return name.replace(/\..*/, '');
}
