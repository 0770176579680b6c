/** Shows each control character, such as the GS1 separator, as a dot. Fonts have no glyph for them. */
export function toVisibleScanValue(value: string): string {
  return Array.from(value, character =>
    character < ' ' ? ' · ' : character,
  ).join('');
}
