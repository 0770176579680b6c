import { Platform } from 'react-native';
import {
  checkMultiple,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import { createPermissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

it.each([
  [{ fine: 'denied', coarse: 'granted' }, 'granted'],
  [{ fine: 'denied', coarse: 'denied' }, 'requestable'],
  [{ whenInUse: 'blocked' }, 'blocked'],
  [{ whenInUse: 'unavailable' }, 'unavailable'],
])('maps %j to %s', async (statuses, expected) => {
  checkMultiple.mockResolvedValue(statuses);

  expect(await createPermissions().getStatus('location')).toBe(expected);
});

it.each([
  ['denied', 'blocked'],
  ['granted', 'granted'],
])(
  'reads a check result of %s after a blocked request as %s',
  async (checkResult, expected) => {
    const permissions = createPermissions();
    requestMultiple.mockResolvedValue({ camera: 'blocked' });
    checkMultiple.mockResolvedValue({ camera: checkResult });

    await permissions.request('camera');

    expect(await permissions.getStatus('camera')).toBe(expected);
  },
);

it('requests notifications through their own API', async () => {
  requestNotifications.mockResolvedValue({ status: 'blocked' });

  expect(await createPermissions().request('notifications')).toBe('blocked');
});

it.each([
  [30, 'granted'],
  [31, 'requestable'],
])(
  'reads unrequested Bluetooth on Android API %i as %s',
  async (apiLevel, expected) => {
    const os = jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(apiLevel);
    checkMultiple.mockImplementation(async names =>
      Object.fromEntries(names.map(name => [name, 'denied'])),
    );

    const status = await createPermissions().getStatus('bluetooth');
    os.restore();

    expect(status).toBe(expected);
  },
);
