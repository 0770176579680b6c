import type { Database } from '../../database/connection';

/** A transaction that has exclusive access to one driver's entries and sheets. */
export interface LockedLog {
  transaction: Database;
  driverId: string;
  timeZone: string;
  now: string;
}

export function runWithLockedLog<Result>(
  database: Database,
  driverId: string,
  changeLog: (log: LockedLog) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    const { timeZone } = await transaction
      .selectFrom('drivers')
      .innerJoin('companies', 'companies.id', 'drivers.company_id')
      .select('time_zone as timeZone')
      .where('drivers.id', '=', driverId)
      .forNoKeyUpdate('drivers')
      .executeTakeFirstOrThrow();
    const now = new Date().toISOString();
    return changeLog({ transaction, driverId, timeZone, now });
  });
}
