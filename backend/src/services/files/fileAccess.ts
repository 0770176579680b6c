import type { Database } from '../../database/connection';
import { RequestError } from '../../http/RequestError';
import type { CallerLoader } from '../accounts/CallerLoader';
import { hashToken } from '../accounts/tokens';

/** A driver, or without `driverId` a company's console. */
export interface FileCaller {
  companyId: string;
  driverId?: string;
}

/** Accepts a driver's session token or a console's API key. */
export async function authenticateFileCaller(
  database: Database,
  callerLoader: CallerLoader,
  token: string,
): Promise<FileCaller> {
  const caller =
    (await callerLoader.findCaller(token)) ??
    (await database
      .selectFrom('api_keys')
      .select('company_id as companyId')
      .where('key_hash', '=', hashToken(token))
      .executeTakeFirst());
  if (!caller) {
    throw new RequestError(
      'invalid_token',
      'The session token or API key is unknown, expired or revoked',
    );
  }
  return caller;
}
