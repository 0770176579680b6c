import type { Unit } from './schemas';

/** ISO 6346: owner code, equipment category, serial number and check digit. */
const CONTAINER_NUMBER_PATTERN = /^[A-Z]{3}[UJZ]\d{7}$/;

/** A character's index is its ISO 6346 value. The standard skips multiples of 11. */
const CONTAINER_ALPHABET = '0123456789A_BCDEFGHIJK_LMNOPQRSTU_VWXYZ';

/**
 * Returns the form in which unit numbers are compared: upper case, without spaces
 * and hyphens. The SQL function `normalise_unit_number` does the same.
 */
export function normaliseUnitNumber(text: string): string {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

/** Whether `text` is an ISO 6346 container number with the right check digit. */
export function isValidContainerNumber(text: string): boolean {
  const number = normaliseUnitNumber(text);
  if (!CONTAINER_NUMBER_PATTERN.test(number)) {
    return false;
  }
  const weightedSum = Array.from(number.slice(0, -1)).reduce(
    (sum, character, index) =>
      sum + CONTAINER_ALPHABET.indexOf(character) * 2 ** index,
    0,
  );
  return (weightedSum % 11) % 10 === Number(number.slice(-1));
}

/** Whether `text` has the shape of a container number but fails its check digit. */
export function hasWrongCheckDigit(text: string): boolean {
  return (
    CONTAINER_NUMBER_PATTERN.test(normaliseUnitNumber(text)) &&
    !isValidContainerNumber(text)
  );
}

/** Units by normalised number. */
type UnitIndex = Map<string, Unit>;

export function buildUnitIndex(units: Unit[]): UnitIndex {
  return new Map(units.map(unit => [normaliseUnitNumber(unit.number), unit]));
}

/** Returns the units whose number contains `text`: the exact match, then prefix matches, then the rest. */
export function searchUnits(index: UnitIndex, text: string): Unit[] {
  const query = normaliseUnitNumber(text);
  const prefixMatches: Unit[] = [];
  const otherMatches: Unit[] = [];
  if (query === '') {
    return [];
  }
  index.forEach((unit, number) => {
    if (number === query) {
      prefixMatches.unshift(unit);
    } else if (number.startsWith(query)) {
      prefixMatches.push(unit);
    } else if (number.includes(query)) {
      otherMatches.push(unit);
    }
  });
  return prefixMatches.concat(otherMatches);
}
