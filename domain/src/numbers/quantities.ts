import { normalizeNumberText, parseDecimal } from './parseDecimal';
import type { ParseResult } from './parseResult';

export const MAX_ODOMETER_KM = 9_999_999;
export const MAX_LITRES = 1_500;
export const MAX_PRICE_PER_LITRE = 9_999;
/** The number of fraction digits that are stored. */
export const LITRES_SCALE = 3;
export const PRICE_SCALE = 4;

const DISTANCE_UNIT = / ?(km|км)\.?$/i;
const VOLUME_UNIT = / ?(l|lt|ltr|lit(re|er)s?|л)\.?$/i;
const PER_LITRE = / ?\/ ?(l|л)$/i;
// Minor units (145.9p, 168,9 ct) are absent: dropping one would change the amount.
const CURRENCY_SIGN =
  '€|£|kč|zł|ft|kr|lei|fr|eur|gbp|chf|czk|pln|huf|ron|dkk|nok|sek';
const CURRENCY = new RegExp(
  `^(kr\\.|fr\\.|${CURRENCY_SIGN}) ?| ?(${CURRENCY_SIGN})\\.?$`,
  'i',
);
/** "35,-" is a price without a fraction. */
const EMPTY_FRACTION = /[.,]-+$/;

function countFractionDigits(decimal: string): number {
  return decimal.split('.')[1]?.length ?? 0;
}

/** Parses a reading in kilometres. "100,000", "100.000" and "100 000" are all 100000. */
export function parseOdometer(text: string): ParseResult<number> {
  const result = parseDecimal(
    normalizeNumberText(text)
      .replace(DISTANCE_UNIT, '')
      .replace(/^(\d{1,3})[., ](\d{3})$/, '$1$2'),
  );
  if ('errorCode' in result) {
    return result;
  }
  const kilometres = Number(result.value);
  if (kilometres < 0 || kilometres > MAX_ODOMETER_KM) {
    return { errorCode: 'odometer_out_of_range' };
  }
  // Dashboards show tenths, which are dropped. Below 1000, "412,3" is more
  // likely an unfinished "412,318".
  const maxFractionDigitCount = kilometres >= 1_000 ? 1 : 0;
  return countFractionDigits(result.value) > maxFractionDigitCount
    ? { errorCode: 'odometer_not_whole' }
    : { value: Math.floor(kilometres) };
}

/** Parses a volume above 0 and up to `MAX_LITRES` into decimal text. */
export function parseLitres(text: string): ParseResult<string> {
  const numberText = normalizeNumberText(text).replace(VOLUME_UNIT, '');
  // "412,500" is not ambiguous, because no tank holds 412500 litres.
  if (/^\+? ?0*[1-9][.,]\d{3}$/.test(numberText)) {
    return { errorCode: 'litres_ambiguous' };
  }
  const result = parseDecimal(numberText);
  if ('errorCode' in result) {
    return result;
  }
  if (Number(result.value) <= 0 || Number(result.value) > MAX_LITRES) {
    return { errorCode: 'litres_out_of_range' };
  }
  return countFractionDigits(result.value) > LITRES_SCALE
    ? { errorCode: 'too_many_decimals' }
    : result;
}

/** Parses a price per litre into decimal text. Pumps show three decimals, so "1,600" is 1.600. */
export function parsePrice(text: string): ParseResult<string> {
  const result = parseDecimal(
    normalizeNumberText(text)
      .replace(PER_LITRE, '')
      .replace(CURRENCY, '')
      .replace(EMPTY_FRACTION, ''),
  );
  if ('errorCode' in result) {
    return result;
  }
  if (Number(result.value) <= 0 || Number(result.value) > MAX_PRICE_PER_LITRE) {
    return { errorCode: 'price_out_of_range' };
  }
  return countFractionDigits(result.value) > PRICE_SCALE
    ? { errorCode: 'too_many_decimals' }
    : result;
}
