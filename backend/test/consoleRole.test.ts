import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Client } from 'pg';
import { seedFleet } from '../../dev/seed/seedFleet';
import { seedProof } from '../../dev/seed/seedProof';
import { seedSampleData } from '../../dev/seed/seedSampleData';
import { TEST_COMPANY } from '../../dev/testLogins';
import { startTestBackend } from '../../test/support/startTestBackend';

const DOCS_DIRECTORY = path.join(__dirname, '../../docs');
/** Roles are shared by all databases of a server. */
const ROLE_NAME = `kilopost_test_console_${randomUUID().slice(0, 8)}`;

function readSqlBlocks(fileName) {
  const text = readFileSync(path.join(DOCS_DIRECTORY, fileName), 'utf8');
  return [...text.matchAll(/^```sql\s(.*?)^```/gms)].map(match => match[1]);
}

function isRoleDefinition(sqlBlock) {
  return sqlBlock.startsWith('create role');
}

const PAGES = readdirSync(DOCS_DIRECTORY)
  .filter(fileName => fileName.endsWith('.md'))
  .map(fileName => ({
    fileName,
    examples: readSqlBlocks(fileName).filter(block => !isRoleDefinition(block)),
  }))
  .filter(({ examples }) => examples.length > 0);

let backend;
let client;

beforeAll(async () => {
  backend = await startTestBackend();
  const { DATABASE_URL, FILE_STORAGE_DIRECTORY } = backend.environment;
  const fleet = await seedFleet(backend.database, TEST_COMPANY.code);
  await seedSampleData(backend.database, fleet);
  await seedProof(backend.database, fleet, FILE_STORAGE_DIRECTORY);
  await backend.runSql(
    "insert into messages (vehicle_id, from_role, body) values ($1, 'driver', 'Loaded')",
    [fleet.vehicleId],
  );
  client = new Client(DATABASE_URL);
  await client.connect();
});

beforeEach(async () => {
  const roleDefinition = readSqlBlocks('console-integration.md').find(
    isRoleDefinition,
  );
  await client.query('begin');
  await client.query(roleDefinition.replaceAll('kilopost_console', ROLE_NAME));
  await client.query(
    `grant ${ROLE_NAME} to current_user; set local role ${ROLE_NAME}`,
  );
});

// The rollback also drops the role, even when the test process is killed.
afterEach(() => client.query('rollback'));

afterAll(async () => {
  await client.end();
  await backend.stopBackend();
});

/** Also runs the deferred checks and triggers, as a commit would. Returns the row count. */
async function runAsConsole(statement) {
  await client.query('set constraints all deferred');
  const { rowCount } = await client.query(statement);
  await client.query('set constraints all immediate');
  return rowCount;
}

it.each(PAGES)(
  'finds rows with each SQL example of $fileName',
  async ({ examples }) => {
    for (const example of examples) {
      expect({
        example,
        rowCount: await runAsConsole(example),
      }).not.toMatchObject({ rowCount: 0 });
    }
  },
);

it.each([
  'update vehicles set co_driver_id = null',
  `with spare as (insert into vehicles (company_id, plate) select id, 'Spare' from companies returning id)
   update routes set vehicle_id = (select id from spare) where status = 'assigned'`,
  'delete from stops',
  'delete from routes',
  'delete from state_entries',
  "update trip_sheets set status = 'draft' where status = 'accepted'",
  "update companies set time_zone = 'Europe/Lisbon'",
  'update units set attached_vehicle_id = null',
  'delete from units',
])('may run the triggers of: %s', async statement => {
  expect(await runAsConsole(statement)).toBeGreaterThan(0);
});

it.each([
  'select password_hash from auth_users',
  'select id from sessions',
  'select key_hash from api_keys',
  "update auth_users set password_hash = ''",
  "insert into api_keys (company_id, key_hash) select id, '' from companies",
  'delete from vehicle_assignments',
])('is denied: %s', async statement => {
  await expect(runAsConsole(statement)).rejects.toThrow(/permission denied/);
});

it("can read every table except the backend's own", async () => {
  const { rows } = await client.query(
    `select relname from pg_class
     where relnamespace = 'public'::regnamespace and relkind = 'r' and not has_table_privilege(oid, 'select')
     order by relname`,
  );

  expect(rows.map(row => row.relname)).toEqual([
    'api_keys',
    'auth_users',
    'kysely_migration',
    'kysely_migration_lock',
    'login_attempts',
    'sessions',
    'trip_sheet_refreshes',
    'write_responses',
  ]);
});

it('cannot redirect a privileged trigger to a temporary table', async () => {
  await runAsConsole(
    'create temporary table vehicle_assignments (like vehicle_assignments including defaults)',
  );

  await runAsConsole('update vehicles set co_driver_id = null');

  expect(await runAsConsole('select from pg_temp.vehicle_assignments')).toBe(0);
});
