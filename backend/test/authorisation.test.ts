import { dispatchMessage } from '../../test/support/dispatchMessages';
import { PRIVATE_EXAMPLES } from '../../test/support/endpoints/buildExamples';
import {
  listFields,
  replaceField,
  sendExample,
} from '../../test/support/endpoints/exampleRequest';
import { listStoredRows } from '../../test/support/endpoints/listStoredRows';
import { seedDriverRecords } from '../../test/support/endpoints/seedDriverRecords';
import { connectSocket, waitForEvent } from '../../test/support/sockets';
import { startTestBackend } from '../../test/support/startTestBackend';

const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/g;

/** The ids that the backend ignores. Somebody else's id in any other field is a 404. */
const STATUS_EXCEPTIONS = {
  // Dispatch may have deleted or moved these, which must not cost the driver's write.
  'PUT /routes/:id/stop-order body.stopIds': 200,
  'POST /messages/read body.ids': 200,
  'POST /documents body.stopId': 200,
  'POST /documents body.taskId': 200,
  'POST /scans body.stopId': 200,
  'POST /scans body.taskId': 200,
  'POST /signatures body.stopId': 200,
  'POST /signatures body.taskId': 200,
  // The stored stop or refuel decides these.
  'POST /documents body.routeId': 200,
  'POST /scans body.routeId': 200,
  'POST /signatures body.routeId': 200,
  'PUT /fuel-records/:id body.vehicleId': 200,
  // Each caller has their own upload ids.
  'POST /files body.id': 200,
  // These are refused like an id that the caller has used for another write.
  'POST /units/:id/attach body.id': 400,
  'POST /units/:id/detach body.id': 400,
  'POST /units/:id/temp-readings body.id': 400,
};

/** Units and files belong to the company. A storage key is known only to those who may see its record. */
const COLLEAGUE_STATUS_EXCEPTIONS = {
  ...STATUS_EXCEPTIONS,
  'POST /units/:id/attach params.id': 409,
  'POST /units/:id/detach params.id': 200,
  'GET /units/:id/temp-readings params.id': 200,
  'GET /files/:key params.key': 200,
  'POST /documents body.storageKey': 200,
  'POST /signatures body.storageKey': 200,
  'POST /fuel-records body.receiptKey': 200,
  'PUT /fuel-records/:id body.receiptKey': 200,
};

// `body.id` names a record only after the owner's request has created it. The other ids are
// tried without that request, which would leave nothing for the caller's to change.
const SCENARIOS = PRIVATE_EXAMPLES.flatMap(example => {
  const idFields = listFields(example).filter(
    ({ value }) => listIds(value).length > 0,
  );
  const firstRequest = {
    title: example.endpoint,
    example,
    idFields: idFields.filter(({ path }) => path !== 'body.id'),
    isOwnerFirst: false,
  };
  const replay = {
    title: `${example.endpoint} as a replay`,
    example,
    idFields: idFields.filter(({ path }) => path === 'body.id'),
    isOwnerFirst: true,
  };
  return example.body?.id ? [firstRequest, replay] : [firstRequest];
});

let backend;
const fleets = {};
beforeAll(async () => {
  backend = await startTestBackend();
  fleets.own = await backend.createFleet();
  fleets.other = await backend.createFleet();
});
afterAll(() => backend.stopBackend());

function listIds(value) {
  return JSON.stringify(value).match(UUID_PATTERN) ?? [];
}

/** Returns every row that refers to the driver, their vehicle or their route. */
async function listRowsOf({
  authUserId,
  driverId,
  vehicleId,
  routeId,
  stopId,
}) {
  const ids = [authUserId, driverId, vehicleId, routeId, stopId];
  return (await listStoredRows(backend)).filter(row =>
    ids.some(id => row.includes(id)),
  );
}

describe.each([
  ['a colleague', 'own', COLLEAGUE_STATUS_EXCEPTIONS],
  ["another company's driver", 'other', STATUS_EXCEPTIONS],
])('called by %s', (_description, fleetName, statusExceptions) => {
  let owner;
  let caller;

  async function seedDrivers() {
    owner = await seedDriverRecords(backend, fleets.own);
    caller = await seedDriverRecords(backend, fleets[fleetName]);
  }

  function sendAsCaller(request) {
    return sendExample(backend.url, caller.sessionToken, request);
  }

  describe.each(SCENARIOS)('$title', ({ example, idFields, isOwnerFirst }) => {
    const responses = {};
    let ownerRequest;
    let ownerRows;

    // The caller sends the owner's request, then their own with one of the owner's ids at a time.
    beforeAll(async () => {
      await seedDrivers();
      ownerRequest = example.buildRequest(owner);
      if (isOwnerFirst) {
        await sendExample(backend.url, owner.sessionToken, ownerRequest);
      }
      ownerRows = await listRowsOf(owner);

      responses.allIds = await sendAsCaller(ownerRequest);
      for (const field of idFields) {
        const ownerId = ownerRequest[field.part][field.name];
        responses[field.path] = await sendAsCaller(
          replaceField(example.buildRequest(caller), field, ownerId),
        );
      }
    });

    for (const { path } of idFields) {
      const expectedStatus =
        statusExceptions[`${example.endpoint} ${path}`] ?? 404;
      it(`answers ${expectedStatus} for the owner's ${path}`, () => {
        expect(responses[path].status).toBe(expectedStatus);
      });
    }

    it("changes none of the owner's data", async () => {
      expect(await listRowsOf(owner)).toEqual(ownerRows);
    });

    it("reveals none of the owner's ids", () => {
      const companyIds =
        fleetName === 'own' ? [fleets.own.companyId, owner.unitId] : [];
      const knownIds = [...listIds(ownerRequest), ...companyIds];
      const secretIds = listIds(ownerRows).filter(id => !knownIds.includes(id));

      expect(listIds(responses).filter(id => secretIds.includes(id))).toEqual(
        [],
      );
    });
  });

  it("lists no temperature of the owner's unit", async () => {
    await seedDrivers();
    const { buildRequest } = PRIVATE_EXAMPLES.find(
      ({ endpoint }) => endpoint === 'GET /units/:id/temp-readings',
    );

    const response = await sendAsCaller(buildRequest(owner));

    expect(response.text).not.toContain('celsius');
  });

  it("the socket delivers none of the owner's events", async () => {
    await seedDrivers();
    const socket = await connectSocket(backend.url, caller.sessionToken);
    // Events arrive in commit order, so the caller's two messages enclose any that leak.
    async function deliverOwnMessage() {
      await Promise.all([
        waitForEvent(socket, 'message:new'),
        dispatchMessage(backend, caller.vehicleId),
      ]);
    }
    await deliverOwnMessage();
    const collections = [];
    socket.onAny((_name, { collection }) => collections.push(collection));

    await backend.runSql(
      "insert into routes (vehicle_id, name) values ($1, 'Route')",
      [owner.vehicleId],
    );
    await backend.runSql('delete from scans where driver_id = $1', [
      owner.driverId,
    ]);
    await deliverOwnMessage();

    expect(collections).not.toContain('routes');
    expect(collections).not.toContain('scans');
  });
});
