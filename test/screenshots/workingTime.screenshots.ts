import { SERVER_TIME_HEADER } from '@kilopost/domain';
import { seedSampleData } from '../../dev/seed/seedSampleData';
import { TEST_CO_DRIVER, TEST_PASSWORD } from '../../dev/testLogins';
import { buildTachoActivities } from '../builders/workingTime';
import { expect, test } from '../support/fixtures';
import { insertTachoActivities } from '../support/insertTachoActivities';
import type { Phone } from '../support/Phone';
import { saveScreenshot, saveScreenshotInAllSizes } from './saveScreenshot';

const SCREEN_CONTROLS = {
  'working-state': /^Working state/,
  tachograph: 'Tachograph',
  'trip-sheets': 'Trip sheets',
};

async function saveEachScreen(
  phone: Phone,
  stateName: string,
  save = saveScreenshot,
) {
  for (const [directory, control] of Object.entries(SCREEN_CONTROLS)) {
    await phone.pressControl(control);
    await save(phone, `${directory}/${stateName}`);
    await phone.pressControl('Back');
  }
}

test('working time with sample data', async ({ backend, fleet, phone }) => {
  await seedSampleData(backend.database, fleet);
  await phone.signIn();
  await saveScreenshotInAllSizes(phone, 'working-state/home');
  await saveEachScreen(phone, 'filled', saveScreenshotInAllSizes);

  await phone.pressControl('Tachograph');
  await phone.pressControl('Previous day');
  await phone.pressControl('Show activity details');
  await saveScreenshot(phone, 'tachograph/detail');
  await phone.getText(/^These figures are advisory/).scrollIntoViewIfNeeded();
  await saveScreenshot(phone, 'tachograph/allowances');
  await phone.pressControl('Back');

  await phone.pressControl('Settings');
  await phone.pressControl(/^Appearance/);
  await phone.pressControl(/^Day/, 'radio');
  await phone.pressControl('Back');
  await phone.setSwitch('airplaneMode', true);
  await saveEachScreen(phone, 'offline-day-theme');
});

test('trip sheet days and the activity record', async ({
  backend,
  fleet,
  page,
  phone,
}) => {
  await seedSampleData(backend.database, fleet);
  await phone.signIn();
  await phone.pressControl('Trip sheets');
  await phone
    .getControl(/, Accepted,/)
    .first()
    .click();
  await saveScreenshot(phone, 'trip-sheets/day-accepted');
  await phone.pressControl('Back');
  await phone.pressControl(/^Today,/);
  await phone.fillField('Odometer end', '41290');
  await phone.pressControl('Send to dispatch');
  await saveScreenshotInAllSizes(phone, 'trip-sheets/day-invalid');
  await phone.fillField('Odometer end', '412900');
  await phone.setSwitch('airplaneMode', true);
  await phone.pressControl('Send to dispatch');
  await saveScreenshot(phone, 'trip-sheets/day-queued');
  await phone.restartApp();
  await phone.pressControl(/waiting to send/);
  await saveScreenshot(phone, 'trip-sheets/outbox');
  await phone.setSwitch('airplaneMode', false);
  await phone.restartApp();

  await phone.pressControl('Trip sheets');
  await phone.pressControl(/^Yesterday,/);
  await saveScreenshotInAllSizes(phone, 'trip-sheets/day');
  await phone.pressControl('Add activity record');
  await saveScreenshotInAllSizes(phone, 'working-state/record');
  await phone.pressControl(/^End,/);
  await page.locator('input[type=datetime-local]').fill('2020-01-01T08:00');
  await phone.pressControl('Set');
  await saveScreenshot(phone, 'working-state/record-invalid');
});

test('working time without data', async ({ page, phone }) => {
  const pattern = /\/api\/(state-entries|tacho|trip-sheets)/;
  await page.route(pattern, route => route.abort());
  await phone.signIn();
  await saveEachScreen(phone, 'load-error');
  await phone.setSwitch('airplaneMode', true);
  await saveEachScreen(phone, 'offline-uncached');
  await page.unroute(pattern);
  await phone.setSwitch('airplaneMode', false);
  await saveScreenshot(phone, 'working-state/home-empty');
  await saveEachScreen(phone, 'empty');
});

