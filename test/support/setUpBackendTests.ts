import type { Fleet } from '../../dev/seed/seedFleet';
import { TEST_CO_DRIVER } from '../../dev/testLogins';
import { logInDriver } from './apiClient';
import { startTestBackend, type TestBackend } from './startTestBackend';

interface BackendTestContext extends TestBackend {
  fleet: Fleet;
  /** The fleet's first driver, logged in. */
  driver: Awaited<ReturnType<typeof logInDriver>>;
  logInCoDriver: () => ReturnType<typeof logInDriver>;
}

/** Starts one backend for a test file, and gives each test its own company. The hooks fill the result. */
export function setUpBackendTests() {
  const context = {
    logInCoDriver: () =>
      logInDriver(
        context.url,
        context.fleet.companyCode,
        TEST_CO_DRIVER.username,
      ),
  } as BackendTestContext;
  beforeAll(async () => {
    Object.assign(context, await startTestBackend());
  });
  beforeEach(async () => {
    context.fleet = await context.createFleet();
    context.driver = await logInDriver(context.url, context.fleet.companyCode);
  });
  afterAll(() => context.stopBackend());
  return context;
}
