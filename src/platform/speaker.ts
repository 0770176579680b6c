import Tts from 'react-native-tts';
import type { Speaker } from '../shared/services/alerts';

function isFulfilled(operation: Promise<unknown>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}

export const speaker: Speaker = {
  async getStatus(language) {
    if (!(await isFulfilled(Tts.getInitStatus()))) {
      return 'noEngine';
    }
    return (await isFulfilled(Tts.setDefaultLanguage(language)))
      ? 'ready'
      : 'noVoice';
  },

  async speakPhrase(phrase, language) {
    // `getStatus` selects the language. Without a voice for it, the engine's default voice speaks.
    if ((await speaker.getStatus(language)) === 'noEngine') {
      throw new Error('No text-to-speech engine is installed');
    }
    // Lowers the volume of the radio and the navigation app. On iOS it also overrides the silent switch.
    await Tts.setDucking(true);
    // `speak` returns a promise, contrary to its type declaration.
    await Promise.resolve(Tts.speak(phrase));
  },

  async stopSpeaking() {
    if (await isFulfilled(Tts.getInitStatus())) {
      await Tts.stop(false);
    }
  },

  async openInstaller(status) {
    await (status === 'noEngine'
      ? Tts.requestInstallEngine()
      : Tts.requestInstallData());
  },
};
