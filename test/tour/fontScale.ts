import type { Page } from '@playwright/test';
import { TYPOGRAPHY } from '../../src/shared/theme/tokens';

// react-native-web ignores the system's font scale and the Text props that
// limit it. These functions approximate both; badges and ring figures come out too large.

const SCREEN_TITLE_SELECTOR = `h1[style*="font-size: ${TYPOGRAPHY.title.fontSize}px"]:not([aria-modal] *)`;

/** Scales all text but the screen title, from the next start of the app. */
export async function setFontScale(page: Page, fontScale: number) {
  const textRules = Object.values(TYPOGRAPHY).map(
    ({ fontSize, lineHeight }) =>
      `[style*="Inter-"][style*="font-size: ${fontSize}px"]:not(${SCREEN_TITLE_SELECTOR}) {
        font-size: ${fontSize * fontScale}px !important;
        line-height: ${lineHeight * fontScale}px !important;
      }`,
  );
  const fieldRule = `input, textarea {
    font-size: ${TYPOGRAPHY.heading.fontSize * fontScale}px !important;
  }`;
  await page.addInitScript(
    rules => {
      const styleSheet = new CSSStyleSheet();
      rules.forEach(rule => styleSheet.insertRule(rule));
      document.adoptedStyleSheets = [styleSheet];
    },
    [...textRules, fieldRule],
  );
}

/** Does for the labels of buttons, tiles and tabs what `adjustsFontSizeToFit` does on a phone. */
export function shrinkControlLabels(page: Page) {
  return page
    .locator(':is([role="button"], [role="tab"]) > [dir="auto"]')
    .evaluateAll(labels => {
      for (const { clientWidth, scrollWidth, style } of labels) {
        if (scrollWidth > clientWidth) {
          // Text does not narrow in exact proportion to its size.
          style.zoom = String((0.95 * clientWidth) / scrollWidth);
        }
      }
    });
}
