import type { Page } from '@playwright/test';
import type { Language } from '../../src/i18n/languages';
import { MAX_FONT_SCALE } from '../../src/shared/theme/tokens';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { findClippedTexts } from '../tour/findClippedTexts';
import { setFontScale, shrinkControlLabels } from '../tour/fontScale';
import { runTour, VISIT_GROUPS } from '../tour/runTour';
import { Tour } from '../tour/Tour';
import { saveScreenshot, WINDOW_SIZES } from './saveScreenshot';

const VARIANTS: { name: string; language: Language; fontScale: number }[] = [
  { name: 'german', language: 'de', fontScale: 1 },
  { name: 'polish', language: 'pl', fontScale: 1 },
  { name: 'czech', language: 'cs', fontScale: 1 },
  { name: 'large-text', language: 'de', fontScale: MAX_FONT_SCALE },
];

/** Less hidden content than this does not get a second screenshot. */
const MIN_OVERFLOW_HEIGHT = 80;
const TALL_WINDOW = { ...WINDOW_SIZES.small, height: 1600 };

function hasHiddenContent(page: Page) {
  return page.evaluate(
    minimumHeight =>
      !document.querySelector('[aria-modal]') &&
      Array.from(document.querySelectorAll('div')).some(
        element =>
          element.scrollHeight - element.clientHeight > minimumHeight &&
          getComputedStyle(element).overflowY === 'auto',
      ),
    MIN_OVERFLOW_HEIGHT,
  );
}

/** Also prints clipped text. It is no failure, because dispatch's long names are truncated by design. */
async function saveView(phone: Phone, name: string) {
  const { page } = phone;
  await saveScreenshot(phone, name);
  for (const description of await findClippedTexts(page)) {
    console.log(`${name}: ${description}`);
  }
  if (await hasHiddenContent(page)) {
    await page.setViewportSize(TALL_WINDOW);
    await saveScreenshot(phone, `${name}.tall`);
    await page.setViewportSize(WINDOW_SIZES.small);
  }
}

for (const { name, language, fontScale } of VARIANTS) {
  test.describe(name, () => {
    test.use({ locale: language, viewport: WINDOW_SIZES.small });

    for (const [groupName, visits] of Object.entries(VISIT_GROUPS)) {
      test(`${groupName} screens`, async ({ backend, fleet, page, phone }) => {
        test.slow();
        await setFontScale(page, fontScale);
        const tour = new Tour(phone, language, async viewName => {
          if (fontScale > 1) {
            await shrinkControlLabels(page);
          }
          await saveView(phone, `${name}/${viewName}`);
        });
        await runTour(tour, visits, { backend, fleet });
      });
    }
  });
}
