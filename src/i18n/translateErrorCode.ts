import type { TFunction } from 'i18next';
import { errors } from './locales/en/errors';

function isTranslatedCode(code: string): code is keyof typeof errors {
  return Object.keys(errors).includes(code);
}

/** Returns the driver's wording for the error code of a rejected write. */
export function translateErrorCode(t: TFunction, code: string | null): string {
  return code && isTranslatedCode(code)
    ? t(`errors.${code}`)
    : t('errors.unknown');
}
