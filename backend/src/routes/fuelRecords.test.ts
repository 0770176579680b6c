import { randomUUID } from 'node:crypto';
import { insertFuelDirective } from '../../../dev/dispatch/insertFuelDirective';
import {
  buildFuelDirective,
  buildFuelRecord,
  FORBIDDEN_STATION,
  getPositionNorthOf,
} from '../../../test/builders/fuel';
import { logInDriver } from '../../../test/support/apiClient';
import { setUpBackendTests } from '../../../test/support/setUpBackendTests';

const MONDAY = '2025-01-06T09:00:00.000Z';
const TUESDAY = '2025-01-07T09:00:00.000Z';
const WEDNESDAY = '2025-01-08T09:00:00.000Z';

const backend = setUpBackendTests();

function postRecord(fields = {}) {
  const body = buildFuelRecord({ vehicleId: undefined, at: MONDAY, ...fields });
  return backend.driver.sendRequest('POST', '/fuel-records', body);
}

function putRecord(record, client = backend.driver) {
  return client.sendRequest('PUT', `/fuel-records/${record.id}`, {
    ...record,
    vehicleId: undefined,
  });
}

function listRows() {
  return backend.runSql(
    'select * from fuel_records where vehicle_id = $1 order by at',
    [backend.fleet.vehicleId],
  );
}

function dispatchDirective() {
  const directive = buildFuelDirective({
    validFrom: '2025-01-01',
    validTo: '2025-01-07',
  });
  return insertFuelDirective(
    backend.database,
    backend.fleet.vehicleId,
    directive,
  );
}

describe('POST /fuel-records', () => {
  it("stores exact decimals under the token's driver", async () => {
    await postRecord({
      litres: 412.5,
      pricePerLitre: '1.600',
      driverId: backend.fleet.coDriverId,
    });

    expect(await listRows()).toMatchObject([
      {
        litres: '412.500',
        price_per_litre: '1.6000',
        driver_id: backend.fleet.driverId,
      },
    ]);
  });

  it('answers concurrent replays alike, with one row', async () => {
    const id = randomUUID();

    const [first, second] = await Promise.all([
      postRecord({ id }),
      postRecord({ id }),
    ]);

    expect(second.body).toEqual(first.body);
    expect(await listRows()).toHaveLength(1);
  });

  it('accepts 1500 litres', async () => {
    expect((await postRecord({ litres: 1500 })).status).toBe(200);
  });

  it.each([
    ['litres', 0],
    ['litres', 1500.001],
    ['litres', '412,5'],
    ['litres', '0.0001'],
    ['litres', 'NaN'],
    ['pricePerLitre', -1],
    ['pricePerLitre', 1e21],
    ['odometer', 100.5],
    ['odometer', 2 ** 31],
    ['currency', '€'],
    ['station', ' '],
    ['station', 'A\0'],
    ['at', 'yesterday'],
    ['lon', 12],
  ])('names the field for %s = %j', async (fieldName, value) => {
    const response = await postRecord({ [fieldName]: value });

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(`body.${fieldName}`) },
    });
  });

  it('rejects a receipt that was never uploaded', async () => {
    expect((await postRecord({ receiptKey: randomUUID() })).status).toBe(404);
  });

  it('rejects a time in the future', async () => {
    expect((await postRecord({ at: '2199-01-01T00:00:00Z' })).body.code).toBe(
      'refuel_in_future',
    );
  });

  it("hides another company's vehicle", async () => {
    const { vehicleId } = await backend.createFleet();

    expect((await postRecord({ vehicleId })).status).toBe(404);
  });

  it('accepts a queued refuel after the driver left the vehicle', async () => {
    const { vehicleId } = backend.fleet;
    await backend.runSql(
      'update vehicles set current_driver_id = null where id = $1',
      [vehicleId],
    );

    expect((await postRecord({ vehicleId })).status).toBe(200);
  });
});

