import { screen } from '@testing-library/react-native';
import { buildRoute } from '../../../../test/builders/routes';
import { renderAppWithPrinter } from '../../../../test/support/printing';
import {
  advanceTime,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../../test/support/renderApp';
import { CO_DRIVER_LOGIN } from '../../../../test/support/testSetup';

const tables = {
  routes: [
    buildRoute({ status: 'active', stops: [{}, { name: 'Depot Neckar' }] }),
  ],
};

async function openPrint() {
  const app = await renderAppWithPrinter({ tables });
  await pressControl(/^Print, /);
  return app;
}

async function printWhilePrinterIsOff() {
  const app = await openPrint();
  await runAndSettle(() => app.printer.setPowered(false));
  await pressControl('Print');
  await advanceTime(10_000);
  return app;
}

it('prints the chosen stop', async () => {
  const { getPrintouts } = await openPrint();

  await pressControl('Stop, Frischelager Süd');
  await pressControl(/^Depot Neckar/, 'radio');
  await pressControl('Print');

  expect(getPrintouts()[0].text).toMatch(/Stop +Depot Neckar/);
});

it('leads through pairing when there is no printer', async () => {
  const { device } = await renderApp({ tables });
  await pressControl(/^Print, /);

  await pressControl('Choose a printer');
  await pressControl('RPP-02N');
  await pressControl('Done');
  await pressControl('Print');

  expect(device.printer.printouts).toHaveLength(1);
});

describe('with a printer that is off', () => {
  it('shows "Printer unavailable" within 10 s', async () => {
    await printWhilePrinterIsOff();

    expect(screen.getByText('Printer unavailable')).toBeOnTheScreen();
  });

  it('keeps the job across a restart and prints it once', async () => {
    const app = await printWhilePrinterIsOff();
    app.printer.setPowered(true);

    await app.restartApp();
    await pressControl('Print, Connected, 1 job kept');
    await pressControl('Try again');
    await app.restartApp();

    expect(app.printer.printouts).toHaveLength(1);
    expect(
      screen.getByRole('button', { name: 'Print, Connected' }),
    ).toBeOnTheScreen();
  });

  it('says when the printer is back', async () => {
    const { printer } = await printWhilePrinterIsOff();

    printer.setPowered(true);
    await advanceTime(60_000);

    expect(screen.getByText('The printer is back')).toBeOnTheScreen();
  });

  it('keeps one job after a failed retry', async () => {
    const { getStores } = await printWhilePrinterIsOff();

    await pressControl('Try again');
    await advanceTime(10_000);

    expect(getStores().printJobs.store.getState().jobs).toHaveLength(1);
  });

  it('prints a kept job after dispatch has deleted its stop', async () => {
    const app = await printWhilePrinterIsOff();
    app.printer.setPowered(true);
    app.backend.tables.routes = [];
    await app.pushChange('routes');

    await pressControl('Try again');

    expect(app.getPrintouts()[0].text).toContain('Frischelager Süd');
  });

  it('discards the job for good', async () => {
    const app = await printWhilePrinterIsOff();

    await pressControl('Discard');
    await pressControl('Discard job');
    await app.restartApp();

    expect(screen.queryByRole('button', { name: /job kept/ })).toBeNull();
  });

  it('hides the job from the next driver', async () => {
    const { auth, sync } = (await printWhilePrinterIsOff()).getStores();

    await runAndSettle(() => auth.signOut(sync.sessions.getActiveDriverId()));
    await runAndSettle(() => auth.signIn(CO_DRIVER_LOGIN));

    expect(
      screen.getByRole('button', { name: 'Print, Not connected' }),
    ).toBeOnTheScreen();
  });
});

it('leaves a job that was cut off for the driver to retry', async () => {
  const { printer } = await openPrint();
  printer.maxByteCount = 1_000;

  await pressControl('Print');
  printer.maxByteCount = Infinity;
  await advanceTime(120_000);

  expect(screen.getByText('Printing was cut off')).toBeOnTheScreen();
  expect(printer.printouts).toHaveLength(1);
});

it('treats a write that hangs as cut off', async () => {
  const { printer } = await openPrint();
  printer.writeBytes = () => new Promise(() => {});

  await pressControl('Print');
  await advanceTime(10_000);

  expect(screen.getByText('Printing was cut off')).toBeOnTheScreen();
});

it('disables printing and says why while Bluetooth is off', async () => {
  const { printer } = await openPrint();

  await runAndSettle(() => printer.setBluetoothState('off'));

  expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
});

it('offers the system settings instead of printing when the permission is denied', async () => {
  const { device } = await renderAppWithPrinter({ tables });
  device.permissions.statuses.bluetooth = 'blocked';
  await pressControl(/^Print, /);

  await pressControl('Open settings');

  expect(screen.getByText('Bluetooth access is off')).toBeOnTheScreen();
  expect(device.permissions.settingsOpenCount).toBe(1);
});

it('says when dispatch removes the chosen stop', async () => {
  const { backend, pushChange } = await openPrint();
  await pressControl('Stop, Frischelager Süd');
  await pressControl(/^Depot Neckar/, 'radio');

  const [route] = backend.tables.routes;
  backend.tables.routes = [{ ...route, stops: route.stops.slice(0, 1) }];
  await pushChange('routes');

  expect(screen.getByText('Stop no longer available')).toBeOnTheScreen();
});
