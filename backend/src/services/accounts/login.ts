import type { LoginRequest, LoginResponse } from '@kilopost/domain';
import { hash, verify } from '@node-rs/argon2';
import type { Database } from '../../database/connection';
import { equalsIgnoringCase } from '../../database/expressions';
import { RequestError } from '../../http/RequestError';
import { clearLoginAttempts, recordLoginAttempt } from './loginAttempts';
import { createSession } from './sessions';

export async function logIn(
  database: Database,
  request: LoginRequest,
): Promise<LoginResponse> {
  await recordLoginAttempt(database, request);
  const account = await database
    .selectFrom('auth_users')
    .innerJoin('companies', 'companies.id', 'auth_users.company_id')
    .innerJoin('drivers', 'drivers.auth_user_id', 'auth_users.id')
    .select([
      'auth_users.id as authUserId',
      'auth_users.password_hash as passwordHash',
      'drivers.id as driverId',
      'drivers.name as driverName',
    ])
    .where(equalsIgnoringCase('companies.code', request.companyCode))
    .where(equalsIgnoringCase('auth_users.username', request.username))
    .executeTakeFirst();

  if (!account) {
    // Hashing keeps the response time from revealing which accounts exist.
    await hash(request.password);
  }
  if (!account || !(await verify(account.passwordHash, request.password))) {
    throw new RequestError(
      'invalid_credentials',
      'companyCode, username or password is incorrect',
    );
  }

  await clearLoginAttempts(database, request);
  await database
    .updateTable('drivers')
    .set({ auto_login: request.autoLogin ?? false })
    .where('id', '=', account.driverId)
    .execute();
  const tokens = await createSession(database, account.authUserId);
  return {
    ...tokens,
    driver: { id: account.driverId, name: account.driverName },
  };
}
