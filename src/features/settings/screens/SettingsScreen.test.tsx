import { screen } from '@testing-library/react-native';
import { buildRoute } from '../../../../test/builders/routes';
import { pressControl, renderApp } from '../../../../test/support/renderApp';
import { DAY_COLORS } from '../../../shared/theme';

it('keeps the navigation app across a restart', async () => {
  const { restartApp } = await renderApp();
  await pressControl('Settings');
  await pressControl(/^Navigation app/);
  await pressControl(/^Waze/, 'radio');

  await restartApp();
  await pressControl('Settings');

  expect(
    screen.getByRole('button', { name: 'Navigation app, Waze' }),
  ).toBeOnTheScreen();
});

it('switches to the day palette', async () => {
  await renderApp();
  await pressControl('Settings');

  await pressControl(/^Appearance/);
  await pressControl('Day', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: DAY_COLORS.text,
  });
});

it('opens the system settings for a blocked location permission', async () => {
  const { device } = await renderApp({
    prepareDevice: ({ permissions }) =>
      (permissions.statuses.location = 'blocked'),
  });
  await pressControl('Settings');

  await pressControl(/^Location, Off/);

  expect(device.permissions.settingsOpenCount).toBe(1);
});

it('warns about unsent items before signing out', async () => {
  const { setConnected } = await renderApp({
    tables: { routes: [buildRoute({ status: 'active' })] },
  });
  await setConnected(false);
  await pressControl('Arrived');
  await pressControl('Settings');

  await pressControl('Sign out');

  expect(screen.getByText(/^1 item has not been sent yet/)).toBeOnTheScreen();
});

it('ends the session on the device and on the backend', async () => {
  const { backend } = await renderApp();
  await pressControl('Settings');

  await pressControl('Sign out');
  await pressControl('Sign out now');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(backend.tables.sessions).toEqual([]);
});
