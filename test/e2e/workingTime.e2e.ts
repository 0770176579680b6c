import { getDayAt } from '@kilopost/domain';
import { getTimeOnDay } from '../../dev/seed/sampleTimes';
import {
  TEST_CO_DRIVER,
  TEST_COMPANY,
  TEST_PASSWORD,
} from '../../dev/testLogins';
import { buildTachoActivities } from '../builders/workingTime';
import { expect, test } from '../support/fixtures';
import { insertTachoActivities } from '../support/insertTachoActivities';

test('acceptance check 4: Driving at 08:00 and Rest at 09:30 make 90 driving minutes', async ({
  backend,
  fleet,
  page,
  phone,
}) => {
  // The phone lives through yesterday, which is in the backend's past at any time of day.
  // It stays offline meanwhile, or the backend's clock would correct the taps.
  const [drivingStart, restStart] = [
    getTimeOnDay(-1, '08:00'),
    getTimeOnDay(-1, '09:30'),
  ];
  await phone.signIn();
  await phone.setSwitch('airplaneMode', true);
  await phone.pressControl(/^Working state/);
  await page.clock.setFixedTime(drivingStart);
  await phone.pressControl('Driving');
  await expect(phone.getText('Driving since 08:00')).toBeVisible();
  await page.clock.setFixedTime(restStart);
  await phone.pressControl('Rest');
  await phone.pressControl('Back');
  await phone.pressControl('Trip sheets');
  await expect(phone.getControl(/^Today, Draft, Driving 1:30,/)).toBeVisible();

  await phone.setSwitch('airplaneMode', false);
  const parameters = [
    fleet.driverId,
    getDayAt(drivingStart, TEST_COMPANY.timeZone),
  ];
  await expect
    .poll(() =>
      backend.runSql(
        'select driving_min from trip_sheets where driver_id = $1 and day = $2',
        parameters,
      ),
    )
    .toEqual([{ driving_min: 90 }]);
});

test('a sent trip sheet shows its acceptance by the console', async ({
  backend,
  fleet,
  phone,
}) => {
  await backend.runSql(
    "insert into state_entries (driver_id, state, start_at, end_at) values ($1, 'driving', $2, $3)",
    [fleet.driverId, getTimeOnDay(-2, '08:00'), getTimeOnDay(-2, '12:00')],
  );
  await phone.signIn();
  await phone.pressControl('Trip sheets');
  await phone.pressControl(/Not sent, Driving 4:00/);
  await phone.fillField('Odometer start', '100 000');
  await phone.fillField('Odometer end', '100 310');
  await phone.pressControl('Send to dispatch');
  await expect(phone.getText('Sent · 310 km')).toBeVisible();

  await backend.runSql(
    "update trip_sheets set status = 'accepted' where driver_id = $1 and status = 'sent'",
    [fleet.driverId],
  );
  await expect(phone.getText('Accepted · 310 km')).toBeVisible();
});

test('tachograph data at the daily limit is spoken', async ({
  backend,
  fleet,
  phone,
}) => {
  await phone.signIn();
  const activities = buildTachoActivities(new Date().toISOString(), [
    ['driving', 240],
    ['rest', 45],
    ['driving', 240],
    ['rest', 45],
    ['driving', 60],
  ]);
  await insertTachoActivities(backend, fleet.driverId, activities);
  await phone.pressControl('Tachograph');
  await expect
    .poll(() => phone.deviceLog.join('\n'))
    .toContain('Daily driving limit reached');
});

test('an offline crew change reaches the database with separate logs', async ({
  backend,
  fleet,
  phone,
}) => {
  await phone.signIn();
  await phone.pressControl('Crew change');
  await phone.fillField('Username', TEST_CO_DRIVER.username);
  await phone.fillField('Password', TEST_PASSWORD);
  await phone.pressControl('Sign in');
  await phone.pressControl('Crew change');
  await phone.setSwitch('airplaneMode', true);
  await phone.pressControl('Change driver');
  await phone.pressControl(/^Working state/);
  await phone.pressControl('Driving');
  await phone.setSwitch('airplaneMode', false);

  const query = `select driver_id, state, driver_id = current_driver_id as is_active
    from state_entries join vehicles on vehicles.id = vehicle_id
    where vehicle_id = $1 and end_at is null order by state`;
  await expect
    .poll(() => backend.runSql(query, [fleet.vehicleId]))
    .toEqual([
      { driver_id: fleet.coDriverId, state: 'driving', is_active: true },
      { driver_id: fleet.driverId, state: 'rest', is_active: false },
    ]);
});
