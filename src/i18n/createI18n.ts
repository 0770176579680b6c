import { createInstance, type i18n } from 'i18next';
import { FALLBACK_LANGUAGE, RESOURCES, type Language } from './languages';

export function createI18n(language: Language = FALLBACK_LANGUAGE): i18n {
  const instance = createInstance();
  // With bundled resources and initAsync off, init completes synchronously.
  void instance.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: RESOURCES,
    initAsync: false,
    // Text is rendered by React Native, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
