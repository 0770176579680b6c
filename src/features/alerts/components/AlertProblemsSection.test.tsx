import { screen } from '@testing-library/react-native';
import {
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../../test/support/renderApp';

async function openSettings(prepareDevice) {
  const { device } = await renderApp({ prepareDevice });
  await pressControl('Settings');
  return device;
}

it.each([
  ['noEngine', /^No speech engine/],
  ['noVoice', /^No voice for your language/],
])('offers the installer for the speech status %s', async (status, label) => {
  const device = await openSettings(({ speaker }) => (speaker.status = status));

  await pressControl(label);

  expect(device.speaker.openedInstallers).toEqual([status]);
});

it('leads to the system settings when notifications are denied', async () => {
  const device = await openSettings(
    ({ permissions }) => (permissions.statuses.notifications = 'blocked'),
  );

  await pressControl(/^Notifications are off/);

  expect(device.permissions.settingsOpenCount).toBe(1);
});

it('leads to the battery settings when the app is restricted', async () => {
  const device = await openSettings(
    ({ foregroundService }) => (foregroundService.hasBatteryRestriction = true),
  );

  await pressControl(/^Battery optimisation is on/);

  expect(device.foregroundService.settingsOpenCount).toBe(1);
});

it('disappears when the driver returns with the problem solved', async () => {
  const device = await openSettings(
    ({ speaker }) => (speaker.status = 'noVoice'),
  );
  device.speaker.status = 'ready';

  await runAndSettle(() => device.lifecycle.setInForeground(true));

  expect(screen.queryByText('Alerts may not reach you')).toBeNull();
});
