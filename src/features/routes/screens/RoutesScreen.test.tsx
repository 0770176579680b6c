import { screen } from '@testing-library/react-native';
import { buildRoute } from '../../../../test/builders/routes';
import { pressControl, renderApp } from '../../../../test/support/renderApp';

async function openRoutes(routes, prepareDevice) {
  const app = await renderApp({ tables: { routes }, prepareDevice });
  await pressControl(/^Routes/);
  return app;
}

it('shows "No routes yet" while the only route has no stop', async () => {
  await openRoutes([buildRoute({ stops: [] })]);

  expect(screen.getByText('No routes yet')).toBeOnTheScreen();
});

it('shows a pushed route as new', async () => {
  const { backend, pushChange } = await openRoutes([]);

  backend.tables.routes = [buildRoute({ name: 'Lyon – Praha' })];
  await pushChange('routes');

  expect(
    screen.getByRole('button', { name: /^Lyon – Praha, New/ }),
  ).toBeOnTheScreen();
});

it('removes the New label from an opened route', async () => {
  await openRoutes([buildRoute()]);

  await pressControl(/^Praha – Stuttgart/);
  await pressControl('Back');

  expect(screen.queryByText('New')).toBeNull();
});

it('lists a cancelled route under Done, labelled', async () => {
  await openRoutes([buildRoute({ status: 'cancelled' })]);

  await pressControl('Done', 'tab');

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

it('shows a skeleton during the first load', async () => {
  await openRoutes([], device => device.network.stallRequests('GET /routes'));

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

it('recovers from a load error with Retry', async () => {
  const { device } = await openRoutes([buildRoute()], ({ network }) =>
    network.failRequests('GET /routes'),
  );
  device.network.clearInterceptors();

  await pressControl('Retry');

  expect(screen.getByText('Praha – Stuttgart')).toBeOnTheScreen();
});
