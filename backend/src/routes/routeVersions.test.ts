import { seedProof } from '../../../dev/seed/seedProof';
import { seedRoutes } from '../../../dev/seed/seedRoutes';
import { setUpBackendTests } from '../../../test/support/setUpBackendTests';

const backend = setUpBackendTests();
let knownVersions;

async function getRoutes(query = '') {
  return (await backend.driver.sendRequest('GET', `/routes${query}`)).body;
}

beforeEach(async () => {
  const { database, fleet, environment } = backend;
  await seedRoutes(database, fleet);
  await seedProof(database, fleet, environment.FILE_STORAGE_DIRECTORY);
  await backend.runSql("update routes set status = 'done'");
  knownVersions = (await getRoutes()).map(route => route.version);
});

it('replaces each known route with its version', async () => {
  expect(await getRoutes(`?known=${knownVersions}`)).toEqual(knownVersions);
});

it.each([
  "update routes set name = 'Renamed'",
  "update route_files set file_name = 'Renamed'",
  "update stops set name = 'Renamed'",
  "update stop_tasks set text = 'Renamed'",
  "update documents set type = 'invoice'",
  "update signatures set signer_name = 'Renamed'",
  'delete from scans',
])('returns a known route in full after: %s', async statement => {
  await backend.runSql(statement);
  expect(await getRoutes(`?known=${knownVersions}`)).toContainEqual(
    expect.objectContaining({
      stops: expect.arrayContaining([expect.anything()]),
    }),
  );
});
