import type { Services } from '../../src/shared/services/Services';
import {
  createAccountEndpoints,
  createAccountTables,
  getSession,
  type AccountTables,
} from './accounts';
import {
  createFileEndpoints,
  createFileTables,
  type FileTables,
} from './files';
import { createFuelEndpoints, createFuelTables, type FuelTables } from './fuel';
import {
  createProofEndpoints,
  createProofTables,
  type ProofTables,
} from './proof';
import {
  createMessageEndpoints,
  createMessageTables,
  type MessageTables,
} from './messages';
import { routeRequest, type Endpoint } from './router';
import {
  createRouteEndpoints,
  createRouteTables,
  type RouteTables,
} from './routes';
import {
  createUnitEndpoints,
  createUnitTables,
  type UnitTables,
} from './units';
import {
  createWorkingTimeEndpoints,
  createWorkingTimeTables,
  type WorkingTimeTables,
} from './workingTime';

type Tables = AccountTables &
  FileTables &
  FuelTables &
  MessageTables &
  ProofTables &
  RouteTables &
  UnitTables &
  WorkingTimeTables;

/** A stand-in for the backend with one test company. Tests read and change `tables` directly. */
export interface InMemoryBackend {
  tables: Tables;
  endpoints: Endpoint[];
  fetch: Services['fetch'];
}

export function createInMemoryBackend(): InMemoryBackend {
  const tables: Tables = {
    ...createAccountTables(),
    ...createFuelTables(),
    ...createMessageTables(),
    ...createRouteTables(),
    ...createUnitTables(),
    ...createFileTables(),
    ...createProofTables(),
    ...createWorkingTimeTables(),
  };
  const endpoints = [
    ...createAccountEndpoints(tables),
    ...createFuelEndpoints(tables),
    ...createMessageEndpoints(tables),
    ...createRouteEndpoints(tables),
    ...createUnitEndpoints(tables),
    ...createFileEndpoints(tables),
    ...createProofEndpoints(tables),
    ...createWorkingTimeEndpoints(tables),
  ];

  function getDriverId(sessionToken: string): string {
    return getSession(tables, 'sessionToken', sessionToken).driver.id;
  }

  return {
    tables,
    endpoints,
    fetch: (url, init) =>
      Promise.resolve(routeRequest(endpoints, getDriverId, url, init)),
  };
}
