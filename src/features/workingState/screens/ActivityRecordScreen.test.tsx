import { fireEvent, screen } from '@testing-library/react-native';
import {
  addMinutes,
  buildTaps,
  buildTripSheet,
} from '../../../../test/builders/workingTime';
import {
  fillField,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../../test/support/renderApp';
import { TEST_NOW } from '../../../../test/support/testSetup';

async function openForm(tables = {}) {
  const app = await renderApp({
    tables: {
      stateEntries: buildTaps(TEST_NOW, [['driving', 120]]),
      ...tables,
    },
  });
  await pressControl(/^Working state/);
  await pressControl('Add activity record');
  return app;
}

async function pickTime(label, offsetMin) {
  await pressControl(new RegExp(`^${label},`));
  await runAndSettle(() =>
    fireEvent(
      screen.getByTestId('date-time-picker'),
      'confirm',
      addMinutes(TEST_NOW, offsetMin),
    ),
  );
}

it('saves a manual record beside the original entry', async () => {
  const { backend } = await openForm();
  await pressControl('Rest');
  await pickTime('Start', -45);
  await fillField('Note', ' Forgot to switch ');
  await pressControl('Save record');
  expect(backend.tables.stateEntries).toMatchObject([
    { state: 'driving', end: null },
    {
      state: 'rest',
      manual: true,
      start: addMinutes(TEST_NOW, -45),
      end: TEST_NOW,
      note: 'Forgot to switch',
    },
  ]);
});

it('takes the recorded time out of the overridden state', async () => {
  await openForm();
  await pressControl('Save record');
  expect(screen.getByText('1:30 today')).toBeOnTheScreen();
});

it('shows what the record overrides', async () => {
  await openForm();
  await pickTime('Start', -180);
  expect(screen.getByText('08:42–10:42')).toBeOnTheScreen();
});

it.each([
  ['End', -60, /^The end must be after the start/],
  ['End', 10, /^The end cannot be in the future/],
  ['Start', -30 * 24 * 60, /^You can add records for the last 28 days/],
])(
  'refuses %s at %i minutes from now',
  async (label, offsetMin, expectedMessage) => {
    const { backend } = await openForm();
    await pickTime(label, offsetMin);
    await pressControl('Save record');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(backend.tables.stateEntries).toHaveLength(1);
  },
);

it('warns that a sent sheet must be sent again', async () => {
  await openForm({
    tripSheets: [buildTripSheet('2027-01-08', { status: 'sent' })],
  });
  expect(screen.getByText(/Send it again after saving/)).toBeOnTheScreen();
});

it('asks before leaving a changed form', async () => {
  await openForm();
  await fillField('Note', 'Ferry');
  await pressControl('Back');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
