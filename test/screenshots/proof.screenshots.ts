import { seedProof } from '../../dev/seed/seedProof';
import { seedRoutes } from '../../dev/seed/seedRoutes';
import { pickFile, showBarcode } from '../support/camera';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import {
  drawSignature,
  openNextStop,
  scanAndConfirm,
} from '../support/proofSteps';
import { saveScreenshot, saveScreenshotInAllSizes } from './saveScreenshot';

const TOAST_DURATION_MS = 2_200;
const PDF_VIEWER_START_MS = 3_000;

function waitForToastEnd({ page }: Phone) {
  return page.waitForTimeout(TOAST_DURATION_MS);
}

test.describe('with sample data', () => {
  test.beforeEach(async ({ backend, fleet }) => {
    await seedRoutes(backend.database, fleet);
    await seedProof(
      backend.database,
      fleet,
      backend.environment.FILE_STORAGE_DIRECTORY,
    );
  });

  test('proof at a stop', async ({ phone }) => {
    await phone.signIn();
    await openNextStop(phone);
    await phone.pressControl('Scan pallet labels');
    await saveScreenshot(phone, 'proof/scan-empty');
    await scanAndConfirm(phone, '00385940012008824410');
    await scanAndConfirm(phone, '0108594001200886\u001d10L2701');
    await waitForToastEnd(phone);
    await saveScreenshotInAllSizes(phone, 'proof/scan');
    await showBarcode(phone, '00385940012008824410');
    await saveScreenshotInAllSizes(phone, 'proof/scan-repeat');
    await phone.pressControl('Back');
    await saveScreenshotInAllSizes(phone, 'proof/stop');

    await phone.pressControl('Photograph delivery note');
    await saveScreenshotInAllSizes(phone, 'proof/capture');
    await phone.pressControl('Take photo');
    await phone.pressControl('Add page');
    await phone.pressControl('Turn the torch on');
    await saveScreenshot(phone, 'proof/capture-second-page');
    await phone.pressControl('Take photo');
    await saveScreenshotInAllSizes(phone, 'proof/review');
    await phone.pressControl('Send');

    await phone.pressControl('Get a signature');
    await waitForToastEnd(phone);
    await phone.pressControl('Save');
    await saveScreenshot(phone, 'proof/signature-errors');
    await phone.fillField('Signer’s name', 'Petra Müller');
    await phone.fillField('Remarks (optional)', '1 pallet, torn wrap');
    await drawSignature(phone);
    await saveScreenshotInAllSizes(phone, 'proof/signature');
    await phone.pressControl('Save');
    await waitForToastEnd(phone);
    await phone
      .getControl('Signature of Petra Müller', 'img')
      .scrollIntoViewIfNeeded();
    await saveScreenshot(phone, 'proof/stop-collected');
  });

  test('route files', async ({ page, phone }) => {
    await page.route('**/api/files/*', route => route.abort());
    await phone.signIn();
    await phone.pressControl(/^Routes/);
    await phone.pressControl(/^Stuttgart – Lyon/);
    await page.route('**/api/files/*', () => {});
    await phone.pressControl(/^CMR/);
    await saveScreenshot(phone, 'proof/files-downloading');
    await page.unrouteAll();
    await phone.restartApp();
    await phone.pressControl(/^Routes/);
    await phone.pressControl(/^Stuttgart – Lyon/);
    await phone.pressControl(/^CMR/);
    await page.waitForTimeout(PDF_VIEWER_START_MS);
    await saveScreenshotInAllSizes(phone, 'proof/pdf');
    await phone.pressControl('Back');
    await phone.setSwitch('noViewerApp', true);
    await phone.pressControl(/^Loading plan/);
    await saveScreenshot(phone, 'proof/files-no-app');
  });

  test('documents in each upload state', async ({ page, phone }) => {
    async function sendPhoto(type: string) {
      await phone.pressControl('Capture document');
      await phone.pressControl('Take photo');
      await phone.pressControl(/^Type of document/);
      await phone.pressControl(type, 'radio');
      await phone.pressControl('Send');
      await waitForToastEnd(phone);
    }
    await phone.signIn();
    await phone.pressControl('Scan');
    await saveScreenshot(phone, 'proof/scan-recent');
    await phone.pressControl('Type code');
    await saveScreenshot(phone, 'proof/scan-typed');
    await phone.pressControl('Go back');
    await phone.pressControl('Back');
    await phone.setSwitch('cameraBlocked', true);
    await phone.pressControl('Scan');
    await saveScreenshotInAllSizes(phone, 'proof/scan-blocked');
    await phone.setSwitch('cameraBlocked', false);
    await phone.pressControl('Back');
    await phone.pressControl('Documents');
    await sendPhoto('Invoice');
    await phone.setSwitch('airplaneMode', true);
    await sendPhoto('Other');
    await saveScreenshot(phone, 'proof/documents-offline');
    await page.evaluate(() => caches.delete('uploads'));
    await page.route('**/api/files', () => {});
    await phone.setSwitch('airplaneMode', false);
    await sendPhoto('Order');
    await saveScreenshotInAllSizes(phone, 'proof/documents');
    await phone.pressControl(/^Invoice/);
    await saveScreenshotInAllSizes(phone, 'proof/document');
    await phone.pressControl('Back');
    await phone.pressControl(/^Other/);
    await saveScreenshot(phone, 'proof/document-rejected');
  });
});

