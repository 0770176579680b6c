import {
  createCompany,
  createDriver,
  createVehicle,
} from '../../backend/src/admin/accounts';
import type { Database } from '../../backend/src/database/connection';
import { addToNow } from '../../backend/src/database/expressions';
import {
  TEST_CO_DRIVER,
  TEST_COMPANY,
  TEST_DRIVER,
  TEST_PASSWORD,
  TEST_PLATE,
} from '../testLogins';

export interface Fleet {
  companyCode: string;
  companyId: string;
  driverId: string;
  coDriverId: string;
  vehicleId: string;
}

/** Creates the test company with one vehicle and its two drivers, and no other data. */
export async function seedFleet(
  database: Database,
  companyCode: string,
): Promise<Fleet> {
  const companyId = await createCompany(database, {
    ...TEST_COMPANY,
    code: companyCode,
  });
  const account = { companyId, password: TEST_PASSWORD };
  const driverId = await createDriver(database, { ...account, ...TEST_DRIVER });
  const coDriverId = await createDriver(database, {
    ...account,
    ...TEST_CO_DRIVER,
  });
  const vehicleId = await createVehicle(database, {
    companyId,
    plate: TEST_PLATE,
    driverId,
  });
  await database
    .updateTable('vehicles')
    .set({ co_driver_id: coDriverId })
    .where('id', '=', vehicleId)
    .execute();
  // Backdated, so that sample history falls inside the crew's assignment.
  await database
    .updateTable('vehicle_assignments')
    .set({ start_at: addToNow('-1 year') })
    .where('vehicle_id', '=', vehicleId)
    .execute();
  return { companyCode, companyId, driverId, coDriverId, vehicleId };
}
