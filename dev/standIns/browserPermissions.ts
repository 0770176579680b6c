import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/shared/services/device';
import { logDeviceEvent } from './deviceLog';
import { isSwitchOn, setSwitch } from './deviceSwitches';

/** A permission is granted unless a switch such as "cameraBlocked" or "cameraNotAsked" is on. */
function getStatus(name: PermissionName): Promise<PermissionStatus> {
  if (isSwitchOn(`${name}NotAsked`) || isSwitchOn(`${name}Denied`)) {
    return Promise.resolve('requestable');
  }
  return Promise.resolve(isSwitchOn(`${name}Blocked`) ? 'blocked' : 'granted');
}

export const browserPermissions: Permissions = {
  getStatus,
  request(name) {
    setSwitch(`${name}NotAsked`, false);
    return getStatus(name);
  },
  openSettings: () =>
    Promise.resolve(logDeviceEvent('Opened the system settings')),
};
