import { screen } from '@testing-library/react-native';
import { buildScan } from '../../../../test/builders/proof';
import { buildTask } from '../../../../test/builders/routes';
import {
  advanceTime,
  fillField,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../../test/support/renderApp';
import { renderStop } from '../../../../test/support/renderStop';
import { TEST_NOW } from '../../../../test/support/testSetup';

async function openScanner(tables) {
  const app = await renderApp({ tables });
  await pressControl('Scan');
  return app;
}

function showBarcode({ camera }, value = 'PAL-0042') {
  return runAndSettle(() => camera.showBarcode(value));
}

async function scanAndConfirm(device, value) {
  await showBarcode(device, value);
  await pressControl('Confirm');
}

it('shows the decoded value and sends nothing before Confirm', async () => {
  const { backend, device } = await openScanner();

  await showBarcode(device);

  expect(screen.getByText('PAL-0042')).toBeOnTheScreen();
  expect(backend.tables.scans).toEqual([]);
});

it.each([
  [' 01\u001d10ab ', ' 01\u001d10ab '],
  ['a\0b', 'a␀b'],
])('sends the value %j as %j', async (value, expected) => {
  const { backend, device } = await openScanner();

  await scanAndConfirm(device, value);

  expect(backend.tables.scans).toMatchObject([
    { value: expected, stopId: null, scannedAt: TEST_NOW },
  ]);
});

it('keeps the first code while it waits for confirmation', async () => {
  const { backend, device } = await openScanner();
  await showBarcode(device, 'first');

  await scanAndConfirm(device, 'second');

  expect(backend.tables.scans).toMatchObject([{ value: 'first' }]);
});

it('ignores a confirmed label for as long as it stays in view', async () => {
  const { device } = await openScanner();
  await scanAndConfirm(device);

  for (let frameIndex = 0; frameIndex < 5; frameIndex += 1) {
    await advanceTime(1_000);
    await showBarcode(device);
  }

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

it('reads a label again after it has left the picture', async () => {
  const { device } = await openScanner();
  await scanAndConfirm(device);
  await advanceTime(2_000);

  await showBarcode(device);

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

it('lists an offline scan as queued', async () => {
  const { device, setConnected } = await openScanner();
  await setConnected(false);

  await scanAndConfirm(device);

  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

it('keeps the code when it cannot be stored', async () => {
  const { device } = await openScanner();
  device.storage.isFull = true;

  await scanAndConfirm(device);

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

it('sends a typed code', async () => {
  const { backend } = await openScanner();
  await pressControl('Type code');

  await fillField('Code', ' PAL-7 ');
  await pressControl('Send code');

  expect(backend.tables.scans).toMatchObject([
    { value: 'PAL-7', symbology: 'manual' },
  ]);
});

it('loads older scans on demand', async () => {
  await openScanner({
    scans: [
      buildScan({ value: 'OLD-1', scannedAt: '2026-01-01T00:00:00.000Z' }),
    ],
  });

  await pressControl('Show older');

  expect(screen.getByText('OLD-1')).toBeOnTheScreen();
});

describe('at a stop', () => {
  it('ticks the task at once, also offline', async () => {
    const { device, setConnected } = await renderStop({
      tasks: [buildTask({ kind: 'scan', text: 'Scan labels' })],
    });
    await setConnected(false);
    await pressControl('Scan labels');

    await scanAndConfirm(device);
    await pressControl('Back');

    expect(screen.getByText('Done 10:42 · 1 scan')).toBeOnTheScreen();
  });

  it('notes a repeat', async () => {
    const { device } = await renderStop({ scans: [buildScan()] });
    await pressControl(/^Scan barcode/);

    await showBarcode(device);

    expect(screen.getByText('Already scanned at this stop.')).toBeOnTheScreen();
  });

  it('costs one request a scan', async () => {
    const { device } = await renderStop();
    await pressControl('Scan barcode');
    device.network.requests = [];

    await scanAndConfirm(device);

    expect(device.network.requests).toMatchObject([{ line: 'POST /scans' }]);
  });
});
