import type { LocalNotification } from '../../src/shared/services/alerts';
import { FakeNotifications } from '../../test/fakes/FakeNotifications';
import { logDeviceEvent } from './deviceLog';

export class BrowserNotifications extends FakeNotifications {
  override showNotification(notification: LocalNotification): Promise<void> {
    logDeviceEvent(`Notified: ${notification.title}`);
    return super.showNotification(notification);
  }
}
