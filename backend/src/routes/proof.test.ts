import { randomUUID } from 'node:crypto';
import { PROOF_PAGE_SIZE, routeSchema } from '@kilopost/domain';
import { insertRoute } from '../../../dev/dispatch/insertRoute';
import { insertOtherVehicle } from '../../../dev/dispatch/insertUnit';
import { SITES } from '../../../dev/seed/sites';
import { createFileClient } from '../../../test/support/fileClient';
import { setUpBackendTests } from '../../../test/support/setUpBackendTests';
import { createApiKey } from '../admin/accounts';

const TAP_TIME = '2027-01-08T10:03:00.000Z';
const FIELDS = {
  document: { type: 'delivery_note' },
  scan: { value: 'PAL-0042', symbology: 'code-128' },
  signature: { signerName: 'Petra Müller', svgPath: 'M10 10L200 90' },
};

const backend = setUpBackendTests();

async function dispatchStop(fields = {}, vehicleId = backend.fleet.vehicleId) {
  const { routeId, stopIds } = await insertRoute(backend.database, vehicleId, {
    name: 'Route',
    status: 'active',
    stops: [{ ...SITES.rudna, ...fields }],
  });
  return { routeId, stopId: stopIds[0], stopName: SITES.rudna.name };
}

async function uploadFile(token = backend.driver.sessionToken) {
  return (await createFileClient(backend.url, token).uploadFile()).storageKey;
}

async function uploadForeignFile() {
  const { companyId } = await backend.createFleet();
  return uploadFile(await createApiKey(backend.database, companyId));
}

async function postProof(kind, fields = {}, driver = backend.driver) {
  const body = {
    id: randomUUID(),
    storageKey: await uploadFile(),
    ...FIELDS[kind],
    ...fields,
  };
  return driver.sendRequest('POST', `/${kind}s`, body);
}

function listRows(kind) {
  return backend.database
    .selectFrom(`${kind}s`)
    .selectAll()
    .where('company_id', '=', backend.fleet.companyId)
    .execute();
}

async function getRoute() {
  const { body } = await backend.driver.sendRequest('GET', '/routes');
  return routeSchema.parse(body[0]);
}

describe.each(['document', 'scan', 'signature'])('a %s', kind => {
  const tasks = [
    { kind: 'check', text: 'Unload' },
    { kind, text: 'First' },
    { kind, text: 'Second' },
  ];

  async function listDoneTasks() {
    const [stop] = (await getRoute()).stops;
    return stop.tasks.filter(task => task.doneAt).map(task => task.text);
  }

  it('is listed on its stop', async () => {
    const { body } = await postProof(kind, await dispatchStop());

    expect((await getRoute()).stops[0][`${kind}s`]).toMatchObject([
      { id: body.id, ...FIELDS[kind] },
    ]);
  });

  it('makes one row of concurrent replays', async () => {
    const fields = { ...(await dispatchStop()), id: randomUUID() };

    const responses = await Promise.all(
      [1, 2, 3].map(() => postProof(kind, fields)),
    );

    expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
    expect(await listRows(kind)).toHaveLength(1);
  });

  it('completes only the first open task of its kind, also when replayed', async () => {
    const fields = { ...(await dispatchStop({ tasks })), id: randomUUID() };

    await postProof(kind, fields);
    await postProof(kind, fields);

    expect(await listDoneTasks()).toEqual(['First']);
  });

  it('completes the task that it names', async () => {
    const target = await dispatchStop({ tasks });
    const taskId = (await getRoute()).stops[0].tasks[2].id;

    await postProof(kind, { ...target, taskId });

    expect(await listDoneTasks()).toEqual(['Second']);
  });

  it('is kept when dispatch deleted the stop before it arrived', async () => {
    const target = await dispatchStop();
    await backend.runSql('delete from stops where id = $1', [target.stopId]);

    await postProof(kind, target);

    expect(await listRows(kind)).toMatchObject([
      { stop_id: null, route_id: target.routeId, stop_name: target.stopName },
    ]);
  });

  it('is kept when dispatch deleted the route before it arrived', async () => {
    const target = await dispatchStop();
    await backend.runSql('delete from routes where id = $1', [target.routeId]);

    await postProof(kind, target);

    expect(await listRows(kind)).toMatchObject([
      { route_id: null, stop_name: target.stopName },
    ]);
  });

  it('is kept when dispatch deletes the route afterwards', async () => {
    const { routeId, stopId, stopName } = await dispatchStop();
    await postProof(kind, { stopId });

    await backend.runSql('delete from routes where id = $1', [routeId]);

    expect(await listRows(kind)).toMatchObject([
      { stop_id: null, stop_name: stopName },
    ]);
  });

  it('is linked after dispatch reassigned the route', async () => {
    const target = await dispatchStop();
    const vehicleId = await insertOtherVehicle(
      backend.database,
      backend.fleet.companyId,
    );
    await backend.runSql('update routes set vehicle_id = $1 where id = $2', [
      vehicleId,
      target.routeId,
    ]);

    await postProof(kind, target);

    expect(await listRows(kind)).toMatchObject([{ stop_id: target.stopId }]);
  });

  it("is refused on another company's stop", async () => {
    const target = await dispatchStop(
      {},
      (await backend.createFleet()).vehicleId,
    );

    expect((await postProof(kind, target)).status).toBe(404);
  });

  it("is refused under another driver's id", async () => {
    const fields = { ...(await dispatchStop()), id: randomUUID() };
    await postProof(kind, fields);

    expect(
      (await postProof(kind, fields, await backend.logInCoDriver())).status,
    ).toBe(404);
  });
});

