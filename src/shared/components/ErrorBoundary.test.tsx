import { screen } from '@testing-library/react-native';
import { buildRoute } from '../../../test/builders/routes';
import { pressControl, renderApp } from '../../../test/support/renderApp';

const RENDER_ERROR = new Error('MapView failed to render');

function FailingMapView(): never {
  throw RENDER_ERROR;
}

async function openFailingScreen() {
  // React reports a caught render error to the console.
  jest.spyOn(console, 'error').mockImplementation();
  const logWarning = jest.fn();
  await renderApp({
    tables: { routes: [buildRoute({ status: 'active' })] },
    prepareDevice: device =>
      Object.assign(device, {
        MapView: FailingMapView,
        logger: { warn: logWarning },
      }),
  });
  await pressControl(/^Open active route/);
  return { logWarning };
}

it('replaces a screen that fails to render', async () => {
  await openFailingScreen();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('logs the render error', async () => {
  const { logWarning } = await openFailingScreen();

  expect(logWarning).toHaveBeenCalledWith(expect.any(String), RENDER_ERROR);
});

it('returns to Home with the session and the route intact', async () => {
  await openFailingScreen();

  await pressControl('Back to Home');

  expect(
    screen.getByRole('button', { name: /^Open active route/ }),
  ).toBeOnTheScreen();
});
