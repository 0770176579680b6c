import { screen } from '@testing-library/react-native';
import { buildRoute, buildTask } from '../../../../test/builders/routes';
import {
  advanceTime,
  fillField,
  pressControl,
  renderApp,
  setWindowSize,
} from '../../../../test/support/renderApp';
import { TEST_NOW } from '../../../../test/support/testSetup';

const POSITION = { lat: 49.4, lon: 11.05 };

async function openActiveRoute(stops = [{}], prepareDevice = undefined) {
  const app = await renderApp({
    tables: { routes: [buildRoute({ status: 'active', stops })] },
    prepareDevice,
  });
  await pressControl(/^Open active route/);
  return { ...app, getStops: () => app.backend.tables.routes[0].stops };
}

it('sends the time and position of Arrived', async () => {
  const { device } = await openActiveRoute(
    [{}],
    ({ location }) => (location.position = POSITION),
  );

  await pressControl('Arrived');

  expect(device.network.findRequests('PATCH /stops')[0].body).toEqual({
    status: 'arrived',
    arrivedAt: TEST_NOW,
    position: POSITION,
  });
});

it('sends no position when the last fix is stale', async () => {
  const { device } = await openActiveRoute(
    [{}],
    ({ location }) => (location.position = POSITION),
  );
  device.location.position = null;
  await advanceTime(3 * 60_000);

  await pressControl('Arrived');

  expect(
    device.network.findRequests('PATCH /stops')[0].body.position,
  ).toBeNull();
});

it('reports full storage at the tap and leaves the stop pending', async () => {
  const { device } = await openActiveRoute();
  device.storage.isFull = true;

  await pressControl('Arrived');

  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Next stop/ })).toBeOnTheScreen();
});

it('lists the open tasks when confirming Done', async () => {
  await openActiveRoute([
    { status: 'arrived', tasks: [buildTask({ text: 'Check the seal' })] },
  ]);

  await pressControl('Done');

  expect(screen.getByText('• Check the seal')).toBeOnTheScreen();
});

it('completes the route offline despite an open task', async () => {
  const { setConnected } = await openActiveRoute([
    { status: 'arrived', tasks: [buildTask()] },
  ]);
  await setConnected(false);

  await pressControl('Done');
  await pressControl('Finish stop');

  expect(screen.getByText('Route complete')).toBeOnTheScreen();
});

it('requires a reason to skip', async () => {
  await openActiveRoute();

  await pressControl('Skip this stop');
  await pressControl('Skip stop');

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
});

it('sends the typed skip reason', async () => {
  const { getStops } = await openActiveRoute();

  await pressControl('Skip this stop');
  await fillField('Reason', ' Gate locked ');
  await pressControl('Skip stop');

  expect(getStops()).toMatchObject([
    { status: 'skipped', skipReason: 'Gate locked' },
  ]);
});

it.each([
  ['Go here next', ['C', 'A', 'B', 'D']],
  ['Move up', ['A', 'C', 'B', 'D']],
  ['Move down', ['A', 'B', 'D', 'C']],
])('reorders without dragging through "%s"', async (action, expectedNames) => {
  const { getStops } = await openActiveRoute(
    ['A', 'B', 'C', 'D'].map(name => ({ name })),
  );

  await pressControl(/^C,/);
  await pressControl(action);

  expect(getStops().map(stop => stop.name)).toEqual(expectedNames);
});

it("labels a window in another time zone than the device's", async () => {
  await openActiveRoute([
    {
      windowFrom: '2027-01-08T11:30:00Z',
      windowTo: '2027-01-08T13:00:00Z',
      timeZone: 'Europe/Lisbon',
    },
  ]);

  expect(screen.getByText('11:30–13:00 local time')).toBeOnTheScreen();
});

it('keeps the actions available in landscape', async () => {
  const { getStops } = await openActiveRoute();
  setWindowSize({ width: 844, height: 390 });

  await pressControl('Arrived');

  expect(getStops()).toMatchObject([{ status: 'arrived' }]);
});

it('keeps the display on only while it is in front', async () => {
  const { device } = await openActiveRoute();
  expect(device.keepAwake.isActive).toBe(true);

  await pressControl('Back');

  expect(device.keepAwake.isActive).toBe(false);
});

it('says when dispatch cancels the route', async () => {
  const { backend, pushChange } = await openActiveRoute();

  backend.tables.routes[0].status = 'cancelled';
  await pushChange('routes');

  expect(
    screen.getByRole('heading', { name: 'Route cancelled' }),
  ).toBeOnTheScreen();
});

it('keeps a typed skip reason through a rotation', async () => {
  await openActiveRoute();
  await pressControl('Skip this stop');
  await fillField('Reason', 'Gate locked');

  setWindowSize({ width: 844, height: 390 });

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Gate locked');
});

it('keeps the confirmation of Done open through a rotation', async () => {
  await openActiveRoute([{ status: 'arrived' }]);
  await pressControl('Done');

  setWindowSize({ width: 844, height: 390 });

  expect(screen.getByRole('button', { name: 'Finish stop' })).toBeOnTheScreen();
});

it('closes the skip sheet when dispatch removes its stop', async () => {
  const { getStops, pushChange } = await openActiveRoute([{}, {}]);
  await pressControl('Skip this stop');

  getStops().shift();
  await pushChange('routes');

  expect(screen.queryByLabelText('Reason')).toBeNull();
});
