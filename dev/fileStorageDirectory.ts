import { tmpdir } from 'node:os';
import path from 'node:path';

/** The name is fixed, because the dev database keeps its storage keys between runs. */
export function getDevFileStorageDirectory(): string {
  return (
    process.env.FILE_STORAGE_DIRECTORY ??
    path.join(tmpdir(), 'kilopost-dev-files')
  );
}
