import type { ForegroundService } from '../../src/shared/services/alerts';
import { logDeviceEvent } from './deviceLog';
import { isSwitchOn } from './deviceSwitches';

/** A browser tab keeps running without a service. */
export const browserForegroundService: ForegroundService = {
  startService: () => Promise.resolve(),
  stopService: () => Promise.resolve(),
  isBatteryRestricted: () => Promise.resolve(isSwitchOn('batteryRestricted')),
  openBatterySettings: () =>
    Promise.resolve(logDeviceEvent('Opened the battery settings')),
};
