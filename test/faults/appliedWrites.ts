import type { TestBackend } from '../support/startTestBackend';
import type { AppliedWrite } from './compareWrites';

const IS_INSERT = "tg_op = 'INSERT'";

/** For each table: SQL for the marker of a row change (null for none), and for its author. */
const EFFECTS_BY_TABLE: Record<string, { marker: string; author?: string }> = {
  routes: {
    marker: "case when old.status = 'assigned' then 'start:' || new.id end",
  },
  stops: {
    marker: `case when new.status <> old.status then new.status || ':' || new.id
      when new.seq = 1 and old.seq <> 1 then 'order:' || new.route_id end`,
    author: 'null',
  },
  stop_tasks: {
    marker: `case when old.done_at is null and new.done_at is not null then 'tick:' || new.id
      when old.done_at is not null and new.done_at is null then 'reopen:' || new.id end`,
    author: 'null',
  },
  messages: {
    marker: `case when ${IS_INSERT} and new.from_role = 'driver' then 'message:' || new.body
      when new.read_at is distinct from old.read_at then 'read:' || new.id end`,
  },
  fuel_records: {
    marker:
      "case when new.station is distinct from old.station then 'fuel:' || new.id || new.station end",
  },
  trip_sheets: {
    marker:
      "case when new.odo_end is distinct from old.odo_end then 'sheet:' || new.odo_end end",
  },
  vehicles: {
    marker: `case when new.crew_changed_at is distinct from old.crew_changed_at
      then 'crew:' || format_instant(new.crew_changed_at) end`,
    author: 'new.current_driver_id',
  },
  ...Object.fromEntries(
    [
      'state_entries',
      'documents',
      'scans',
      'signatures',
      'unit_events',
      'temp_readings',
    ].map(table => [
      table,
      { marker: `case when ${IS_INSERT} then '${table}:' || new.id end` },
    ]),
  ),
};

/** Adds triggers that record the effect of every driver's write, independently of the backend's code. */
export async function recordAppliedWrites({ runSql }: TestBackend) {
  await runSql(
    'create table applied_writes (seq serial, marker text not null, driver_id uuid)',
  );
  for (const [table, { marker, author = 'new.driver_id' }] of Object.entries(
    EFFECTS_BY_TABLE,
  )) {
    await runSql(`
      create function record_${table}_write() returns trigger language plpgsql as $$
      begin
        insert into applied_writes (marker, driver_id)
        select ${marker}, ${author} where ${marker} is not null;
        return null;
      end $$`);
    await runSql(`
      create trigger record_write after insert or update on ${table}
      for each row execute function record_${table}_write()`);
  }
}

export function listAppliedWrites({ runSql }: TestBackend) {
  return runSql<AppliedWrite>(
    'select marker, driver_id as "driverId" from applied_writes order by seq',
  );
}
