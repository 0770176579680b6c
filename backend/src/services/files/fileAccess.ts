import type { Database } from '../../database/connection';
import { RequestError } from '../../http/RequestError';
import { findCallerByToken } from '../accounts/callers';
import { hashToken } from '../accounts/tokens';

/** Returns the company id of a driver's session token or of a console's API key. */
export async function authenticateCompany(
  database: Database,
  token: string,
): Promise<string> {
  const principal =
    (await findCallerByToken(database, token)) ??
    (await database
      .selectFrom('api_keys')
      .select('company_id as companyId')
      .where('key_hash', '=', hashToken(token))
      .executeTakeFirst());
  if (!principal) {
    throw new RequestError(
      'invalid_token',
      'The session token or API key is unknown, expired or revoked',
    );
  }
  return principal.companyId;
}
