import { test } from '../support/fixtures';
import { saveScreenshot, saveScreenshotInAllSizes } from './saveScreenshot';

/** Runs in the page, and makes `getLicenseParagraphs` throw while its screen renders. */
function injectLicenseLookupError() {
  const { flatMap } = Array.prototype;
  Object.assign(Array.prototype, {
    flatMap(this: { paragraphIndexes?: number[] }[], mapItem: () => unknown) {
      if (this[0]?.paragraphIndexes) {
        throw new Error('Injected render error');
      }
      return flatMap.call(this, mapItem);
    },
  });
}

test('about and licences', async ({ phone }) => {
  await phone.signIn();
  await phone.pressControl('Settings');
  await phone.pressControl(/^About Kilopost/);
  await saveScreenshotInAllSizes(phone, 'about/list');
  await phone.pressControl(/^Inter/);
  await saveScreenshot(phone, 'about/license');
});

test('error boundary', async ({ phone }) => {
  await phone.signIn();
  await phone.pressControl('Settings');
  await phone.pressControl(/^About Kilopost/);
  await phone.page.evaluate(injectLicenseLookupError);
  await phone.pressControl(/^Inter/);
  await phone.getControl('Back to Home').waitFor();
  await saveScreenshotInAllSizes(phone, 'errorBoundary/crash');
});
