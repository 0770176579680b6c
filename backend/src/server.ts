import { maxHeaderSize } from 'node:http';
import compress from '@fastify/compress';
import etag from '@fastify/etag';
import { KILOBYTE, MINUTE_MS } from '@kilopost/domain';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import type { Configuration } from './configuration';
import { createBackendDatabase } from './database/connection';
import { sendError, sendNotFound } from './http/errorHandler';
import { addResponseHeaders } from './http/responseHeaders';
import { attachRealtime } from './realtime/attachRealtime';
import { registerEndpoints } from './routes';
import { attachUploadCleanup } from './services/files/attachUploadCleanup';
import { FileStorage } from './services/files/FileStorage';
import { attachTripSheetWorker } from './services/workingTime/tripSheetWorker';

const MAX_JSON_BODY_BYTES = 256 * KILOBYTE;
/** Up to this size, setting up a gzip stream costs more than compressing inline. */
const MAX_INLINE_GZIP_BYTES = 64 * KILOBYTE;
/** A phone that loses its signal never closes the connection. */
const IDLE_CONNECTION_TIMEOUT_MS = 2 * MINUTE_MS;
/** Above the app's upload timeout. It ends a body that continues after its 413. */
const REQUEST_TIMEOUT_MS = 15 * MINUTE_MS;

export interface RunningServer {
  url: string;
  /** Stops accepting requests, waits for the running ones and closes every connection. */
  close: () => Promise<void>;
}

export async function startServer(
  configuration: Configuration,
  idleTimeoutMs = IDLE_CONNECTION_TIMEOUT_MS,
): Promise<RunningServer> {
  const app = createApp(configuration, idleTimeoutMs);
  const database = createBackendDatabase({
    databaseUrl: configuration.DATABASE_URL,
    onConnectionError: error =>
      app.log.warn(`Database connection lost: ${error.message}`),
  });
  app.addHook('onClose', () => database.destroy());
  const storage = new FileStorage(configuration.FILE_STORAGE_DIRECTORY);
  await storage.createDirectories();

  await app.register(etag, { weak: true });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: MAX_INLINE_GZIP_BYTES,
  });
  await registerEndpoints(app, database, storage);
  await attachRealtime(app, database, configuration.DATABASE_URL);
  attachTripSheetWorker(app, database);
  attachUploadCleanup(app, storage);

  const url = await app.listen({
    host: configuration.HOST,
    port: configuration.PORT,
  });
  return { url, close: () => app.close() };
}

function createApp(
  { LOG_LEVEL, TRUST_PROXY }: Configuration,
  idleTimeoutMs: number,
): FastifyInstance {
  const app = fastify({
    logger: { level: LOG_LEVEL },
    logController: new LogController({
      disableRequestLogging: LOG_LEVEL !== 'debug',
    }),
    trustProxy: TRUST_PROXY,
    bodyLimit: MAX_JSON_BODY_BYTES,
    connectionTimeout: idleTimeoutMs,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Leaves an overlong path parameter to its schema, whose error names it.
    routerOptions: { maxParamLength: maxHeaderSize },
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(sendNotFound);
  addResponseHeaders(app);
  return app;
}
