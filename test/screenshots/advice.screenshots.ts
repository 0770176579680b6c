import { seedUnits } from '../../dev/seed/seedUnits';
import { FULL_DRIVING_SHIFT } from '../builders/shifts';
import { insertLeg, insertTaps } from '../support/adviceScenes';
import { test } from '../support/fixtures';
import { saveScreenshot, saveScreenshotInAllSizes } from './saveScreenshot';

const ACTIVE_ROUTE_CONTROL = /Praha – Stuttgart, Frischelager Süd$/;

test('running late, and then on site', async ({ backend, fleet, phone }) => {
  await insertTaps(backend, fleet, [['driving', 245]]);
  await insertLeg(backend, fleet, 100);
  await phone.signIn();
  await saveScreenshotInAllSizes(phone, 'advice/home-late');
  await phone.pressControl(ACTIVE_ROUTE_CONTROL);
  await saveScreenshotInAllSizes(phone, 'advice/route-late');
  await phone.pressControl(/^Tell dispatch/);
  await saveScreenshot(phone, 'advice/late-message');
  await phone.pressControl('Back');
  await phone.pressControl('Arrived');
  await saveScreenshot(phone, 'advice/route-on-site');
  await phone.pressControl('Tasks');
  await saveScreenshot(phone, 'advice/stop-on-site');
});

test('a break that is nearly complete', async ({ backend, fleet, phone }) => {
  await insertTaps(backend, fleet, [
    ['driving', 260],
    ['rest', 42],
  ]);
  await insertLeg(backend, fleet, 60);
  await phone.signIn();
  await saveScreenshotInAllSizes(phone, 'advice/home-break');
  await phone.pressControl(/^Working state/);
  await saveScreenshotInAllSizes(phone, 'advice/state-break');
  await phone.pressControl('Driving');
  await saveScreenshotInAllSizes(phone, 'advice/end-rest');
});

test('a daily rest in the day theme', async ({ backend, fleet, phone }) => {
  await insertTaps(backend, fleet, [...FULL_DRIVING_SHIFT, ['rest', 200]]);
  await insertLeg(backend, fleet, 60);
  await phone.signIn();
  await phone.pressControl('Settings');
  await phone.pressControl(/^Appearance/);
  await phone.pressControl(/^Day/, 'radio');
  await phone.pressControl('Back');
  await saveScreenshot(phone, 'advice/home-daily-rest');
  await phone.pressControl(ACTIVE_ROUTE_CONTROL);
  await saveScreenshot(phone, 'advice/route-daily-rest');
});

test('a temperature alarm', async ({ backend, fleet, phone }) => {
  await insertTaps(backend, fleet, [['driving', 80]]);
  await insertLeg(backend, fleet, 110);
  await seedUnits(backend.database, fleet);
  await backend.runSql(
    `update temp_readings set celsius = celsius + 4.2
     where unit_id in (select id from units where attached_vehicle_id = $1)
       and (at > now() - interval '25 min' or at between now() - interval '9 h' and now() - interval '8 h')`,
    [fleet.vehicleId],
  );
  await phone.signIn();
  await saveScreenshotInAllSizes(phone, 'advice/home-alarm');
  await phone.pressControl(/^TR-207 is too warm/);
  await saveScreenshotInAllSizes(phone, 'advice/excursions');
  await phone.pressControl('Print log');
  await phone
    .getText(/Out of range/)
    .last()
    .scrollIntoViewIfNeeded();
  await saveScreenshot(phone, 'advice/excursions-print');
});

test('running late in German', async ({ backend, fleet, phone }) => {
  await insertTaps(backend, fleet, [['driving', 200]]);
  await insertLeg(backend, fleet, 100);
  await phone.signIn();
  await phone.pressControl('Settings');
  await phone.pressControl(/^Language/);
  await phone.pressControl(/^Deutsch/, 'radio');
  await phone.pressControl('Zurück');
  await saveScreenshotInAllSizes(phone, 'advice/home-german');
});
