import Tts from 'react-native-tts';
import { speaker } from './speaker';

jest.mock('react-native-tts', () => ({}));

beforeEach(() => {
  for (const name of [
    'getInitStatus',
    'setDefaultLanguage',
    'setDucking',
    'speak',
    'stop',
  ]) {
    Tts[name] = jest.fn().mockResolvedValue('success');
  }
});

it('speaks in the given language', async () => {
  await speaker.speakPhrase('Nová trasa', 'cs');

  expect(Tts.setDefaultLanguage).toHaveBeenCalledWith('cs');
  expect(Tts.speak).toHaveBeenCalledWith('Nová trasa');
});

it.each([
  ['no_engine', 'noEngine', 'getInitStatus'],
  ['lang_missing_data', 'noVoice', 'setDefaultLanguage'],
  ['lang_not_supported', 'noVoice', 'setDefaultLanguage'],
])('reports %s as %s', async (code, expected, methodName) => {
  Tts[methodName].mockRejectedValue({ code });

  expect(await speaker.getStatus('cs')).toBe(expected);
});

it('falls back to the default voice', async () => {
  Tts.setDefaultLanguage.mockRejectedValue({ code: 'lang_missing_data' });

  await speaker.speakPhrase('Nová trasa', 'cs');

  expect(Tts.speak).toHaveBeenCalled();
});

it('rejects when the audio focus is refused', async () => {
  Tts.speak.mockRejectedValue(new Error('failed to request audio focus'));

  await expect(speaker.speakPhrase('New route', 'en')).rejects.toThrow(
    'audio focus',
  );
});

it('has nothing to stop without an engine', async () => {
  Tts.getInitStatus.mockRejectedValue({ code: 'no_engine' });

  await speaker.stopSpeaking();

  expect(Tts.stop).not.toHaveBeenCalled();
});