it.each(['document', 'signature'])(
  "refuses a %s with another company's file",
  async kind => {
    const fields = {
      ...(await dispatchStop()),
      storageKey: await uploadForeignFile(),
    };

    expect((await postProof(kind, fields)).status).toBe(404);
  },
);

it.each([
  ['document', 'type', 'passport'],
  ['scan', 'value', ''],
  ['signature', 'signerName', ' '],
  ['signature', 'svgPath', 'M10 10L10 10'],
  ['signature', 'svgPath', 'M0 0L90 90"/><script>'],
  ['signature', 'stopId', null],
])('refuses a %s whose %s is %j', async (kind, fieldName, value) => {
  const response = await postProof(kind, {
    ...(await dispatchStop()),
    [fieldName]: value,
  });

  expect(response).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(fieldName) },
  });
});

it('stores a scan exactly as decoded', async () => {
  const value = " ]C101\u001d10'; drop table scans; --\n";

  await postProof('scan', { value });

  expect(await listRows('scan')).toMatchObject([{ value }]);
});

it('links a signature after Done and leaves doneAt unchanged', async () => {
  const doneAt = '2027-01-08T10:00:00.000Z';

  await postProof('signature', {
    ...(await dispatchStop({ status: 'done', doneAt })),
    signedAt: TAP_TIME,
  });

  expect((await getRoute()).stops).toMatchObject([
    { doneAt, signatures: [{ signedAt: TAP_TIME }] },
  ]);
});

describe.each([
  ['document', 'createdAt'],
  ['scan', 'scannedAt'],
])('GET /%ss', (kind, timeField) => {
  const oldRecord = { [timeField]: '2020-01-01T00:00:00.000Z' };

  it('lists the last 31 days', async () => {
    await postProof(kind, oldRecord);
    const { body } = await postProof(kind);

    const response = await backend.driver.sendRequest('GET', `/${kind}s`);

    expect(response.body).toMatchObject([{ id: body.id, stopId: null }]);
  });

  it('lists older records on demand', async () => {
    await postProof(kind, oldRecord);

    const response = await backend.driver.sendRequest(
      'GET',
      `/${kind}s?before=2021-01-01T00:00:00Z`,
    );

    expect(response.body).toMatchObject([oldRecord]);
  });

  it("omits the co-driver's records", async () => {
    await postProof(kind, {}, await backend.logInCoDriver());

    expect((await backend.driver.sendRequest('GET', `/${kind}s`)).body).toEqual(
      [],
    );
  });
});

it('does not end a page between records of the same time', async () => {
  await backend.runSql(
    `insert into scans (driver_id, value, symbology, scanned_at)
     select $1, n::text, 'qr', now() - n / 3 * interval '1 second' from generate_series(0, 599) as n`,
    [backend.fleet.driverId],
  );

  const { body } = await backend.driver.sendRequest('GET', '/scans');

  expect(body).toHaveLength(3 * Math.ceil(PROOF_PAGE_SIZE / 3));
});

describe('the console', () => {
  function insertRouteFile(routeId, storageKey) {
    return backend.runSql(
      'insert into route_files (route_id, storage_key) values ($1, $2)',
      [routeId, storageKey],
    );
  }

  it('attaches a file to a route by its storage key alone', async () => {
    await insertRouteFile((await dispatchStop()).routeId, await uploadFile());

    expect((await getRoute()).files).toMatchObject([
      { fileName: 'photo.jpg', mime: 'image/jpeg', sizeBytes: 7 },
    ]);
  });

  it("cannot attach another company's file", async () => {
    const insertion = insertRouteFile(
      (await dispatchStop()).routeId,
      await uploadForeignFile(),
    );

    await expect(insertion).rejects.toThrow(/foreign key/);
  });

  it('inserts a signature with only its stop, signer and path', async () => {
    const { stopId } = await dispatchStop();

    await backend.runSql(
      "insert into signatures (stop_id, signer_name, svg_path) values ($1, 'Eva', 'M0 0L50 50')",
      [stopId],
    );

    expect((await getRoute()).stops[0].signatures).toMatchObject([
      { signerName: 'Eva' },
    ]);
  });
});