test('working time while loading', async ({ page, phone }) => {
  await page.route(/\/api\/(state-entries|tacho|trip-sheets)/, () => {});
  await phone.submitSignIn();
  await phone.pressControl('Tachograph');
  await saveScreenshot(phone, 'tachograph/loading');
  await phone.pressControl('Back');
  await phone.pressControl('Trip sheets');
  await saveScreenshot(phone, 'trip-sheets/loading');
});

test('limits reached on incomplete data', async ({ backend, fleet, phone }) => {
  const activities = buildTachoActivities(new Date().toISOString(), [
    ['driving', 245],
    ['gap', 50],
    ['driving', 240],
    ['gap', 35],
  ]);
  await insertTachoActivities(backend, fleet.driverId, activities);
  await backend.runSql(
    "insert into state_entries (driver_id, state, start_at) values ($1, 'availability', now() - interval '2 hours')",
    [fleet.driverId],
  );
  await phone.signIn();
  await saveScreenshotInAllSizes(phone, 'working-state/home-at-limit');
  await saveEachScreen(phone, 'at-limit');
});

test('a long note, no tachograph feed and a rejected sheet', async ({
  backend,
  fleet,
  page,
  phone,
}) => {
  await backend.runSql(
    `insert into state_entries (driver_id, state, start_at, end_at, manual, note) values
       ($1, 'availability', now() - interval '12 hours', null, false, null),
       ($1, 'availability', now() - interval '20 minutes', now() - interval '1 minute', true, $2)`,
    [
      fleet.driverId,
      'Waited at gate 14 until the warehouse found the customs papers for the second half of the load. '.repeat(
        2,
      ),
    ],
  );
  await page.route('**/api/trip-sheets/*', route =>
    route.fulfill({
      status: 400,
      headers: { [SERVER_TIME_HEADER]: new Date().toISOString() },
      json: { code: 'invalid_request', message: 'body.odoEnd: Invalid input' },
    }),
  );
  await phone.signIn();
  await saveScreenshotInAllSizes(phone, 'working-state/home-long');
  await saveEachScreen(phone, 'taps-only');
  await phone.pressControl('Trip sheets');
  await phone.pressControl(/^Today,/);
  await phone.pressControl('Send to dispatch');
  await phone.getControl('Details').waitFor();
  await saveScreenshot(phone, 'trip-sheets/day-rejected');
});

test('a sheet whose sending failed', async ({
  backend,
  fleet,
  page,
  phone,
}) => {
  await seedSampleData(backend.database, fleet);
  await page.route('**/api/trip-sheets/*', route => route.abort());
  await phone.signIn();
  await phone.pressControl('Trip sheets');
  await phone.pressControl(/^Today,/);
  await phone.pressControl('Send to dispatch');
  await phone.pressControl(/waiting to send/);
  await expect(async () => {
    await phone.pressControl('Send now');
    await expect(phone.getText('Not sent after 10 tries')).toBeVisible({
      timeout: 300,
    });
  }).toPass({ intervals: [100] });
  await phone.restartApp();
  await phone.pressControl('Trip sheets');
  await saveScreenshot(phone, 'trip-sheets/failed');
  await phone.pressControl(/^Today,/);
  await saveScreenshotInAllSizes(phone, 'trip-sheets/day-failed');
});

test('crew', async ({ backend, fleet, phone }) => {
  await seedSampleData(backend.database, fleet);
  await phone.signIn();
  await phone.pressControl('Crew change');
  await phone.fillField('Username', TEST_CO_DRIVER.username);
  await phone.fillField('Password', TEST_PASSWORD);
  await saveScreenshot(phone, 'crew/sign-in');
  await phone.pressControl('Sign in');
  await phone.getControl('Settings').waitFor();
  await phone.restartApp();
  await phone.pressControl('Crew change');
  await saveScreenshotInAllSizes(phone, 'crew/change');
  await phone.pressControl('Go back');
  await phone.pressControl('Settings');
  await saveScreenshot(phone, 'crew/settings');
  await phone.pressControl('Sign out co-driver');
  await saveScreenshot(phone, 'crew/sign-out');
  await phone.pressControl('Go back');
  await phone.pressControl('Sign out');
  await saveScreenshotInAllSizes(phone, 'crew/sign-out-both');
});
