import type { Speaker, SpeechStatus } from '../../src/shared/services/alerts';

export class FakeSpeaker implements Speaker {
  readonly phrases: string[] = [];
  readonly openedInstallers: SpeechStatus[] = [];
  status: SpeechStatus = 'ready';
  stopCount = 0;

  async getStatus() {
    return this.status;
  }

  async speakPhrase(phrase: string) {
    if ((await this.getStatus()) === 'noEngine') {
      throw new Error('No text-to-speech engine is installed');
    }
    this.phrases.push(phrase);
  }

  async stopSpeaking() {
    this.stopCount += 1;
  }

  async openInstaller(status: SpeechStatus) {
    this.openedInstallers.push(status);
  }
}
