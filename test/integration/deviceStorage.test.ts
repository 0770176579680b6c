import { MEGABYTE } from '@kilopost/domain';
import { createChunkedStorage } from '../../src/platform/chunkedStorage';
import { buildTemporaryFile } from '../fakes/fakeFiles';
import { FakeStorage } from '../fakes/FakeStorage';
import {
  createConnectedDevice,
  signInAndFetch,
  startHeadlessApp,
} from '../support/headlessApp';
import { insertVehicleHistory } from '../support/insertVehicleHistory';
import { startTestBackend } from '../support/startTestBackend';

const PHOTO_COUNT = 30;
const PHOTO_SIZE_BYTES = 4 * MEGABYTE;
const ITEM_COUNT = 5_000;
const ANDROID_ROW_LIMIT_BYTES = 2 * MEGABYTE;

async function queuePhotos({ documentDrafts, sync }) {
  const photo = buildTemporaryFile('x'.repeat(PHOTO_SIZE_BYTES));
  const key = { driverId: sync.sessions.getActiveDriverId() };
  for (let index = 0; index < PHOTO_COUNT; index += 1) {
    await documentDrafts.savePage(key, index, photo);
  }
  await documentDrafts.sendDraft(key);
}

describe('a busy vehicle with thirty 4 MB photos and 5,000 items queued, after an offline restart', () => {
  let backend, rows, device, previousApp, app;

  beforeAll(async () => {
    backend = await startTestBackend();
    const fleet = await backend.createFleet();
    await insertVehicleHistory(backend, fleet, 10);
    rows = new FakeStorage();
    device = {
      ...createConnectedDevice(backend.url),
      storage: createChunkedStorage(rows),
    };
    previousApp = await startHeadlessApp(device);
    await signInAndFetch(previousApp.stores, fleet);
    device.network.setConnected(false);
    await queuePhotos(previousApp.stores);
    for (let index = 0; index < ITEM_COUNT; index += 1) {
      await previousApp.stores.proof.saveScan({
        value: `PALLET-${index}`,
        symbology: 'code-128',
      });
    }
    previousApp.stopApp();
    app = await startHeadlessApp(device);
  });
  afterAll(async () => {
    app.stopApp();
    await backend.stopBackend();
  });

  it('has every item in its order', () => {
    const items = app.stores.sync.outbox.getItems();

    expect(items).toHaveLength(PHOTO_COUNT + ITEM_COUNT);
    expect(items).toEqual(previousApp.stores.sync.outbox.getItems());
  });

  it('has every photo', () => {
    const sizes = app.stores.sync.outbox
      .getItems()
      .filter(({ file }) => file)
      .map(({ file }) => device.uploadStorage.files.get(file.name).length);

    expect(sizes).toEqual(new Array(PHOTO_COUNT).fill(PHOTO_SIZE_BYTES));
  });

  it('has the routes, which together exceed the row limit', () => {
    const getRoutesText = ({ stores }) =>
      JSON.stringify(stores.routes.collection.getView().data);

    expect(getRoutesText(app).length).toBeGreaterThan(ANDROID_ROW_LIMIT_BYTES);
    expect(getRoutesText(app)).toBe(getRoutesText(previousApp));
  });

  it('has no row above half of the row limit', () => {
    const sizes = [...rows.values.values()].map(text =>
      Buffer.byteLength(text),
    );

    expect(Math.max(...sizes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES / 2);
  });
});
