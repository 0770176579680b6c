import { getMonthStart } from '@kilopost/domain';
import { insertFuelDirective } from '../../../dev/dispatch/insertFuelDirective';
import { buildSampleDirective } from '../../../dev/seed/seedFuel';
import { TEST_COMPANY } from '../../../dev/testLogins';
import { setUpBackendTests } from '../../../test/support/setUpBackendTests';
import { connectSocket, waitForEvent } from '../../../test/support/sockets';

const backend = setUpBackendTests();

async function fetchBody(path) {
  return (await backend.driver.sendRequest('GET', path)).body;
}

function dispatchDirective(directive, { vehicleId } = backend.fleet) {
  return insertFuelDirective(backend.database, vehicleId, directive);
}

function getRelativeMonthStart(monthOffset) {
  return getMonthStart(
    new Date().toISOString(),
    TEST_COMPANY.timeZone,
    monthOffset,
  );
}

function insertRecordsAtMonthStarts(
  monthOffsets,
  { vehicleId, driverId } = backend.fleet,
) {
  return backend.runSql(
    `insert into fuel_records (vehicle_id, driver_id, at, odometer, litres, price_per_litre, currency, station)
     select $1, $2, unnest($3::timestamptz[]), 100000, 300, 1.6, 'EUR', 'Esso'`,
    [vehicleId, driverId, monthOffsets.map(getRelativeMonthStart)],
  );
}

async function fetchRecordTimes(query = '') {
  return (await fetchBody(`/fuel-records${query}`)).map(record => record.at);
}

describe('GET /fuel-directives', () => {
  it('lists recently expired and upcoming directives with their items', async () => {
    const directives = [
      buildSampleDirective(-60, -40),
      buildSampleDirective(-39, -30),
      buildSampleDirective(5, 9),
    ];
    for (const directive of directives) {
      await dispatchDirective(directive);
    }

    expect(await fetchBody('/fuel-directives')).toMatchObject(
      directives.slice(1),
    );
  });

  it("omits another vehicle's directive", async () => {
    await dispatchDirective(
      buildSampleDirective(0, 6),
      await backend.createFleet(),
    );

    expect(await fetchBody('/fuel-directives')).toEqual([]);
  });
});

describe('GET /fuel-records', () => {
  it('lists this month and the last, newest first', async () => {
    await insertRecordsAtMonthStarts([-2, -1, 0]);

    expect(await fetchRecordTimes()).toEqual(
      [0, -1].map(getRelativeMonthStart),
    );
  });

  it('always includes the latest record', async () => {
    await insertRecordsAtMonthStarts([-9, -8]);

    expect(await fetchRecordTimes()).toEqual([getRelativeMonthStart(-8)]);
  });

  it('pages by three months, skipping the empty months before `before`', async () => {
    await insertRecordsAtMonthStarts([-11, -10, -8, -1]);

    expect(
      await fetchRecordTimes(`?before=${getRelativeMonthStart(-1)}`),
    ).toEqual([-8, -10].map(getRelativeMonthStart));
  });

  it("omits another vehicle's records", async () => {
    await insertRecordsAtMonthStarts([0], await backend.createFleet());

    expect(await fetchRecordTimes()).toEqual([]);
  });
});

describe('live events', () => {
  it('emits directive:new for an inserted directive', async () => {
    const socket = await connectSocket(
      backend.url,
      backend.driver.sessionToken,
    );
    const event = waitForEvent(socket, 'directive:new');

    await dispatchDirective(buildSampleDirective(0, 6));

    expect(await event).toMatchObject({ collection: 'fuel-directives' });
  });

  it('emits a change for an edited item', async () => {
    await dispatchDirective(buildSampleDirective(0, 6));
    const socket = await connectSocket(
      backend.url,
      backend.driver.sessionToken,
    );
    const event = waitForEvent(socket, 'collection:changed');

    await backend.runSql('update fuel_directive_items set max_litres = 100');

    expect(await event).toEqual({ collection: 'fuel-directives' });
  });
});

it.each([
  "update fuel_records set litres = 'NaN'",
  'update fuel_records set litres = 0',
  "update fuel_records set currency = '€'",
  "update fuel_directives set valid_to = 'infinity'",
  'update fuel_directives set valid_to = valid_from - 1',
  "update fuel_directive_items set max_litres = 'NaN'",
])('refuses the console statement: %s', async statement => {
  await dispatchDirective(buildSampleDirective(0, 6));
  await insertRecordsAtMonthStarts([0]);

  await expect(backend.runSql(statement)).rejects.toThrow('check constraint');
});
