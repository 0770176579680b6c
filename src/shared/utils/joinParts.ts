/** Joins the non-empty parts of a caption: "Unload · 13:30–15:00". */
export function joinParts(
  parts: (string | false | null | undefined)[],
  separator = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}
