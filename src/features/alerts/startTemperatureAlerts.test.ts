import { HOUR_MS, MINUTE_MS } from '@kilopost/domain';
import {
  buildChillerTables,
  buildReadings,
} from '../../../test/builders/units';
import { advanceTime, renderApp } from '../../../test/support/renderApp';

const POLL_INTERVAL_MS = 5 * MINUTE_MS;

async function startWithReadings(celsiusByTime) {
  const tables = buildChillerTables(celsiusByTime);
  const [readings] = Object.values(tables.readingsByUnitId);
  return {
    ...(await renderApp({ tables })),
    addReadings: additions => readings.push(...buildReadings(additions)),
  };
}

it('speaks a reading outside the range', async () => {
  const { device, addReadings } = await startWithReadings({ '09:40': 4 });
  addReadings({ '09:45': 8.4 });
  await advanceTime(POLL_INTERVAL_MS);
  expect(device.speaker.phrases).toEqual([
    'TR-207 is too warm. 8.4 degrees. Check the cooling unit.',
  ]);
});

it('does not repeat itself within an episode', async () => {
  const { device, addReadings } = await startWithReadings({ '09:40': 8 });
  addReadings({ '09:45': 9 });
  await advanceTime(POLL_INTERVAL_MS);
  expect(device.speaker.phrases).toHaveLength(1);
});

it('does not repeat itself after a restart', async () => {
  const { device, restartApp } = await startWithReadings({ '09:40': 8 });
  await restartApp();
  expect(device.speaker.phrases).toHaveLength(1);
});

it('speaks a second episode', async () => {
  const { device, addReadings } = await startWithReadings({ '09:40': 8 });
  addReadings({ '09:43': 5, '09:46': 7 });
  await advanceTime(POLL_INTERVAL_MS);
  expect(device.speaker.phrases).toHaveLength(2);
});

it('speaks once when the sensor has been silent for 30 minutes', async () => {
  const { device } = await startWithReadings({ '09:15': 4 });
  await advanceTime(10 * MINUTE_MS);
  expect(device.speaker.phrases).toEqual([
    'No temperature from TR-207. Check the cooling unit.',
  ]);
});

it('does not report a lost connection as a silent sensor', async () => {
  const { device, setConnected } = await startWithReadings({ '09:15': 4 });
  await setConnected(false);
  await advanceTime(10 * MINUTE_MS);
  expect(device.speaker.phrases).toEqual([]);
});

it('does not report a stale cache as a silent sensor', async () => {
  const { device, addReadings, restartApp } = await startWithReadings({
    '09:40': 4,
  });
  addReadings({ '10:40': 4 });
  jest.setSystemTime(Date.now() + HOUR_MS);
  await restartApp();
  expect(device.speaker.phrases).toEqual([]);
});
