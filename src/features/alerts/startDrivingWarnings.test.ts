import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@kilopost/domain';
import {
  addMinutes,
  buildTachoActivities,
  buildTaps,
} from '../../../test/builders/workingTime';
import {
  advanceTime,
  renderApp,
  runAndSettle,
} from '../../../test/support/renderApp';
import { TEST_NOW } from '../../../test/support/testSetup';

const BREAK_PHRASE = 'Break due in 15 minutes. Look for a place to stop.';
const EIGHT_HOURS = [
  ['driving', 240],
  ['rest', 45],
  ['driving', 240],
  ['rest', 45],
];

function startAppAfter(steps, now = TEST_NOW) {
  return renderApp({ now, tables: { stateEntries: buildTaps(now, steps) } });
}

it('speaks the break warning once, and does not count availability as a break', async () => {
  const { device } = await startAppAfter([
    ['driving', 150],
    ['availability', 50],
    ['driving', 104],
  ]);
  expect(device.speaker.phrases).toEqual([]);
  await advanceTime(30 * MINUTE_MS);
  expect(device.speaker.phrases).toEqual([BREAK_PHRASE]);
});

it('speaks when 9 hours of daily driving are reached', async () => {
  const { device } = await startAppAfter([...EIGHT_HOURS, ['driving', 59]]);
  await advanceTime(10 * MINUTE_MS);
  expect(device.speaker.phrases).toEqual([expect.stringContaining('9 hours')]);
});

it('speaks when 56 hours of weekly driving are reached', async () => {
  const sixDays = Array(6)
    .fill([...EIGHT_HOURS, ['driving', 60], ['rest', 660]])
    .flat();
  const { device } = await startAppAfter(
    [...sixDays, ['driving', 119]],
    '2027-01-09T18:00:00.000Z',
  );
  await advanceTime(10 * MINUTE_MS);
  expect(device.speaker.phrases).toEqual([expect.stringContaining('56 hours')]);
});

it('speaks offline', async () => {
  const { device, setConnected } = await startAppAfter([['driving', 254]]);
  await setConnected(false);
  await advanceTime(MINUTE_MS);
  expect(device.speaker.phrases).toEqual([BREAK_PHRASE]);
});

it('states the real remaining time when the crossing is noticed late', async () => {
  const { device } = await startAppAfter([['driving', 266]]);
  expect(device.speaker.phrases).toEqual([
    expect.stringContaining('Break due in 4 minutes'),
  ]);
});

it('does not repeat a warning after a restart', async () => {
  const { device, restartApp } = await startAppAfter([['driving', 255]]);
  await restartApp();
  await advanceTime(2 * MINUTE_MS);
  expect(device.speaker.phrases).toEqual([BREAK_PHRASE]);
});

it('warns again after a break', async () => {
  const { device, getStores } = await startAppAfter([['driving', 255]]);
  await runAndSettle(() => getStores().workingTime.changeState('rest'));
  await advanceTime(45 * MINUTE_MS);
  await runAndSettle(() => getStores().workingTime.changeState('driving'));
  await advanceTime(255 * MINUTE_MS);
  expect(
    device.speaker.phrases.filter(phrase => phrase === BREAK_PHRASE),
  ).toHaveLength(2);
});

it('does not warn from a stale cache when the tachograph has recorded a break', async () => {
  const { backend, device, restartApp } = await renderApp({
    tables: {
      tachoActivities: buildTachoActivities(TEST_NOW, [['driving', 200]]),
    },
  });
  backend.tables.tachoActivities.push(
    ...buildTachoActivities(addMinutes(TEST_NOW, 60), [
      ['rest', 50],
      ['driving', 10],
    ]),
  );
  jest.setSystemTime(Date.now() + HOUR_MS);
  await restartApp();
  expect(device.speaker.phrases).toEqual([]);
});

describe('system notifications', () => {
  it('are scheduled just after the crossing while driving', async () => {
    const { device } = await startAppAfter([['driving', 200]]);
    expect(
      device.notifications.scheduled.get('drivingWarning:break'),
    ).toMatchObject({
      title: 'Break due in 15 minutes',
      timestamp: Date.parse(TEST_NOW) + 55 * MINUTE_MS + 10 * SECOND_MS,
    });
  });

  it('move when a manual record changes the driving time', async () => {
    const { device, getStores } = await startAppAfter([['driving', 200]]);
    const { timestamp } = device.notifications.scheduled.get(
      'drivingWarning:daily',
    );
    const record = {
      state: 'other_work',
      start: addMinutes(TEST_NOW, -30),
      end: TEST_NOW,
      note: null,
    };
    await runAndSettle(() => getStores().workingTime.addActivityRecord(record));
    expect(
      device.notifications.scheduled.get('drivingWarning:daily').timestamp,
    ).toBe(timestamp + 30 * MINUTE_MS);
  });

  it('are replaced by that of the finished break when a rest starts', async () => {
    const { device, getStores } = await startAppAfter([['driving', 200]]);
    await runAndSettle(() => getStores().workingTime.changeState('rest'));
    expect([...device.notifications.scheduled.keys()]).toEqual([
      'drivingWarning:breakEnd',
    ]);
  });

  it('are cancelled when the running app speaks the warning', async () => {
    const { device } = await startAppAfter([['driving', 254]]);
    await advanceTime(MINUTE_MS);
    expect(device.notifications.scheduled.has('drivingWarning:break')).toBe(
      false,
    );
  });
});
