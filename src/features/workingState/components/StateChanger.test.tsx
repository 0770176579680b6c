import { screen } from '@testing-library/react-native';
import { buildTaps } from '../../../../test/builders/workingTime';
import { pressControl, renderApp } from '../../../../test/support/renderApp';
import { TEST_NOW } from '../../../../test/support/testSetup';

/** Returns a function that reads the open state from the backend. */
async function tapDrivingAfterRest(restMin) {
  const { backend } = await renderApp({
    tables: {
      stateEntries: buildTaps(TEST_NOW, [
        ['driving', 200],
        ['rest', restMin],
      ]),
    },
  });
  await pressControl(/^Working state/);
  await pressControl('Driving');
  return () => backend.tables.stateEntries.find(({ end }) => !end).state;
}

it('asks before a rest ends just short of a threshold', async () => {
  await tapDrivingAfterRest(43);
  expect(screen.getByText('2 minutes short of a full break')).toBeOnTheScreen();
});

it('keeps the rest when the driver declines', async () => {
  const getOpenState = await tapDrivingAfterRest(43);
  await pressControl('Keep resting');
  expect(getOpenState()).toBe('rest');
});

it('ends the rest when the driver confirms', async () => {
  const getOpenState = await tapDrivingAfterRest(43);
  await pressControl('End rest');
  expect(getOpenState()).toBe('driving');
});

it('does not ask 6 minutes before a threshold', async () => {
  const getOpenState = await tapDrivingAfterRest(39);
  expect(getOpenState()).toBe('driving');
});
