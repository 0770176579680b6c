import { insertRoute } from '../../dev/dispatch/insertRoute';
import { getTimeFromNow } from '../../dev/seed/sampleTimes';
import { seedSampleData } from '../../dev/seed/seedSampleData';
import { SITES } from '../../dev/seed/sites';
import { test } from '../support/fixtures';
import { saveScreenshot, saveScreenshotInAllSizes } from './saveScreenshot';

test('route list and detail', async ({ backend, fleet, phone }) => {
  await seedSampleData(backend.database, fleet);
  await phone.signIn();
  await phone.pressControl(/^Routes/);
  await saveScreenshotInAllSizes(phone, 'routes/list');
  await phone.pressControl(/^Stuttgart – Lyon/);
  await saveScreenshotInAllSizes(phone, 'routes/detail');
  await phone.setSwitch('airplaneMode', true);
  await saveScreenshot(phone, 'routes/detail-offline');
  await phone.pressControl('Back');
  await phone.pressControl('Done', 'tab');
  await saveScreenshot(phone, 'routes/list-done-offline');
});

test('route list without data', async ({ page, phone }) => {
  await page.route('**/api/routes', () => {});
  await phone.submitSignIn();
  await phone.pressControl('Routes');
  await saveScreenshot(phone, 'routes/list-loading');
  await phone.setSwitch('airplaneMode', true);
  await saveScreenshot(phone, 'routes/list-offline-uncached');
  await phone.setSwitch('airplaneMode', false);
  await page.route('**/api/routes', route => route.abort());
  await phone.restartApp();
  await saveScreenshot(phone, 'home/load-error');
  await phone.pressControl('Routes');
  await saveScreenshot(phone, 'routes/list-error');
  await page.unrouteAll();
  await phone.pressControl('Retry');
  await saveScreenshot(phone, 'routes/list-empty');
});

test('work on the active route', async ({ backend, fleet, phone }) => {
  await seedSampleData(backend.database, fleet);
  await phone.signIn();
  await phone.pressControl(/^Open active route/);
  await saveScreenshotInAllSizes(phone, 'routes/active');
  await phone.pressControl('Navigate');
  await phone.pressControl(/^CoPilot/);
  await saveScreenshot(phone, 'routes/navigation-fallback');
  await phone.pressControl('Go back');
  await phone.pressControl(/^Depot Neckar/);
  await saveScreenshot(phone, 'routes/move-stop');
  await phone.pressControl('Go back');
  await phone.pressControl('Arrived');
  await saveScreenshot(phone, 'routes/active-arrived');
  await phone.pressControl('Tasks');
  await phone.pressControl('Unload 14 pallets', 'checkbox');
  await saveScreenshotInAllSizes(phone, 'routes/stop');
  await phone.pressControl('Done');
  await saveScreenshot(phone, 'routes/confirm-done');
  await phone.pressControl('Finish stop');
  await phone.pressControl('Skip this stop');
  await phone.pressControl('Skip stop');
  await saveScreenshot(phone, 'routes/skip');
  await phone.pressControl('Site closed');
  await phone.pressControl('Skip stop');
  await phone.getControl(/^Next stop, Depot Neckar/).waitFor();
  await phone.pressControl('Arrived');
  await phone.pressControl('Done');
  await phone.pressControl('Finish stop');
  await saveScreenshot(phone, 'routes/complete');
});

test('very long content, then cancellation and removal', async ({
  backend,
  fleet,
  phone,
}) => {
  const stop = {
    ...SITES.nuremberg,
    name: 'Internationale Tiefkühl- und Frischelogistik Oberpfalz-Niederbayern GmbH & Co. KG',
    address:
      'Industriegebiet Nordwest, Bürgermeister-Doktor-Nebel-Straße 114–128, Halle 7, 90451 Nürnberg',
    windowFrom: getTimeFromNow(-30),
    windowTo: getTimeFromNow(-2),
    timeZone: 'Europe/Lisbon',
    instructions:
      'Report to the gatehouse with your ID card and safety shoes. '.repeat(4),
  };
  const { routeId } = await insertRoute(backend.database, fleet.vehicleId, {
    name: 'České Budějovice – Frankfurt am Main – Saint-Quentin-Fallavier',
    status: 'active',
    stops: Array.from({ length: 12 }, (_, index) => ({
      ...stop,
      lon: 9 + index,
      lat: 48 + (index % 3),
    })),
  });
  await phone.signIn();
  await saveScreenshot(phone, 'home/long');
  await phone.pressControl(/^Open active route/);
  await saveScreenshotInAllSizes(phone, 'routes/active-long');
  await phone.pressControl(/^Next stop/);
  await saveScreenshot(phone, 'routes/stop-long');
  await phone.pressControl('Back');
  await backend.runSql("update routes set status = 'cancelled' where id = $1", [
    routeId,
  ]);
  await saveScreenshot(phone, 'routes/cancelled');
  await backend.runSql('delete from routes where id = $1', [routeId]);
  await saveScreenshot(phone, 'routes/removed');
});
