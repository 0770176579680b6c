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
