/** Returns a tel: URL for the first phone number in `text`, or null if it holds none. */
export function buildPhoneUrl(text: string): string | null {
  // In "+49 (0)911 …" the trunk prefix is not dialled.
  const withoutTrunkPrefix = text.replace(/((?:\+|00)\d+)\s*\(0\)/, '$1');
  const [phoneNumber] =
    withoutTrunkPrefix.match(/\+?\d[\d\s()./-]{3,}\d/) ?? [];
  return phoneNumber ? `tel:${phoneNumber.replace(/[^\d+]/g, '')}` : null;
}
