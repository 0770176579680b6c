import { screen } from '@testing-library/react-native';
import { version } from '../../../../package.json';
import { pressControl, renderApp } from '../../../../test/support/renderApp';

async function openAboutScreen() {
  await renderApp();
  await pressControl('Settings');
  await pressControl(/^About Kilopost/);
}

it('shows the version of package.json', async () => {
  await openAboutScreen();

  expect(screen.getByRole('heading', { name: 'About' })).toBeOnTheScreen();
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

it('opens the full text of a licence', async () => {
  await openAboutScreen();

  await pressControl('Inter, OFL-1.1');

  expect(
    screen.getByText(/^Copyright 2020 The Inter Project Authors/),
  ).toBeOnTheScreen();
});
