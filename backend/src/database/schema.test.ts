import { setUpBackendTests } from '../../../test/support/setUpBackendTests';

const backend = setUpBackendTests();

describe('the migrated schema', () => {
  it('refuses a second vehicle for a driver', async () => {
    const { companyId, driverId } = backend.fleet;

    const insertion = backend.runSql(
      "insert into vehicles (company_id, plate, co_driver_id) values ($1, 'B', $2)",
      [companyId, driverId],
    );

    await expect(insertion).rejects.toThrow(/one_vehicle_per_driver/);
  });

  it("refuses a route with another company's driver", async () => {
    const { driverId } = await backend.createFleet();

    const insertion = backend.runSql(
      "insert into routes (vehicle_id, driver_id, name) values ($1, $2, 'Route')",
      [backend.fleet.vehicleId, driverId],
    );

    await expect(insertion).rejects.toThrow(/foreign key/);
  });

  it.each([
    "'NaN'::latitude",
    "'181'::longitude",
    "'infinity'::instant",
    "'Europe/Atlantis'::time_zone_name",
    "' '::nonblank_text",
  ])('refuses the value %s', async expression => {
    await expect(backend.runSql(`select ${expression}`)).rejects.toThrow(
      /violates check|not recognized/,
    );
  });

  it('refuses a plate that differs only in case', async () => {
    const insertion = backend.runSql(
      "insert into vehicles (company_id, plate) values ($1, '5ax 2841')",
      [backend.fleet.companyId],
    );
    await expect(insertion).rejects.toThrow(/vehicles_plate_key/);
  });

  it('indexes every foreign key to a table that the console can delete from', async () => {
    const unindexedKeys = await backend.runSql(
      `select conname from pg_constraint
       where contype = 'f' and confrelid not in ('companies'::regclass, 'files'::regclass)
         and not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])`,
    );
    expect(unindexedKeys).toEqual([]);
  });
});
