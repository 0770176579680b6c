import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { CallerLoader } from '../services/accounts/CallerLoader';
import type { Caller } from '../services/accounts/callers';
import { RequestError } from './RequestError';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set in every scope that called `requireSession`. */
    caller: Caller;
  }
}

/** Makes every endpoint of `scope` answer 401 without a valid session token. */
export function requireSession(
  scope: FastifyInstance,
  callerLoader: CallerLoader,
): void {
  scope.decorateRequest('caller');
  scope.addHook('onRequest', async request => {
    const caller = await callerLoader.findCaller(getBearerToken(request));
    if (!caller) {
      throw new RequestError(
        'invalid_token',
        'The session token is unknown, expired or revoked',
      );
    }
    request.caller = caller;
  });
}

export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) {
    throw new RequestError(
      'invalid_token',
      'Expected the header "Authorization: Bearer <token>"',
    );
  }
  return token;
}
