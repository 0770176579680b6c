import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressControl,
  renderApp,
} from '../../../../test/support/renderApp';
import {
  buildErrorResponse,
  DRIVER_LOGIN,
} from '../../../../test/support/testSetup';

async function submitSignIn(password = DRIVER_LOGIN.password) {
  await fillField('Company code', ' nordtrans ');
  await fillField('Username', 'JNovak');
  await fillField('Password', password);
  await pressControl('Sign in');
}

it('opens Home after a successful sign-in', async () => {
  await renderApp({ isSignedIn: false });

  await submitSignIn();

  expect(screen.getByRole('heading', { name: 'Jan Novák' })).toBeOnTheScreen();
});

it('shows an error under each empty field', async () => {
  await renderApp({ isSignedIn: false });

  await pressControl('Sign in');

  expect(screen.getAllByText('Fill in this field.')).toHaveLength(3);
});

it('shows an error for wrong credentials', async () => {
  await renderApp({ isSignedIn: false });

  await submitSignIn('incorrect');

  expect(
    screen.getByText('Wrong company code, username or password.'),
  ).toBeOnTheScreen();
});

it('shows "No connection" when offline', async () => {
  const { setConnected } = await renderApp({ isSignedIn: false });
  await setConnected(false);

  await submitSignIn();

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

it('explains the login rate limit', async () => {
  const { device } = await renderApp({ isSignedIn: false });
  device.network.interceptRequests('POST /auth/login', () =>
    buildErrorResponse('too_many_attempts'),
  );

  await submitSignIn();

  expect(screen.getByText(/Too many tries/)).toBeOnTheScreen();
});
