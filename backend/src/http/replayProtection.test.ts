import { randomUUID } from 'node:crypto';
import { insertRoute } from '../../../dev/dispatch/insertRoute';
import { SITES } from '../../../dev/seed/sites';
import { logInDriver } from '../../../test/support/apiClient';
import { setUpBackendTests } from '../../../test/support/setUpBackendTests';

const DONE_AT = '2027-01-08T10:00:00.000Z';

const backend = setUpBackendTests();

let taskId;
beforeEach(async () => {
  const { stopIds } = await insertRoute(
    backend.database,
    backend.fleet.vehicleId,
    {
      name: 'Route',
      stops: [
        { ...SITES.rudna, tasks: [{ kind: 'check', text: 'Check the seal' }] },
      ],
    },
  );
  [{ id: taskId }] = await backend.runSql(
    'select id from stop_tasks where stop_id = $1',
    stopIds,
  );
});

function patchTask(doneAt, idempotencyKey, driver = backend.driver) {
  return driver.sendRequest(
    'PATCH',
    `/stop-tasks/${taskId}`,
    { doneAt },
    { 'idempotency-key': idempotencyKey },
  );
}

it('keeps a later write when a copy of an earlier one arrives', async () => {
  const firstKey = randomUUID();
  await patchTask(DONE_AT, firstKey);
  await patchTask(null, randomUUID());

  await patchTask(DONE_AT, firstKey);

  expect(
    await backend.runSql('select done_at from stop_tasks where id = $1', [
      taskId,
    ]),
  ).toEqual([{ done_at: null }]);
});

it('answers a copy as it answered the first', async () => {
  const key = randomUUID();
  await patchTask(DONE_AT, key);

  expect(await patchTask(DONE_AT, key)).toMatchObject({
    status: 200,
    body: { id: taskId },
  });
});

it("does not answer another driver's key", async () => {
  const key = randomUUID();
  await patchTask(DONE_AT, key);
  const otherDriver = await logInDriver(
    backend.url,
    (await backend.createFleet()).companyCode,
  );

  expect((await patchTask(DONE_AT, key, otherDriver)).status).toBe(404);
});

it('names a malformed key', async () => {
  expect(await patchTask(DONE_AT, 'first')).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('headers.idempotency-key') },
  });
});
