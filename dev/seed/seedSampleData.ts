import type { Database } from '../../backend/src/database/connection';
import type { Fleet } from './seedFleet';
import { seedFuel } from './seedFuel';
import { seedMessages } from './seedMessages';
import { seedRoutes } from './seedRoutes';
import { seedUnits } from './seedUnits';
import { seedWorkingTime } from './seedWorkingTime';

/** Fills the test company with work around the current time. */
export async function seedSampleData(
  database: Database,
  fleet: Fleet,
): Promise<void> {
  await seedFuel(database, fleet);
  await seedRoutes(database, fleet);
  await seedUnits(database, fleet);
  await seedMessages(database, fleet);
  await seedWorkingTime(database, fleet);
}
