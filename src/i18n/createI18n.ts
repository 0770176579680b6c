import { createInstance, type i18n } from 'i18next';
import { en } from './locales/en';

export function createI18n(): i18n {
  const instance = createInstance();
  // With bundled resources and initAsync off, init completes synchronously.
  void instance.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // Text is rendered by React Native, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
