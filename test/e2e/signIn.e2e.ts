import { expect, test } from '../support/fixtures';

test('acceptance check 1: automatic sign-in opens Home after a restart', async ({
  phone,
}) => {
  await phone.signIn();

  await phone.restartApp();

  await expect(phone.getText('Jan Novák')).toBeVisible();
  await expect(phone.getControl('Sign in')).toBeHidden();
});

test('asks for credentials after a restart when automatic sign-in is off', async ({
  phone,
}) => {
  await phone.pressControl('Sign in automatically', 'switch');
  await phone.signIn();

  await phone.restartApp();

  await expect(phone.getControl('Sign in')).toBeVisible();
});

test('returns to Sign-in when the session is revoked', async ({
  backend,
  phone,
}) => {
  await phone.signIn();

  await backend.runSql('delete from sessions');

  await expect(phone.getText(/You were signed out/)).toBeVisible();
});

test('shows the vehicle once dispatch assigns one', async ({
  backend,
  fleet,
  phone,
}) => {
  await backend.runSql(
    'update vehicles set current_driver_id = null where id = $1',
    [fleet.vehicleId],
  );
  await phone.signIn();
  await expect(phone.getText('No vehicle assigned')).toBeVisible();

  await backend.runSql(
    'update vehicles set current_driver_id = $2 where id = $1',
    [fleet.vehicleId, fleet.driverId],
  );

  await expect(phone.getText('5AX 2841')).toBeVisible();
});
