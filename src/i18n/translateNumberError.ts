import {
  LITRES_RANGE,
  MAX_ODOMETER_KM,
  PRICE_RANGE,
  type NumberErrorCode,
} from '@kilopost/domain';
import type { TFunction } from 'i18next';

/** Returns the driver's wording for the `errorCode` that a number parser returned for `text`. */
export function translateNumberError(
  t: TFunction,
  errorCode: NumberErrorCode,
  text: string,
): string {
  switch (errorCode) {
    case 'odometer_out_of_range':
      return t(`numberErrors.${errorCode}`, { maximum: MAX_ODOMETER_KM });
    case 'litres_out_of_range':
      return t(`numberErrors.${errorCode}`, { maximum: LITRES_RANGE.maximum });
    case 'price_out_of_range':
      return t(`numberErrors.${errorCode}`, { maximum: PRICE_RANGE.maximum });
    case 'litres_ambiguous': {
      // Both readings are shown as the parser accepts them: without grouping,
      // and with at most two decimals.
      const integer = Number(text.normalize('NFKC').replace(/\D/g, ''));
      const decimal = t('formats.number', {
        value: Math.round(integer / 10) / 100,
      });
      return t(`numberErrors.${errorCode}`, { decimal, integer });
    }
    default:
      return t(`numberErrors.${errorCode}`);
  }
}
