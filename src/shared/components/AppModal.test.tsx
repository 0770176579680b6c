import { screen } from '@testing-library/react-native';
import {
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../test/support/renderApp';

async function pressNotificationOverSheet() {
  const { getStores } = await renderApp();
  await pressControl('Settings');
  await pressControl('Sign out');
  await runAndSettle(() =>
    getStores().announcer.pressedNotification.setState({
      target: { name: 'Messages' },
    }),
  );
}

it('does not cover the screen that a notification opens', async () => {
  await pressNotificationOverSheet();

  expect(
    screen.queryByText('Sign out now', { includeHiddenElements: true }),
  ).toBeNull();
});

it('reappears with its own screen', async () => {
  await pressNotificationOverSheet();

  await pressControl('Back');

  expect(screen.getByText('Sign out now')).toBeOnTheScreen();
});
