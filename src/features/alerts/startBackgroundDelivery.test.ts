import { DRIVER_ID } from '../../../dev/inMemoryBackend/accounts';
import { renderApp, runAndSettle } from '../../../test/support/renderApp';

it('starts the service at sign-in', async () => {
  const { device } = await renderApp();

  expect(device.foregroundService.isRunning).toBe(true);
});

it('stops the service at sign-out', async () => {
  const { device, getStores } = await renderApp();

  await runAndSettle(() => getStores().auth.signOut(DRIVER_ID));

  expect(device.foregroundService.isRunning).toBe(false);
});

it('does not start the service from the background', async () => {
  const { device } = await renderApp({
    prepareDevice: ({ lifecycle }) => lifecycle.setInForeground(false),
  });

  expect(device.foregroundService.isRunning).toBe(false);
});

it('restarts a stopped service on return to the app', async () => {
  const { device } = await renderApp();
  device.foregroundService.isRunning = false;

  await runAndSettle(() => device.lifecycle.setInForeground(true));

  expect(device.foregroundService.isRunning).toBe(true);
});

it('asks for the notification permission at sign-in', async () => {
  const { device } = await renderApp({
    prepareDevice: ({ permissions }) =>
      (permissions.statuses.notifications = 'requestable'),
  });

  expect(device.permissions.statuses.notifications).toBe('granted');
});
