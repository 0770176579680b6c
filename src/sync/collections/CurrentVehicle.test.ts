import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { buildRoute } from '../../../test/builders/routes';
import { buildUnit } from '../../../test/builders/units';
import {
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../test/support/renderApp';

const ROUTE = buildRoute({ status: 'active' });
const STOP_NAME = ROUTE.stops[0].name;

let app;
beforeEach(async () => {
  app = await renderApp({ tables: { routes: [ROUTE] } });
});

function assignOtherVehicle(routes = []) {
  const { tables } = app.backend;
  tables.vehicle = { ...tables.vehicle, id: randomUUID(), plate: '7AC 9035' };
  tables.routes = routes;
  return app.pushChange('me');
}

it("hides the previous vehicle's route although the routes cannot be fetched", async () => {
  app.device.network.failRequests('GET /routes');

  await assignOtherVehicle();

  expect(screen.queryByText(STOP_NAME)).toBeNull();
});

it("does not restore the previous vehicle's route at an offline start", async () => {
  app.device.network.failRequests('GET /routes');
  await assignOtherVehicle();
  await app.setConnected(false);

  await app.restartApp();

  expect(screen.queryByText(STOP_NAME)).toBeNull();
});

it("announces the new vehicle's route", async () => {
  await assignOtherVehicle([buildRoute({ name: 'Brno – Wien' })]);

  expect(app.device.speaker.phrases.join()).toContain('Brno – Wien');
});

it('does not show an unsent attach on the new vehicle', async () => {
  const { units } = app.getStores();
  app.device.network.failRequests('POST /units');
  await runAndSettle(() => units.attachUnit(buildUnit()));

  await assignOtherVehicle();

  expect(units.attachments.getView().data).toEqual([]);
});

it("does not show an unsent message in the new vehicle's thread", async () => {
  const { messages } = app.getStores();
  app.device.network.failRequests('POST /messages');
  messages.addToDraft('Loaded');
  await runAndSettle(() => messages.sendDraft());

  await assignOtherVehicle();

  expect(messages.getRecentMessages()).toEqual([]);
});

it('keeps unsent progress on a route that moved along with the driver', async () => {
  app.device.network.failRequests('PATCH /stops');
  await pressControl('Arrived');

  await assignOtherVehicle([ROUTE]);

  expect(
    app.getStores().routes.collection.getView().data[0].stops[0].status,
  ).toBe('arrived');
});
