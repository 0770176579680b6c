import type { ForegroundService } from '../../src/shared/services/alerts';

export class FakeForegroundService implements ForegroundService {
  isRunning = false;
  hasBatteryRestriction = false;
  settingsOpenCount = 0;

  isBatteryRestricted = async () => this.hasBatteryRestriction;

  async startService() {
    this.isRunning = true;
  }

  async stopService() {
    this.isRunning = false;
  }

  async openBatterySettings() {
    this.settingsOpenCount += 1;
  }
}
