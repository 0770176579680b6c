import type { Database } from '../../backend/src/database/connection';
import type { Fleet } from './seedFleet';
import { seedRoutes } from './seedRoutes';

/** Fills the test company with work around the current time. */
export async function seedSampleData(
  database: Database,
  fleet: Fleet,
): Promise<void> {
  await seedRoutes(database, fleet);
}
