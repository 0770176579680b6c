import type { Fleet } from '../../dev/seed/seedFleet';
import { fillRefuelOnPhone } from '../support/fillRefuelOnPhone';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import type { TestBackend } from '../support/startTestBackend';

function insertDirective(backend: TestBackend, { vehicleId }: Fleet) {
  return backend.runSql(
    `with directive as (
       insert into fuel_directives (vehicle_id, valid_from, valid_to)
       values ($1, current_date - 1, current_date + 7) returning id
     )
     insert into fuel_directive_items (directive_id, station_name, lat, lon, rule)
     select id, 'Autohof Oberpfalz', 49.4, 12.02, 'allowed' from directive`,
    [vehicleId],
  );
}

function insertRefuelAt100000Km(
  backend: TestBackend,
  { vehicleId, driverId }: Fleet,
) {
  return backend.runSql(
    `insert into fuel_records (vehicle_id, driver_id, at, odometer, litres, price_per_litre, currency, station)
     values ($1, $2, now() - interval '1 day', 100000, 300, 1.6, 'EUR', 'Autohof Oberpfalz')`,
    [vehicleId, driverId],
  );
}

function listRefuels(backend: TestBackend, { vehicleId }: Fleet) {
  return backend.runSql(
    'select * from fuel_records where vehicle_id = $1 order by at',
    [vehicleId],
  );
}

async function openEmptyDirective(phone: Phone) {
  await phone.signIn();
  await phone.pressControl('Fuel');
  await expect(phone.getText('No fuel directive')).toBeVisible();
}

test('acceptance check 5: a refuel at an unlisted station warns and is flagged', async ({
  backend,
  fleet,
  phone,
}) => {
  await insertDirective(backend, fleet);
  await phone.signIn();
  await phone.pressControl('Fuel');
  await expect(phone.getText('Autohof Oberpfalz')).toBeVisible();
  await fillRefuelOnPhone(phone, { station: 'Esso Amberg' });

  await phone.pressControl('Save refuel');
  await expect(
    phone.getText('Esso Amberg is not on the list of allowed stations.'),
  ).toBeVisible();
  await phone.pressControl('Save anyway');

  await expect
    .poll(() => listRefuels(backend, fleet))
    .toMatchObject([{ station: 'Esso Amberg', outside_directive: true }]);
});

test('acceptance check 6: a lower odometer reading blocks the save', async ({
  backend,
  fleet,
  phone,
}) => {
  await insertRefuelAt100000Km(backend, fleet);
  await phone.signIn();
  await phone.pressControl('Fuel');
  await fillRefuelOnPhone(phone, { odometer: '99,000' });
  await expect(phone.getText('Last reading 100,000 km')).toBeVisible();

  await phone.pressControl('Save refuel');

  await expect(phone.getText(/^Enter at least 100,000 km/)).toBeVisible();
  expect(await listRefuels(backend, fleet)).toHaveLength(1);
});

test('a new directive appears', async ({ backend, fleet, phone }) => {
  await openEmptyDirective(phone);

  await insertDirective(backend, fleet);

  await expect(phone.getText('Autohof Oberpfalz')).toBeVisible();
});

test('a new directive is announced', async ({ backend, fleet, phone }) => {
  await openEmptyDirective(phone);

  await insertDirective(backend, fleet);

  await expect
    .poll(() => phone.deviceLog)
    .toContainEqual(expect.stringMatching(/^Spoke: New fuel directive/));
});

test('a rejected refuel is corrected and arrives with its receipt', async ({
  backend,
  fleet,
  phone,
}) => {
  await phone.signIn();
  await phone.pressControl('Fuel');
  await fillRefuelOnPhone(phone, { odometer: '10 700' });
  await phone.setSwitch('airplaneMode', true);
  await phone.pressControl('Add photo');
  await phone.pressControl('Take photo');
  await expect(phone.getControl('Remove photo')).toBeVisible();
  await phone.pressControl('Save refuel');
  await expect(phone.getText('Queued')).toBeVisible();
  await insertRefuelAt100000Km(backend, fleet);
  await phone.setSwitch('airplaneMode', false);

  await phone.pressControl(/^Esso Amberg.*Not accepted/);
  await phone.pressControl('Correct refuel');
  await phone.fillField('Odometer', '100 700');
  await phone.pressControl('Save refuel');

  await expect
    .poll(() => listRefuels(backend, fleet))
    .toMatchObject([
      { odometer: 100_000 },
      { odometer: 100_700, receipt_key: expect.any(String) },
    ]);
});
