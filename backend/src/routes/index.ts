import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Database } from '../database/connection';
import { requireSession } from '../http/authentication';
import { protectFromReplays } from '../http/replayProtection';
import { CallerLoader } from '../services/accounts/CallerLoader';
import type { FileStorage } from '../services/files/FileStorage';
import { registerAccountEndpoints, registerLoginEndpoints } from './accounts';
import { registerFileEndpoints } from './files';
import { registerFuelEndpoints } from './fuel';
import { registerHealthEndpoint } from './health';
import { registerProofEndpoints } from './proof';
import { registerMessageEndpoints } from './messages';
import { registerRouteEndpoints } from './routes';
import { registerUnitEndpoints } from './units';
import { registerWorkingTimeEndpoints } from './workingTime';

/** Registers every endpoint. docs/openapi.json and the tests in backend/test are derived from it. */
export async function registerEndpoints(
  app: FastifyInstance,
  database: Database,
  storage: FileStorage,
): Promise<void> {
  const callerLoader = new CallerLoader(database);
  app.setValidatorCompiler(validatorCompiler);
  registerHealthEndpoint(app, database);
  registerLoginEndpoints(app, database);

  await app.register((driverScope, _options, done) => {
    requireSession(driverScope, callerLoader);
    protectFromReplays(driverScope, database);
    registerAccountEndpoints(driverScope, database);
    registerFuelEndpoints(driverScope, database);
    registerMessageEndpoints(driverScope, database);
    registerRouteEndpoints(driverScope, database);
    registerUnitEndpoints(driverScope, database);
    registerWorkingTimeEndpoints(driverScope, database);
    registerProofEndpoints(driverScope, database);
    done();
  });
  await registerFileEndpoints(app, database, callerLoader, storage);
}
