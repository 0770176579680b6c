import { hash } from '@node-rs/argon2';
import type { Database } from '../database/connection';
import { equalsIgnoringCase } from '../database/expressions';
import { revokeAllSessions } from '../services/accounts/sessions';
import { generateToken, hashToken } from '../services/accounts/tokens';

interface Account {
  authUserId: string;
  driverId: string;
}

/** Returns the new company's id. */
export async function createCompany(
  database: Database,
  { code, name, timeZone }: { code: string; name: string; timeZone: string },
): Promise<string> {
  const { id } = await database
    .insertInto('companies')
    .values({ code, name, time_zone: timeZone })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new Error(`Company code "${code}" is already in use`),
    );
  return id;
}

/** Returns the new driver's id. */
export async function createDriver(
  database: Database,
  driver: {
    companyId: string;
    username: string;
    name: string;
    password: string;
  },
): Promise<string> {
  const passwordHash = await hash(driver.password);
  const { id } = await database
    .with('auth_user', query =>
      query
        .insertInto('auth_users')
        .values({
          company_id: driver.companyId,
          username: driver.username,
          password_hash: passwordHash,
        })
        .onConflict(conflict => conflict.doNothing())
        .returning(['id', 'company_id']),
    )
    .insertInto('drivers')
    .columns(['auth_user_id', 'company_id', 'name'])
    .expression(eb =>
      eb
        .selectFrom('auth_user')
        .select(['id', 'company_id', eb.val(driver.name).as('name')]),
    )
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new Error(`Username "${driver.username}" is already in use`),
    );
  return id;
}

/** Returns the new vehicle's id. */
export async function createVehicle(
  database: Database,
  {
    companyId,
    plate,
    driverId,
  }: { companyId: string; plate: string; driverId: string | null },
): Promise<string> {
  const currentVehicle = await database
    .selectFrom('vehicles')
    .select('plate')
    .where(eb =>
      eb('current_driver_id', '=', driverId).or('co_driver_id', '=', driverId),
    )
    .executeTakeFirst();
  if (currentVehicle) {
    throw new Error(
      `The driver is already assigned to vehicle "${currentVehicle.plate}"`,
    );
  }
  const { id } = await database
    .insertInto('vehicles')
    .values({ company_id: companyId, plate, current_driver_id: driverId })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new Error(`Plate "${plate}" is already in use`),
    );
  return id;
}

/** Sets a password and revokes the sessions that the previous one opened. */
export async function setPassword(
  database: Database,
  authUserId: string,
  password: string,
): Promise<void> {
  const passwordHash = await hash(password);
  await database.transaction().execute(async transaction => {
    await transaction
      .updateTable('auth_users')
      .set({ password_hash: passwordHash })
      .where('id', '=', authUserId)
      .execute();
    await revokeAllSessions(transaction, authUserId);
  });
}

/** Returns a new API key. Only its hash is stored. */
export async function createApiKey(
  database: Database,
  companyId: string,
): Promise<string> {
  const apiKey = generateToken();
  await database
    .insertInto('api_keys')
    .values({ company_id: companyId, key_hash: hashToken(apiKey) })
    .execute();
  return apiKey;
}

export async function getCompanyId(
  database: Database,
  companyCode: string,
): Promise<string> {
  const { id } = await database
    .selectFrom('companies')
    .select('id')
    .where(equalsIgnoringCase('code', companyCode))
    .executeTakeFirstOrThrow(
      () => new Error(`No company has the code "${companyCode}"`),
    );
  return id;
}

export async function getAccount(
  database: Database,
  companyCode: string,
  username: string,
): Promise<Account> {
  return database
    .selectFrom('auth_users')
    .innerJoin('drivers', 'drivers.auth_user_id', 'auth_users.id')
    .select(['auth_users.id as authUserId', 'drivers.id as driverId'])
    .where(
      'auth_users.company_id',
      '=',
      await getCompanyId(database, companyCode),
    )
    .where(equalsIgnoringCase('username', username))
    .executeTakeFirstOrThrow(
      () =>
        new Error(
          `Company "${companyCode}" has no driver with the username "${username}"`,
        ),
    );
}
