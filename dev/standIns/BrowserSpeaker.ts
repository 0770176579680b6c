import type { SpeechStatus } from '../../src/shared/services/alerts';
import { FakeSpeaker } from '../../test/fakes/FakeSpeaker';
import { logDeviceEvent } from './deviceLog';
import { isSwitchOn } from './deviceSwitches';

/** Writes each phrase that it records to the preview's log. */
export class BrowserSpeaker extends FakeSpeaker {
  override getStatus(): Promise<SpeechStatus> {
    return Promise.resolve(isSwitchOn('noSpeechEngine') ? 'noEngine' : 'ready');
  }

  override async speakPhrase(phrase: string): Promise<void> {
    await super.speakPhrase(phrase);
    logDeviceEvent(`Spoke: ${phrase}`);
  }

  override openInstaller(): Promise<void> {
    return Promise.resolve(logDeviceEvent('Opened the speech installer'));
  }
}
