import type { LinkOpener } from '../../src/shared/services/device';

export class FakeLinks implements LinkOpener {
  readonly openedUrls: string[] = [];
  /** URL schemes that no installed app handles, such as "waze:". */
  missingSchemes: string[] = [];

  async openUrl(url: string) {
    const isHandled = !this.missingSchemes.some(scheme =>
      url.startsWith(scheme),
    );
    if (isHandled) {
      this.openedUrls.push(url);
    }
    return isHandled;
  }
}
