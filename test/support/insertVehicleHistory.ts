import { buildSignaturePath } from '@kilopost/domain';
import { storeFile } from '../../dev/dispatch/storeFile';
import { buildSamplePdf } from '../../dev/seed/sampleFiles';
import type { Fleet } from '../../dev/seed/seedFleet';
import { seedProof } from '../../dev/seed/seedProof';
import { seedSampleData } from '../../dev/seed/seedSampleData';
import { insertMessageHistory } from './dispatchMessages';
import { SeededRandom } from './SeededRandom';
import type { TestBackend } from './startTestBackend';

export const STOPS_PER_ROUTE = 6;
export const SCANS_PER_STOP = 12;
const ROUTE_COUNT = 12;
const SIGNATURE_POINT_COUNT = 200;

/** Returns a path of the length of a real signature. Each `seed` gives another, so that gzip cannot merge them. */
export function buildRandomSignature(seed: string) {
  const random = new SeededRandom(seed);
  const stroke = Array.from({ length: SIGNATURE_POINT_COUNT }, (_, index) => ({
    x: 2 * index + 20 * random.drawFraction(),
    y: 100 * random.drawFraction(),
  }));
  return buildSignaturePath([stroke]);
}

/** Seeds the sample data, plus `scale` times what a usual vehicle collects within the windows that the app caches. */
export async function insertVehicleHistory(
  backend: TestBackend,
  fleet: Fleet,
  scale: number,
) {
  await seedSampleData(backend.database, fleet);
  await seedProof(
    backend.database,
    fleet,
    backend.environment.FILE_STORAGE_DIRECTORY,
  );
  await insertProof(
    backend,
    fleet,
    await insertFinishedStops(backend, fleet, scale * ROUTE_COUNT),
  );
  await insertMessageHistory(backend, fleet.vehicleId, scale * 300);
  await insertLogs(backend, fleet, scale);
  await backend.runSql('analyze');
}

async function insertFinishedStops(
  { runSql }: TestBackend,
  { vehicleId }: Fleet,
  routeCount: number,
) {
  const stops = await runSql<{ id: string }>(
    `with finished as (
       insert into routes (vehicle_id, name, status, created_at, updated_at)
       select $1, 'Delivery round ' || number, 'done', done_at - interval '9 hours', done_at
       from generate_series(1, $2::integer) as number,
         lateral (select now() - interval '1 day' - interval '12 days' * number / $2 as done_at) as times
       returning id, updated_at
     )
     insert into stops (route_id, seq, name, address, lat, lon, status, arrived_at, done_at)
     select id, seq, 'Market ' || seq, 'Hafenstraße 41, Nürnberg', 49 + seq / 10.0, 11, 'done', updated_at, updated_at
     from finished, generate_series(1, $3::integer) as seq
     returning id`,
    [vehicleId, routeCount, STOPS_PER_ROUTE],
  );
  return stops.map(({ id }) => id);
}

async function insertProof(
  { database, environment, runSql }: TestBackend,
  { companyId, driverId }: Fleet,
  stopIds: string[],
) {
  await runSql(
    `insert into scans (driver_id, stop_id, value, symbology, scanned_at)
     select $1, id, '0038594001' || abs(hashtext(id::text || number)), 'code-128', done_at - number * interval '7.123 seconds'
     from stops, generate_series(1, $3::integer) as number where id = any($2)`,
    [driverId, stopIds, SCANS_PER_STOP],
  );
  await runSql(
    `insert into signatures (driver_id, stop_id, signer_name, svg_path)
     select $1, unnest($2::uuid[]), 'Petra Müller', unnest($3::text[])`,
    [driverId, stopIds, stopIds.map(buildRandomSignature)],
  );
  const deliveryNote = buildSamplePdf('Delivery note', []);
  await runSql(
    `insert into documents (driver_id, stop_id, type, storage_key, created_at)
     select $1, id, 'delivery_note', $3, done_at - seq * interval '1 hour' from stops where id = any($2)`,
    [
      driverId,
      stopIds,
      await storeFile(
        database,
        environment.FILE_STORAGE_DIRECTORY,
        companyId,
        deliveryNote,
      ),
    ],
  );
}

/** The sample data has the usual amount of each of these, so a `scale` of 1 adds only units. */
async function insertLogs(
  { runSql }: TestBackend,
  { companyId, driverId, vehicleId }: Fleet,
  scale: number,
) {
  const copies = 'generate_series(1, $2::integer - 1) as number';
  const slice = 'start_at + (end_at - start_at) * number / $2';
  await runSql(
    `insert into tacho_activities (driver_id, activity, start_at, end_at, source)
     select driver_id, 'other_work', ${slice}, ${slice} + interval '1 minute', source
     from tacho_activities, ${copies} where driver_id = $1`,
    [driverId, scale],
  );
  await runSql(
    `insert into state_entries (driver_id, state, start_at, end_at, manual)
     select driver_id, 'other_work', ${slice}, ${slice} + interval '1 minute', true
     from state_entries, ${copies} where driver_id = $1 and end_at is not null`,
    [driverId, scale],
  );
  await runSql(
    `insert into temp_readings (unit_id, at, celsius)
     select unit_id, at - interval '5 minutes' * copies.number / $2, celsius
     from temp_readings join units on units.id = unit_id, (select * from ${copies}) as copies
     where attached_vehicle_id = $1`,
    [vehicleId, scale],
  );
  await runSql(
    `insert into fuel_records (vehicle_id, driver_id, at, odometer, litres, price_per_litre, currency, station)
     select vehicle_id, driver_id, at - number * interval '1 hour', odometer - number, litres, price_per_litre, currency, station
     from fuel_records, ${copies} where vehicle_id = $1`,
    [vehicleId, scale],
  );
  await runSql(
    `insert into units (company_id, number) select $1, 'TS-' || generate_series(1, 300 * $2::integer)`,
    [companyId, scale],
  );
}
