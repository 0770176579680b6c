import { DAY_MS, MINUTE_MS } from '@kilopost/domain';
import { fireEvent, screen } from '@testing-library/react-native';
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

/** The shift starts at 05:45. */
const SHIFT = [
  ['rest', 700],
  ['other_work', 30],
  ['driving', 135],
  ['availability', 20],
  ['other_work', 30],
  ['driving', 82],
];

async function openTachograph(steps, { tapSteps = [], now = TEST_NOW } = {}) {
  const app = await renderApp({
    now,
    tables: {
      tachoActivities: buildTachoActivities(now, steps),
      stateEntries: buildTaps(now, tapSteps),
    },
  });
  await pressControl('Tachograph');
  return app;
}

async function pressChartAt(hour) {
  const chart = screen.getByRole('button', { name: 'Show activity details' });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 240 } } });
  fireEvent(chart, 'pressIn', { nativeEvent: { locationX: hour * 10 } });
  await pressControl('Show activity details');
}

it('says when no data was received', async () => {
  await openTachograph([]);
  expect(screen.getByText('No tachograph data received')).toBeOnTheScreen();
});

it('shows the remaining driving times', async () => {
  await openTachograph(SHIFT);
  expect(
    screen.getByLabelText(
      'Driving time left: 53 min until a break, 5 h 23 min today, 52 h 23 min this week',
    ),
  ).toBeOnTheScreen();
});

it('shows the daily rest deadline', async () => {
  await openTachograph(SHIFT);
  expect(screen.getByLabelText('Start daily rest by, 18:45')).toBeOnTheScreen();
});

it('names the working states as the source when there is no feed', async () => {
  await openTachograph([], { tapSteps: SHIFT });
  expect(screen.getByText('From your working states')).toBeOnTheScreen();
});

it('names the age of stale data', async () => {
  await openTachograph([...SHIFT, ['gap', 40]]);
  expect(screen.getByText('Data is 40 min old')).toBeOnTheScreen();
});

it('details the tapped activity', async () => {
  await openTachograph(SHIFT);
  await pressChartAt(7);
  expect(screen.getByText('06:15–08:30 · 2:15')).toBeOnTheScreen();
});

it('steps to the next activity', async () => {
  await openTachograph(SHIFT);
  await pressChartAt(7);
  await pressControl('Next activity');
  expect(screen.getByText('08:30–08:50 · 0:20')).toBeOnTheScreen();
});

it('pages to the previous day', async () => {
  await openTachograph(SHIFT);
  await pressControl('Previous day');
  expect(screen.getByLabelText('Rest, 5:55')).toBeOnTheScreen();
});

it('fetches a day that is older than the cache', async () => {
  await openTachograph([
    ['driving', 61],
    ['gap', (30 * DAY_MS) / MINUTE_MS],
    ['rest', 1],
  ]);
  for (let dayAge = 0; dayAge < 30; dayAge += 1) {
    await pressControl('Previous day');
  }
  expect(screen.getByLabelText('Driving, 1:01')).toBeOnTheScreen();
});

it('offers a manual record for a gap', async () => {
  const { backend } = await openTachograph([
    ['driving', 60],
    ['gap', 50],
    ['driving', 10],
  ]);
  await pressControl('Fill in');
  await pressControl('Save record');
  expect(backend.tables.stateEntries).toMatchObject([
    {
      state: 'rest',
      start: '2027-01-08T08:42:00.000Z',
      end: '2027-01-08T09:32:00.000Z',
    },
  ]);
});

it('loses no day when the polled window moves at UTC midnight', async () => {
  await openTachograph(
    [
      ['driving', 240],
      ['rest', 30 * 60],
    ],
    { now: '2027-01-07T23:58:00.000Z' },
  );
  await advanceTime(6 * MINUTE_MS);
  expect(screen.getByLabelText('This week, 4:00 of 56:00')).toBeOnTheScreen();
});
