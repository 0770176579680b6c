import { routeSchema } from '@kilopost/domain';
import { insertRoute } from '../../../dev/dispatch/insertRoute';
import { SITES } from '../../../dev/seed/sites';
import { setUpBackendTests } from '../../../test/support/setUpBackendTests';

const backend = setUpBackendTests();

function dispatchRoute(fields = {}, vehicleId = backend.fleet.vehicleId) {
  return insertRoute(backend.database, vehicleId, {
    name: 'Route',
    stops: [SITES.rudna, SITES.brno],
    ...fields,
  });
}

async function getRoutes() {
  return routeSchema
    .array()
    .parse((await backend.driver.sendRequest('GET', '/routes')).body);
}

function startRoute(routeId) {
  return backend.driver.sendRequest('PATCH', `/routes/${routeId}`, {
    status: 'active',
  });
}

describe('GET /routes', () => {
  it('returns stops with their tasks, and times in UTC', async () => {
    const tasks = [{ kind: 'scan', text: 'Scan labels' }];
    await dispatchRoute({
      stops: [
        { ...SITES.rudna, windowFrom: '2027-01-08T11:30:00+01:00', tasks },
      ],
    });

    expect(await getRoutes()).toMatchObject([
      {
        status: 'assigned',
        stops: [{ windowFrom: '2027-01-08T10:30:00.000Z', tasks }],
      },
    ]);
  });

  it("omits another vehicle's routes", async () => {
    await dispatchRoute({}, (await backend.createFleet()).vehicleId);

    expect(await getRoutes()).toEqual([]);
  });

  it.each([
    ['done', 13, 1],
    ['done', 15, 0],
    ['cancelled', 15, 0],
    ['assigned', 15, 1],
  ])(
    'lists a route that has been %s for %i days %i time(s)',
    async (status, dayCount, expectedCount) => {
      await dispatchRoute({
        status,
        updatedAt: new Date(Date.now() - dayCount * 86_400_000).toISOString(),
      });

      expect(await getRoutes()).toHaveLength(expectedCount);
    },
  );

  it('answers 304 for a current ETag', async () => {
    await dispatchRoute({ stops: Object.values(SITES) });
    const { headers } = await backend.driver.sendRequest('GET', '/routes');

    const response = await backend.driver.sendRequest(
      'GET',
      '/routes',
      undefined,
      { 'if-none-match': headers.get('etag') },
    );

    expect(response.status).toBe(304);
  });
});

describe('PATCH /routes/:id', () => {
  it('activates an assigned route', async () => {
    await startRoute((await dispatchRoute()).routeId);

    expect(await getRoutes()).toMatchObject([
      { status: 'active', driverId: backend.fleet.driverId },
    ]);
  });

  it('stores the time of the tap', async () => {
    const { routeId } = await dispatchRoute();
    const startedAt = '2027-01-08T04:00:00.000Z';

    await backend.driver.sendRequest('PATCH', `/routes/${routeId}`, {
      status: 'active',
      startedAt,
    });

    expect(await getRoutes()).toMatchObject([{ startedAt }]);
  });

  it('activates only one of two routes started concurrently', async () => {
    const routes = [await dispatchRoute(), await dispatchRoute()];

    const responses = await Promise.all(
      routes.map(({ routeId }) => startRoute(routeId)),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 409,
    ]);
  });

  it('accepts a late start without reactivating a cancelled route', async () => {
    const response = await startRoute(
      (await dispatchRoute({ status: 'cancelled' })).routeId,
    );

    expect(response.status).toBe(200);
    expect(await getRoutes()).toMatchObject([{ status: 'cancelled' }]);
  });
});

describe('PUT /routes/:id/stop-order', () => {
  it('stores the order', async () => {
    const { routeId, stopIds } = await dispatchRoute();

    await backend.driver.sendRequest('PUT', `/routes/${routeId}/stop-order`, {
      stopIds: stopIds.toReversed(),
    });

    expect((await getRoutes())[0].stops.map(stop => stop.id)).toEqual(
      stopIds.toReversed(),
    );
  });

  it('clears the planned time of each changed leg', async () => {
    const { routeId, stopIds } = await dispatchRoute({
      stops: Array(4).fill({ ...SITES.brno, plannedDriveMin: 60 }),
    });

    await backend.driver.sendRequest('PUT', `/routes/${routeId}/stop-order`, {
      stopIds: [stopIds[1], stopIds[0]],
    });

    expect(
      (await getRoutes())[0].stops.map(stop => stop.plannedDriveMin),
    ).toEqual([null, null, null, 60]);
  });
});

describe('when dispatch edits an active route', () => {
  it('finishes the route on removal of its last open stop', async () => {
    const { stopIds } = await dispatchRoute({
      status: 'active',
      stops: [{ ...SITES.rudna, status: 'done' }, SITES.brno],
    });

    await backend.runSql('delete from stops where id = $1', [stopIds[1]]);

    expect(await getRoutes()).toMatchObject([{ status: 'done' }]);
  });

  it('keeps the route active when one transaction replaces its stops', async () => {
    const { routeId } = await dispatchRoute({ status: 'active' });

    await backend.database.transaction().execute(async transaction => {
      await transaction
        .deleteFrom('stops')
        .where('route_id', '=', routeId)
        .execute();
      await transaction
        .insertInto('stops')
        .values({ ...SITES.lyon, route_id: routeId, seq: 1 })
        .execute();
    });

    expect(await getRoutes()).toMatchObject([{ status: 'active' }]);
  });
});
