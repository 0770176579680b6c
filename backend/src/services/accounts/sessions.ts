import type { TokenPair } from '@kilopost/domain';
import type { Database } from '../../database/connection';
import { addToNow } from '../../database/expressions';
import { RequestError } from '../../http/RequestError';
import { generateToken, hashToken } from './tokens';

const SESSION_TOKEN_LIFETIME = '1 hour';
const REFRESH_TOKEN_IDLE_LIFETIME = '90 days';

export async function createSession(
  database: Database,
  authUserId: string,
): Promise<TokenPair> {
  const tokens = {
    sessionToken: generateToken(),
    refreshToken: generateToken(),
  };
  await database
    .deleteFrom('sessions')
    .where('auth_user_id', '=', authUserId)
    .where('refresh_expires_at', '<', eb => eb.fn<string>('now'))
    .execute();
  await database
    .insertInto('sessions')
    .values({
      auth_user_id: authUserId,
      session_token_hash: hashToken(tokens.sessionToken),
      session_expires_at: addToNow(SESSION_TOKEN_LIFETIME),
      refresh_token_hash: hashToken(tokens.refreshToken),
      refresh_expires_at: addToNow(REFRESH_TOKEN_IDLE_LIFETIME),
    })
    .execute();
  return tokens;
}

/**
 * Replaces the session token. The refresh token stays valid, so a client that
 * lost the response can repeat the request.
 */
export async function refreshSession(
  database: Database,
  refreshToken: string,
): Promise<TokenPair> {
  const sessionToken = generateToken();
  const session = await database
    .updateTable('sessions')
    .from('drivers')
    .set({
      session_token_hash: hashToken(sessionToken),
      session_expires_at: addToNow(SESSION_TOKEN_LIFETIME),
      refresh_expires_at: addToNow(REFRESH_TOKEN_IDLE_LIFETIME),
    })
    .whereRef('drivers.auth_user_id', '=', 'sessions.auth_user_id')
    .where('refresh_token_hash', '=', hashToken(refreshToken))
    .where('refresh_expires_at', '>', eb => eb.fn<string>('now'))
    .returning('sessions.id')
    .executeTakeFirst();
  if (!session) {
    throw new RequestError(
      'invalid_token',
      'refreshToken is unknown, expired or revoked',
    );
  }
  return { sessionToken, refreshToken };
}

/** Deletes a session. A trigger then disconnects its sockets in every process. */
export async function revokeSession(
  database: Database,
  sessionId: string,
): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/** Deletes every session of an account and returns their count. */
export async function revokeAllSessions(
  database: Database,
  authUserId: string,
): Promise<number> {
  const { numDeletedRows } = await database
    .deleteFrom('sessions')
    .where('auth_user_id', '=', authUserId)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}
