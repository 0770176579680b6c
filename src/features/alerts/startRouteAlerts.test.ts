import { buildRoute, buildStop } from '../../../test/builders/routes';
import { renderApp, runAndSettle } from '../../../test/support/renderApp';

const route = buildRoute({ name: 'Praha – Brno', stops: [{}, {}] });
const extendedRoute = {
  ...route,
  stops: [...route.stops, buildStop({ seq: 3 })],
};

/** Signs in with the first list of routes, pushes each further one, and returns what was spoken. */
async function collectPhrases(initialRoutes, ...updates) {
  const { backend, device, pushChange } = await renderApp({
    tables: { routes: initialRoutes },
  });
  for (const routes of updates) {
    backend.tables.routes = routes;
    await pushChange('routes');
  }
  return device.speaker.phrases;
}

it.each([
  ['New route. Praha – Brno', [], [route]],
  ['2 new routes', [], [route, buildRoute()]],
  ['Route changed. Praha – Brno', [route], [extendedRoute]],
  [
    'Route cancelled. Praha – Brno',
    [route],
    [{ ...route, status: 'cancelled' }],
  ],
  ['Route taken off your vehicle. Praha – Brno', [route], []],
])('announces "%s"', async (expected, previous, current) => {
  expect(await collectPhrases(previous, current)).toEqual([expected]);
});

it('announces a route once when its stops arrive one by one', async () => {
  expect(await collectPhrases([], [route], [extendedRoute])).toEqual([
    'New route. Praha – Brno',
  ]);
});

it("does not announce the driver's own changes", async () => {
  const { device, getStores } = await renderApp({
    tables: { routes: [route] },
  });
  const [first, second] = route.stops;

  await runAndSettle(() =>
    getStores().routes.reorderStops(route, [second, first]),
  );
  await runAndSettle(() => getStores().routes.skipStop(first, 'Closed'));

  expect(device.speaker.phrases).toEqual([]);
});
