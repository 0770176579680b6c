import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  Notifications,
} from '../shared/services/alerts';
import type { Lifecycle, Logger } from '../shared/services/device';
import { createSerialRunner } from '../shared/utils/createSerialRunner';
import { createEmitter } from '../shared/utils/emitter';

const CHANNEL_ID = 'alerts';

/** Call it once, while the bundle loads: Notifee needs its background handler by then. */
export function createNotifications(
  lifecycle: Lifecycle,
  logger: Logger,
): Notifications {
  const presses = createEmitter<string>();
  // Showing takes several native calls, so a later cancellation could otherwise overtake it.
  const runInOrder = createSerialRunner();

  function emitPress(notification: Notification | undefined): void {
    const payload = notification?.data?.payload;
    if (typeof payload === 'string') {
      presses.emit(payload);
    }
  }

  function forwardEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      emitPress(detail.notification);
    }
  }

  /** Android reports a launching tap only on request, once the activity exists. iOS sends an event. */
  function readLaunchPress(): void {
    if (Platform.OS === 'android' && lifecycle.isInForeground()) {
      stopWaitingForLaunch();
      notifee.getInitialNotification().then(
        launch => emitPress(launch?.notification),
        (error: unknown) =>
          logger.warn('Could not read the launching notification', error),
      );
    }
  }

  const stopWaitingForLaunch = lifecycle.onChange(readLaunchPress);
  notifee.onForegroundEvent(forwardEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(forwardEvent(event)));
  readLaunchPress();

  return {
    onPress: presses.subscribe,
    showNotification: notification =>
      runInOrder(async () => {
        await notifee.displayNotification(
          await prepareNotification(notification),
        );
      }),
    scheduleNotification: (notification, timestamp) =>
      runInOrder(async () => {
        await notifee.createTriggerNotification(
          await prepareNotification(notification),
          {
            type: TriggerType.TIMESTAMP,
            timestamp,
            alarmManager: { type: await getAlarmType() },
          },
        );
      }),
    cancelScheduled: id =>
      runInOrder(() => notifee.cancelTriggerNotification(id)),
    dismissNotification: id =>
      runInOrder(() => notifee.cancelDisplayedNotification(id)),
    cancelAll: () => runInOrder(() => notifee.cancelAllNotifications()),
  };
}

/** Creates or renames the Android channel, and returns the notification in Notifee's form. */
async function prepareNotification({
  id,
  title,
  body,
  channelName,
  payload,
}: LocalNotification): Promise<Notification> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { payload },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      // Android 7 has no channels, and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      showTimestamp: true,
      pressAction: { id: 'default' },
      // Notifee refuses a big-text style with an empty text.
      ...(body && {
        style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      }),
    },
    ios: { sound: 'default' },
  };
}

/** Notifee renders Android's texts as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replace(/&/g, '&amp;')
        .replace(/</g, '&lt;')
        .replace(/>/g, '&gt;')
        .replace(/\n/g, '<br>')
    : text;
}

/** Notifee silently drops an exact alarm without the permission, which Android 14 denies by default. */
async function getAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}
