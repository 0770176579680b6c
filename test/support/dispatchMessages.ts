import type { TestBackend } from './startTestBackend';

/** Inserts a message as the dispatch console does, and returns its id. */
export async function dispatchMessage(
  backend: TestBackend,
  vehicleId: string,
  body = 'Use gate 3',
) {
  const [row] = await backend.runSql(
    `insert into messages (vehicle_id, from_role, body) values ($1, 'dispatcher', $2) returning id`,
    [vehicleId, body],
  );
  return row?.id;
}

/** Inserts "Message 1" to "Message <count>", of which every third is the driver's. The last is a minute old. */
export async function insertMessageHistory(
  backend: TestBackend,
  vehicleId: string,
  count: number,
  { interval = '30 minutes', isRead = true } = {},
) {
  await backend.runSql(
    `insert into messages (vehicle_id, from_role, body, sent_at, read_at)
     select $1, case when number % 3 = 0 then 'driver' else 'dispatcher' end, 'Message ' || number,
       now() - interval '1 minute' - ($2 - number) * $3::interval, case when $4 then now() end
     from generate_series(1, $2::integer) as number`,
    [vehicleId, count, interval, isRead],
  );
}
