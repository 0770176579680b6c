import { randomUUID } from 'node:crypto';
import { insertUnit } from '../../../dev/dispatch/insertUnit';
import { setUpBackendTests } from '../../../test/support/setUpBackendTests';

const backend = setUpBackendTests();
const DAY_QUERY = 'from=2024-05-06T00:00:00Z&to=2024-05-07T00:00:00Z';
let unitId;

beforeEach(async () => {
  unitId = await insertUnit(backend.database, backend.fleet.companyId, {
    number: 'TR-207',
    attached_vehicle_id: backend.fleet.vehicleId,
    attached_at: '2024-05-01T00:00:00Z',
  });
});

async function insertReadings(celsiusByTime) {
  for (const [time, celsius] of Object.entries(celsiusByTime)) {
    await backend.runSql(
      'insert into temp_readings (unit_id, at, celsius) values ($1, $2, $3)',
      [unitId, `2024-05-06 ${time}Z`, celsius],
    );
  }
}

function getReadings(query = DAY_QUERY) {
  return backend.driver.sendRequest(
    'GET',
    `/units/${unitId}/temp-readings?${query}`,
  );
}

async function getValues() {
  return (await getReadings()).body.map(({ celsius }) => celsius);
}

function postReading(fields = {}) {
  return backend.driver.sendRequest('POST', `/units/${unitId}/temp-readings`, {
    id: randomUUID(),
    at: '2024-05-06T10:00:00Z',
    celsius: -18.5,
    ...fields,
  });
}

describe('GET /units/:id/temp-readings', () => {
  it('includes from and excludes to', async () => {
    await insertReadings({ '00:00': 3.5, '24:00': 4 });

    expect((await getReadings()).body).toEqual([
      { at: '2024-05-06T00:00:00.000Z', celsius: 3.5, manual: false },
    ]);
  });

  it("keeps a minute's valid extremes beside a faulty value", async () => {
    await insertReadings({
      '10:00:00': 4,
      '10:00:10': 9,
      '10:00:20': -127,
      '10:00:30': 2,
      '10:00:40': 5,
    });

    expect(await getValues()).toEqual([9, -127, 2]);
  });

  it('ends when the unit left the vehicle', async () => {
    await insertReadings({ '09:00': 3, '11:00': 4 });

    await backend.driver.sendRequest('POST', `/units/${unitId}/detach`, {
      detachedAt: '2024-05-06T10:00:00Z',
    });

    expect(await getValues()).toEqual([3]);
  });

  it('returns nothing for a unit that the vehicle never held', async () => {
    unitId = await insertUnit(backend.database, backend.fleet.companyId, {
      number: 'TR-1',
    });
    await insertReadings({ '09:00': 3 });

    expect(await getValues()).toEqual([]);
  });

  it("answers 404 for another company's unit", async () => {
    unitId = await insertUnit(
      backend.database,
      (await backend.createFleet()).companyId,
      { number: 'TR-1' },
    );

    expect((await getReadings()).status).toBe(404);
  });

  it('refuses a range of over 31 days', async () => {
    const response = await getReadings(
      'from=2024-01-01T00:00:00Z&to=2024-05-07T00:00:00Z',
    );

    expect(response.body.message).toMatch(/^querystring.to/);
  });
});

describe('POST /units/:id/temp-readings', () => {
  it('marks the reading as manual', async () => {
    await postReading();

    expect((await getReadings()).body).toMatchObject([
      { celsius: -18.5, manual: true },
    ]);
  });

  it('stores a replayed reading once', async () => {
    const id = randomUUID();
    await postReading({ id });

    expect((await postReading({ id })).status).toBe(200);
    expect(await getValues()).toEqual([-18.5]);
  });

  it('accepts a queued reading after dispatch took the unit off', async () => {
    await backend.runSql(
      'update units set attached_vehicle_id = null where id = $1',
      [unitId],
    );

    expect((await postReading()).status).toBe(200);
  });

  it('answers 404 for a unit that the vehicle never held', async () => {
    unitId = await insertUnit(backend.database, backend.fleet.companyId, {
      number: 'TR-1',
    });

    expect((await postReading()).status).toBe(404);
  });

  it('refuses an impossible value', async () => {
    expect((await postReading({ celsius: 185 })).body.message).toMatch(
      /^body.celsius/,
    );
  });
});

describe('the temp_readings table', () => {
  it('refuses NaN', async () => {
    await expect(insertReadings({ '09:00': 'NaN' })).rejects.toThrow(
      'degrees_celsius',
    );
  });

  it("refuses another company's driver", async () => {
    const { driverId } = await backend.createFleet();

    await expect(
      backend.runSql(
        'insert into temp_readings (unit_id, celsius, driver_id) values ($1, 4, $2)',
        [unitId, driverId],
      ),
    ).rejects.toThrow('must belong to one company');
  });
});
