import { buildSignaturePath, MINUTE_MS, toIsoString } from '@kilopost/domain';
import type { Database } from '../../backend/src/database/connection';
import { storeFile } from '../dispatch/storeFile';
import {
  buildConsignmentNote,
  buildSamplePdf,
  LOADING_PLAN,
  SAMPLE_STROKE,
} from './sampleFiles';
import type { Fleet } from './seedFleet';

const FIRST_CMR_NUMBER = 88_213;
const SCAN_COUNT = 28;

/** Attaches files to the open routes, and adds the proof of the finished delivery. It follows `seedRoutes`. */
export async function seedProof(
  database: Database,
  fleet: Fleet,
  storageDirectory: string,
): Promise<void> {
  await seedRouteFiles(database, fleet, storageDirectory);
  await seedDelivery(database, fleet, storageDirectory);
}

async function seedRouteFiles(
  database: Database,
  { companyId, vehicleId }: Fleet,
  storageDirectory: string,
): Promise<void> {
  const routes = await database
    .selectFrom('routes')
    .select('id')
    .where('vehicle_id', '=', vehicleId)
    .where('status', 'in', ['active', 'assigned'])
    .orderBy('status')
    .orderBy('name', 'desc')
    .execute();
  for (const [index, route] of routes.entries()) {
    for (const file of [
      buildConsignmentNote(FIRST_CMR_NUMBER + index),
      LOADING_PLAN,
    ]) {
      const storageKey = await storeFile(
        database,
        storageDirectory,
        companyId,
        file,
      );
      await database
        .insertInto('route_files')
        .values({ route_id: route.id, storage_key: storageKey })
        .execute();
    }
  }
}

async function seedDelivery(
  database: Database,
  { companyId, driverId, vehicleId }: Fleet,
  storageDirectory: string,
): Promise<void> {
  const { stopId, doneAt } = await database
    .selectFrom('stops')
    .innerJoin('routes', 'routes.id', 'stops.route_id')
    .select(['stops.id as stopId', 'routes.updated_at as doneAt'])
    .where('vehicle_id', '=', vehicleId)
    .where('routes.status', '=', 'done')
    .where('kind', '=', 'unload')
    .executeTakeFirstOrThrow();
  const link = { driver_id: driverId, stop_id: stopId };
  const deliveryNote = buildSamplePdf('Delivery note 88212', [
    `${SCAN_COUNT} pallets received in good condition`,
  ]);

  await database
    .insertInto('scans')
    .values(
      Array.from({ length: SCAN_COUNT }, (_, index) => ({
        ...link,
        value: `0038594001200881${2_100 + index}`,
        symbology: 'code-128',
        scanned_at: toIsoString(
          Date.parse(doneAt) - (SCAN_COUNT - index) * MINUTE_MS,
        ),
      })),
    )
    .execute();
  await database
    .insertInto('documents')
    .values({
      ...link,
      type: 'delivery_note',
      storage_key: await storeFile(
        database,
        storageDirectory,
        companyId,
        deliveryNote,
      ),
      created_at: doneAt,
    })
    .execute();
  await database
    .insertInto('signatures')
    .values({
      ...link,
      signer_name: 'Marek Holub',
      svg_path: buildSignaturePath([SAMPLE_STROKE]),
      signed_at: doneAt,
    })
    .execute();
}
