import { exists, mkdir, stat, unlink } from '@dr.pogodin/react-native-fs';
import { mimeSchema } from '@kilopost/domain';
import type { TemporaryFile } from '../shared/services/files';

const FILE_SCHEME = 'file://';

/** The long side of a queued photo: about 200 dpi for an A4 page. */
export const PHOTO_LONG_SIDE_PX = 2_400;

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Libraries return an encoded file:// URI or a bare path, depending on the platform. */
export function toPath(uriOrPath: string): string {
  return uriOrPath.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uriOrPath.slice(FILE_SCHEME.length))
    : uriOrPath;
}

/** Creates a directory, if it is missing, that iCloud does not back up. */
export function createPrivateDirectory(path: string): Promise<void> {
  return mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

export async function removeIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Reads the size from the disk, because a picker's own figure can be missing. */
export async function describeTemporaryFile(
  uriOrPath: string,
  fileName: string,
  mime: string | null,
): Promise<TemporaryFile> {
  const path = toPath(uriOrPath);
  const { size } = await stat(path);
  return {
    uri: toFileUri(path),
    fileName,
    mime: mimeSchema.parse(mime),
    sizeBytes: size,
  };
}
