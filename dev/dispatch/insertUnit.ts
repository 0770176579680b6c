import { sql, type Insertable } from 'kysely';
import type { Database } from '../../backend/src/database/connection';
import type { UnitTables } from '../../backend/src/database/tables/units';

export type UnitDraft = Omit<Insertable<UnitTables['units']>, 'company_id'>;

/** Inserts a unit as a dispatch console does, and resolves to its id. */
export async function insertUnit(
  database: Database,
  companyId: string,
  unit: UnitDraft,
): Promise<string> {
  const { id } = await database
    .insertInto('units')
    .values({ ...unit, company_id: companyId })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Inserts a vehicle without a crew, which can hold a unit. Resolves to its id. */
export async function insertOtherVehicle(
  database: Database,
  companyId: string,
): Promise<string> {
  const { id } = await database
    .insertInto('vehicles')
    .values({ company_id: companyId, plate: '7AC 9035' })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/**
 * Inserts a chiller's readings around 4 °C up to the current time, as telematics does.
 * `duration` and `interval` are PostgreSQL intervals.
 */
export async function insertSensorReadings(
  database: Database,
  unitId: string,
  { duration, interval }: { duration: string; interval: string },
): Promise<void> {
  await sql`
    insert into temp_readings (unit_id, at, celsius)
    select ${unitId}, at, round((3.8 + 0.5 * sin(seconds / 900) + 0.3 * sin(seconds / 7000))::numeric, 1)
    from generate_series(now() - ${duration}::interval, now(), ${interval}::interval) as at,
      date_part('epoch', at) as seconds`.execute(database);
}
