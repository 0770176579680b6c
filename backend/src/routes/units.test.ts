import { randomUUID } from 'node:crypto';
import { normaliseUnitNumber } from '@kilopost/domain';
import {
  insertOtherVehicle,
  insertUnit,
} from '../../../dev/dispatch/insertUnit';
import { logInDriver } from '../../../test/support/apiClient';
import { setUpBackendTests } from '../../../test/support/setUpBackendTests';
import { connectSocket, waitForEvent } from '../../../test/support/sockets';

const backend = setUpBackendTests();
const ONE_HOUR_AGO = new Date(Date.now() - 3_600_000).toISOString();

function createUnit(fields = {}) {
  return insertUnit(backend.database, backend.fleet.companyId, {
    number: 'TR-481',
    ...fields,
  });
}

function createAttachedUnit() {
  return createUnit({
    attached_vehicle_id: backend.fleet.vehicleId,
    attached_at: '2020-01-01T00:00:00Z',
  });
}

async function createUnitOnOtherVehicle() {
  const vehicleId = await insertOtherVehicle(
    backend.database,
    backend.fleet.companyId,
  );
  return {
    vehicleId,
    unitId: await createUnit({ attached_vehicle_id: vehicleId }),
  };
}

function sendAction(unitId, action, body = {}, driver = backend.driver) {
  return driver.sendRequest('POST', `/units/${unitId}/${action}`, body);
}

async function getUnitRow(unitId) {
  const [row] = await backend.runSql(
    'select attached_vehicle_id, attached_at from units where id = $1',
    [unitId],
  );
  return row;
}

async function getBody(path) {
  return (await backend.driver.sendRequest('GET', path)).body;
}

/** Logs in drivers who each have a vehicle of their own. */
async function logInDrivers(driverCount) {
  const rows = await backend.runSql(
    `with new_users as (
       insert into auth_users (company_id, username, password_hash)
       select $1, 'driver' || index, (select password_hash from auth_users where company_id = $1 limit 1)
       from generate_series(1, $2) as index returning id, username
     ), new_drivers as (
       insert into drivers (company_id, name, auth_user_id)
       select $1, username, id from new_users returning id, name
     )
     insert into vehicles (company_id, plate, current_driver_id)
     select $1, name, id from new_drivers returning plate as username`,
    [backend.fleet.companyId, driverCount],
  );
  return Promise.all(
    rows.map(({ username }) =>
      logInDriver(backend.url, backend.fleet.companyCode, username),
    ),
  );
}

describe('GET /units', () => {
  it('returns the temperature range as numbers', async () => {
    const id = await createUnit({ min_celsius: 2, max_celsius: 6.5 });

    expect(await getBody('/units')).toEqual([
      { id, kind: 'trailer', number: 'TR-481', minCelsius: 2, maxCelsius: 6.5 },
    ]);
  });

  it("omits another company's units", async () => {
    await insertUnit(
      backend.database,
      (await backend.createFleet()).companyId,
      { number: 'TR-1' },
    );

    expect(await getBody('/units')).toEqual([]);
  });

  it('finds one number, ignoring case, spaces and hyphens', async () => {
    await createUnit();
    await createUnit({ number: 'TR-4810' });

    expect(await getBody('/units?number=tr%20481')).toMatchObject([
      { number: 'TR-481' },
    ]);
  });

  it('stays below 1 MB for a fleet of any size', async () => {
    await backend.runSql(
      `insert into units (company_id, number) select $1, lpad(index::text, 40, 'X') from generate_series(1, 8000) as index`,
      [backend.fleet.companyId],
    );

    expect(JSON.stringify(await getBody('/units')).length).toBeLessThan(
      1_000_000,
    );
  });
});

