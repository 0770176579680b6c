import { SERVER_TIME_HEADER } from '@kilopost/domain';
import type { FastifyInstance } from 'fastify';

// Every header costs mobile data on each request, so those that only protect web pages are left out.
const CONSTANT_HEADERS = {
  // Without no-store, the phone's HTTP cache keeps bodies after sign-out.
  'cache-control': 'no-store',
  // These two keep a browser from running an uploaded file.
  'content-security-policy': "default-src 'none'; sandbox",
  'x-content-type-options': 'nosniff',
};

export function addResponseHeaders(app: FastifyInstance): void {
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.headers(CONSTANT_HEADERS);
    reply.header(SERVER_TIME_HEADER, new Date().toISOString());
    if (!app.server.listening) {
      // A kept-alive connection would delay the shutdown until its idle timeout.
      reply.header('connection', 'close');
    }
    done();
  });
}
