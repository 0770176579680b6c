import { screen } from '@testing-library/react-native';
import { renderAppWithPrinter } from '../../../../test/support/printing';
import {
  advanceTime,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../../test/support/renderApp';

async function openPrinterSettings() {
  await pressControl('Settings');
  await pressControl(/^Printer, /);
}

async function openPairing(prepareDevice) {
  const app = await renderApp({ prepareDevice });
  await openPrinterSettings();
  return app;
}

describe('pairing', () => {
  it('connects to the chosen printer and ends the search', async () => {
    const { device } = await openPairing();

    await pressControl('TM-P80II');

    expect(device.printer).toMatchObject({
      connectedId: device.printer.devices[1].id,
      isSearching: false,
    });
  });

  it('searches once the permission is granted', async () => {
    await openPairing(
      ({ permissions }) => (permissions.statuses.bluetooth = 'requestable'),
    );

    await pressControl('Allow Bluetooth');

    expect(screen.getByRole('button', { name: 'RPP-02N' })).toBeOnTheScreen();
  });

  it('searches once Bluetooth is turned on', async () => {
    const { device } = await openPairing(({ printer }) =>
      printer.setBluetoothState('off'),
    );

    await runAndSettle(() => device.printer.setBluetoothState('on'));

    expect(screen.getByRole('button', { name: 'RPP-02N' })).toBeOnTheScreen();
  });

  it('tells two printers of one model apart', async () => {
    await openPairing(({ printer }) => (printer.devices[1].name = 'RPP-02N'));

    expect(screen.getByText('RPP-02N (5E:B2)')).toBeOnTheScreen();
  });

  it('says when the search finds nothing', async () => {
    await openPairing(({ printer }) => printer.setPowered(false));

    await advanceTime(15_000);

    expect(screen.getByText('No printer found')).toBeOnTheScreen();
  });

  it('names a device that does not answer', async () => {
    const { device } = await openPairing();
    device.printer.setPowered(false);

    await pressControl('RPP-02N');
    await advanceTime(40_000);

    expect(screen.getByText(/^RPP-02N did not answer/)).toBeOnTheScreen();
  });
});

describe('a paired printer', () => {
  it('prints the test page at the chosen paper width', async () => {
    const { getPrintouts } = await renderAppWithPrinter();
    await openPrinterSettings();

    await pressControl('80 mm', 'tab');
    await pressControl('Test page');

    expect(getPrintouts()[0].lines).toContain('-'.repeat(48));
  });

  it('prints all accents when they are switched on', async () => {
    const { getPrintouts } = await renderAppWithPrinter();
    await openPrinterSettings();

    await pressControl(/^Print all accents/, 'switch');
    await pressControl('Test page');

    expect(getPrintouts()[0].text).toContain('Dvořák, Łódź');
  });

  it('can be replaced', async () => {
    const { getStores } = await renderAppWithPrinter();
    await openPrinterSettings();

    await pressControl('Use another printer');
    await pressControl('TM-P80II');

    expect(getStores().printerConnection.pairedPrinter.getValue().name).toBe(
      'TM-P80II',
    );
  });

  it('stays forgotten after a restart', async () => {
    const app = await renderAppWithPrinter();
    await openPrinterSettings();

    await pressControl('Forget this printer');
    await pressControl('Forget');
    await app.restartApp();

    expect(
      screen.getByRole('button', { name: 'Print, No printer paired' }),
    ).toBeOnTheScreen();
  });
});
