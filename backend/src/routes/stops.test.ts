import { insertRoute } from '../../../dev/dispatch/insertRoute';
import { insertOtherVehicle } from '../../../dev/dispatch/insertUnit';
import { SITES } from '../../../dev/seed/sites';
import { setUpBackendTests } from '../../../test/support/setUpBackendTests';

const ARRIVED = { status: 'arrived', arrivedAt: '2027-01-08T10:00:00.000Z' };
const DONE = { status: 'done', doneAt: '2027-01-08T10:30:00.000Z' };
const SKIPPED = {
  status: 'skipped',
  skippedAt: '2027-01-08T10:30:00.000Z',
  skipReason: "Closed'); drop table stops; --",
};

const backend = setUpBackendTests();

async function dispatchStop(fields = {}, vehicleId = backend.fleet.vehicleId) {
  const route = {
    name: 'Route',
    status: 'active',
    stops: [{ ...SITES.rudna, ...fields }],
  };
  const { routeId, stopIds } = await insertRoute(
    backend.database,
    vehicleId,
    route,
  );
  return { routeId, stopId: stopIds[0] };
}

function patchStop(stopId, body) {
  return backend.driver.sendRequest('PATCH', `/stops/${stopId}`, body);
}

async function getStop(stopId) {
  return (
    await backend.runSql('select * from stops where id = $1', [stopId])
  )[0];
}

function createOtherVehicle() {
  return insertOtherVehicle(backend.database, backend.fleet.companyId);
}

describe('PATCH /stops/:id', () => {
  it('stores the time and position of the tap', async () => {
    const { stopId } = await dispatchStop();

    await patchStop(stopId, {
      ...ARRIVED,
      position: { lat: 50.03, lon: 14.21 },
    });

    expect(await getStop(stopId)).toMatchObject({
      status: 'arrived',
      arrived_at: ARRIVED.arrivedAt,
      arrived_lat: 50.03,
      arrived_lon: 14.21,
    });
  });

  it('stores the skip reason as text', async () => {
    const { stopId } = await dispatchStop();

    await patchStop(stopId, SKIPPED);

    expect((await getStop(stopId)).skip_reason).toBe(SKIPPED.skipReason);
  });

  it('finishes the route when its stops are closed concurrently', async () => {
    const route = {
      name: 'Route',
      status: 'active',
      stops: Object.values(SITES),
    };
    const { routeId, stopIds } = await insertRoute(
      backend.database,
      backend.fleet.vehicleId,
      route,
    );

    await Promise.all(stopIds.map(stopId => patchStop(stopId, SKIPPED)));

    expect(
      await backend.runSql('select status from routes where id = $1', [
        routeId,
      ]),
    ).toEqual([{ status: 'done' }]);
  });

  it('answers a replayed arrival as it answered the first', async () => {
    const { stopId } = await dispatchStop();
    const firstResponse = await patchStop(stopId, ARRIVED);
    await patchStop(stopId, DONE);

    expect(await patchStop(stopId, ARRIVED)).toMatchObject({
      status: 200,
      body: firstResponse.body,
    });
  });

  it.each([
    ['pending', DONE],
    ['done', ARRIVED],
    ['done', SKIPPED],
    ['skipped', DONE],
  ])('answers 409 for a %s stop and %j', async (status, body) => {
    const { stopId } = await dispatchStop({ status });

    expect(await patchStop(stopId, body)).toMatchObject({
      status: 409,
      body: { code: 'invalid_stop_transition' },
    });
  });

  it.each([
    ['body.status', { status: 'pending' }],
    ['body.arrivedAt', { ...ARRIVED, arrivedAt: '10:00' }],
    ['body.position.lat', { ...ARRIVED, position: { lat: 91, lon: 0 } }],
    ['body.skipReason', { ...SKIPPED, skipReason: '  ' }],
    ['body.skipReason', { ...SKIPPED, skipReason: 'a\0b' }],
  ])('names an invalid %s and changes nothing', async (fieldName, body) => {
    const { stopId } = await dispatchStop();

    const response = await patchStop(stopId, body);

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(fieldName) },
    });
    expect((await getStop(stopId)).status).toBe('pending');
  });

  it('accepts work on a route that dispatch has cancelled', async () => {
    const { routeId, stopId } = await dispatchStop();
    await backend.runSql(
      "update routes set status = 'cancelled' where id = $1",
      [routeId],
    );

    expect((await patchStop(stopId, ARRIVED)).status).toBe(200);
  });

  it('accepts work on a route that dispatch has reassigned', async () => {
    const { routeId, stopId } = await dispatchStop();
    await backend.runSql('update routes set vehicle_id = $2 where id = $1', [
      routeId,
      await createOtherVehicle(),
    ]);

    expect((await patchStop(stopId, ARRIVED)).status).toBe(200);
  });

  it.each([
    ['29 days', 200],
    ['31 days', 404],
  ])(
    'answers a driver who left the vehicle %s ago with %i',
    async (interval, expectedStatus) => {
      const { stopId } = await dispatchStop();
      await backend.runSql(
        'update vehicles set current_driver_id = null where id = $1',
        [backend.fleet.vehicleId],
      );
      await backend.runSql(
        'update vehicle_assignments set end_at = now() - $2::interval where driver_id = $1',
        [backend.fleet.driverId, interval],
      );

      expect((await patchStop(stopId, ARRIVED)).status).toBe(expectedStatus);
    },
  );

  it("answers 404 for another vehicle's stop", async () => {
    const { stopId } = await dispatchStop({}, await createOtherVehicle());

    expect((await patchStop(stopId, ARRIVED)).status).toBe(404);
  });
});

