import { FakeStorage } from '../../../test/fakes/FakeStorage';
import { DeviceStorage } from '../storage/DeviceStorage';
import { ServerClock } from './ServerClock';

const DEVICE_TIME = '2027-01-08T10:00:00.000Z';

let storage;
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(DEVICE_TIME) });
  storage = new DeviceStorage(new FakeStorage(), console);
});

it('ignores an offset of 2 minutes', () => {
  const clock = new ServerClock(storage);

  clock.recordResponse('2027-01-08T10:02:00.000Z', Date.now());

  expect(clock.getNow()).toBe(DEVICE_TIME);
});

it('corrects a larger offset, also after a restart', async () => {
  new ServerClock(storage).recordResponse(
    '2027-01-08T09:57:00.000Z',
    Date.now(),
  );
  const restartedClock = new ServerClock(storage);

  await restartedClock.contact.loadValue();

  expect(restartedClock.getNow()).toBe('2027-01-08T09:57:00.000Z');
});

it('ignores a response that a suspended app read an hour late', () => {
  const clock = new ServerClock(storage);

  clock.recordResponse('2027-01-08T09:00:00.000Z', Date.now() - 3_600_000);

  expect(clock.getNow()).toBe(DEVICE_TIME);
});
