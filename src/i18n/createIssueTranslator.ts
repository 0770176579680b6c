import type { TFunction } from 'i18next';
import type { z } from 'zod';

/** Returns a zod error map, so that a form can use the API's schema with translated messages. */
export function createIssueTranslator(t: TFunction): z.core.$ZodErrorMap {
  return issue => {
    switch (issue.code) {
      case 'too_small':
        return t('common.validation.required');
      case 'too_big':
        return t('common.validation.tooLong', {
          maximum: Number(issue.maximum),
        });
      default:
        return t('common.validation.invalid');
    }
  };
}
