import { insertUnit } from '../../dev/dispatch/insertUnit';
import { seedUnits } from '../../dev/seed/seedUnits';
import { expect, test } from '../support/fixtures';
import { saveScreenshot, saveScreenshotInAllSizes } from './saveScreenshot';

test('units', async ({ backend, fleet, phone }) => {
  await seedUnits(backend.database, fleet);
  await insertUnit(backend.database, fleet.companyId, {
    number: 'SWAP BODY NORDTRANS LEASING 2024-000117',
    kind: 'container',
  });
  await phone.signIn();
  await phone.pressControl('Trailers');
  await saveScreenshotInAllSizes(phone, 'units/attached');
  await phone.fillField('Attach by number', 'TR');
  await saveScreenshot(phone, 'units/suggestions');
  await phone.pressControl('TR-481, Trailer');
  await saveScreenshot(phone, 'units/conflict');
  await phone.fillField('Attach by number', 'CSQU 305438 4');
  await phone.pressControl('Attach');
  await saveScreenshot(phone, 'units/check-digit');
  await phone.fillField('Attach by number', '');
  await phone.pressControl('Detach');
  await saveScreenshot(phone, 'units/detach');
  await phone.pressControl('Yes, detach');
  await saveScreenshot(phone, 'units/empty');

  await phone.setSwitch('airplaneMode', true);
  await phone.fillField('Attach by number', 'swap');
  await phone.pressControl(/^SWAP BODY/);
  await expect(phone.getText('Not confirmed yet')).toBeVisible();
  await phone.restartApp();
  await phone.pressControl('Trailers');
  await saveScreenshot(phone, 'units/unconfirmed-long-number');
  await phone.pressControl('Temperatures');
  await saveScreenshot(phone, 'temperatures/offline-without-cache');
  await phone.setSwitch('airplaneMode', false);
  await phone.getText('No readings yet').waitFor();
  await saveScreenshot(phone, 'temperatures/empty');
});

test('units while loading', async ({ page, phone }) => {
  await page.route('**/api/unit-attachments', () => {});
  await phone.signIn();
  await phone.pressControl('Trailers');
  await saveScreenshot(phone, 'units/loading');
  await page.route('**/api/unit-attachments', route => route.abort());
  await phone.restartApp();
  await phone.pressControl('Trailers');
  await saveScreenshot(phone, 'units/load-error');
});

test('temperatures', async ({ backend, fleet, phone }) => {
  await seedUnits(backend.database, fleet);
  await phone.signIn();
  await phone.pressControl('Trailers');
  await phone.pressControl('Temperatures');
  await saveScreenshotInAllSizes(phone, 'temperatures/day');
  await phone.pressControl('Add reading');
  await phone.fillField('Temperature', '185');
  await phone.pressControl('Save');
  await saveScreenshot(phone, 'temperatures/add-error');
  await phone.pressControl('Go back');

  await backend.runSql(
    'insert into temp_readings (unit_id, celsius) select id, -127 from units where attached_vehicle_id = $1',
    [fleet.vehicleId],
  );
  await phone.restartApp();
  await phone.pressControl('Settings');
  await phone.pressControl(/^Appearance/);
  await phone.pressControl('Day', 'radio');
  await phone.pressControl('Back');
  await phone.pressControl('Trailers');
  await phone.pressControl('Temperatures');
  await phone.pressControl('All', 'tab');
  await saveScreenshot(phone, 'temperatures/fault-day-theme');
});
