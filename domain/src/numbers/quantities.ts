import { normalizeNumberText, parseDecimal } from './parseDecimal';
import type { NumberErrorCode, ParseResult } from './parseResult';

export const MAX_ODOMETER_KM = 9_999_999;

/** The decimals above 0 and up to `maximum`, with at most `scale` fraction digits. */
export interface DecimalRange {
  maximum: number;
  scale: number;
  errorCode: NumberErrorCode;
}
export const LITRES_RANGE: DecimalRange = {
  maximum: 1_500,
  scale: 3,
  errorCode: 'litres_out_of_range',
};
export const PRICE_RANGE: DecimalRange = {
  maximum: 9_999,
  scale: 4,
  errorCode: 'price_out_of_range',
};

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

export function findRangeError(
  decimal: string,
  { maximum, scale, errorCode }: DecimalRange,
): NumberErrorCode | null {
  if (Number(decimal) <= 0 || Number(decimal) > maximum) {
    return errorCode;
  }
  return countFractionDigits(decimal) > scale ? 'too_many_decimals' : null;
}

function parseDecimalInRange(
  text: string,
  range: DecimalRange,
): ParseResult<string> {
  const result = parseDecimal(text);
  const errorCode = 'value' in result && findRangeError(result.value, range);
  return errorCode ? { errorCode } : result;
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

/** Parses a volume in `LITRES_RANGE` into decimal text. */
export function parseLitres(text: string): ParseResult<string> {
  const numberText = normalizeNumberText(text).replace(VOLUME_UNIT, '');
  // "412,500" is not ambiguous, because no tank holds 412500 litres.
  if (/^\+? ?0*[1-9][.,]\d{3}$/.test(numberText)) {
    return { errorCode: 'litres_ambiguous' };
  }
  return parseDecimalInRange(numberText, LITRES_RANGE);
}

/** Parses a price per litre into decimal text. Pumps show three decimals, so "1,600" is 1.600. */
export function parsePrice(text: string): ParseResult<string> {
  const numberText = normalizeNumberText(text)
    .replace(PER_LITRE, '')
    .replace(CURRENCY, '')
    .replace(EMPTY_FRACTION, '');
  return parseDecimalInRange(numberText, PRICE_RANGE);
}
