import type { ParseResult } from '@kilopost/domain';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import { translateNumberError } from './translateNumberError';

/** Returns the schema of a form field that `parseText` reads, with translated messages. */
export function createNumberSchema<Value>(
  t: TFunction,
  parseText: (text: string) => ParseResult<Value>,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if ('errorCode' in result) {
      context.addIssue(translateNumberError(t, result.errorCode, text));
      return z.NEVER;
    }
    return result.value;
  });
}
