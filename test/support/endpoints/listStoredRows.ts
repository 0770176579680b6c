import type { TestBackend } from '../startTestBackend';

/** Returns the rows of all tables as sorted JSON text. */
export async function listStoredRows(backend: TestBackend) {
  const tables = await backend.runSql<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public'",
  );
  const rows = await backend.runSql<{ json: string }>(
    tables
      .map(
        ({ name }) =>
          `select to_json(stored)::text as json from ${name} as stored`,
      )
      .join(' union all '),
  );
  return rows.map(row => row.json).sort();
}
