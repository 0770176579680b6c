import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import type { TestBackend } from '../support/startTestBackend';

async function dispatchRoute(
  backend: TestBackend,
  vehicleId: string,
  stopNames: string[],
) {
  const [{ route_id: routeId }] = await backend.runSql(
    `with route as (insert into routes (vehicle_id, name) values ($1, 'Praha – Brno') returning id)
     insert into stops (route_id, seq, name, address, lat, lon)
     select route.id, seq, name, 'Evropská 873', 50 - seq * 0.1, 14 + seq
     from route, unnest($2::text[]) with ordinality as stop (name, seq)
     returning route_id`,
    [vehicleId, stopNames],
  );
  return routeId;
}

async function startRoute(phone: Phone) {
  await phone.signIn();
  await phone.pressControl(/^Praha – Brno/);
  await phone.pressControl('Start route');
}

async function completeNextStop(phone: Phone, stopName: string) {
  await expect(
    phone.getControl(new RegExp(`^Next stop, ${stopName}`)),
  ).toBeVisible();
  await phone.pressControl('Arrived');
  await phone.pressControl('Done');
  await phone.pressControl('Finish stop');
  await expect(
    phone.getControl(new RegExp(`^${stopName}, Done`)),
  ).toBeVisible();
}

async function getRouteStatus(backend: TestBackend, routeId: unknown) {
  const [route] = await backend.runSql(
    'select status from routes where id = $1',
    [routeId],
  );
  return route.status;
}

test('acceptance check 2, arrival: a new route appears within 10 s', async ({
  backend,
  fleet,
  phone,
}) => {
  await phone.signIn();
  await phone.pressControl('Routes');
  await expect(phone.getText('No routes yet')).toBeVisible();

  await dispatchRoute(backend, fleet.vehicleId, [
    'Rudná',
    'Jihlava',
    'Modřice',
  ]);

  await expect(phone.getControl(/^Praha – Brno.*3 stops/)).toBeVisible({
    timeout: 10_000,
  });
});

test('acceptance check 3: completing both stops ends the route', async ({
  backend,
  fleet,
  phone,
}) => {
  const routeId = await dispatchRoute(backend, fleet.vehicleId, [
    'Rudná',
    'Modřice',
  ]);
  await startRoute(phone);

  await completeNextStop(phone, 'Rudná');
  await completeNextStop(phone, 'Modřice');

  await expect(phone.getText('Route complete')).toBeVisible();
  await expect.poll(() => getRouteStatus(backend, routeId)).toBe('done');
});

test('a route completed in airplane mode across a restart arrives once, with the times of the taps', async ({
  backend,
  fleet,
  page,
  phone,
}) => {
  const routeId = await dispatchRoute(backend, fleet.vehicleId, [
    'Rudná',
    'Modřice',
  ]);
  await phone.signIn();
  await phone.setSwitch('airplaneMode', true);
  const writeUrls: string[] = [];
  page.on(
    'request',
    request => request.method() === 'PATCH' && writeUrls.push(request.url()),
  );

  await page.clock.setFixedTime('2026-03-02T08:00:00Z');
  await phone.pressControl(/^Praha – Brno/);
  await phone.pressControl('Start route');
  await completeNextStop(phone, 'Rudná');
  await phone.restartApp();
  await page.clock.setFixedTime('2026-03-02T11:30:00Z');
  await phone.pressControl(/^Open active route/);
  await completeNextStop(phone, 'Modřice');
  expect(await getRouteStatus(backend, routeId)).toBe('assigned');
  await phone.setSwitch('airplaneMode', false);

  await expect(phone.getControl('Everything is sent')).toBeVisible();
  expect(await getRouteStatus(backend, routeId)).toBe('done');
  expect(
    await backend.runSql(
      'select arrived_at, done_at from stops where route_id = $1 order by seq',
      [routeId],
    ),
  ).toEqual([
    {
      arrived_at: '2026-03-02T08:00:00.000Z',
      done_at: '2026-03-02T08:00:00.000Z',
    },
    {
      arrived_at: '2026-03-02T11:30:00.000Z',
      done_at: '2026-03-02T11:30:00.000Z',
    },
  ]);
  expect(writeUrls).toHaveLength(5);
});

test('dragging a stop saves the new order', async ({
  backend,
  fleet,
  page,
  phone,
}) => {
  const routeId = await dispatchRoute(backend, fleet.vehicleId, [
    'Rudná',
    'Jihlava',
    'Modřice',
  ]);
  await startRoute(phone);
  // The estimate moves the list down when it appears.
  await phone.getText(/^Estimate/).waitFor();
  const handle = page.getByTestId('drag-handle').first();

  await handle.hover();
  const { x, y } = await handle.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(x + 20, y + 110, { steps: 20 });
  await page.mouse.up();

  await expect
    .poll(() =>
      backend.runSql(
        'select name from stops where route_id = $1 order by seq',
        [routeId],
      ),
    )
    .toEqual([{ name: 'Rudná' }, { name: 'Modřice' }, { name: 'Jihlava' }]);
});
