import { screen } from '@testing-library/react-native';
import {
  buildAttachment,
  buildReadings,
  buildUnit,
  buildUnitTables,
} from '../../../../test/builders/units';
import {
  advanceTime,
  fillField,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../../test/support/renderApp';
import { TEST_NOW } from '../../../../test/support/testSetup';

const TRAILER = buildUnit({ number: 'TR-481' });
const FREE_TABLES = { units: [TRAILER] };
const CONFLICT_TABLES = {
  units: [TRAILER],
  unitIdsOnOtherVehicles: [TRAILER.id],
};

async function openUnits(tables) {
  const app = await renderApp({ tables });
  await pressControl('Trailers');
  return app;
}

async function attachNumber(text) {
  await fillField('Attach by number', text);
  await pressControl('Attach');
}

describe('attaching', () => {
  it('matches a typed number whatever its case and separators', async () => {
    const { backend } = await openUnits(FREE_TABLES);

    await attachNumber('tr 481');

    expect(backend.tables.unitAttachments).toEqual([
      { unit: TRAILER, attachedAt: TEST_NOW, detachedAt: null },
    ]);
  });

  it('takes a suggestion', async () => {
    await openUnits(FREE_TABLES);

    await fillField('Attach by number', '48');
    await pressControl('TR-481, Trailer');

    expect(screen.getByText('TR-481 attached')).toBeOnTheScreen();
  });

  it('takes a scanned number', async () => {
    const { device } = await openUnits(FREE_TABLES);

    await pressControl('Scan');
    await runAndSettle(() => device.camera.showBarcode('TR481'));

    expect(screen.getByText('TR-481 attached')).toBeOnTheScreen();
  });

  it('finds a unit that the cached list lacks', async () => {
    const { backend } = await openUnits({});
    backend.tables.units = [TRAILER];

    await attachNumber('TR-481');

    expect(backend.tables.unitAttachments).toHaveLength(1);
  });

  it.each([
    ['', /^Type or scan a number/],
    ['TR-999', /^Your company has no trailer/],
    ['X'.repeat(300), /^Your company has no trailer/],
    ['CSQU3054384', /^The check digit/],
    ['TR-207', /^TR-207 is already attached/],
  ])('explains the refusal of number %#', async (text, expectedMessage) => {
    await openUnits(buildUnitTables());

    await attachNumber(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('carries on unconfirmed when the backend does not answer', async () => {
    const { device } = await openUnits(FREE_TABLES);
    device.network.stallRequests('POST /units');

    await attachNumber('TR-481');
    await advanceTime(5_000);

    expect(screen.getByText('Not confirmed yet')).toBeOnTheScreen();
  });
});

describe('a conflict while online', () => {
  it('is reported once, inline', async () => {
    const { device } = await openUnits(CONFLICT_TABLES);

    await attachNumber('TR-481');

    expect(
      screen.getAllByText(/Unit is attached to another vehicle/),
    ).toHaveLength(1);
    expect(device.speaker.phrases).toEqual([]);
  });

  it('leaves nothing attached or queued', async () => {
    const { getStores } = await openUnits(CONFLICT_TABLES);

    await attachNumber('TR-481');

    expect(screen.getByText('Nothing attached')).toBeOnTheScreen();
    expect(getStores().sync.outbox.getItems()).toEqual([]);
  });
});

describe('an offline attach', () => {
  async function attachOffline(tables) {
    const app = await openUnits(tables);
    await app.setConnected(false);
    await attachNumber('TR-481');
    return app;
  }

  it('stays unconfirmed across a restart', async () => {
    const app = await attachOffline(FREE_TABLES);

    await app.restartApp();
    await pressControl('Trailers');

    expect(screen.getByText('Not confirmed yet')).toBeOnTheScreen();
  });

  it('is confirmed when the connection returns', async () => {
    const app = await attachOffline(FREE_TABLES);

    await app.setConnected(true);

    expect(screen.getByText('TR-481')).toBeOnTheScreen();
    expect(screen.queryByText('Not confirmed yet')).toBeNull();
  });

  it('is reverted with a toast by a late conflict', async () => {
    const app = await attachOffline(CONFLICT_TABLES);

    await app.setConnected(true);

    expect(screen.getByText('Nothing attached')).toBeOnTheScreen();
    expect(
      screen.getByText(/TR-481.*Unit is attached to another vehicle/),
    ).toBeOnTheScreen();
  });

  it('has a late conflict spoken', async () => {
    const app = await attachOffline(CONFLICT_TABLES);

    await app.setConnected(true);

    expect(app.device.speaker.phrases).toEqual([
      'TR-481 is not attached. Unit is attached to another vehicle',
    ]);
  });
});

it('detaches only after confirmation', async () => {
  const { backend } = await openUnits(buildUnitTables());

  await pressControl('Detach');
  expect(backend.tables.unitAttachments[0].detachedAt).toBeNull();
  await pressControl('Yes, detach');

  expect(backend.tables.unitAttachments[0].detachedAt).toBe(TEST_NOW);
});

it('shows the age of an old temperature', async () => {
  await openUnits(buildUnitTables(buildReadings({ '08:42': 3.8 })));

  expect(screen.getByText('3.8 °C · 1 h ago')).toBeOnTheScreen();
});

it('offers no attach without a vehicle', async () => {
  await openUnits({ vehicle: null });

  expect(screen.queryByRole('button', { name: 'Attach' })).toBeNull();
});

it('names a unit on Home when dispatch attaches it', async () => {
  const app = await renderApp();

  app.backend.tables.unitAttachments = [buildAttachment()];
  await app.pushChange('unit-attachments');

  expect(screen.getByText('5AX 2841 · TR-207')).toBeOnTheScreen();
});
