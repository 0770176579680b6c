import { screen } from '@testing-library/react-native';
import { buildRoute } from '../../../test/builders/routes';
import { pressControl, renderApp } from '../../../test/support/renderApp';

const WAZE_URL = 'waze://?ll=49.405200,11.055300&navigate=yes';

function renderHome() {
  return renderApp({ tables: { routes: [buildRoute({ status: 'active' })] } });
}

async function navigateWithMissingApp() {
  const app = await renderHome();
  await app.getStores().settings.navigationApp.setValue('sygicTruck');
  app.device.links.missingSchemes = ['com.sygic.aura:'];
  await pressControl('Navigate');
  return app;
}

it('asks for the app only the first time', async () => {
  const { device } = await renderHome();

  await pressControl('Navigate');
  await pressControl(/^Waze/);
  await pressControl('Navigate');

  expect(device.links.openedUrls).toEqual([WAZE_URL, WAZE_URL]);
});

it('says which fallbacks route for cars when the chosen app is missing', async () => {
  await navigateWithMissingApp();

  expect(screen.getByText('Sygic Truck is not installed')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Device map.*routes for cars/ }),
  ).toBeOnTheScreen();
});

it('opens a fallback without changing the chosen app', async () => {
  const { device, getStores } = await navigateWithMissingApp();

  await pressControl(/^Waze/);

  expect(device.links.openedUrls).toEqual([WAZE_URL]);
  expect(getStores().settings.navigationApp.getValue()).toBe('sygicTruck');
});
