import { insertUnit } from '../../dev/dispatch/insertUnit';
import { insertLeg, insertTaps } from '../support/adviceScenes';
import { expect, test } from '../support/fixtures';

test('a break makes the arrival late, and dispatch receives the new time', async ({
  backend,
  fleet,
  phone,
}) => {
  await insertTaps(backend, fleet, [['driving', 210]]);
  await insertLeg(backend, fleet, 100);
  await phone.signIn();

  await phone.pressControl(/^Tell dispatch/);
  await phone.pressControl('Send');

  await expect
    .poll(() =>
      backend.runSql('select body from messages where vehicle_id = $1', [
        fleet.vehicleId,
      ]),
    )
    .toEqual([
      {
        body: expect.stringMatching(
          /^Running late for Frischelager Süd\. .* \d\d:\d\d\.$/,
        ),
      },
    ]);
});

test('a range set by dispatch raises the alarm on Home', async ({
  backend,
  fleet,
  phone,
}) => {
  const unitId = await insertUnit(backend.database, fleet.companyId, {
    number: 'TR-207',
    attached_vehicle_id: fleet.vehicleId,
  });
  await backend.runSql(
    'insert into temp_readings (unit_id, celsius) values ($1, 8.4)',
    [unitId],
  );
  await phone.signIn();

  await backend.runSql(
    'update units set min_celsius = 2, max_celsius = 6 where id = $1',
    [unitId],
  );

  await expect(phone.getText('TR-207 is too warm')).toBeVisible();
});
