import { seedSampleData } from '../../dev/seed/seedSampleData';
import {
  dispatchMessage,
  insertMessageHistory,
} from '../support/dispatchMessages';
import { expect, test } from '../support/fixtures';
import { saveScreenshot, saveScreenshotInAllSizes } from './saveScreenshot';

const LONG_BODY =
  'Change of plan for tomorrow. After Stuttgart go to Logistikzentrum Kornwestheim-Nord, gate 14, and load 22 pallets of dairy for Brno. ' +
  'They only accept drivers with safety shoes and a vest.\nBooking: https://slots.example/booking/7f3a9c1e5b2d4f6a8c0e1d3b5a7f9c2e4d6b8a0c';

test('message thread', async ({ backend, fleet, phone }) => {
  await seedSampleData(backend.database, fleet);
  await phone.signIn();
  await saveScreenshot(phone, 'messages/home-unread');
  await phone.pressControl('Messages, 2');
  await saveScreenshotInAllSizes(phone, 'messages/thread');
  await phone.pressControl('Jump to date');
  await saveScreenshotInAllSizes(phone, 'messages/dates');
  await phone
    .getControl(/, 2 messages$/)
    .nth(1)
    .click();
  await saveScreenshot(phone, 'messages/earlier-day');
  await phone.pressControl('Hide dates');

  await phone.setSwitch('airplaneMode', true);
  await phone.fillField('Message', 'Yes, there is room.');
  await phone.pressControl('Send');
  await saveScreenshotInAllSizes(phone, 'messages/offline');
  await phone.fillField('Message', 'Far too long. '.repeat(145));
  await saveScreenshotInAllSizes(phone, 'messages/too-long');
});

test('long and refused messages by day', async ({
  backend,
  fleet,
  page,
  phone,
}) => {
  await backend.runSql(
    `insert into messages (vehicle_id, from_role, driver_id, body) values ($1, 'driver', $2, 'What is next?')`,
    [fleet.vehicleId, fleet.coDriverId],
  );
  await dispatchMessage(backend, fleet.vehicleId, LONG_BODY);
  await page.route('**/api/messages', route =>
    route.request().method() === 'POST'
      ? route.continue({ postData: '{}' })
      : route.continue(),
  );
  await phone.signIn();
  await phone.pressControl('Settings');
  await phone.pressControl(/^Appearance/);
  await phone.pressControl('Day', 'radio');
  await phone.pressControl('Back');
  await phone.pressControl('Messages, 1');
  await phone.pressControl('OK');
  await phone.pressControl('Send');
  await expect(phone.getControl(/Not sent/)).toBeVisible();
  await phone.restartApp();
  await phone.pressControl(/^Messages/);
  await saveScreenshot(phone, 'messages/long-and-failed');
});

test('empty thread', async ({ backend, fleet, phone }) => {
  await phone.signIn();
  await phone.pressControl('Messages');
  await saveScreenshotInAllSizes(phone, 'messages/empty');
  await backend.runSql(
    'update vehicles set current_driver_id = null where id = $1',
    [fleet.vehicleId],
  );
  await expect(phone.getText(/^You can write to dispatch/)).toBeVisible();
  await saveScreenshot(phone, 'messages/no-vehicle');
});

test('thread that was never loaded', async ({ page, phone }) => {
  let failRequests = () => {};
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  await page.route('**/api/messages', route =>
    failure.then(() => route.abort()),
  );
  await phone.signIn();
  await phone.pressControl('Messages');
  await saveScreenshot(phone, 'messages/loading');
  failRequests();
  await saveScreenshot(phone, 'messages/load-error');
  await phone.setSwitch('airplaneMode', true);
  await saveScreenshot(phone, 'messages/offline-without-cache');
});

test('older page that fails to load', async ({
  backend,
  fleet,
  page,
  phone,
}) => {
  await insertMessageHistory(backend, fleet.vehicleId, 120);
  await page.route(/messages\?before/, route => route.abort());
  await phone.signIn();
  await phone.pressControl('Messages');
  await expect(async () => {
    await page.getByTestId('message-list').hover();
    await page.mouse.wheel(0, -5_000);
    await expect(phone.getControl(/^Could not load more/)).toBeInViewport({
      ratio: 1,
      timeout: 500,
    });
  }).toPass();
  await saveScreenshot(phone, 'messages/page-error');
  await phone.setSwitch('airplaneMode', true);
  await phone.pressControl('Jump to date');
  await saveScreenshot(phone, 'messages/dates-offline');
});

test('alert settings', async ({ phone }) => {
  await phone.signIn();
  for (const name of [
    'noSpeechEngine',
    'notificationsBlocked',
    'batteryRestricted',
  ]) {
    await phone.setSwitch(name, true);
  }
  await phone.pressControl('Settings');
  await saveScreenshotInAllSizes(phone, 'settings/alert-problems');
});
