import type { LoginRequest } from '@kilopost/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { addToNow } from '../../database/expressions';
import { RequestError } from '../../http/RequestError';

const MAX_ATTEMPT_COUNT = 10;
const ATTEMPT_WINDOW = '5 minutes';

/**
 * Counts an attempt and throws past the limit. The limit is per account because
 * a fleet shares carrier addresses, and it is stored so that all processes share it.
 */
export async function recordLoginAttempt(
  database: Database,
  request: LoginRequest,
): Promise<void> {
  await database
    .deleteFrom('login_attempts')
    .where('window_start_at', '<', addToNow(`-${ATTEMPT_WINDOW}`))
    .execute();
  const { attemptCount } = await database
    .insertInto('login_attempts')
    .values({ account_hash: hashAccount(request) })
    .onConflict(conflict =>
      conflict.column('account_hash').doUpdateSet(eb => ({
        attempt_count: eb('login_attempts.attempt_count', '+', 1),
      })),
    )
    .returning('attempt_count as attemptCount')
    .executeTakeFirstOrThrow();
  if (attemptCount > MAX_ATTEMPT_COUNT) {
    throw new RequestError(
      'too_many_attempts',
      `More than ${MAX_ATTEMPT_COUNT} login attempts for this account within ${ATTEMPT_WINDOW}`,
    );
  }
}

export async function clearLoginAttempts(
  database: Database,
  request: LoginRequest,
): Promise<void> {
  await database
    .deleteFrom('login_attempts')
    .where('account_hash', '=', hashAccount(request))
    .execute();
}

/**
 * Folds case with the same `lower()` as the account lookup. The result is
 * hashed because a password is sometimes typed into the username field.
 */
function hashAccount({
  companyCode,
  username,
}: LoginRequest): RawBuilder<string> {
  const accountName = `${companyCode}/${username}`;
  return sql<string>`encode(sha256(convert_to(lower(${accountName}), 'UTF8')), 'hex')`;
}
