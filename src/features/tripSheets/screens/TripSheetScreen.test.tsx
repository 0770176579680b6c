import { MINUTE_MS } from '@kilopost/domain';
import { screen } from '@testing-library/react-native';
import {
  buildTaps,
  buildTripSheet,
} from '../../../../test/builders/workingTime';
import {
  advanceTime,
  fillField,
  pressControl,
  renderApp,
} from '../../../../test/support/renderApp';
import { TEST_NOW } from '../../../../test/support/testSetup';

const TODAY = '2027-01-08';

async function openToday(tripSheets = []) {
  const app = await renderApp({
    tables: {
      tripSheets,
      stateEntries: buildTaps(TEST_NOW, [['driving', 90]]),
    },
  });
  await pressControl('Trip sheets');
  await pressControl(/^Today,/);
  return app;
}

async function fillReadings(startText, endText) {
  await fillField('Odometer start', startText);
  await fillField('Odometer end', endText);
}

it('sends the sheet with its readings', async () => {
  const { backend } = await openToday();
  await fillReadings('100 000', '100.642');
  await pressControl('Send to dispatch');
  expect(backend.tables.tripSheets).toMatchObject([
    { day: TODAY, odoStart: 100_000, odoEnd: 100_642, status: 'sent' },
  ]);
});

it('offers no Send once the sheet is sent', async () => {
  await openToday();
  await fillReadings('100000', '100642');
  await pressControl('Send to dispatch');
  expect(screen.queryByRole('button', { name: 'Send to dispatch' })).toBeNull();
});

it('saves the morning reading without sending', async () => {
  const { backend } = await openToday();
  await fillField('Odometer start', '100000');
  await pressControl('Save');
  expect(backend.tables.tripSheets).toMatchObject([
    { odoStart: 100_000, odoEnd: null, status: 'draft' },
  ]);
});

it('formats a reading once it is saved', async () => {
  await openToday();
  await fillField('Odometer start', '100000');
  await pressControl('Save');
  expect(screen.getByLabelText('Odometer start')).toHaveDisplayValue('100,000');
});

it('prefills the start from the last known reading', async () => {
  await openToday([buildTripSheet('2027-01-06', { odoEnd: 412_020 })]);
  expect(screen.getByLabelText('Odometer start')).toHaveDisplayValue('412,020');
});

it('keeps typed text when the sheet is fetched again', async () => {
  const { backend, pushChange } = await openToday();
  await fillField('Odometer end', '4126');
  backend.tables.tripSheets = [buildTripSheet(TODAY, { odoStart: 412_020 })];
  await pushChange('tripSheets');
  expect(screen.getByLabelText('Odometer end')).toHaveDisplayValue('4126');
});

it.each([
  ['99000', 'Cannot be below the start.'],
  ['1006420', 'That is over 2,500 km in one day.'],
])(
  'blocks the end reading %s after 100000',
  async (endText, expectedMessage) => {
    const { backend } = await openToday();
    await fillReadings('100000', endText);
    await pressControl('Send to dispatch');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(backend.tables.tripSheets).toEqual([]);
  },
);

it('shows a sheet sent offline as waiting', async () => {
  const { setConnected } = await openToday();
  await setConnected(false);
  await pressControl('Send to dispatch');
  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

it('returns a sent sheet to draft after an offline manual record', async () => {
  const { setConnected } = await openToday([
    buildTripSheet(TODAY, { status: 'sent' }),
  ]);
  await setConnected(false);
  await pressControl('Add activity record');
  await pressControl('Save record');
  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

it('shows the frozen totals of an accepted sheet', async () => {
  await openToday([
    buildTripSheet(TODAY, { status: 'accepted', drivingMin: 30 }),
  ]);
  expect(screen.getByLabelText('Driving, 0:30')).toBeOnTheScreen();
});

describe('a sheet whose sending failed', () => {
  async function sendUntilFailed() {
    const app = await openToday();
    app.device.network.failRequests('PUT /trip-sheets');
    await pressControl('Send to dispatch');
    await advanceTime(35 * MINUTE_MS);
    return app;
  }

  it('says that dispatch does not have it', async () => {
    await sendUntilFailed();
    expect(
      screen.getByText('This sheet has not reached dispatch.'),
    ).toBeOnTheScreen();
  });

  it('is sent by Try again', async () => {
    const { backend, device } = await sendUntilFailed();
    device.network.clearInterceptors();
    await pressControl('Try again');
    expect(backend.tables.tripSheets).toMatchObject([{ status: 'sent' }]);
  });
});
