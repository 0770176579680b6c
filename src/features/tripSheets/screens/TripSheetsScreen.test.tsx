import { MINUTE_MS, shiftDay } from '@kilopost/domain';
import { screen } from '@testing-library/react-native';
import {
  buildTaps,
  buildTripSheet,
} from '../../../../test/builders/workingTime';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../../test/support/renderApp';
import { TEST_NOW } from '../../../../test/support/testSetup';

async function openTripSheets(tables = {}) {
  const app = await renderApp({ tables });
  await pressControl('Trip sheets');
  return app;
}

it('explains an empty list', async () => {
  await openTripSheets();
  expect(screen.getByText('No trip sheets yet')).toBeOnTheScreen();
});

it('keeps today running offline, with a dash for the unknown distance', async () => {
  const { setConnected } = await openTripSheets({
    stateEntries: buildTaps(TEST_NOW, [['driving', 88]]),
  });
  await setConnected(false);
  await advanceTime(2 * MINUTE_MS);
  expect(
    screen.getByRole('button', {
      name: 'Today, Draft, Driving 1:30, Work 0:00, Rest 0:00, km –',
    }),
  ).toBeOnTheScreen();
});

it('sums driving and distance by week', async () => {
  const fields = { drivingMin: 500, odoStart: 1_000, odoEnd: 1_600 };
  await openTripSheets({
    tripSheets: ['2027-01-03', '2027-01-04', '2027-01-05'].map(day =>
      buildTripSheet(day, fields),
    ),
  });
  expect(screen.getByText('16:40 driving · 1,200 km')).toBeOnTheScreen();
});

it('shows an acceptance as it arrives', async () => {
  const { backend, pushChange } = await openTripSheets({
    tripSheets: [buildTripSheet('2027-01-07', { status: 'sent' })],
  });
  backend.tables.tripSheets[0].status = 'accepted';
  await pushChange('tripSheets');
  expect(screen.getByText('Accepted')).toBeOnTheScreen();
});

it('loads earlier days on request', async () => {
  const tripSheets = Array.from({ length: 40 }, (_, index) =>
    buildTripSheet(shiftDay('2027-01-07', -index)),
  );
  const { getStores } = await openTripSheets({ tripSheets });
  await pressControl('Show older');
  expect(getStores().workingTime.tripSheets.getView().data).toHaveLength(40);
});