describe('POST /units/:id/attach', () => {
  it('attaches at the time of the tap', async () => {
    const unitId = await createUnit();

    await sendAction(unitId, 'attach', { attachedAt: ONE_HOUR_AGO });

    expect(await getBody('/unit-attachments')).toMatchObject([
      { unit: { id: unitId }, attachedAt: ONE_HOUR_AGO, detachedAt: null },
    ]);
  });

  it('needs no body', async () => {
    const response = await backend.driver.sendRequest(
      'POST',
      `/units/${await createUnit()}/attach`,
    );

    expect(response.status).toBe(200);
  });

  it('refuses a unit on another vehicle and changes nothing', async () => {
    const { unitId } = await createUnitOnOtherVehicle();
    const expectedRow = await getUnitRow(unitId);

    const response = await sendAction(unitId, 'attach');

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'unit_attached_elsewhere' },
    });
    expect(await getUnitRow(unitId)).toEqual(expectedRow);
  });

  it('lets exactly one of 50 concurrent vehicles succeed', async () => {
    const unitId = await createUnit();
    const drivers = await logInDrivers(50);

    const responses = await Promise.all(
      drivers.map(driver => sendAction(unitId, 'attach', {}, driver)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200,
      ...Array(49).fill(409),
    ]);
  });

  it('keeps the first time when the vehicle already holds the unit', async () => {
    const unitId = await createAttachedUnit();

    await sendAction(unitId, 'attach');

    expect((await getUnitRow(unitId)).attached_at).toBe(
      '2020-01-01T00:00:00.000Z',
    );
  });

  it('ignores a replay after dispatch took the unit off', async () => {
    const unitId = await createUnit();
    const body = { id: randomUUID() };
    await sendAction(unitId, 'attach', body);
    await backend.runSql(
      'update units set attached_vehicle_id = null where id = $1',
      [unitId],
    );

    const response = await sendAction(unitId, 'attach', body);

    expect(response.status).toBe(200);
    expect(await getUnitRow(unitId)).toEqual({
      attached_vehicle_id: null,
      attached_at: null,
    });
  });

  it('refuses the id of a different write', async () => {
    const body = { id: randomUUID() };
    await sendAction(await createUnit(), 'attach', body);

    const response = await sendAction(
      await createUnit({ number: 'TR-2' }),
      'attach',
      body,
    );

    expect(response.status).toBe(400);
  });

  it("answers 404 for another company's unit", async () => {
    const unitId = await insertUnit(
      backend.database,
      (await backend.createFleet()).companyId,
      { number: 'TR-1' },
    );

    expect((await sendAction(unitId, 'attach')).status).toBe(404);
  });

  it('answers 404 for a vehicle that the driver never had', async () => {
    const vehicleId = await insertOtherVehicle(
      backend.database,
      backend.fleet.companyId,
    );

    expect(
      (await sendAction(await createUnit(), 'attach', { vehicleId })).status,
    ).toBe(404);
  });
});

describe('POST /units/:id/detach', () => {
  it('frees the unit', async () => {
    const unitId = await createAttachedUnit();

    await sendAction(unitId, 'detach');

    expect(await getUnitRow(unitId)).toEqual({
      attached_vehicle_id: null,
      attached_at: null,
    });
  });

  it('ends the attachment at the time of the tap', async () => {
    await sendAction(await createAttachedUnit(), 'detach', {
      detachedAt: ONE_HOUR_AGO,
    });

    expect(await getBody('/unit-attachments')).toMatchObject([
      { detachedAt: ONE_HOUR_AGO },
    ]);
  });

  it('leaves a unit on another vehicle', async () => {
    const { unitId, vehicleId } = await createUnitOnOtherVehicle();

    await sendAction(unitId, 'detach');

    expect((await getUnitRow(unitId)).attached_vehicle_id).toBe(vehicleId);
  });
});

describe('the units table', () => {
  it('refuses a second spelling of a number', async () => {
    await createUnit();

    await expect(createUnit({ number: 'tr 481' })).rejects.toThrow(
      'units_number_key',
    );
  });

  it('refuses a reversed temperature range', async () => {
    await expect(
      createUnit({ min_celsius: 6, max_celsius: 2 }),
    ).rejects.toThrow('units_range_order');
  });

  it('normalises numbers as the app does', async () => {
    const text = ' tr\u00a0\u2013 48-1/a\t';

    const [{ number }] = await backend.runSql(
      'select normalise_unit_number($1) as number',
      [text],
    );

    expect(number).toBe(normaliseUnitNumber(text));
  });

  it('notifies the vehicle when dispatch attaches a unit', async () => {
    const unitId = await createUnit();
    const socket = await connectSocket(
      backend.url,
      backend.driver.sessionToken,
    );
    const event = waitForEvent(socket, 'collection:changed');

    await backend.runSql(
      'update units set attached_vehicle_id = $1 where id = $2',
      [backend.fleet.vehicleId, unitId],
    );

    expect(await event).toEqual({ collection: 'unit-attachments' });
  });
});
