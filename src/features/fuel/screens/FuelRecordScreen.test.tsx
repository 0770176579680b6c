import { HOUR_MS } from '@kilopost/domain';
import { screen } from '@testing-library/react-native';
import { CO_DRIVER_ID } from '../../../../dev/inMemoryBackend/accounts';
import { buildFuelRecord } from '../../../../test/builders/fuel';
import {
  correctRefuel,
  fillRefuelForm,
  openFuel,
  submitRefuel,
} from '../../../../test/support/fuelScreens';
import { advanceTime, pressControl } from '../../../../test/support/renderApp';

async function openRecord(record, otherRecords = []) {
  const app = await openFuel({ fuelRecords: [record, ...otherRecords] });
  await pressControl('Log', 'tab');
  await pressControl(new RegExp(`^${record.station},`));
  return app;
}

/** Saves a refuel at 100,700 km with a receipt, without a connection. */
async function queueRefuel() {
  const app = await openFuel();
  await app.setConnected(false);
  await fillRefuelForm({ Station: 'Esso' });
  await pressControl('Gallery');
  await pressControl('Save refuel');
  return app;
}

/** Queues a refuel while another device records 101,000 km, then reconnects. */
async function causeRejection() {
  const app = await queueRefuel();
  app.backend.tables.fuelRecords = [buildFuelRecord({ odometer: 101_000 })];
  await app.setConnected(true);
  return app;
}

function readReceipt({ tables }) {
  const { receiptKey } = tables.fuelRecords.find(
    ({ station }) => station === 'Esso',
  );
  return tables.files[receiptKey].text();
}

describe('correcting a sent refuel', () => {
  it('lets 101,400 follow once 1,007,000 is corrected to 100,700', async () => {
    const { backend } = await openRecord(
      buildFuelRecord({ odometer: 1_007_000 }),
    );
    await correctRefuel('Odometer', '100,700');
    await pressControl('Back');

    await submitRefuel({ Odometer: '101,400' });

    expect(backend.tables.fuelRecords).toMatchObject([
      { odometer: 100_700 },
      { odometer: 101_400 },
    ]);
  });

  it('sends a corrected reading before the refuel that depends on it', async () => {
    const { backend, setConnected } = await openRecord(
      buildFuelRecord({ odometer: 1_007_000, station: 'Esso' }),
    );
    await setConnected(false);
    await correctRefuel('Odometer', '100700');
    await pressControl('Back');
    await submitRefuel({ Odometer: '101400' });
    await pressControl(/^Esso/);
    await correctRefuel('Litres', '250');

    await setConnected(true);

    expect(backend.tables.fuelRecords).toHaveLength(2);
  });

  it('keeps the position of the refuel', async () => {
    const { backend } = await openRecord(buildFuelRecord({ lat: 49, lon: 12 }));

    await correctRefuel('Litres', '250');

    expect(backend.tables.fuelRecords).toMatchObject([
      { litres: '250', lat: 49, lon: 12 },
    ]);
  });

  it('shows the change to a record of an older month', async () => {
    const record = buildFuelRecord({
      at: '2026-10-20T09:00:00.000Z',
      odometer: 90_000,
      station: 'Esso',
    });
    await openRecord(record, [buildFuelRecord()]);

    await correctRefuel('Litres', '250');

    expect(screen.getByText('250 L')).toBeOnTheScreen();
  });

  it('does not restore a record that dispatch removed', async () => {
    const { backend } = await openRecord(buildFuelRecord());
    backend.tables.fuelRecords = [];

    await correctRefuel('Litres', '250');

    expect(
      screen.getByText('Dispatch has removed this, or it is no longer yours.'),
    ).toBeOnTheScreen();
  });

  it("is not offered for another driver's record", async () => {
    await openRecord(buildFuelRecord({ driverId: CO_DRIVER_ID }));

    expect(screen.queryByRole('button', { name: 'Correct refuel' })).toBeNull();
  });
});

describe('correcting a queued refuel', () => {
  it('sends only the corrected version', async () => {
    const { device, setConnected } = await queueRefuel();
    await pressControl(/^Esso/);
    await correctRefuel('Litres', '250');

    await setConnected(true);

    expect(
      device.network.requests.filter(({ body }) => body?.litres),
    ).toMatchObject([{ body: { litres: '250' } }]);
  });

  it('keeps a receipt that was uploaded while the form was open', async () => {
    const { backend, setConnected } = await queueRefuel();
    await pressControl(/^Esso/);
    await pressControl('Correct refuel');
    await setConnected(true);

    await pressControl('Save refuel');

    expect(screen.getByText('Sent')).toBeOnTheScreen();
    expect(await readReceipt(backend)).toBe('picked photo');
  });
});

describe('a rejected refuel', () => {
  it('counts in no total', async () => {
    await causeRejection();

    expect(screen.getByText('1 refuel')).toBeOnTheScreen();
  });

  it('opens from the log with its reason', async () => {
    await causeRejection();

    await pressControl(/^Esso.*Not accepted/);

    expect(
      screen.getByText(
        'The odometer reading is lower than at the refuel before.',
      ),
    ).toBeOnTheScreen();
  });

  it('leaves "Waiting to send" once it is corrected from there', async () => {
    await causeRejection();
    await pressControl(/needs your attention/);
    await pressControl('View');

    await correctRefuel('Odometer', '101700');
    await pressControl('Back');

    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  });

  it('keeps its receipt through the correction', async () => {
    const { backend } = await causeRejection();
    await pressControl(/^Esso/);

    await correctRefuel('Odometer', '101700');

    expect(await readReceipt(backend)).toBe('picked photo');
  });

  it('can be discarded', async () => {
    const { getStores } = await causeRejection();
    await pressControl(/^Esso/);

    await pressControl('Discard');
    await pressControl('Discard item');

    expect(getStores().sync.outbox.getItems()).toEqual([]);
  });
});

it('sends a failed refuel on Try again', async () => {
  const { device } = await openFuel({}, ({ network }) =>
    network.failRequests('POST /fuel-records'),
  );
  await submitRefuel();
  await advanceTime(0.6 * HOUR_MS);
  device.network.clearInterceptors();
  await pressControl(/Not sent$/);

  await pressControl('Try again');

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

it('loads the receipt on Retry after a failed download', async () => {
  const { backend, device } = await openRecord(
    buildFuelRecord({ receiptKey: 'receipt' }),
  );
  backend.tables.files.receipt = new File(['photo'], 'photo.jpg');

  await pressControl('Retry');
  await pressControl(/^Open in/);

  expect(device.fileViewer.openedContents).toEqual(['photo']);
});
