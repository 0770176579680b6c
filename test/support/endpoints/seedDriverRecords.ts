import { randomUUID } from 'node:crypto';
import { createSession } from '../../../backend/src/services/accounts/sessions';
import { storeFile } from '../../../dev/dispatch/storeFile';
import { LOADING_PLAN } from '../../../dev/seed/sampleFiles';
import type { Fleet } from '../../../dev/seed/seedFleet';
import type { TestBackend } from '../startTestBackend';

export type DriverRecords = Awaited<ReturnType<typeof seedDriverRecords>>;

/** Adds a signed-in driver to the fleet's company, with a vehicle and a record of each kind. */
export async function seedDriverRecords(
  backend: TestBackend,
  { companyId, companyCode }: Fleet,
) {
  async function insertRow(target: string, ...parameters: string[]) {
    const [row] = await backend.runSql(
      `insert into ${target} returning id`,
      parameters,
    );
    return String(row?.id);
  }

  const username = `driver-${randomUUID().slice(0, 8)}`;
  // Copying the hash of the test password saves the time to compute it.
  const authUserId = await insertRow(
    `auth_users (company_id, username, password_hash)
     select company_id, $2, password_hash from auth_users where company_id = $1 limit 1`,
    companyId,
    username,
  );
  const driverId = await insertRow(
    "drivers (company_id, auth_user_id, name) values ($1, $2, 'Eva Malá')",
    companyId,
    authUserId,
  );
  const vehicleId = await insertRow(
    'vehicles (company_id, current_driver_id, plate) values ($1, $2, $3)',
    companyId,
    driverId,
    username,
  );
  const routeId = await insertRow(
    "routes (vehicle_id, name) values ($1, 'Plzeň – Nürnberg')",
    vehicleId,
  );
  const stopId = await insertRow(
    "stops (route_id, seq, name, lat, lon) values ($1, 1, 'Depot', 49.7, 13.4)",
    routeId,
  );
  const records = {
    ...(await createSession(backend.database, authUserId)),
    companyCode,
    username,
    authUserId,
    driverId,
    vehicleId,
    routeId,
    stopId,
    taskId: await insertRow(
      "stop_tasks (stop_id, kind, text) values ($1, 'scan', 'Scan the pallets')",
      stopId,
    ),
    messageId: await insertRow(
      "messages (vehicle_id, body) values ($1, 'Use gate 3')",
      vehicleId,
    ),
    unitId: await insertRow(
      'units (company_id, attached_vehicle_id, number) values ($1, $2, $3)',
      companyId,
      vehicleId,
      username,
    ),
    fuelRecordId: await insertRow(
      `fuel_records (vehicle_id, driver_id, odometer, litres, price_per_litre, currency, station)
       values ($1, $2, 900000, 400, 1.6, 'EUR', 'Autohof')`,
      vehicleId,
      driverId,
    ),
    storageKey: await storeFile(
      backend.database,
      backend.environment.FILE_STORAGE_DIRECTORY,
      companyId,
      LOADING_PLAN,
    ),
  };
  // The application name keeps the trip sheet worker from changing rows while a test compares them.
  await backend.runSql(
    `with directive as (
       insert into fuel_directives (vehicle_id, valid_from, valid_to) values ($2, current_date, current_date)
     ), entry as (
       insert into state_entries (driver_id, state, start_at, end_at)
       select $1, 'rest', now(), now() from set_config('application_name', 'kilopost-backend', true)
     ), activity as (
       insert into tacho_activities (driver_id, activity, start_at, end_at) values ($1, 'rest', now(), now())
     ), sheet as (
       insert into trip_sheets (driver_id, day) values ($1, current_date)
     ), reading as (
       insert into temp_readings (unit_id, celsius) values ($3, 4)
     ), scan as (
       insert into scans (driver_id, value, symbology) values ($1, '8594001200882', 'ean-13')
     )
     insert into documents (driver_id, storage_key) values ($1, $4)`,
    [driverId, vehicleId, records.unitId, records.storageKey],
  );
  return records;
}
