import { MINUTE_MS } from '@kilopost/domain';
import type { FastifyInstance } from 'fastify';
import type { FileStorage } from './FileStorage';

/** Far above the idle connection timeout, so that no process is still writing such a file. */
const MAX_PARTIAL_FILE_AGE_MS = 15 * MINUTE_MS;

/** Removes the partial files of killed processes, at start-up and then periodically. */
export function attachUploadCleanup(
  app: FastifyInstance,
  storage: FileStorage,
  intervalMs = MAX_PARTIAL_FILE_AGE_MS,
): void {
  let timer: ReturnType<typeof setInterval> | undefined;

  async function discardStaleFiles(): Promise<void> {
    try {
      await storage.discardFilesOlderThan(MAX_PARTIAL_FILE_AGE_MS);
    } catch (error) {
      app.log.warn(`Upload cleanup failed: ${String(error)}`);
    }
  }

  app.addHook('onReady', discardStaleFiles);
  app.addHook('onListen', done => {
    timer = setInterval(() => void discardStaleFiles(), intervalMs);
    done();
  });
  app.addHook('preClose', done => {
    clearInterval(timer);
    done();
  });
}
