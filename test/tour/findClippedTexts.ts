import type { Page } from '@playwright/test';

/** Describes each visible text that is truncated, or broken inside a word. */
export function findClippedTexts(page: Page): Promise<string[]> {
  // react-native-web renders every Text with this attribute.
  return page
    .locator('[dir="auto"]:not(input, textarea)')
    .filter({ visible: true })
    .evaluateAll(elements => {
      function findBrokenWords(node: Node): string[] {
        const words =
          node instanceof Text ? node.data.matchAll(/[\p{L}\d]+/gu) : [];
        return Array.from(words)
          .filter(word => {
            const range = new Range();
            range.setStart(node, word.index);
            range.setEnd(node, word.index + word[0].length);
            return range.getClientRects().length > 1;
          })
          .map(word => `broken: ${word[0]}`);
      }

      function isTruncated(element: Element): boolean {
        // Glyphs can reach a few pixels past their line.
        const tolerance = 4;
        const parentWidth = element.parentElement?.clientWidth ?? Infinity;
        return (
          element.scrollWidth > element.clientWidth ||
          element.getBoundingClientRect().width > parentWidth + 1 ||
          element.scrollHeight > element.clientHeight + tolerance
        );
      }

      return elements.flatMap(element =>
        isTruncated(element)
          ? `truncated: ${element.textContent}`
          : Array.from(element.childNodes).flatMap(findBrokenWords),
      );
    });
}
