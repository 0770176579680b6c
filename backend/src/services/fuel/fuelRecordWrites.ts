import {
  getDirectiveFlags,
  getStationVisit,
  getDayAt,
  type DirectiveFlags,
  type FuelRecord,
  type FuelRecordCorrection,
  type NewFuelRecord,
} from '@kilopost/domain';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/RequestError';
import type { Caller } from '../accounts/callers';
import { resolveVehicleId } from '../accounts/vehicleAccess';
import { getFileRecord } from '../files/fileRecords';
import { assertRefuelIsPossible } from './assertRefuelIsPossible';
import { getCompanyTimeZone } from './getCompanyTimeZone';
import { listFuelDirectives } from './listFuelDirectives';
import { FUEL_RECORD_COLUMNS, selectFuelRecords } from './listFuelRecords';

type Refuel = NewFuelRecord & { vehicleId: string };

/** Stores a refuel. A replay returns the stored record and changes nothing. */
export function createFuelRecord(
  database: Database,
  caller: Caller,
  body: NewFuelRecord,
): Promise<FuelRecord> {
  return database.transaction().execute(async transaction => {
    const vehicleId = await lockVehicle(transaction, caller, body.vehicleId);
    const storedRecord = await findOwnRecord(transaction, caller, body.id);
    return (
      storedRecord ?? saveRefuel(transaction, caller, { ...body, vehicleId })
    );
  });
}

/** Replaces the caller's own record. Its vehicle never changes. */
export function correctFuelRecord(
  database: Database,
  caller: Caller,
  id: string,
  { createIfMissing, ...fields }: FuelRecordCorrection,
): Promise<FuelRecord> {
  return database.transaction().execute(async transaction => {
    const storedRecord = await findOwnRecord(transaction, caller, id);
    if (!storedRecord && !createIfMissing) {
      throw createNotFoundError('fuel record id', id);
    }
    const vehicleId = await lockVehicle(
      transaction,
      caller,
      storedRecord?.vehicleId ?? fields.vehicleId,
    );
    return saveRefuel(transaction, caller, { ...fields, id, vehicleId });
  });
}

/** Returns the authorised vehicle's id. The lock makes concurrent refuels see each other's readings. */
async function lockVehicle(
  transaction: Database,
  caller: Caller,
  requestedVehicleId: string | null | undefined,
): Promise<string> {
  const vehicleId = await resolveVehicleId(
    transaction,
    caller,
    requestedVehicleId,
  );
  await transaction
    .selectFrom('vehicles')
    .select('id')
    .where('id', '=', vehicleId)
    .forNoKeyUpdate()
    .execute();
  return vehicleId;
}

/** Returns undefined for an unused `id`, and throws `not_found` for another driver's. */
async function findOwnRecord(
  database: Database,
  caller: Caller,
  id: string,
): Promise<FuelRecord | undefined> {
  const record = await database
    .selectFrom('fuel_records')
    .select(FUEL_RECORD_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirst();
  if (record && record.driverId !== caller.driverId) {
    throw createNotFoundError('fuel record id', id);
  }
  return record;
}

/** Returns what the odometer rule needs: the refuel's stored version and the records on either side. */
function listRelatedRecords(
  database: Database,
  { id, vehicleId, at }: Refuel,
): Promise<FuelRecord[]> {
  const previous = selectFuelRecords(database, vehicleId, 'desc')
    .where('id', '<>', id)
    .where('at', '<=', at)
    .limit(1);
  const next = selectFuelRecords(database, vehicleId, 'asc')
    .where('id', '<>', id)
    .where('at', '>', at)
    .limit(1);
  return database
    .selectFrom('fuel_records')
    .select(FUEL_RECORD_COLUMNS)
    .where('id', '=', id)
    .unionAll(eb => eb.parens(previous))
    .unionAll(eb => eb.parens(next))
    .execute();
}

async function calculateFlags(
  database: Database,
  caller: Caller,
  refuel: Refuel,
): Promise<DirectiveFlags> {
  const timeZone = await getCompanyTimeZone(database, caller.companyId);
  const day = getDayAt(refuel.at, timeZone);
  const directives = await listFuelDirectives(
    database,
    refuel.vehicleId,
    day,
    day,
  );
  return getDirectiveFlags(
    getStationVisit(refuel, directives, timeZone),
    refuel.litres,
  );
}

async function saveRefuel(
  transaction: Database,
  caller: Caller,
  refuel: Refuel,
): Promise<FuelRecord> {
  assertRefuelIsPossible(await listRelatedRecords(transaction, refuel), refuel);
  if (refuel.receiptKey) {
    // Throws `not_found` unless the file is the company's.
    await getFileRecord(transaction, caller.companyId, refuel.receiptKey);
  }
  const flags = await calculateFlags(transaction, caller, refuel);
  const columns = {
    at: refuel.at,
    odometer: refuel.odometer,
    litres: refuel.litres,
    price_per_litre: refuel.pricePerLitre,
    currency: refuel.currency,
    station: refuel.station,
    full_tank: refuel.fullTank,
    receipt_key: refuel.receiptKey,
    lat: refuel.lat,
    lon: refuel.lon,
    outside_directive: flags.outsideDirective,
    exceeds_max_litres: flags.exceedsMaxLitres,
  };
  return transaction
    .insertInto('fuel_records')
    .values({
      ...columns,
      id: refuel.id,
      vehicle_id: refuel.vehicleId,
      driver_id: caller.driverId,
    })
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet({ ...columns, corrected_at: new Date().toISOString() })
        .where('fuel_records.driver_id', '=', caller.driverId),
    )
    .returning(FUEL_RECORD_COLUMNS)
    .executeTakeFirstOrThrow(() =>
      createNotFoundError('fuel record id', refuel.id),
    );
}
