import { screen } from '@testing-library/react-native';
import { buildRoute } from '../../../../test/builders/routes';
import { pressControl, renderApp } from '../../../../test/support/renderApp';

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
