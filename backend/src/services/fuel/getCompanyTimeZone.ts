import type { Database } from '../../database/connection';

export async function getCompanyTimeZone(
  database: Database,
  companyId: string,
): Promise<string> {
  const company = await database
    .selectFrom('companies')
    .select('time_zone')
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  return company.time_zone;
}
