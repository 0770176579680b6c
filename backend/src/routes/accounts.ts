import { loginRequestSchema, refreshRequestSchema } from '@kilopost/domain';
import type { Database } from '../database/connection';
import type { Api } from '../http/api';
import { logIn } from '../services/accounts/login';
import { getProfile } from '../services/accounts/profile';
import { refreshSession, revokeSession } from '../services/accounts/sessions';

/** The endpoints that take no session token. */
export function registerLoginEndpoints(api: Api, database: Database): void {
  api.post(
    '/auth/login',
    { schema: { body: loginRequestSchema } },
    ({ body }) => logIn(database, body),
  );

  api.post(
    '/auth/refresh',
    { schema: { body: refreshRequestSchema } },
    ({ body }) => refreshSession(database, body.refreshToken),
  );
}

export function registerAccountEndpoints(api: Api, database: Database): void {
  api.get('/me', ({ caller }) => getProfile(database, caller));

  api.post('/auth/logout', async ({ caller }, reply) => {
    await revokeSession(database, caller.sessionId);
    return reply.code(204).send();
  });
}
