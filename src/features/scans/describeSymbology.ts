import { TYPED_SYMBOLOGY } from '@kilopost/domain';
import type { TFunction } from 'i18next';

const SYMBOLOGY_NAMES = new Map([
  ['aztec', 'Aztec'],
  ['codabar', 'Codabar'],
  ['code-39', 'Code 39'],
  ['code-93', 'Code 93'],
  ['code-128', 'Code 128'],
  ['data-matrix', 'Data Matrix'],
  ['pdf-417', 'PDF417'],
]);

/** The names that are not listed are acronyms, such as "EAN-13" and "QR". */
export function describeSymbology(symbology: string, t: TFunction): string {
  if (symbology === TYPED_SYMBOLOGY) {
    return t('scans.typed');
  }
  return SYMBOLOGY_NAMES.get(symbology) ?? symbology.toUpperCase();
}
