import { LITRES_RANGE, PRICE_RANGE } from '../numbers';
import type { FuelRecord } from './schemas';

// Amounts are non-negative decimal text, and are calculated as scaled integers.

const COST_SCALE = 2;

function toScaledInteger(decimal: string, scale: number): bigint {
  const [integerDigits = '', fractionDigits = ''] = decimal.split('.');
  return BigInt(
    integerDigits + fractionDigits.padEnd(scale, '0').slice(0, scale),
  );
}

function toDecimal(scaledInteger: bigint, scale: number): string {
  const digits = scaledInteger.toString().padStart(scale + 1, '0');
  return `${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
}

function sumDecimals(decimals: string[], scale: number): string {
  const total = decimals.reduce(
    (sum, decimal) => sum + toScaledInteger(decimal, scale),
    0n,
  );
  return toDecimal(total, scale);
}

/** Returns litres × price, rounded half up to two decimals as a pump does. */
export function calculateFuelCost({
  litres,
  pricePerLitre,
}: Pick<FuelRecord, 'litres' | 'pricePerLitre'>): string {
  const product =
    toScaledInteger(litres, LITRES_RANGE.scale) *
    toScaledInteger(pricePerLitre, PRICE_RANGE.scale);
  const divisor = BigInt(
    10 ** (LITRES_RANGE.scale + PRICE_RANGE.scale - COST_SCALE),
  );
  return toDecimal((product + divisor / 2n) / divisor, COST_SCALE);
}

export function sumLitres(entries: { litres: string }[]): string {
  return sumDecimals(
    entries.map(({ litres }) => litres),
    LITRES_RANGE.scale,
  );
}

export interface Money {
  amount: string;
  currency: string;
}

/** Returns one total for each currency, sorted by currency code. Each cost is rounded first, as on its receipt. */
export function sumCostsByCurrency(records: FuelRecord[]): Money[] {
  const currencies = Array.from(
    new Set(records.map(record => record.currency)),
  );
  return currencies.sort().map(currency => {
    const costs = records
      .filter(record => record.currency === currency)
      .map(calculateFuelCost);
    return { currency, amount: sumDecimals(costs, COST_SCALE) };
  });
}
