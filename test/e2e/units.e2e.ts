import { seedUnits } from '../../dev/seed/seedUnits';
import { showBarcode } from '../support/camera';
import { expect, test } from '../support/fixtures';
import type { TestBackend } from '../support/startTestBackend';

function getUnitRows(backend: TestBackend, companyId: string) {
  return backend.runSql(
    'select * from units where company_id = $1 order by number',
    [companyId],
  );
}

async function getAttachedNumbers(backend: TestBackend, vehicleId: string) {
  const rows = await backend.runSql(
    'select number from units where attached_vehicle_id = $1 order by number',
    [vehicleId],
  );
  return rows.map(({ number }) => number);
}

test.beforeEach(async ({ backend, fleet, phone }) => {
  await seedUnits(backend.database, fleet);
  await phone.signIn();
  await phone.pressControl('Trailers');
});

test('acceptance check 9: attaching a unit of another vehicle shows an error and changes nothing', async ({
  backend,
  fleet,
  phone,
}) => {
  const expectedRows = await getUnitRows(backend, fleet.companyId);

  await phone.fillField('Attach by number', 'TR-481');
  await phone.pressControl('Attach');

  await expect(
    phone.getText('Unit is attached to another vehicle'),
  ).toBeVisible();
  await expect(phone.getControl('Detach')).toHaveCount(1);
  await expect(phone.getControl('Everything is sent')).toBeVisible();
  expect(await getUnitRows(backend, fleet.companyId)).toEqual(expectedRows);
});

test('a swap made offline reaches dispatch', async ({
  backend,
  fleet,
  phone,
}) => {
  await phone.fillField('Attach by number', 'CSQU');
  await expect(phone.getControl('CSQU 305438 3, Container')).toBeVisible();
  await phone.setSwitch('airplaneMode', true);

  await phone.pressControl('Detach');
  await phone.pressControl('Yes, detach');
  await phone.pressControl('Scan');
  await showBarcode(phone, 'CSQU3054383');
  await expect(phone.getText('Not confirmed yet')).toBeVisible();
  await phone.setSwitch('airplaneMode', false);

  await expect
    .poll(() => getAttachedNumbers(backend, fleet.vehicleId))
    .toEqual(['CSQU 305438 3']);
});

test('a manual reading reaches dispatch', async ({ backend, fleet, phone }) => {
  await phone.pressControl('Temperatures');
  await phone.pressControl('Add reading');
  await phone.fillField('Temperature', '-18,5');
  await phone.pressControl('Save');

  await expect
    .poll(() =>
      backend.runSql(
        'select manual from temp_readings where driver_id = $1 and celsius = -18.5',
        [fleet.driverId],
      ),
    )
    .toEqual([{ manual: true }]);
});