describe('while a console transaction holds a stop', () => {
  /** Sends a request between the console's DELETE and its commit, which locks the route. */
  function sendDuringDeletion(stopId, sendRequest) {
    return backend.database.transaction().execute(async transaction => {
      await transaction.deleteFrom('stops').where('id', '=', stopId).execute();
      return sendRequest();
    });
  }

  it('answers an arrival with 503 instead of deadlocking', async () => {
    const { stopId } = await dispatchStop();
    const response = await sendDuringDeletion(stopId, () =>
      patchStop(stopId, ARRIVED),
    );
    expect(response.status).toBe(503);
  });

  it('answers a reorder with 503 instead of deadlocking', async () => {
    const { routeId, stopId } = await dispatchStop();
    const response = await sendDuringDeletion(stopId, () =>
      backend.driver.sendRequest('PUT', `/routes/${routeId}/stop-order`, {
        stopIds: [stopId],
      }),
    );
    expect(response.status).toBe(503);
  });
});

describe('PATCH /stop-tasks/:id', () => {
  async function dispatchTask(vehicleId) {
    const { stopId } = await dispatchStop(
      { tasks: [{ kind: 'check', text: 'Check the seal' }] },
      vehicleId,
    );
    return (
      await backend.runSql('select id from stop_tasks where stop_id = $1', [
        stopId,
      ])
    )[0].id;
  }

  it('stores the time of the tap', async () => {
    const taskId = await dispatchTask(backend.fleet.vehicleId);

    await backend.driver.sendRequest('PATCH', `/stop-tasks/${taskId}`, {
      doneAt: DONE.doneAt,
    });

    expect(
      await backend.runSql('select done_at from stop_tasks where id = $1', [
        taskId,
      ]),
    ).toEqual([{ done_at: DONE.doneAt }]);
  });

  it("answers 404 for another company's task", async () => {
    const taskId = await dispatchTask((await backend.createFleet()).vehicleId);

    expect(
      (
        await backend.driver.sendRequest('PATCH', `/stop-tasks/${taskId}`, {
          doneAt: null,
        })
      ).status,
    ).toBe(404);
  });
});
