import { setUpBackendTests } from '../../../test/support/setUpBackendTests';
import { createBackendDatabase, queryRows } from './connection';

const backend = setUpBackendTests();
let database;

function openPool(statementTimeoutMs) {
  database = createBackendDatabase(
    {
      databaseUrl: backend.environment.DATABASE_URL,
      onConnectionError: jest.fn(),
    },
    statementTimeoutMs,
  );
}

afterEach(() => database.destroy());

describe("the backend's pool", () => {
  it('prepares a repeated statement once', async () => {
    openPool();

    await queryRows(database, 'select $1::int', [1]);
    await queryRows(database, 'select $1::int', [2]);

    expect(
      await queryRows(
        database,
        'select statement from pg_prepared_statements',
        [],
      ),
    ).toEqual([{ statement: 'select $1::int' }]);
  });

  it('recovers when a migration changes the result type of a prepared statement', async () => {
    openPool();
    const selectNotes = () =>
      queryRows(database, 'select * from notes limit $1', [1]);
    await backend.runSql('create table notes (id integer)');
    await selectNotes();

    await backend.runSql('alter table notes alter id type text');

    await expect(selectNotes()).rejects.toThrow(/cached plan/);
    await expect(selectNotes()).resolves.toEqual([]);
  });

  it('abandons a statement at its timeout', async () => {
    openPool(100);

    await expect(
      queryRows(database, 'select pg_sleep($1)', [600]),
    ).rejects.toThrow(/timeout/);
  });
});
