import { cs } from './locales/cs';
import { de } from './locales/de';
import { en } from './locales/en';
import { pl } from './locales/pl';

/** ISO 639-1 codes. */
export const LANGUAGES = ['en', 'de', 'pl', 'cs'] as const;
export type Language = (typeof LANGUAGES)[number];

export const FALLBACK_LANGUAGE: Language = 'en';

/** Never translated, so that a driver finds their language in any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  pl: 'Polski',
  cs: 'Čeština',
};

export const RESOURCES = {
  en: { translation: en },
  de: { translation: de },
  pl: { translation: pl },
  cs: { translation: cs },
} satisfies Record<Language, unknown>;

/** Returns the first of `languageCodes` that the app has, or else the fallback. */
export function selectLanguage(languageCodes: string[]): Language {
  return languageCodes.find(isLanguage) ?? FALLBACK_LANGUAGE;
}

function isLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some(language => language === languageCode);
}
