import { seedSampleData } from '../../dev/seed/seedSampleData';
import { test } from '../support/fixtures';
import { saveScreenshot, saveScreenshotInAllSizes } from './saveScreenshot';

test('sign-in', async ({ phone }) => {
  await saveScreenshotInAllSizes(phone, 'signIn/empty');
  await phone.pressControl('Sign in');
  await saveScreenshot(phone, 'signIn/field-errors');
  await phone.submitSignIn({ password: 'incorrect' });
  await saveScreenshot(phone, 'signIn/wrong-password');
  await phone.setSwitch('airplaneMode', true);
  await phone.pressControl('Sign in');
  await saveScreenshot(phone, 'signIn/offline');
});

test('revoked session', async ({ backend, phone }) => {
  await phone.signIn();
  await backend.runSql('delete from sessions');
  await phone.getControl('Sign in').waitFor();
  await saveScreenshot(phone, 'signIn/signed-out');
});

test('home', async ({ backend, fleet, phone }) => {
  await phone.signIn();
  await saveScreenshot(phone, 'home/empty');
  await seedSampleData(backend.database, fleet);
  await phone.restartApp();
  await phone.getControl('Navigate').waitFor();
  await saveScreenshotInAllSizes(phone, 'home/filled');
  await backend.runSql(
    'update vehicles set current_driver_id = null where id = $1',
    [fleet.vehicleId],
  );
  await saveScreenshot(phone, 'home/no-vehicle');
});

test('settings and the day theme', async ({ backend, fleet, phone }) => {
  await seedSampleData(backend.database, fleet);
  await phone.setSwitch('locationBlocked', true);
  await phone.signIn();
  await phone.pressControl('Settings');
  await saveScreenshotInAllSizes(phone, 'settings/night');
  await phone.pressControl(/^Navigation app/);
  await saveScreenshot(phone, 'settings/navigation-app');
  await phone.pressControl(/^Sygic/, 'radio');
  await phone.pressControl(/^Appearance/);
  await phone.pressControl('Day', 'radio');
  await saveScreenshot(phone, 'settings/day');
  await phone.pressControl('Back');
  await saveScreenshot(phone, 'home/day');
  await phone.pressControl(/^Open active route/);
  await saveScreenshot(phone, 'routes/active-day');
});
