import { seedFuel } from '../../dev/seed/seedFuel';
import { fillRefuelOnPhone } from '../support/fillRefuelOnPhone';
import { expect, test } from '../support/fixtures';
import {
  saveScreenshot,
  saveScreenshotInAllSizes,
  WINDOW_SIZES,
} from './saveScreenshot';

const LONG_NAME =
  'Autohof und LKW-Servicezentrum Oberpfälzer Wald Süd an der Bundesautobahn 6';

test('fuel directive and log', async ({ backend, fleet, page, phone }) => {
  await seedFuel(backend.database, fleet);
  await phone.signIn();
  await phone.pressControl('Fuel');
  await saveScreenshotInAllSizes(phone, 'fuel/directive');
  await phone.pressControl(/^Next directive/);
  await saveScreenshot(phone, 'fuel/directive-upcoming');
  await phone.pressControl('Back');
  await phone.pressControl('Log', 'tab');
  await saveScreenshotInAllSizes(phone, 'fuel/log');
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(phone.getText('There is nothing older.')).toBeInViewport({
      timeout: 200,
    });
  }).toPass();
  await saveScreenshot(phone, 'fuel/log-end');

  await phone.setSwitch('locationBlocked', true);
  await phone.setSwitch('airplaneMode', true);
  await phone.restartApp();
  await phone.pressControl('Fuel');
  await saveScreenshot(phone, 'fuel/directive-offline-location-off');
});

test('refuel form', async ({ backend, fleet, phone }) => {
  await seedFuel(backend.database, fleet);
  await phone.signIn();
  await phone.pressControl('Fuel');
  await phone.pressControl('Add refuel');
  await saveScreenshotInAllSizes(phone, 'fuel/form');
  await phone.pressControl('Back');
  await fillRefuelOnPhone(phone, { odometer: '411 900', litres: '1,200' });
  await phone.pressControl('Save refuel');
  await saveScreenshot(phone, 'fuel/form-errors');
  await phone.pressControl(/^Currency/);
  await saveScreenshot(phone, 'fuel/form-currencies');
  await phone.pressControl(/^EUR/, 'radio');
  await phone.pressControl('Choose a station');
  await saveScreenshot(phone, 'fuel/form-stations');
  await phone.pressControl(/^Autohof Oberpfalz/, 'radio');
  await phone.fillField('Odometer', '4129600');
  await phone.fillField('Litres', '420,5');
  await phone.pressControl('Save refuel');
  await saveScreenshot(phone, 'fuel/form-several-warnings');
  await phone.pressControl('Go back');
  await phone.fillField('Odometer', '412 960');
  await phone.fillField('Station', 'Rasthof Jura');
  await phone.pressControl('Add photo');
  await phone.pressControl('Take photo');
  await expect(phone.getControl('Remove photo')).toBeVisible();
  await saveScreenshot(phone, 'fuel/form-filled');
  await phone.pressControl('Save refuel');
  await saveScreenshot(phone, 'fuel/form-warning');
  await phone.pressControl('Save anyway');
  await saveScreenshot(phone, 'fuel/log-saved');
  await phone.pressControl(/^Rasthof Jura, 420.5 L/);
  await expect(phone.getText('Refuel saved')).not.toBeInViewport();
  await saveScreenshotInAllSizes(phone, 'fuel/record');
});

test('unsent refuels', async ({ backend, fleet, page, phone }) => {
  await seedFuel(backend.database, fleet);
  await phone.signIn();
  await phone.pressControl('Fuel');
  await fillRefuelOnPhone(phone, {
    station: 'Truck Centrum Rozvadov',
    price: '34,90',
  });
  await phone.setSwitch('airplaneMode', true);
  await phone.pressControl('Save refuel');
  await saveScreenshot(phone, 'fuel/log-queued');

  await backend.runSql(
    'update fuel_records set odometer = odometer + 1000 where vehicle_id = $1',
    [fleet.vehicleId],
  );
  await phone.setSwitch('airplaneMode', false);
  await expect(phone.getText('Not accepted')).toBeVisible();
  // The restart removes the toast.
  await phone.restartApp();
  await phone.pressControl(/needs your attention/);
  await saveScreenshot(phone, 'fuel/waiting-to-send');
  await phone.pressControl('Back');
  await phone.pressControl('Fuel');
  await phone.pressControl('Log', 'tab');
  await saveScreenshot(phone, 'fuel/log-rejected');
  await phone.pressControl(/Not accepted$/);
  await saveScreenshot(phone, 'fuel/record-rejected');
  await phone.pressControl('Correct refuel');
  await saveScreenshot(phone, 'fuel/form-correction');

  await page.route('**/api/fuel-records/*', route => route.abort());
  await phone.fillField('Odometer', '413 960');
  await phone.pressControl('Save refuel');
  await phone.pressControl(/waiting to send/);
  await expect(async () => {
    await phone.pressControl('Send now');
    await expect(phone.getText('Not sent after 10 tries')).toBeVisible({
      timeout: 100,
    });
  }).toPass({ intervals: [100] });
  await phone.pressControl('View');
  await saveScreenshot(phone, 'fuel/record-failed');
});

test('fuel with long content', async ({ backend, fleet, page, phone }) => {
  await seedFuel(backend.database, fleet);
  await backend.runSql(
    `update fuel_records set station = $2, driver_id = $3, litres = 1499.99, price_per_litre = 615.9,
       currency = 'HUF', outside_directive = true, exceeds_max_litres = true
     where vehicle_id = $1 and currency = 'CZK'`,
    [fleet.vehicleId, LONG_NAME, fleet.coDriverId],
  );
  await backend.runSql(
    `update fuel_directive_items set station_name = $2 from fuel_directives
     where fuel_directives.id = directive_id and vehicle_id = $1`,
    [fleet.vehicleId, LONG_NAME],
  );
  await phone.signIn();
  await page.setViewportSize(WINDOW_SIZES.small);
  await phone.pressControl('Fuel');
  await saveScreenshot(phone, 'fuel/directive-long');
  await phone.pressControl('Log', 'tab');
  await saveScreenshot(phone, 'fuel/log-long');
  await phone
    .getControl(/^Autohof und/)
    .first()
    .click();
  await saveScreenshot(phone, 'fuel/record-long');
});

test('fuel without data', async ({ backend, fleet, page, phone }) => {
  await page.route('**/api/fuel-directives', route => route.abort());
  // The request stays unanswered.
  await page.route('**/api/fuel-records', () => {});
  await phone.signIn();
  await phone.pressControl('Fuel');
  await saveScreenshot(phone, 'fuel/load-error');
  await phone.pressControl('Log', 'tab');
  await saveScreenshot(phone, 'fuel/loading');
  await phone.setSwitch('airplaneMode', true);
  await saveScreenshot(phone, 'fuel/offline-no-cache');

  await page.unrouteAll();
  await phone.setSwitch('airplaneMode', false);
  await phone.restartApp();
  await phone.pressControl('Fuel');
  await saveScreenshotInAllSizes(phone, 'fuel/directive-empty');
  await phone.pressControl('Log', 'tab');
  await saveScreenshot(phone, 'fuel/log-empty');
  await backend.runSql(
    'update vehicles set current_driver_id = null where id = $1',
    [fleet.vehicleId],
  );
  await expect(phone.getText('No vehicle assigned')).toBeVisible();
  await saveScreenshot(phone, 'fuel/no-vehicle');
});
