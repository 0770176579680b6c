import { readFileSync } from 'node:fs';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createForegroundService } from './foregroundService';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

function startService(platform: string) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  return createForegroundService().startService({
    channelName: 'Service',
    title: 'Title',
    body: 'Body',
  });
}

it('starts the service with the type that the manifest declares', async () => {
  await startService('android');

  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
    ],
  });
  expect(
    readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8'),
  ).toContain('android:foregroundServiceType="specialUse"');
});

it('uses a silent channel', async () => {
  await startService('android');

  expect(notifee.createChannel.mock.lastCall[0].importance).toBe(
    AndroidImportance.LOW,
  );
});

it('keeps its task pending', async () => {
  await startService('android');
  const [runTask] = notifee.registerForegroundService.mock.lastCall;

  expect(await Promise.race([runTask(), 'pending'])).toBe('pending');
});

it('shows nothing on iOS', async () => {
  await startService('ios');

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
