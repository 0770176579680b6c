import { MINUTE_MS, SECOND_MS } from '@kilopost/domain';
import { screen } from '@testing-library/react-native';
import {
  buildTachoActivities,
  buildTaps,
} from '../../../../test/builders/workingTime';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../../test/support/renderApp';
import { TEST_NOW } from '../../../../test/support/testSetup';
import { DayStrip } from '../components/DayStrip';

async function openWorkingState(steps = [], options = {}) {
  const app = await renderApp({
    ...options,
    tables: { stateEntries: buildTaps(TEST_NOW, steps), ...options.tables },
  });
  await pressControl(/^Working state/);
  return app;
}

it('asks for a state while none is set', async () => {
  await openWorkingState();
  expect(screen.getByText('No state set')).toBeOnTheScreen();
});

it('closes the open entry and opens a new one on a tap', async () => {
  const { backend } = await openWorkingState([['driving', 90]]);
  await pressControl('Rest');
  expect(backend.tables.stateEntries).toMatchObject([
    { state: 'driving', end: TEST_NOW },
    { state: 'rest', start: TEST_NOW, end: null },
  ]);
});

it('sends the position with a tap', async () => {
  const position = { lat: 50.03, lon: 14.23 };
  const { backend } = await openWorkingState([], {
    prepareDevice: device => (device.location.position = position),
  });
  await pressControl('Driving');
  expect(backend.tables.stateEntries).toMatchObject([{ position }]);
});

it('counts the running time across touching entries of one state', async () => {
  await openWorkingState([
    ['driving', 60],
    ['driving', 22],
  ]);
  await advanceTime(7 * SECOND_MS);
  expect(screen.getByText('1:22:07')).toBeOnTheScreen();
});

it('renders nothing around the running time on a tick', async () => {
  await openWorkingState([['driving', 60]]);
  const { props } = screen.UNSAFE_getByType(DayStrip);
  await advanceTime(SECOND_MS);
  expect(screen.UNSAFE_getByType(DayStrip).props).toBe(props);
});

it('lists today’s part of each earlier entry', async () => {
  await openWorkingState([
    ['rest', 900],
    ['driving', 42],
  ]);
  expect(screen.getByText('00:00–10:00')).toBeOnTheScreen();
});

it('keeps an offline tap across a restart', async () => {
  const { restartApp, setConnected } = await openWorkingState();
  await setConnected(false);
  await pressControl('Driving');
  await advanceTime(5 * MINUTE_MS);
  await restartApp();
  expect(
    screen.getByRole('button', { name: 'Working state, Driving, since 10:42' }),
  ).toBeOnTheScreen();
});

it('says when the tachograph overrules the tapped state', async () => {
  const tachoActivities = buildTachoActivities(TEST_NOW, [['driving', 20]]);
  await openWorkingState([['rest', 60]], { tables: { tachoActivities } });
  expect(
    screen.getByText(/^The tachograph last showed Driving/),
  ).toBeOnTheScreen();
});
