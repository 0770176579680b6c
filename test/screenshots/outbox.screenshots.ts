import { seedRoutes } from '../../dev/seed/seedRoutes';
import { seedSampleData } from '../../dev/seed/seedSampleData';
import { expect, test } from '../support/fixtures';
import { saveScreenshot, saveScreenshotInAllSizes } from './saveScreenshot';

test('outbox', async ({ backend, fleet, page, phone }) => {
  await seedSampleData(backend.database, fleet);
  await phone.signIn();
  await phone.pressControl('Everything is sent');
  await saveScreenshot(phone, 'outbox/empty');
  await phone.pressControl('Back');

  await phone.setSwitch('airplaneMode', true);
  await phone.pressControl('Arrived');
  await phone.pressControl('Tasks');
  await phone.pressControl('Unload 14 pallets', 'checkbox');
  await phone.pressControl('Done');
  await phone.pressControl('Finish stop');
  await phone.pressControl('Settings');
  await phone.pressControl('Sign out');
  await saveScreenshot(phone, 'settings/sign-out-unsent');
  await phone.pressControl('Go back');
  await phone.pressControl(/waiting to send/);
  await saveScreenshotInAllSizes(phone, 'outbox/queued');

  await backend.runSql(
    `delete from stops using routes
     where routes.id = route_id and vehicle_id = $1 and stops.name = 'Frischelager Süd'`,
    [fleet.vehicleId],
  );
  await page.route('**/api/stop-tasks/*', route => route.abort());
  await phone.setSwitch('airplaneMode', false);
  await expect(async () => {
    await phone.pressControl('Send now');
    await expect(phone.getText('Not sent after 10 tries')).toBeVisible({
      timeout: 100,
    });
  }).toPass({ intervals: [100] });
  await saveScreenshot(phone, 'outbox/rejection-toast');
  await phone.restartApp();
  await phone.pressControl(/need your attention/);
  await saveScreenshot(phone, 'outbox/failed-and-rejected');
});

test('a rejection while a sheet is open, by day', async ({
  backend,
  fleet,
  phone,
}) => {
  await seedRoutes(backend.database, fleet);
  await phone.signIn();
  await phone.setSwitch('airplaneMode', true);
  await phone.pressControl('Arrived');
  await phone.pressControl('Settings');
  await phone.pressControl(/^Appearance/);
  await phone.pressControl(/^Day/, 'radio');
  await phone.pressControl('Sign out');
  await backend.runSql('delete from routes where vehicle_id = $1', [
    fleet.vehicleId,
  ]);
  await phone.setSwitch('airplaneMode', false);
  await phone.getText(/^Not accepted/).waitFor();
  await saveScreenshotInAllSizes(phone, 'outbox/toast-above-sheet-day');
  await phone.pressControl('Go back');
  await phone.pressControl(/needs your attention/);
  await saveScreenshot(phone, 'outbox/rejected-day');
});
