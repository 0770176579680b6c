import { DAY_MS, MINUTE_MS } from '@kilopost/domain';
import {
  buildAttachment,
  buildReadings,
  buildReadingSeries,
  buildUnitTables,
} from '../../../test/builders/units';
import {
  createTestSetup,
  DRIVER_LOGIN,
  TEST_NOW,
} from '../../../test/support/testSetup';
import { createAppRuntime } from '../../createAppRuntime';

const ATTACHMENT = buildAttachment({ attachedAt: '2026-12-01T00:00:00.000Z' });

async function startRuntime(device) {
  const runtime = createAppRuntime(device);
  await runtime.startApp();
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...runtime,
    getReadings: () =>
      runtime.stores.temperatures.store.getState()[ATTACHMENT.unit.id].data,
  };
}

async function signIn(readings, now = TEST_NOW) {
  const { backend, device } = createTestSetup(
    buildUnitTables(readings, ATTACHMENT),
    now,
  );
  const runtime = await startRuntime(device);
  await runtime.stores.auth.signIn(DRIVER_LOGIN);
  await jest.advanceTimersByTimeAsync(0);
  return { backend, device, runtime };
}

async function getSegmentKeys(device) {
  return (await device.storage.getAllKeys()).filter(key =>
    key.includes('temp-readings'),
  );
}

it('has a week of readings after an offline restart', async () => {
  const { device, runtime } = await signIn(
    buildReadingSeries(7 * 1_440, TEST_NOW),
  );
  runtime.stopApp();
  device.network.setConnected(false);

  expect((await startRuntime(device)).getReadings()).toHaveLength(7 * 1_440);
});

it('stores a week at one reading a minute in values below 100 kB', async () => {
  const { device } = await signIn(buildReadingSeries(7 * 1_440, TEST_NOW));

  const values = Object.values(
    await device.storage.getMany(await getSegmentKeys(device)),
  );

  expect(Math.max(...values.map(value => value.length))).toBeLessThan(100_000);
});

it('polls only the recent hours', async () => {
  const { device } = await signIn([]);
  device.network.requests = [];

  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(
    device.network
      .findRequests('GET /units/')
      .map(({ line }) => line.split('?')[1]),
  ).toEqual(['from=2027-01-08T08:00:00.000Z&to=2027-01-08T10:00:00.000Z']);
});

it('moves the cached days along at midnight', async () => {
  const { device } = await signIn([], '2027-01-08T23:55:00.000Z');

  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  const days = (await getSegmentKeys(device))
    .join()
    .match(/(?<=2027-01-)\d\d/g);
  expect(days.sort()).toEqual(['02', '03', '04', '05', '06', '07', '08', '09']);
});

it('deletes the days that expired while the app was closed', async () => {
  const { device, runtime } = await signIn([]);
  runtime.stopApp();
  jest.setSystemTime(Date.now() + 60 * DAY_MS);

  await startRuntime(device);

  expect((await getSegmentKeys(device)).join()).not.toContain('2027-01');
});

it('shows a sent manual reading once', async () => {
  const { runtime } = await signIn([]);

  await runtime.stores.temperatures.addReading(ATTACHMENT.unit, 4);
  await jest.advanceTimersByTimeAsync(0);

  expect(runtime.getReadings()).toHaveLength(1);
});

it('keeps the last polled readings after an offline detach', async () => {
  const { backend, device, runtime } = await signIn([]);
  backend.tables.readingsByUnitId[ATTACHMENT.unit.id] = buildReadings({
    '09:45': 4,
  });
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
  device.network.setConnected(false);

  await runtime.stores.units.detachUnit(ATTACHMENT.unit);

  expect(runtime.getReadings()).toHaveLength(1);
});

it('clears the readings at sign-out', async () => {
  const { device, runtime } = await signIn(buildReadings({ '09:00': 4 }));

  await runtime.stores.auth.signOut(
    runtime.stores.sync.sessions.getActiveDriverId(),
  );
  await jest.advanceTimersByTimeAsync(0);

  expect(runtime.getReadings()).toEqual([]);
  expect(await getSegmentKeys(device)).toEqual([]);
});
