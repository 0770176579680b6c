import {
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  moveFile,
  readDir,
  stat,
  stopDownload,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import { SECOND_MS } from '@kilopost/domain';
import type {
  CachedFile,
  DownloadRequest,
  FileCache,
} from '../shared/services/files';
import {
  createPrivateDirectory,
  removeIfPresent,
  toFileUri,
  toPath,
} from './localFiles';

// The system may purge its cache directory, and a route's files must be there offline.
const DIRECTORY = `${DocumentDirectoryPath}/downloads`;
const NETWORK_TIMEOUT_MS = 30 * SECOND_MS;
const WATCHDOG_TIMEOUT_MS = 45 * SECOND_MS;
const PROGRESS_INTERVAL_MS = 200;

function getPath(name: string): string {
  return `${DIRECTORY}/${name}`;
}

function toCachedFile(
  name: string,
  { size, mtime }: { size: number; mtime: Date | null },
): CachedFile {
  return {
    name,
    uri: toFileUri(getPath(name)),
    sizeBytes: size,
    modifiedMs: mtime?.getTime() ?? 0,
  };
}

/** An interrupted download never settles on iOS, so a watchdog ends one without progress. */
function downloadWithWatchdog({
  url,
  headers,
  name,
  onProgress,
}: DownloadRequest): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    let watchdog: ReturnType<typeof setTimeout> | undefined;

    function restartWatchdog(): void {
      clearTimeout(watchdog);
      watchdog = setTimeout(() => {
        stopDownload(job.jobId);
        reject(
          new Error(
            `GET ${url} made no progress for ${WATCHDOG_TIMEOUT_MS} ms`,
          ),
        );
      }, WATCHDOG_TIMEOUT_MS);
    }

    const job = downloadFile({
      fromUrl: url,
      toFile: getPath(name),
      headers,
      cacheable: false,
      connectionTimeout: NETWORK_TIMEOUT_MS,
      readTimeout: NETWORK_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress({ bytesWritten }) {
        restartWatchdog();
        onProgress(bytesWritten);
      },
    });
    restartWatchdog();
    job.promise.finally(() => clearTimeout(watchdog)).then(resolve, reject);
  });
}

export const fileCache: FileCache = {
  async listFiles() {
    await createPrivateDirectory(DIRECTORY);
    return (await readDir(DIRECTORY)).map(entry =>
      toCachedFile(entry.name, entry),
    );
  },

  getFile: async name => toCachedFile(name, await stat(getPath(name))),

  async downloadFile(request) {
    await createPrivateDirectory(DIRECTORY);
    const { statusCode, headers } = await downloadWithWatchdog(request);
    return { status: statusCode, headers: new Headers(headers) };
  },

  async importFile(sourceUri, name) {
    await createPrivateDirectory(DIRECTORY);
    await copyFile(toPath(sourceUri), getPath(name));
  },

  async renameFile(name, newName) {
    // iOS refuses to move onto an existing file.
    await removeIfPresent(getPath(newName));
    await moveFile(getPath(name), getPath(newName));
  },

  removeFile: name => removeIfPresent(getPath(name)),
};
