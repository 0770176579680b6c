import type { ParseResult } from './parseResult';

/** Each pattern captures the integer part and the fraction. The first match applies. */
const NUMBER_PATTERNS = [
  // 1234, 1234.5, 1234,5 and ,5
  /^(\d*)(?:[.,](\d*))?$/,
  // 1 234,5 and the Swiss 1'234.5
  /^([1-9]\d{0,2}(?:[ ']\d{3})+)(?:[.,](\d*))?$/,
  // 1.234,5
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  // 1,234.5
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
];

/** Replaces the spaces, apostrophes and dashes of keyboards and pasted text with ASCII. */
export function normalizeNumberText(text: string): string {
  return text
    .replace(/[‘’´`ʼ]/g, "'")
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E\u2060]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,]) ?/g, '$1')
    .trim();
}

/**
 * Parses a signed number with either decimal separator and any European digit
 * grouping. A single comma or point is the decimal separator. `value` is plain
 * decimal text with the typed fraction digits, such as "-18.50".
 */
export function parseDecimal(text: string): ParseResult<string> {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') {
    return { errorCode: 'empty' };
  }
  const unsignedText = normalizedText.replace(/^[+-] ?/, '');
  const match = NUMBER_PATTERNS.map(pattern => pattern.exec(unsignedText)).find(
    result => result !== null,
  );
  if (!match || !/\d/.test(unsignedText)) {
    return { errorCode: 'invalid_number' };
  }
  const [, groupedDigits = '', fractionDigits] = match;
  const integerDigits = groupedDigits.replace(/^0+|\D/g, '') || '0';
  const magnitude = fractionDigits
    ? `${integerDigits}.${fractionDigits}`
    : integerDigits;
  const isNegative = normalizedText.startsWith('-') && /[1-9]/.test(magnitude);
  return { value: isNegative ? `-${magnitude}` : magnitude };
}
