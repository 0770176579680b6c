import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../shared/services/device';

const { ANDROID, IOS } = PERMISSIONS;
const ANDROID_12_API_LEVEL = 31;

/** Any one of a name's native permissions is sufficient. Android 12 requires asking for both locations at once. */
function getNativePermissions(
  name: Exclude<PermissionName, 'notifications'>,
): Permission[] {
  const isIos = Platform.OS === 'ios';
  switch (name) {
    case 'location':
      return isIos
        ? [IOS.LOCATION_WHEN_IN_USE]
        : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
    case 'camera':
      return isIos ? [IOS.CAMERA] : [ANDROID.CAMERA];
    case 'bluetooth':
      return isIos ? [IOS.BLUETOOTH] : getAndroidBluetoothPermissions();
  }
}

/** Before Android 12, Bluetooth is granted at installation. */
function getAndroidBluetoothPermissions(): Permission[] {
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL
    ? [ANDROID.BLUETOOTH_CONNECT, ANDROID.BLUETOOTH_SCAN]
    : [];
}

function combineStatuses(
  statusesByPermission: Record<string, NativeStatus>,
): PermissionStatus {
  const statuses = Object.values(statusesByPermission);
  if (
    statuses.length === 0 ||
    statuses.includes('granted') ||
    statuses.includes('limited')
  ) {
    return 'granted';
  }
  if (statuses.includes('denied')) {
    return 'requestable';
  }
  return statuses.includes('blocked') ? 'blocked' : 'unavailable';
}

export function createPermissions(): Permissions {
  // Android reports `blocked` only as the result of a request, never of a check.
  const lastRequestStatuses = new Map<PermissionName, PermissionStatus>();
  return {
    async getStatus(name) {
      const status = combineStatuses(
        name === 'notifications'
          ? { [name]: (await checkNotifications()).status }
          : await checkMultiple(getNativePermissions(name)),
      );
      return status === 'requestable' &&
        lastRequestStatuses.get(name) === 'blocked'
        ? 'blocked'
        : status;
    },
    async request(name) {
      const status = combineStatuses(
        name === 'notifications'
          ? { [name]: (await requestNotifications(['alert', 'sound'])).status }
          : await requestMultiple(getNativePermissions(name)),
      );
      lastRequestStatuses.set(name, status);
      return status;
    },
    openSettings: () => openSettings('application'),
  };
}
