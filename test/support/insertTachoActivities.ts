import type { TestBackend } from './startTestBackend';

/** Plays the tachograph feed. */
export function insertTachoActivities(
  backend: TestBackend,
  driverId: string,
  activities: { activity: string; start: string; end: string }[],
) {
  return backend.runSql(
    `insert into tacho_activities (driver_id, activity, start_at, end_at, source)
     select $1, activity, start, "end", 'DTCO 4.1'
     from json_to_recordset($2) as feed (activity text, start timestamptz, "end" timestamptz)`,
    [driverId, JSON.stringify(activities)],
  );
}
