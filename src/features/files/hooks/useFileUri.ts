import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useIsConnected } from '../../../shared/hooks/useIsConnected';
import type { TemporaryFile } from '../../../shared/services/files';
import { useServices } from '../../../shared/services/ServicesContext';
import type { StoredFile } from '../../../shared/services/UploadStorage';
import type {
  DownloadState,
  RemoteFile,
} from '../../../store/files/FileDownloads';
import { useStores } from '../../../store/hooks/useStores';

/** A file at any stage: just picked, waiting in the outbox, or on the backend. */
export type FileSource = TemporaryFile | StoredFile | RemoteFile;

export interface FileLocation {
  /** Undefined while the file is not on the device. */
  uri?: string;
  download?: DownloadState;
}

/** Returns where a file of the backend is on the device, without downloading it. */
export function useCachedFile(storageKey: string): FileLocation {
  const { cache, downloads } = useStores().files;
  return {
    uri: useStore(cache.store, files => files[storageKey]?.uri),
    download: useStore(downloads.store, states => states[storageKey]),
  };
}

/** Returns a local URI for `source`, and downloads the file if that is needed. */
export function useFileUri(source: FileSource | null): FileLocation {
  const { downloads } = useStores().files;
  const isConnected = useIsConnected();
  const storageKey = source && 'storageKey' in source ? source.storageKey : '';
  const fileName = source?.fileName;
  const cachedFile = useCachedFile(storageKey);
  const queuedUri = useQueuedFileUri(
    source && 'name' in source ? source.name : '',
  );

  useEffect(() => {
    if (storageKey && isConnected) {
      void downloads.fetchFile({ storageKey, fileName });
    }
  }, [downloads, fileName, isConnected, storageKey]);

  if (source && 'uri' in source) {
    return { uri: source.uri };
  }
  return storageKey ? cachedFile : { uri: queuedUri };
}

function useQueuedFileUri(name: string): string | undefined {
  const { logger, uploadStorage } = useServices();
  const [resolved, setResolved] = useState<{ name: string; uri: string }>();

  useEffect(() => {
    if (name) {
      uploadStorage.getUri(name).then(
        uri => setResolved({ name, uri }),
        (error: unknown) =>
          logger.warn(`Could not locate the file "${name}"`, error),
      );
    }
  }, [logger, name, uploadStorage]);

  // A recycled list row must not show the previous row's file.
  return resolved?.name === name ? resolved.uri : undefined;
}
