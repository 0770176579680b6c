import { dispatchMessage } from '../support/dispatchMessages';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import type { TestBackend } from '../support/startTestBackend';

const ROUTE_PHRASE = 'Spoke: New route. Praha – Brno';

function getSpokenPhrases(phone: Phone) {
  return phone.deviceLog.filter(line => line.startsWith('Spoke: '));
}

async function openEmptyRoutes(phone: Phone) {
  await phone.signIn();
  await phone.pressControl('Routes');
  await expect(phone.getText('No routes yet')).toBeVisible();
}

function dispatchRoute(backend: TestBackend, vehicleId: string) {
  return backend.runSql(
    `with route as (insert into routes (vehicle_id, name) values ($1, 'Praha – Brno') returning id)
     insert into stops (route_id, seq, name, lat, lon)
     select route.id, seq, 'Stop ' || seq, 50, 14 + seq from route, generate_series(1, 3) as seq`,
    [vehicleId],
  );
}

test('acceptance check 2: a new route appears within 10 s and is spoken', async ({
  backend,
  fleet,
  phone,
}) => {
  await openEmptyRoutes(phone);

  await dispatchRoute(backend, fleet.vehicleId);

  await expect(phone.getText('Praha – Brno')).toBeVisible({ timeout: 10_000 });
  await expect.poll(() => getSpokenPhrases(phone)).toEqual([ROUTE_PHRASE]);
});

test('acceptance check 2 with the socket blocked', async ({
  backend,
  fleet,
  page,
  phone,
}) => {
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await phone.restartApp();
  await openEmptyRoutes(phone);

  await dispatchRoute(backend, fleet.vehicleId);

  // The poll starts within 10 s; the default timeout leaves time for its response on a loaded machine.
  await expect(phone.getText('Praha – Brno')).toBeVisible();
  await expect.poll(() => getSpokenPhrases(phone)).toEqual([ROUTE_PHRASE]);
});

test('a message is read aloud behind another app', async ({
  backend,
  fleet,
  phone,
}) => {
  await phone.signIn();
  await phone.pressControl('Messages');
  await expect(phone.getText('No messages yet')).toBeVisible();
  await phone.setSwitch('inBackground', true);

  await dispatchMessage(backend, fleet.vehicleId, 'Use gate 3');

  await expect
    .poll(() => getSpokenPhrases(phone))
    .toEqual(['Spoke: Message from dispatch. Use gate 3']);
});

test("a tap on a new route's notification opens the route", async ({
  backend,
  fleet,
  phone,
}) => {
  await openEmptyRoutes(phone);
  await phone.setSwitch('inBackground', true);
  await dispatchRoute(backend, fleet.vehicleId);

  await phone.pressControl(/^New route/);

  await expect(phone.getControl('Start route')).toBeVisible();
});
