import type { FastifyInstance } from 'fastify';
import type { Database } from '../database/connection';
import { requireSession } from '../http/authentication';
import { registerAccountEndpoints, registerLoginEndpoints } from './accounts';
import { registerFuelEndpoints } from './fuel';
import { registerHealthEndpoint } from './health';
import { registerProofEndpoints } from './proof';
import { registerMessageEndpoints } from './messages';
import { registerRouteEndpoints } from './routes';
import { registerUnitEndpoints } from './units';
import { registerWorkingTimeEndpoints } from './workingTime';

export async function registerEndpoints(
  app: FastifyInstance,
  database: Database,
): Promise<void> {
  registerHealthEndpoint(app, database);
  registerLoginEndpoints(app, database);

  await app.register((driverScope, _options, done) => {
    requireSession(driverScope, database);
    registerAccountEndpoints(driverScope, database);
    registerFuelEndpoints(driverScope, database);
    registerMessageEndpoints(driverScope, database);
    registerRouteEndpoints(driverScope, database);
    registerUnitEndpoints(driverScope, database);
    registerWorkingTimeEndpoints(driverScope, database);
    registerProofEndpoints(driverScope, database);
    done();
  });
}
