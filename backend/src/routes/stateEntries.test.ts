import { randomUUID } from 'node:crypto';
import { WORKING_STATES } from '@kilopost/domain';
import fc from 'fast-check';
import { getTimeOnDay } from '../../../dev/seed/sampleTimes';
import { addMinutes } from '../../../test/builders/workingTime';
import { setUpBackendTests } from '../../../test/support/setUpBackendTests';

const START = getTimeOnDay(-2, '08:00');

const backend = setUpBackendTests();

function postEntry(fields, driver = backend.driver) {
  return driver.sendRequest('POST', '/state-entries', {
    id: randomUUID(),
    state: 'driving',
    start: START,
    ...fields,
  });
}

async function getEntries(driver = backend.driver) {
  return (await driver.sendRequest('GET', '/state-entries')).body;
}

describe('POST /state-entries', () => {
  it('closes the open entry at the time of the next tap', async () => {
    await postEntry({});
    await postEntry({ state: 'rest', start: addMinutes(START, 90) });
    expect(await getEntries()).toMatchObject([
      { state: 'driving', end: addMinutes(START, 90) },
      { state: 'rest', end: null },
    ]);
  });

  it('stores the vehicle and position of a tap', async () => {
    const { body } = await postEntry({ position: { lat: 50.03, lon: 14.23 } });
    expect(
      await backend.runSql(
        'select vehicle_id, lat, lon from state_entries where id = $1',
        [body.id],
      ),
    ).toEqual([
      { vehicle_id: backend.fleet.vehicleId, lat: 50.03, lon: 14.23 },
    ]);
  });

  it('leaves one contiguous log with one open entry after concurrent and replayed taps', async () => {
    const tap = fc.record({
      state: fc.constantFrom(...WORKING_STATES),
      start: fc.nat(12).map(index => addMinutes(START, index * 200)),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(tap, { minLength: 1, maxLength: 8 }),
        async taps => {
          await backend.runSql(
            'delete from state_entries where driver_id = $1',
            [backend.fleet.driverId],
          );
          const bodies = taps.map(fields => ({ ...fields, id: randomUUID() }));
          const responses = await Promise.all(
            [...bodies, ...bodies].map(body => postEntry(body)),
          );
          const entries = await getEntries();
          expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
          expect(entries).toHaveLength(taps.length);
          expect(entries.map(entry => entry.end)).toEqual([
            ...entries.slice(1).map(entry => entry.start),
            null,
          ]);
        },
      ),
      { seed: 561, numRuns: 15 },
    );
  });

  it.each(['1970-01-02T00:00:00Z', '2150-01-01T00:00:00Z'])(
    'accepts a tap dated %s',
    async start => {
      expect((await postEntry({ start })).status).toBe(200);
    },
  );

  it('accepts a tap from a driver without a vehicle', async () => {
    await backend.runSql(
      'update vehicles set current_driver_id = null where id = $1',
      [backend.fleet.vehicleId],
    );
    await postEntry({});
    expect(await getEntries()).toMatchObject([{ vehicleId: null }]);
  });

  it('keeps the open entry under a manual record', async () => {
    await postEntry({});
    await postEntry({
      manual: true,
      start: addMinutes(START, 10),
      end: addMinutes(START, 20),
      note: "Ferry'; --",
    });
    expect(await getEntries()).toMatchObject([
      { end: null },
      { manual: true, note: "Ferry'; --" },
    ]);
  });

  it.each([
    [
      'a reversed record',
      { manual: true, end: addMinutes(START, -1) },
      'body.end',
    ],
    [
      'a future record',
      { manual: true, end: getTimeOnDay(2, '08:00') },
      'body.end',
    ],
    ['an open record', { manual: true }, 'body.end'],
    ['an unknown state', { state: 'sleep' }, 'body.state'],
  ])('refuses %s', async (_name, fields, fieldName) => {
    expect(await postEntry(fields)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(fieldName) },
    });
  });

  it('answers 404 for another company’s vehicle', async () => {
    const { vehicleId } = await backend.createFleet();
    expect((await postEntry({ vehicleId })).status).toBe(404);
  });

  it('answers 404 for the id of another driver’s entry', async () => {
    const { body } = await postEntry({}, await backend.logInCoDriver());
    expect((await postEntry({ id: body.id })).status).toBe(404);
  });
});

it('hides a driver’s entries from the co-driver', async () => {
  await postEntry({});
  expect(await getEntries(await backend.logInCoDriver())).toEqual([]);
});

it('refuses a second open entry from the console', async () => {
  await postEntry({});
  await expect(
    backend.runSql(
      "insert into state_entries (driver_id, state, start_at) values ($1, 'rest', now())",
      [backend.fleet.driverId],
    ),
  ).rejects.toThrow('one_open_state_entry_per_driver');
});

describe('GET /tacho/activities', () => {
  it('returns the caller’s rows that overlap the range', async () => {
    await backend.runSql(
      `insert into tacho_activities (driver_id, activity, start_at, end_at)
       values ($1, 'rest', $3, $4), ($1, 'driving', $4, $5), ($2, 'availability', $4, $5)`,
      [
        backend.fleet.driverId,
        backend.fleet.coDriverId,
        START,
        addMinutes(START, 60),
        addMinutes(START, 120),
      ],
    );
    const { body } = await backend.driver.sendRequest(
      'GET',
      `/tacho/activities?from=${addMinutes(START, 60)}&to=${addMinutes(START, 70)}`,
    );
    expect(body).toMatchObject([
      { activity: 'driving', end: addMinutes(START, 120) },
    ]);
  });

  it('refuses a malformed range', async () => {
    expect(
      (
        await backend.driver.sendRequest(
          'GET',
          '/tacho/activities?from=yesterday',
        )
      ).status,
    ).toBe(400);
  });
});

describe('PUT /vehicles/:id/active-driver', () => {
  function putActiveDriver(
    driver,
    changedAt,
    vehicleId = backend.fleet.vehicleId,
  ) {
    return driver.sendRequest('PUT', `/vehicles/${vehicleId}/active-driver`, {
      changedAt,
    });
  }

  async function getVehicle() {
    return (await backend.driver.sendRequest('GET', '/me')).body.vehicle;
  }

  it('swaps the crew once, however often it is replayed', async () => {
    const coDriver = await backend.logInCoDriver();
    await putActiveDriver(coDriver, START);
    await putActiveDriver(coDriver, START);
    expect(await getVehicle()).toMatchObject({
      currentDriverId: backend.fleet.coDriverId,
      coDriverId: backend.fleet.driverId,
    });
  });

  it('ignores a change that is older than the last one', async () => {
    await putActiveDriver(backend.driver, addMinutes(START, 60));
    await putActiveDriver(await backend.logInCoDriver(), START);
    expect((await getVehicle()).currentDriverId).toBe(backend.fleet.driverId);
  });

  it('answers 404 for another company’s vehicle', async () => {
    const { vehicleId } = await backend.createFleet();
    expect(
      (await putActiveDriver(backend.driver, START, vehicleId)).status,
    ).toBe(404);
  });
});
