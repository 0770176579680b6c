import { seedSampleData } from '../../dev/seed/seedSampleData';
import { expect, test } from '../support/fixtures';
import { pairPrinter } from '../support/previewPrinter';
import { drawSignature, openNextStop } from '../support/proofSteps';
import { saveScreenshot, saveScreenshotInAllSizes } from './saveScreenshot';

test('pairing', async ({ page, phone }) => {
  await page.clock.install();
  await phone.setSwitch('bluetoothNotAsked', true);
  await phone.setSwitch('printerOff', true);
  await phone.signIn();
  await phone.pressControl(/^Print, /);
  await saveScreenshot(phone, 'print/no-stops');
  await phone.pressControl(/^Printer, /);
  await saveScreenshot(phone, 'printer/permission');
  await phone.pressControl('Allow Bluetooth');
  await saveScreenshot(phone, 'printer/searching');
  await page.clock.fastForward(15_000);
  await saveScreenshot(phone, 'printer/none-found');
  await phone.setSwitch('printerOff', false);
  await phone.pressControl('Search again');
  await saveScreenshot(phone, 'printer/found');
  await phone.pressControl('RPP-02N');
  await saveScreenshotInAllSizes(phone, 'printer/paired');
  await phone.pressControl('Forget this printer');
  await saveScreenshot(phone, 'printer/forget');
});

test('print', async ({ backend, fleet, phone }) => {
  await seedSampleData(backend.database, fleet);
  await phone.signIn();
  await pairPrinter(phone);
  await saveScreenshot(phone, 'print/home');
  await phone.pressControl(/^Print, /);
  await saveScreenshotInAllSizes(phone, 'print/handover');
  await phone.pressControl('Temperature log', 'tab');
  await saveScreenshotInAllSizes(phone, 'print/temperature-log');
  await phone.pressControl(/^Period/);
  await saveScreenshot(phone, 'print/periods');
  await phone.pressControl(/^Last 24 hours/, 'radio');
  await phone.pressControl(/^Printer, /);
  await phone.pressControl('80 mm', 'tab');
  await phone.pressControl('Done');
  await phone.setSwitch('airplaneMode', true);
  await saveScreenshot(phone, 'print/offline-80-mm');
});

test('signed handover', async ({ backend, fleet, phone }) => {
  await seedSampleData(backend.database, fleet);
  await phone.signIn();
  await openNextStop(phone);
  await phone.pressControl('Signature');
  await phone.fillField('Signer’s name', 'Petra Müller');
  await drawSignature(phone);
  await phone.pressControl('Save');
  await phone.pressControl('Print handover');
  await phone.getText(/^Time zone/).scrollIntoViewIfNeeded();
  await saveScreenshot(phone, 'print/signed-without-printer');
});

test('print failures', async ({ backend, fleet, phone }) => {
  await seedSampleData(backend.database, fleet);
  await phone.signIn();
  await pairPrinter(phone);
  await phone.pressControl(/^Print, /);
  await phone.setSwitch('printerOff', true);
  await phone.pressControl('Print');
  await saveScreenshot(phone, 'print/connecting');
  await expect(phone.getText('Printer unavailable')).toBeVisible({
    timeout: 20_000,
  });
  await saveScreenshot(phone, 'print/unavailable');
  await phone.pressControl('Temperature log', 'tab');
  await phone.setSwitch('bluetoothOff', true);
  await saveScreenshot(phone, 'print/kept-job-bluetooth-off');
  await phone.pressControl('Back');
  await saveScreenshot(phone, 'print/home-kept-job');
  await phone.setSwitch('bluetoothBlocked', true);
  await phone.pressControl(/^Print, /);
  await saveScreenshot(phone, 'print/permission-denied');
});
