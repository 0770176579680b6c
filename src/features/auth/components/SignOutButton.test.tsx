import { screen } from '@testing-library/react-native';
import { buildTaps } from '../../../../test/builders/workingTime';
import { pressControl, renderApp } from '../../../../test/support/renderApp';
import { TEST_NOW } from '../../../../test/support/testSetup';

async function openSignOutDuring(state) {
  const app = await renderApp({
    tables: { stateEntries: buildTaps(TEST_NOW, [[state, 60]]) },
  });
  await pressControl('Settings');
  await pressControl('Sign out');
  return app;
}

it('warns that Driving keeps running', async () => {
  await openSignOutDuring('driving');

  expect(
    screen.getByText('Your working state keeps running: Driving.'),
  ).toBeOnTheScreen();
});

it('sets Rest from the warning', async () => {
  const { backend } = await openSignOutDuring('driving');

  await pressControl('Set Rest');

  expect(backend.tables.stateEntries.find(({ end }) => !end).state).toBe(
    'rest',
  );
});

it('does not warn during Rest', async () => {
  await openSignOutDuring('rest');

  expect(screen.queryByText(/keeps running/)).toBeNull();
});