test('documents without data, and picked files', async ({ phone }) => {
  await phone.signIn();
  await phone.pressControl('Documents');
  await saveScreenshot(phone, 'proof/documents-empty');
  await phone.pressControl('Capture document');
  const file = { name: 'Toll statement December.csv', mimeType: 'text/csv' };
  await pickFile(phone, 'File', { ...file, buffer: Buffer.alloc(22_400_000) });
  await phone.getText(/The limit is 20 MB/).waitFor();
  await saveScreenshot(phone, 'proof/capture-too-large');
  await pickFile(phone, 'File', { ...file, buffer: Buffer.alloc(48_000) });
  await saveScreenshot(phone, 'proof/review-file');
});

test('a document that was not sent', async ({ backend, fleet, phone }) => {
  await seedRoutes(backend.database, fleet);
  await phone.signIn();
  await openNextStop(phone);
  await phone.pressControl('Capture document');
  await phone.pressControl('Take photo');
  await phone.pressControl('Remove this page');
  await saveScreenshot(phone, 'proof/remove-page');
  await phone.restartApp();
  await phone.getText('Unsent document').waitFor();
  await saveScreenshotInAllSizes(phone, 'proof/draft-on-home');
  await phone.pressControl('Documents');
  await saveScreenshot(phone, 'proof/draft-in-documents');
});

test('camera problems', async ({ phone }) => {
  await phone.signIn();
  for (const switchName of ['cameraNotAsked', 'noCamera', 'cameraFailure']) {
    await phone.setSwitch(switchName, true);
    await phone.pressControl('Documents');
    await phone.pressControl('Capture document');
    await saveScreenshot(phone, `proof/${switchName}`);
    await phone.setSwitch(switchName, false);
    await phone.restartApp();
  }
  await phone.setSwitch('cameraBlocked', true);
  await phone.pressControl('Scan');
  await saveScreenshotInAllSizes(phone, 'proof/cameraBlocked');
  await phone.setSwitch('cameraDenied', true);
  await phone.restartApp();
  await phone.pressControl('Scan');
  await phone.pressControl('Allow camera');
  await saveScreenshot(phone, 'proof/cameraDenied');
});

test('the day theme', async ({ backend, fleet, phone }) => {
  await seedRoutes(backend.database, fleet);
  await phone.signIn();
  await phone.pressControl('Settings');
  await phone.pressControl(/^Appearance/);
  await phone.pressControl(/^Day/, 'radio');
  await phone.pressControl('Back');
  await openNextStop(phone);
  await phone.pressControl('Scan barcode');
  await showBarcode(
    phone,
    'https://labels.example/sscc/00385940012008824410'.repeat(3),
  );
  await saveScreenshot(phone, 'proof/scan-long-day');
  await phone.pressControl('Discard');
  await phone.pressControl('Back');
  await phone.pressControl('Signature');
  await saveScreenshot(phone, 'proof/signature-day');
});

test('the photo field of a form', async ({ phone }) => {
  await phone.signIn();
  await phone.pressControl(/^Fuel/);
  await phone.pressControl('Add refuel');
  await phone.pressControl('Add photo');
  await saveScreenshotInAllSizes(phone, 'proof/photo-modal');
  await phone.pressControl('Take photo');
  await phone.getControl('Remove photo').scrollIntoViewIfNeeded();
  await saveScreenshot(phone, 'proof/photo-field');
});
