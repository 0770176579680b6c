import { screen } from '@testing-library/react-native';
import { buildChillerTables } from '../../../../test/builders/units';
import { pressControl, renderApp } from '../../../../test/support/renderApp';

function renderHome(celsiusByTime) {
  return renderApp({ tables: buildChillerTables(celsiusByTime) });
}

it('shows a reading outside the range', async () => {
  await renderHome({ '09:40': 0.5 });
  expect(screen.getByText('TR-207 is too cold')).toBeOnTheScreen();
});

it('shows nothing once the temperature is back in range', async () => {
  await renderHome({ '09:30': 8, '09:40': 5 });
  expect(screen.queryByText('TR-207 is too warm')).toBeNull();
});

it('shows a silent sensor', async () => {
  await renderHome({ '09:00': 4 });
  expect(screen.getByText('No temperature from TR-207')).toBeOnTheScreen();
});

it('names the lost connection when readings are missing offline', async () => {
  const { setConnected } = await renderHome({ '09:00': 4 });
  await setConnected(false);
  expect(
    screen.getByText(/^No connection. Check the display/),
  ).toBeOnTheScreen();
});

it('opens the log, which sums up the excursions', async () => {
  await renderHome({ '09:00': 7, '09:10': 5, '09:25': 8, '09:40': 9 });
  await pressControl(/^TR-207 is too warm/);
  expect(
    screen.getByText(/^Out of range 2 times, 25 min in total/),
  ).toBeOnTheScreen();
});
