import { screen } from '@testing-library/react-native';
import { buildRoute } from '../../../../test/builders/routes';
import { buildTaps } from '../../../../test/builders/workingTime';
import {
  pressControl,
  renderApp,
  setWindowSize,
} from '../../../../test/support/renderApp';
import { TEST_NOW } from '../../../../test/support/testSetup';

it('shows the next stop from the cache after an offline restart', async () => {
  const route = buildRoute({
    status: 'active',
    stops: [{ status: 'done' }, { name: 'Depot Neckar' }],
  });
  const { setConnected, restartApp } = await renderApp({
    tables: { routes: [route] },
  });
  await setConnected(false);

  await restartApp();

  expect(screen.getByText('Depot Neckar')).toBeOnTheScreen();
});

it('records an arrival from the route card', async () => {
  const { backend } = await renderApp({
    tables: { routes: [buildRoute({ status: 'active' })] },
  });

  await pressControl('Arrived');

  expect(backend.tables.routes[0].stops[0].status).toBe('arrived');
});

it('says when the driver has no vehicle', async () => {
  await renderApp({ tables: { vehicle: null } });

  expect(screen.getByText('No vehicle assigned')).toBeOnTheScreen();
});

it('keeps the confirmation of Done open through a rotation', async () => {
  const route = buildRoute({
    status: 'active',
    stops: [{ status: 'arrived' }],
  });
  await renderApp({ tables: { routes: [route] } });
  await pressControl('Done');

  setWindowSize({ width: 844, height: 390 });

  expect(screen.getByRole('button', { name: 'Finish stop' })).toBeOnTheScreen();
});

it("limits today's ring to the deadline of the daily rest", async () => {
  await renderApp({
    tables: { stateEntries: buildTaps(TEST_NOW, [['availability', 740]]) },
  });

  expect(
    screen.getByRole('button', { name: /, 40 min today,/ }),
  ).toBeOnTheScreen();
});
