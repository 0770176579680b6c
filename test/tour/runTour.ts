import { test } from '@playwright/test';
import type { Fleet } from '../../dev/seed/seedFleet';
import { seedProof } from '../../dev/seed/seedProof';
import { seedSampleData } from '../../dev/seed/seedSampleData';
import { TEST_DRIVER, TEST_PASSWORD } from '../../dev/testLogins';
import type { TestBackend } from '../support/startTestBackend';
import { ACCOUNT_VISITS } from './accountVisits';
import { ROUTE_VISITS } from './routeVisits';
import type { ScreenVisits, Tour } from './Tour';
import { VEHICLE_VISITS } from './vehicleVisits';
import { WORKING_TIME_VISITS } from './workingTimeVisits';

/** The visits of one group share an installation, and run in order. */
export const VISIT_GROUPS = {
  account: ACCOUNT_VISITS,
  route: ROUTE_VISITS,
  vehicle: VEHICLE_VISITS,
  'working time': WORKING_TIME_VISITS,
};

/** Seeds the sample data, signs in and runs each visit from a fresh start. */
export async function runTour(
  tour: Tour,
  visits: ScreenVisits,
  { backend, fleet }: { backend: TestBackend; fleet: Fleet },
) {
  const { database, environment } = backend;
  await seedSampleData(database, fleet);
  await seedProof(database, fleet, environment.FILE_STORAGE_DIRECTORY);
  await tour.fillByKey('auth.companyCode', fleet.companyCode);
  await tour.fillByKey('auth.username', TEST_DRIVER.username);
  await tour.fillByKey('auth.password', TEST_PASSWORD);
  await tour.pressByKey('auth.signIn');
  await tour.phone.getControl(tour.t('navigationApps.navigate')).waitFor();

  for (const [screenName, visitScreen] of Object.entries(visits)) {
    await tour.phone.restartApp();
    await test.step(screenName, () => visitScreen(tour));
  }
}
