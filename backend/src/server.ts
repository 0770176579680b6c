import compress from '@fastify/compress';
import etag from '@fastify/etag';
import helmet from '@fastify/helmet';
import { SERVER_TIME_HEADER } from '@kilopost/domain';
import fastify, { LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Configuration } from './configuration';
import {
  BACKEND_APPLICATION_NAME,
  createDatabase,
} from './database/connection';
import { sendError, sendNotFound } from './http/errorHandler';
import { attachRealtime } from './realtime/attachRealtime';
import { registerEndpoints } from './routes';
import { attachTripSheetWorker } from './services/workingTime/tripSheetWorker';
import { registerFileEndpoints } from './routes/files';

const MAX_JSON_BODY_BYTES = 256 * 1024;

export interface RunningServer {
  url: string;
  /** Stops accepting requests, waits for the running ones and closes every connection. */
  close: () => Promise<void>;
}

export async function startServer(
  configuration: Configuration,
): Promise<RunningServer> {
  const app = fastify({
    logger: { level: configuration.LOG_LEVEL },
    logController: new LogController({
      disableRequestLogging: configuration.LOG_LEVEL !== 'debug',
    }),
    trustProxy: configuration.TRUST_PROXY,
    bodyLimit: MAX_JSON_BODY_BYTES,
    frameworkErrors: sendError,
  });
  const database = createDatabase({
    databaseUrl: configuration.DATABASE_URL,
    applicationName: BACKEND_APPLICATION_NAME,
    onConnectionError: error =>
      app.log.warn(`Database connection lost: ${error.message}`),
  });
  app.addHook('onClose', () => database.destroy());

  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(sendNotFound);
  app.addHook('onSend', (_request, reply, _payload, done) => {
    // Without no-store, the phone's HTTP cache keeps bodies after sign-out.
    reply.header('cache-control', 'no-store');
    reply.header(SERVER_TIME_HEADER, new Date().toISOString());
    if (!app.server.listening) {
      // A kept-alive connection would delay the shutdown until its idle timeout.
      reply.header('connection', 'close');
    }
    done();
  });
  await app.register(helmet);
  await app.register(etag, { weak: true });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });

  await registerEndpoints(app, database);
  await registerFileEndpoints(
    app,
    database,
    configuration.FILE_STORAGE_DIRECTORY,
  );
  await attachRealtime(app, database, configuration.DATABASE_URL);
  attachTripSheetWorker(app, database);

  const url = await app.listen({
    host: configuration.HOST,
    port: configuration.PORT,
  });
  return { url, close: () => app.close() };
}
