import {
  loginRequestSchema,
  refreshRequestSchema,
  type Driver,
  type LoginResponse,
  type Profile,
} from '@kilopost/domain';
import { v4 as generateUuid } from 'uuid';
import { RequestError } from '../../backend/src/http/RequestError';
import {
  TEST_CO_DRIVER,
  TEST_COMPANY,
  TEST_DRIVER,
  TEST_PASSWORD,
  TEST_PLATE,
} from '../testLogins';
import type { Endpoint } from './router';

const COMPANY_ID = '00000000-0000-4000-8000-000000000001';
export const DRIVER_ID = '00000000-0000-4000-8000-000000000002';
export const CO_DRIVER_ID = '00000000-0000-4000-8000-000000000003';
export const VEHICLE_ID = '00000000-0000-4000-8000-000000000004';

export interface AccountTables {
  drivers: (Driver & { username: string })[];
  vehicle: Profile['vehicle'];
  messageTemplates: string[];
  sessions: (LoginResponse & { autoLogin: boolean })[];
}

export function createAccountTables(): AccountTables {
  return {
    drivers: [
      { id: DRIVER_ID, ...TEST_DRIVER },
      { id: CO_DRIVER_ID, ...TEST_CO_DRIVER },
    ],
    vehicle: {
      id: VEHICLE_ID,
      plate: TEST_PLATE,
      currentDriverId: DRIVER_ID,
      coDriverId: CO_DRIVER_ID,
    },
    messageTemplates: [],
    sessions: [],
  };
}

export function getSession(
  tables: AccountTables,
  tokenName: 'sessionToken' | 'refreshToken',
  token: string,
): AccountTables['sessions'][number] {
  const session = tables.sessions.find(
    candidate => candidate[tokenName] === token,
  );
  if (!session) {
    throw new RequestError('invalid_token', `${tokenName} is unknown`);
  }
  return session;
}

export function createAccountEndpoints(tables: AccountTables): Endpoint[] {
  return [
    {
      method: 'POST',
      path: '/auth/login',
      isPublic: true,
      handleRequest({ body }) {
        const {
          companyCode,
          username,
          password,
          autoLogin = false,
        } = loginRequestSchema.parse(body);
        const driver = tables.drivers.find(
          candidate => candidate.username === username.toLowerCase(),
        );
        if (
          !driver ||
          companyCode.toUpperCase() !== TEST_COMPANY.code ||
          password !== TEST_PASSWORD
        ) {
          throw new RequestError(
            'invalid_credentials',
            'companyCode, username or password is incorrect',
          );
        }
        const session = {
          driver,
          autoLogin,
          sessionToken: generateUuid(),
          refreshToken: generateUuid(),
        };
        tables.sessions.push(session);
        return session;
      },
    },
    {
      method: 'POST',
      path: '/auth/refresh',
      isPublic: true,
      handleRequest({ body }) {
        const session = getSession(
          tables,
          'refreshToken',
          refreshRequestSchema.parse(body).refreshToken,
        );
        session.sessionToken = generateUuid();
        return session;
      },
    },
    {
      method: 'POST',
      path: '/auth/logout',
      handleRequest({ sessionToken }) {
        tables.sessions = tables.sessions.filter(
          session => session.sessionToken !== sessionToken,
        );
        return null;
      },
    },
    {
      method: 'GET',
      path: '/me',
      handleRequest({ sessionToken }): Profile {
        const { driver, autoLogin } = getSession(
          tables,
          'sessionToken',
          sessionToken,
        );
        const { vehicle } = tables;
        return {
          driver: { ...driver, autoLogin },
          company: { id: COMPANY_ID, ...TEST_COMPANY },
          vehicle,
          messageTemplates: tables.messageTemplates,
          crew: tables.drivers.filter(
            ({ id }) =>
              id === vehicle?.currentDriverId || id === vehicle?.coDriverId,
          ),
        };
      },
    },
  ];
}
