import { setUpBackendTests } from '../../../test/support/setUpBackendTests';
import { startTestBackend } from '../../../test/support/startTestBackend';
import { migrateDatabase } from './migrator';

const backend = setUpBackendTests();

it('applies nothing on a second run', async () => {
  expect(await migrateDatabase(backend.database)).toEqual([]);
});

it('creates no login', async () => {
  const emptyBackend = await startTestBackend();

  const logins = await emptyBackend.runSql('select * from auth_users');
  await emptyBackend.stopBackend();

  expect(logins).toEqual([]);
});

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
});
