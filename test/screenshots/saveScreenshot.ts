import type { Phone } from '../support/Phone';

const OUTPUT_DIRECTORY = '.output/screenshots';
const TRANSITION_DURATION_MS = 400;

export const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  small: { width: 360, height: 640 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 744 },
};

export async function saveScreenshot({ page }: Phone, name: string) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

/** Saves the current screen in every window size, and returns to the phone's. */
export async function saveScreenshotInAllSizes(phone: Phone, name: string) {
  for (const size of ['small', 'landscape', 'tablet', 'phone'] as const) {
    await phone.page.setViewportSize(WINDOW_SIZES[size]);
    await saveScreenshot(phone, size === 'phone' ? name : `${name}.${size}`);
  }
}
