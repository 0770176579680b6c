import type { LocalNotification } from '../../src/shared/services/alerts';
import { FakeNotifications } from '../../test/fakes/FakeNotifications';
import { logDeviceEvent } from './deviceLog';
import { isSwitchOn } from './deviceSwitches';

const BANNER_STYLE = `position: fixed; top: 48px; left: 3%; width: 94%; max-height: 30%; z-index: 1;
  overflow: hidden; padding: 16px; border: 0; border-radius: 20px; box-shadow: 0 4px 24px black;
  font: 15px/1.4 system-ui; text-align: left; white-space: pre-line; cursor: pointer`;

/** Logs each notification. While "Another app in front" is on, it also draws the latest one, for tapping. */
export class BrowserNotifications extends FakeNotifications {
  private readonly banner = document.createElement('button');

  override async showNotification(
    notification: LocalNotification,
  ): Promise<void> {
    if (isSwitchOn('notificationsBlocked')) {
      return;
    }
    await super.showNotification(notification);
    logDeviceEvent(`Notified: ${notification.title}`);
    if (isSwitchOn('inBackground')) {
      this.drawBanner(notification);
    }
  }

  override dismissNotification(id: string): Promise<void> {
    this.banner.remove();
    return super.dismissNotification(id);
  }

  override cancelAll(): Promise<void> {
    this.banner.remove();
    return super.cancelAll();
  }

  private drawBanner({ id, title, body }: LocalNotification): void {
    this.banner.textContent = `${title}\n${body}`;
    this.banner.style.cssText = BANNER_STYLE;
    this.banner.onclick = () => {
      this.banner.remove();
      this.pressNotification(id);
    };
    document.body.append(this.banner);
  }
}
