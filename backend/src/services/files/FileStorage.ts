import { randomUUID } from 'node:crypto';
import { createWriteStream, statSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

const INCOMING_DIRECTORY_NAME = 'incoming';

export interface IncomingFile {
  storageKey: string;
  sizeBytes: number;
}

/**
 * The file volume. A file is written to `incoming/<key>` and moves to
 * `<company id>/<key>` once it is complete, so no reader sees a partial file.
 */
export class FileStorage {
  constructor(private readonly rootDirectory: string) {}

  async createDirectories(): Promise<void> {
    await mkdir(this.getPath(INCOMING_DIRECTORY_NAME), { recursive: true });
  }

  /** Streams `content` to disk and flushes it. A failure leaves nothing behind. */
  async receiveFile(content: Readable): Promise<IncomingFile> {
    const storageKey = randomUUID();
    const output = createWriteStream(
      this.getPath(INCOMING_DIRECTORY_NAME, storageKey),
      { flags: 'wx', mode: 0o640, flush: true },
    );
    const closing = new Promise<void>(resolve => output.once('close', resolve));
    try {
      await pipeline(content, output);
    } catch (error) {
      // The stream may still be opening, and would create the file after its removal.
      await closing;
      await this.discardFile(storageKey);
      throw error;
    }
    return { storageKey, sizeBytes: output.bytesWritten };
  }

  /** Removes a received file that was not committed. */
  discardFile(storageKey: string): Promise<void> {
    return rm(this.getPath(INCOMING_DIRECTORY_NAME, storageKey), {
      force: true,
    });
  }

  /** Removes the uncommitted files that were last written more than `maxAgeMs` ago. */
  async discardFilesOlderThan(maxAgeMs: number): Promise<void> {
    const directory = this.getPath(INCOMING_DIRECTORY_NAME);
    for (const storageKey of await readdir(directory)) {
      // Another process may have committed the file meanwhile.
      const stats = statSync(path.join(directory, storageKey), {
        throwIfNoEntry: false,
      });
      if (stats && Date.now() - stats.mtimeMs > maxAgeMs) {
        await this.discardFile(storageKey);
      }
    }
  }

  async commitFile(companyId: string, storageKey: string): Promise<void> {
    const createdPath = await mkdir(this.getPath(companyId), {
      recursive: true,
    });
    if (createdPath) {
      await flushDirectory(this.rootDirectory);
    }
    await rename(
      this.getPath(INCOMING_DIRECTORY_NAME, storageKey),
      this.getPath(companyId, storageKey),
    );
    await flushDirectory(this.getPath(companyId));
  }

  removeFile(companyId: string, storageKey: string): Promise<void> {
    return rm(this.getPath(companyId, storageKey));
  }

  /** Resolves to undefined when the volume lacks the file. */
  async openFile(
    companyId: string,
    storageKey: string,
  ): Promise<Readable | undefined> {
    try {
      return (
        await open(this.getPath(companyId, storageKey))
      ).createReadStream();
    } catch (error) {
      if (isMissingFileError(error)) {
        return undefined;
      }
      throw error;
    }
  }

  private getPath(...segments: string[]): string {
    return path.join(this.rootDirectory, ...segments);
  }
}

function isMissingFileError(error: unknown): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    error.code === 'ENOENT'
  );
}

/** Makes a new directory entry survive a power failure. Windows cannot flush a directory. */
async function flushDirectory(directory: string): Promise<void> {
  if (process.platform !== 'win32') {
    const handle = await open(directory);
    await handle.sync().finally(() => handle.close());
  }
}
