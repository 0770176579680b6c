import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/shared/services/device';

export class FakePermissions implements Permissions {
  /** A permission that is not listed is granted. */
  readonly statuses: Partial<Record<PermissionName, PermissionStatus>> = {};
  /** What the driver answers to a system prompt. */
  promptResult: PermissionStatus = 'granted';
  settingsOpenCount = 0;

  async getStatus(name: PermissionName) {
    return this.statuses[name] ?? 'granted';
  }

  async request(name: PermissionName) {
    if (this.statuses[name] === 'requestable') {
      this.statuses[name] = this.promptResult;
    }
    return this.getStatus(name);
  }

  async openSettings() {
    this.settingsOpenCount += 1;
  }
}
