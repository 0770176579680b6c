import {
  applyFuelRecord,
  compareFuelRecords,
  fuelRecordCorrectionSchema,
  fuelRecordQuerySchema,
  getDirectiveFlags,
  getFuelWindowStart,
  getStationVisit,
  groupFuelRecordsByMonth,
  newFuelRecordSchema,
  type FuelDirective,
  type FuelRecord,
  type NewFuelRecord,
} from '@kilopost/domain';
import { createNotFoundError } from '../../backend/src/http/RequestError';
import { assertRefuelIsPossible } from '../../backend/src/services/fuel/assertRefuelIsPossible';
import { TEST_COMPANY } from '../testLogins';
import { VEHICLE_ID } from './accounts';
import type { Endpoint } from './router';

export interface FuelTables {
  fuelDirectives: FuelDirective[];
  fuelRecords: FuelRecord[];
}

export function createFuelTables(): FuelTables {
  return { fuelDirectives: [], fuelRecords: [] };
}

export function createFuelEndpoints(tables: FuelTables): Endpoint[] {
  const { timeZone } = TEST_COMPANY;

  function findRecord(id: string): FuelRecord | undefined {
    return tables.fuelRecords.find(record => record.id === id);
  }

  function listRecords(before: string | undefined): FuelRecord[] {
    const records = [...tables.fuelRecords].sort(compareFuelRecords).reverse();
    if (before) {
      const olderRecords = records.filter(({ at }) => at < before);
      return groupFuelRecordsByMonth(olderRecords, timeZone)[0]?.records ?? [];
    }
    const windowStart = getFuelWindowStart(new Date().toISOString(), timeZone);
    return records.filter(({ at }, index) => index === 0 || at >= windowStart);
  }

  function saveRecord(fields: NewFuelRecord, driverId: string): FuelRecord {
    assertRefuelIsPossible(tables.fuelRecords, fields);
    const visit = getStationVisit(fields, tables.fuelDirectives, timeZone);
    const record = {
      ...fields,
      ...getDirectiveFlags(visit, fields.litres),
      vehicleId: VEHICLE_ID,
      driverId,
    };
    tables.fuelRecords = applyFuelRecord(tables.fuelRecords, record);
    return record;
  }

  return [
    {
      method: 'GET',
      path: '/fuel-directives',
      handleRequest: () => tables.fuelDirectives,
    },
    {
      method: 'GET',
      path: '/fuel-records',
      handleRequest: ({ query }) =>
        listRecords(fuelRecordQuerySchema.parse(query).before),
    },
    {
      method: 'POST',
      path: '/fuel-records',
      handleRequest({ body, driverId }) {
        const fields = newFuelRecordSchema.parse(body);
        return findRecord(fields.id) ?? saveRecord(fields, driverId);
      },
    },
    {
      method: 'PUT',
      path: '/fuel-records/:id',
      handleRequest({ id, body, driverId }) {
        const { createIfMissing, ...fields } =
          fuelRecordCorrectionSchema.parse(body);
        if (!findRecord(id) && !createIfMissing) {
          throw createNotFoundError('fuel record id', id);
        }
        return saveRecord({ ...fields, id }, driverId);
      },
    },
  ];
}
