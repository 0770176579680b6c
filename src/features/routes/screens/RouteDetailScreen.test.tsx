import { fireEvent, screen } from '@testing-library/react-native';
import { buildRoute } from '../../../../test/builders/routes';
import { pressControl, renderApp } from '../../../../test/support/renderApp';

async function openRouteDetail({ otherRoutes = [], prepareDevice } = {}) {
  const app = await renderApp({
    tables: { routes: [buildRoute({ name: 'Lyon – Praha' }), ...otherRoutes] },
    prepareDevice,
  });
  await pressControl(/^Routes/);
  await pressControl(/^Lyon – Praha/);
  return app;
}

it('opens Active route after Start', async () => {
  await openRouteDetail();

  await pressControl('Start route');

  expect(
    screen.getByRole('button', { name: /^Next stop, Frischelager Süd/ }),
  ).toBeOnTheScreen();
});

it('disables Start while another route is active', async () => {
  await openRouteDetail({ otherRoutes: [buildRoute({ status: 'active' })] });

  expect(screen.getByRole('button', { name: 'Start route' })).toBeDisabled();
});

it('says when dispatch has removed the route', async () => {
  const { backend, pushChange } = await openRouteDetail();

  backend.tables.routes = [];
  await pushChange('routes');

  expect(screen.getByText('Route no longer available')).toBeOnTheScreen();
});

describe('the map', () => {
  it('is absent without a token', async () => {
    await openRouteDetail({ prepareDevice: device => (device.MapView = null) });

    expect(screen.queryByLabelText('Map with 1 stop')).toBeNull();
  });

  it('is absent offline', async () => {
    const { setConnected } = await openRouteDetail();

    await setConnected(false);

    expect(screen.queryByLabelText('Map with 1 stop')).toBeNull();
  });

  it('leaves the plain list when its tiles fail', async () => {
    await openRouteDetail();

    fireEvent(screen.getByTestId('map-view'), 'loadError');

    expect(screen.queryByLabelText('Map with 1 stop')).toBeNull();
    expect(screen.getByText('Frischelager Süd')).toBeOnTheScreen();
  });
});
