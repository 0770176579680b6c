import { ERROR_STATUSES, type ErrorCode } from '@kilopost/domain';
import {
  createInMemoryBackend,
  type InMemoryBackend,
} from '../../dev/inMemoryBackend';
import { buildResponse } from '../../dev/inMemoryBackend/router';
import {
  TEST_CO_DRIVER,
  TEST_COMPANY,
  TEST_DRIVER,
  TEST_PASSWORD,
} from '../../dev/testLogins';
import { createFakeDevice } from '../fakes/createFakeDevice';

/** Friday 10:42 in Prague. */
export const TEST_NOW = '2027-01-08T09:42:00.000Z';

export const DRIVER_LOGIN = {
  companyCode: TEST_COMPANY.code,
  username: TEST_DRIVER.username,
  password: TEST_PASSWORD,
  autoLogin: true,
};
export const CO_DRIVER_LOGIN = {
  ...DRIVER_LOGIN,
  username: TEST_CO_DRIVER.username,
};

/** Fakes the clock, and returns a fake device that talks to a new in-memory backend. */
export function createTestSetup(
  tables: Partial<InMemoryBackend['tables']> = {},
  now = TEST_NOW,
) {
  // Node reads a Response body through these.
  jest.useFakeTimers({
    now: new Date(now),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  const backend = createInMemoryBackend();
  Object.assign(backend.tables, tables);
  return { backend, device: createFakeDevice(backend.fetch) };
}

export function buildErrorResponse(
  code: ErrorCode,
  status: number = ERROR_STATUSES[code],
) {
  return buildResponse(status, { code, message: code });
}
