import type {
  LocalNotification,
  Notifications,
} from '../../src/shared/services/alerts';
import { createEmitter } from '../../src/shared/utils/emitter';

export class FakeNotifications implements Notifications {
  /** By id. */
  readonly shown = new Map<string, LocalNotification>();
  /** By id. They are never moved to `shown`. */
  readonly scheduled = new Map<
    string,
    LocalNotification & { timestamp: number }
  >();
  private readonly presses = createEmitter<string>();
  readonly onPress = this.presses.subscribe;

  async showNotification(notification: LocalNotification) {
    this.shown.set(notification.id, notification);
  }

  async scheduleNotification(
    notification: LocalNotification,
    timestamp: number,
  ) {
    this.scheduled.set(notification.id, { ...notification, timestamp });
  }

  async cancelScheduled(id: string) {
    this.scheduled.delete(id);
  }

  async dismissNotification(id: string) {
    this.shown.delete(id);
  }

  async cancelAll() {
    this.shown.clear();
    this.scheduled.clear();
  }

  pressNotification(id: string) {
    const notification = this.shown.get(id);
    if (!notification) {
      throw new Error(`No notification with the id "${id}" is shown`);
    }
    this.shown.delete(id);
    this.presses.emit(notification.payload);
  }
}