describe('the odometer rule', () => {
  it.each([
    [100_700, 200, undefined],
    [99_000, 422, 'odometer_too_low'],
    [101_500, 422, 'odometer_too_high'],
  ])(
    'answers %i between 100000 and 101400 with %i',
    async (odometer, status, code) => {
      await postRecord({ at: MONDAY, odometer: 100_000 });
      await postRecord({ at: WEDNESDAY, odometer: 101_400 });

      const response = await postRecord({ at: TUESDAY, odometer });

      expect([response.status, response.body.code]).toEqual([status, code]);
    },
  );

  it('stores only one of two concurrent refuels that contradict each other', async () => {
    await Promise.all([
      postRecord({ at: MONDAY, odometer: 100_000 }),
      postRecord({ at: TUESDAY, odometer: 99_000 }),
    ]);

    expect(await listRows()).toHaveLength(1);
  });
});

describe('the directive flags', () => {
  it.each([
    [
      'an unlisted station that the client did not flag',
      { station: 'Esso' },
      true,
    ],
    [
      'an allowed station that the client flagged',
      { outsideDirective: true },
      false,
    ],
    [
      '499 m from a forbidden station',
      getPositionNorthOf(FORBIDDEN_STATION, 499),
      true,
    ],
    [
      '501 m from a forbidden station',
      getPositionNorthOf(FORBIDDEN_STATION, 501),
      false,
    ],
    [
      'the last minute of validity',
      { station: 'Esso', at: '2025-01-07T23:59:00+01:00' },
      true,
    ],
    [
      'the first minute after validity',
      { station: 'Esso', at: '2025-01-08T00:00:00+01:00' },
      false,
    ],
  ])('computes outside_directive for %s', async (_name, fields, expected) => {
    await dispatchDirective();

    await postRecord(fields);

    expect(await listRows()).toMatchObject([{ outside_directive: expected }]);
  });

  it('flags an exceeded limit separately', async () => {
    await dispatchDirective();

    await postRecord({ litres: '500.5' });

    expect(await listRows()).toMatchObject([
      { outside_directive: false, exceeds_max_litres: true },
    ]);
  });
});

describe('PUT /fuel-records/:id', () => {
  it('unblocks later refuels by correcting a mistyped reading', async () => {
    const { body: record } = await postRecord({
      at: TUESDAY,
      odometer: 1_007_000,
    });

    await putRecord({ ...record, odometer: 100_700 });

    expect(
      (await postRecord({ at: WEDNESDAY, odometer: 101_400 })).status,
    ).toBe(200);
  });

  it('computes the flags again', async () => {
    await dispatchDirective();
    const { body: record } = await postRecord();

    await putRecord({ ...record, station: 'Esso' });

    expect(await listRows()).toMatchObject([
      { outside_directive: true, corrected_at: expect.any(String) },
    ]);
  });

  it('applies the odometer rule', async () => {
    await postRecord({ at: MONDAY, odometer: 100_000 });
    const { body: record } = await postRecord({
      at: TUESDAY,
      odometer: 100_700,
    });

    expect((await putRecord({ ...record, odometer: 99_000 })).body.code).toBe(
      'odometer_too_low',
    );
  });

  it('is not undone by a late replay of the POST', async () => {
    const { body: record } = await postRecord();
    await putRecord({ ...record, litres: '250' });

    await postRecord({ id: record.id });

    expect(await listRows()).toMatchObject([{ litres: '250.000' }]);
  });

  it.each([
    [false, 404],
    [true, 200],
  ])(
    'answers an unknown id with createIfMissing = %s with %i',
    async (createIfMissing, status) => {
      const response = await putRecord({
        ...buildFuelRecord({ at: MONDAY }),
        createIfMissing,
      });

      expect(response.status).toBe(status);
    },
  );

  it("refuses the co-driver's correction", async () => {
    const { body: record } = await postRecord();
    const coDriver = await backend.logInCoDriver();

    expect((await putRecord(record, coDriver)).status).toBe(404);
  });

  it("hides another company's record, also with createIfMissing", async () => {
    const { body: record } = await postRecord();
    const otherDriver = await logInDriver(
      backend.url,
      (await backend.createFleet()).companyCode,
    );

    expect(
      (await putRecord({ ...record, createIfMissing: true }, otherDriver))
        .status,
    ).toBe(404);
  });
});
