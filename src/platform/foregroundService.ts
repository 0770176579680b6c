import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { ForegroundService } from '../shared/services/alerts';

const CHANNEL_ID = 'service';
const NOTIFICATION_ID = 'service';

/** Call it once, while the bundle loads: Android can restart the service without an activity. */
export function createForegroundService(): ForegroundService {
  // React Native runs timers, and with them `fetch`, in the background only while this task is pending.
  notifee.registerForegroundService(() => new Promise(() => {}));

  return {
    async startService({ channelName, title, body }) {
      if (Platform.OS !== 'android') {
        return;
      }
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.LOW,
        badge: false,
        vibration: false,
      });
      await notifee.displayNotification({
        id: NOTIFICATION_ID,
        title,
        body,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          importance: AndroidImportance.LOW,
          asForegroundService: true,
          // The only type without a time limit that fits. It must match AndroidManifest.xml.
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
          ],
          ongoing: true,
          autoCancel: false,
          onlyAlertOnce: true,
          pressAction: { id: 'default' },
        },
      });
    },
    stopService: () => notifee.stopForegroundService(),
    isBatteryRestricted: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };
}
