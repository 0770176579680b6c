import {
  TEST_CO_DRIVER,
  TEST_DRIVER,
  TEST_PASSWORD,
} from '../../dev/testLogins';
import type { Fleet } from '../../dev/seed/seedFleet';
import type { Services } from '../../src/shared/services/Services';
import {
  createAppStores,
  type AppStores,
} from '../../src/store/createAppStores';
import { createSocketPushChannel } from '../../src/sync/live/socketPushChannel';
import { createFakeDevice } from '../fakes/createFakeDevice';

export type ConnectedDevice = ReturnType<typeof createConnectedDevice>;

/** Returns a fake device whose requests and socket reach the real backend at `apiUrl`. */
export function createConnectedDevice(apiUrl: string) {
  return {
    ...createFakeDevice((url, init) => fetch(url, init)),
    configuration: { apiUrl },
    pushChannel: createSocketPushChannel(apiUrl),
  };
}

/** Starts the real stores and sync layer without screens or alerts. */
export async function startHeadlessApp(services: Services) {
  const stores = createAppStores(services);
  await stores.sync.loadFromDevice();
  const tasks = [stores.sync.startSync(), stores.temperatures.startCaching()];
  return { stores, stopApp: () => tasks.forEach(stopTask => stopTask()) };
}

function signInDriver(
  { auth }: AppStores,
  { companyCode }: Fleet,
  { username } = TEST_DRIVER,
) {
  return auth.signIn({
    companyCode,
    username,
    password: TEST_PASSWORD,
    autoLogin: true,
  });
}

/** Signs in whichever of the fleet's two drivers has no session. */
export async function signInCrew(stores: AppStores, fleet: Fleet) {
  const { sessions } = stores.sync;
  if (!sessions.getSession(fleet.driverId)) {
    await signInDriver(stores, fleet);
  }
  if (!sessions.getSession(fleet.coDriverId)) {
    await signInDriver(stores, fleet, TEST_CO_DRIVER);
  }
}

/** Signs the first driver in, and waits until every collection is fetched and stored. */
export async function signInAndFetch(stores: AppStores, fleet: Fleet) {
  await signInDriver(stores, fleet);
  await stores.sync.fetchCollections();
  // The fetched attachments have added the temperature collections.
  await stores.sync.fetchCollections();
}
