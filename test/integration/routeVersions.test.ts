import { insertRoute } from '../../dev/dispatch/insertRoute';
import { SITES } from '../../dev/seed/sites';
import {
  createConnectedDevice,
  signInAndFetch,
  startHeadlessApp,
} from '../support/headlessApp';
import { setUpBackendTests } from '../support/setUpBackendTests';

const backend = setUpBackendTests();

let app, collection, device, stopId;
beforeEach(async () => {
  [stopId] = (await dispatchRoute('Finished', 'done')).stopIds;
  device = createConnectedDevice(backend.url);
  app = await startHeadlessApp(device);
  collection = app.stores.routes.collection;
  await signInAndFetch(app.stores, backend.fleet);
});
afterEach(() => app.stopApp());

function dispatchRoute(name, status) {
  return insertRoute(backend.database, backend.fleet.vehicleId, {
    name,
    status,
    stops: [SITES.nuremberg],
  });
}

it('does not download a cached closed route again', async () => {
  let downloadedText = '';
  device.network.interceptRequests('GET /routes', async forwardRequest => {
    const response = await forwardRequest();
    downloadedText += await response.clone().text();
    return response;
  });

  await dispatchRoute('Planned', 'assigned');
  await collection.fetchData();

  expect(downloadedText).toContain('Planned');
  expect(downloadedText).not.toContain('Finished');
});

it('keeps a cached closed route beside a new one', async () => {
  await dispatchRoute('Planned', 'assigned');
  await collection.fetchData();

  expect(collection.getView().data).toMatchObject([
    { name: 'Finished' },
    { name: 'Planned' },
  ]);
});

it('downloads a closed route that has changed', async () => {
  await backend.runSql("update stops set name = 'Renamed' where id = $1", [
    stopId,
  ]);
  await collection.fetchData();

  expect(collection.getView().data).toMatchObject([
    { stops: [{ name: 'Renamed' }] },
  ]);
});

it('drops a closed route that was deleted', async () => {
  await backend.runSql('delete from routes where vehicle_id = $1', [
    backend.fleet.vehicleId,
  ]);
  await collection.fetchData();

  expect(collection.getView().data).toEqual([]);
});
