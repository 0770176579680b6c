const CONTROL_PICTURES_START = 0x2400;
const FIRST_PRINTABLE_CODE = 0x20;

/** Replaces control characters, such as the GS1 separator, with their Unicode symbols for display. */
export function toVisibleScanValue(value: string): string {
  return Array.from(value, character => {
    const code = character.charCodeAt(0);
    return code < FIRST_PRINTABLE_CODE
      ? String.fromCharCode(CONTROL_PICTURES_START + code)
      : character;
  }).join('');
}
