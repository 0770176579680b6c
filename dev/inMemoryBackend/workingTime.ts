import {
  activeDriverUpdateSchema,
  applyRecordToTripSheets,
  applyStateEntry,
  applyTripSheetUpdate,
  buildLiveTripSheets,
  logQuerySchema,
  newStateEntrySchema,
  toIsoString,
  tripSheetQuerySchema,
  tripSheetUpdateSchema,
  type StateEntry,
  type TachoActivity,
  type TripSheet,
} from '@kilopost/domain';
import { TEST_COMPANY } from '../testLogins';
import type { AccountTables } from './accounts';
import type { Endpoint, EndpointRequest } from './router';

const DEFAULT_SHEET_COUNT = 31;
const { timeZone } = TEST_COMPANY;

export interface WorkingTimeTables {
  stateEntries: StateEntry[];
  tachoActivities: TachoActivity[];
  tripSheets: (TripSheet & { driverId: string })[];
}

export function createWorkingTimeTables(): WorkingTimeTables {
  return { stateEntries: [], tachoActivities: [], tripSheets: [] };
}

export function createWorkingTimeEndpoints(
  tables: WorkingTimeTables & AccountTables,
): Endpoint[] {
  return [
    {
      method: 'GET',
      path: '/state-entries',
      handleRequest: request => queryLog(tables.stateEntries, request),
    },
    {
      method: 'GET',
      path: '/tacho/activities',
      handleRequest: request => queryLog(tables.tachoActivities, request),
    },
    {
      method: 'POST',
      path: '/state-entries',
      handleRequest({ body, driverId }) {
        const { vehicleId = null, ...entry } = newStateEntrySchema.parse(body);
        const { id, start, end } = entry;
        tables.stateEntries = updateOwnRows(
          tables.stateEntries,
          driverId,
          entries =>
            applyStateEntry(entries, { ...entry, driverId, vehicleId }),
        );
        if (end) {
          tables.tripSheets = updateOwnRows<TripSheet>(
            tables.tripSheets,
            driverId,
            sheets => applyRecordToTripSheets(sheets, { start, end }, timeZone),
          );
        }
        return { id };
      },
    },
    {
      method: 'GET',
      path: '/trip-sheets',
      handleRequest({ driverId, query }) {
        const { limit = DEFAULT_SHEET_COUNT } =
          tripSheetQuerySchema.parse(query);
        return buildLiveTripSheets(selectOwnRows(tables.tripSheets, driverId), {
          entries: selectOwnRows(tables.stateEntries, driverId),
          now: toIsoString(Date.now()),
          timeZone,
        }).slice(0, limit);
      },
    },
    {
      method: 'PUT',
      path: '/trip-sheets/:id',
      handleRequest({ id: day, body, driverId }) {
        tables.tripSheets = updateOwnRows<TripSheet>(
          tables.tripSheets,
          driverId,
          sheets =>
            applyTripSheetUpdate(
              sheets,
              day,
              tripSheetUpdateSchema.parse(body),
            ),
        );
        return { day };
      },
    },
    {
      method: 'PUT',
      path: '/vehicles/:id/active-driver',
      handleRequest({ id, body, driverId }) {
        activeDriverUpdateSchema.parse(body);
        const { vehicle } = tables;
        if (vehicle?.coDriverId === driverId) {
          tables.vehicle = {
            ...vehicle,
            currentDriverId: driverId,
            coDriverId: vehicle.currentDriverId,
          };
        }
        return { id };
      },
    },
  ];
}

function selectOwnRows<Row extends { driverId: string }>(
  rows: Row[],
  driverId: string,
): Row[] {
  return rows.filter(row => row.driverId === driverId);
}

function updateOwnRows<Row>(
  rows: (Row & { driverId: string })[],
  driverId: string,
  updateRows: (ownRows: Row[]) => Row[],
): (Row & { driverId: string })[] {
  return [
    ...rows.filter(row => row.driverId !== driverId),
    ...updateRows(selectOwnRows(rows, driverId)).map(row => ({
      ...row,
      driverId,
    })),
  ];
}

function queryLog<Row extends StateEntry | TachoActivity>(
  rows: Row[],
  { driverId, query }: EndpointRequest,
): Row[] {
  const { from, to } = logQuerySchema.parse(query);
  return selectOwnRows(rows, driverId).filter(
    ({ start, end }) => (!from || !end || end > from) && (!to || start < to),
  );
}
