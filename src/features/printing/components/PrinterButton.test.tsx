import { screen } from '@testing-library/react-native';
import { renderAppWithPrinter } from '../../../../test/support/printing';
import { advanceTime, runAndSettle } from '../../../../test/support/renderApp';

function getButton(status) {
  return screen.getByRole('button', { name: `Print, ${status}` });
}

it('shows that the last printer is connected after a restart', async () => {
  const app = await renderAppWithPrinter();

  await app.restartApp();

  expect(getButton('Connected')).toBeOnTheScreen();
});

it('shows when the printer is turned off', async () => {
  const { printer } = await renderAppWithPrinter();

  await runAndSettle(() => printer.setPowered(false));

  expect(getButton('Not connected')).toBeOnTheScreen();
});

it('reconnects within a minute after the printer is turned on', async () => {
  const { printer } = await renderAppWithPrinter();
  await runAndSettle(() => printer.setPowered(false));

  printer.setPowered(true);
  await advanceTime(60_000);

  expect(getButton('Connected')).toBeOnTheScreen();
});

it('shows when Bluetooth is turned off', async () => {
  const { printer } = await renderAppWithPrinter();

  await runAndSettle(() => printer.setBluetoothState('off'));

  expect(getButton('Bluetooth is off')).toBeOnTheScreen();
});

it('leaves the printer free while the app is in the background', async () => {
  const { device, printer } = await renderAppWithPrinter();

  await runAndSettle(() => device.lifecycle.setInForeground(false));
  await advanceTime(120_000);

  expect(printer.connectedId).toBeNull();
});
