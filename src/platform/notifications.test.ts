import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { FakeLifecycle } from '../../test/fakes/FakeLifecycle';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOTIFICATION = {
  id: 'messages',
  title: 'Title',
  body: 'Body',
  channelName: 'Alerts',
  payload: 'target',
};
const PRESS_DETAIL = { notification: { data: { payload: 'target' } } };

function setUpNotifications(lifecycle = new FakeLifecycle()) {
  const notifications = createNotifications(lifecycle, console);
  const payloads = [];
  notifications.onPress(payload => payloads.push(payload));
  return { notifications, payloads };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue(null);
});

it.each([
  ['android', 'Keep &lt;4 °C<br>H&amp;M'],
  ['ios', 'Keep <4 °C\nH&M'],
])('shows text literally on %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await setUpNotifications().notifications.showNotification({
    ...NOTIFICATION,
    body: 'Keep <4 °C\nH&M',
  });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expected);
});

it.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('with exact alarms %s schedules %s', async (setting, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({
    android: { alarm: AndroidNotificationSetting[setting] },
  });

  await setUpNotifications().notifications.scheduleNotification(
    NOTIFICATION,
    Date.now() + 60_000,
  );

  expect(
    notifee.createTriggerNotification.mock.lastCall[1].alarmManager,
  ).toEqual({ type: AlarmType[expected] });
});

it('does not let a cancellation overtake its notification', async () => {
  const { notifications } = setUpNotifications();

  await Promise.all([
    notifications.showNotification(NOTIFICATION),
    notifications.cancelAll(),
  ]);

  expect(
    notifee.cancelAllNotifications.mock.invocationCallOrder[0],
  ).toBeGreaterThan(notifee.displayNotification.mock.invocationCallOrder[0]);
});

it('shows a notification after an earlier one failed', async () => {
  const { notifications } = setUpNotifications();
  notifee.displayNotification.mockRejectedValueOnce(
    new Error('Native failure'),
  );

  const results = await Promise.allSettled([
    notifications.showNotification(NOTIFICATION),
    notifications.showNotification(NOTIFICATION),
  ]);

  expect(results.map(result => result.status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});

it.each([
  ['onForegroundEvent', 'PRESS', ['target']],
  ['onBackgroundEvent', 'PRESS', ['target']],
  ['onBackgroundEvent', 'DISMISSED', []],
])(
  'reports %s of type %s as the presses %j',
  async (methodName, type, expected) => {
    const { payloads } = setUpNotifications();

    await notifee[methodName].mock.lastCall[0]({
      type: EventType[type],
      detail: PRESS_DETAIL,
    });

    expect(payloads).toEqual(expected);
  },
);

it('reports the tap that launched the app once the activity exists', async () => {
  const lifecycle = new FakeLifecycle();
  lifecycle.setInForeground(false);
  const { payloads } = setUpNotifications(lifecycle);
  notifee.getInitialNotification.mockResolvedValue(PRESS_DETAIL);

  lifecycle.setInForeground(true);
  await new Promise(setImmediate);

  expect(payloads).toEqual(['target']);
});
