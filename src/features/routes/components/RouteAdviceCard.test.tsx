import { MINUTE_MS } from '@kilopost/domain';
import { screen } from '@testing-library/react-native';
import { buildRoute } from '../../../../test/builders/routes';
import { addMinutes, buildTaps } from '../../../../test/builders/workingTime';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../../test/support/renderApp';
import { TEST_NOW } from '../../../../test/support/testSetup';
import { ESTIMATE_DELAY_MS } from '../../../store/routes/arrivalStore';

/** The window closes at 12:32, and the break moves the arrival from 12:12 to 12:57. */
const LATE_STOP = { plannedDriveMin: 90, windowTo: addMinutes(TEST_NOW, 110) };

/** The driver has one hour left until a break. */
async function renderHome(stop, position = null) {
  const app = await renderApp({
    tables: {
      stateEntries: buildTaps(TEST_NOW, [['driving', 210]]),
      routes: [
        buildRoute({ status: 'active', updatedAt: TEST_NOW, stops: [stop] }),
      ],
    },
    prepareDevice: device => Object.assign(device.location, { position }),
  });
  await advanceTime(ESTIMATE_DELAY_MS);
  return app;
}

function openActiveRoute() {
  return pressControl(/Praha – Stuttgart, Frischelager Süd$/);
}

describe('the arrival estimate', () => {
  it.each([
    [
      'Estimate 11:12 · On time',
      { plannedDriveMin: 30, windowTo: addMinutes(TEST_NOW, 60) },
    ],
    [
      'Estimate 11:32 · Tight',
      { plannedDriveMin: 50, windowTo: addMinutes(TEST_NOW, 60) },
    ],
    ['Estimate 12:57 · 25 min late', LATE_STOP],
    [
      'Estimate 10:12 local time',
      { plannedDriveMin: 30, timeZone: 'Europe/London' },
    ],
  ])('reads "%s" on Home', async (text, stop) => {
    await renderHome(stop);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('uses the position when dispatch planned no time', async () => {
    await renderHome({ lat: 49, lon: 11 }, { lat: 49.25, lon: 11 });
    expect(screen.getByText('Estimate 11:13')).toBeOnTheScreen();
  });

  it('is absent without a plan and a position', async () => {
    await renderHome({});
    expect(screen.queryByText(/^Estimate/)).toBeNull();
  });

  it('is not calculated again when Active route opens', async () => {
    const { getStores } = await renderHome(LATE_STOP);
    const listener = jest.fn();
    getStores().arrival.store.subscribe(listener);
    await openActiveRoute();
    expect(listener).not.toHaveBeenCalled();
  });

  it('disappears with the tap on Arrived', async () => {
    await renderHome(LATE_STOP);
    await pressControl('Arrived');
    expect(screen.queryByText(/^Estimate/)).toBeNull();
  });

  it('prepares a message with the new time', async () => {
    await renderHome(LATE_STOP);
    await pressControl(/^Tell dispatch/);
    expect(
      screen.getByDisplayValue(
        'Running late for Frischelager Süd. Estimated arrival: Fri 8 Jan, 12:57.',
      ),
    ).toBeOnTheScreen();
  });
});

it.each([
  'Stop by 11:42 for a 45 min break',
  'Estimate 12:57 · 25 min late',
  'Includes 45 min of rest',
])('shows "%s" on Active route, offline', async text => {
  const { setConnected } = await renderHome(LATE_STOP);
  await setConnected(false);
  await openActiveRoute();
  expect(screen.getByText(text)).toBeOnTheScreen();
});

describe('the time on site', () => {
  it('runs on Home after Arrived', async () => {
    await renderHome({});
    await pressControl('Arrived');
    await advanceTime(3 * MINUTE_MS);
    expect(screen.getByText('On site for 3 min')).toBeOnTheScreen();
  });

  it('is shown on the stop', async () => {
    await renderHome({
      status: 'arrived',
      arrivedAt: addMinutes(TEST_NOW, -95),
    });
    await pressControl('Tasks');
    expect(screen.getByText('On site for 1 h 35 min')).toBeOnTheScreen();
  });
});
