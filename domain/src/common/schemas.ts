import { z } from 'zod';

// The range of the `instant` type in the database.
const MIN_INSTANT_MS = Date.UTC(1970, 0, 1);
const MAX_INSTANT_MS = Date.UTC(2200, 0, 1);

/** With the `u` flag, a valid pair is one code point outside this range. */
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/u;

export const idSchema = z.guid().toLowerCase();

/** An ISO 8601 time with an offset. The output is in UTC, so outputs sort as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(
    text =>
      Date.parse(text) >= MIN_INSTANT_MS && Date.parse(text) < MAX_INSTANT_MS,
    { error: 'Expected a time in the years 1970 to 2199', abort: true },
  )
  .overwrite(text => new Date(text).toISOString());

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

/** Returns a schema for trimmed, non-empty text that PostgreSQL can store. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine(text => !text.includes('\0'), 'Must not contain a NUL character')
    .refine(
      text => !LONE_SURROGATE_PATTERN.test(text),
      'Must not contain a lone surrogate',
    );
}
