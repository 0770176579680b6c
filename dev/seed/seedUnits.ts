import { sql } from 'kysely';
import type { Database } from '../../backend/src/database/connection';
import {
  insertOtherVehicle,
  insertSensorReadings,
  insertUnit,
  type UnitDraft,
} from '../dispatch/insertUnit';
import { getTimeFromNow } from './sampleTimes';
import type { Fleet } from './seedFleet';

const FREE_UNITS: UnitDraft[] = [
  { number: 'TR-112' },
  { number: 'TR-215', min_celsius: -25, max_celsius: -18 },
  { number: 'TR-340' },
  { number: 'TR-486' },
  { number: 'CSQU 305438 3', kind: 'container' },
];

export async function seedUnits(
  database: Database,
  { companyId, vehicleId, driverId }: Fleet,
): Promise<void> {
  for (const unit of FREE_UNITS) {
    await insertUnit(database, companyId, unit);
  }
  await insertUnit(database, companyId, {
    number: 'TR-481',
    attached_vehicle_id: await insertOtherVehicle(database, companyId),
  });
  const unitId = await insertUnit(database, companyId, {
    number: 'TR-207',
    attached_vehicle_id: vehicleId,
    attached_at: getTimeFromNow(-50),
    min_celsius: 2,
    max_celsius: 6,
  });
  await seedReadings(database, unitId, driverId);
}

/** Adds a log with one of everything: open doors at loading, a manual check, a sensor fault and a gap. */
async function seedReadings(
  database: Database,
  unitId: string,
  driverId: string,
): Promise<void> {
  await insertSensorReadings(database, unitId, {
    duration: '50 hours',
    interval: '5 minutes',
  });
  await sql`
    update temp_readings set celsius = celsius + 1.3
    where unit_id = ${unitId} and at between ${getTimeFromNow(-4.8)} and ${getTimeFromNow(-4.4)}`.execute(
    database,
  );
  await sql`
    delete from temp_readings
    where unit_id = ${unitId} and at between ${getTimeFromNow(-13)} and ${getTimeFromNow(-11)}`.execute(
    database,
  );
  await database
    .insertInto('temp_readings')
    .values([
      { unit_id: unitId, at: getTimeFromNow(-13), celsius: -127 },
      {
        unit_id: unitId,
        at: getTimeFromNow(-4.3),
        celsius: 4.5,
        manual: true,
        driver_id: driverId,
      },
    ])
    .execute();
}
