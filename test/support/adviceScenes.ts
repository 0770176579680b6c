import { insertRoute } from '../../dev/dispatch/insertRoute';
import type { Fleet } from '../../dev/seed/seedFleet';
import { SITES } from '../../dev/seed/sites';
import { addMinutes, buildTaps, type Step } from '../builders/workingTime';
import type { TestBackend } from './startTestBackend';

/** Inserts taps whose `steps` lead up to the current time. */
export function insertTaps(
  backend: TestBackend,
  { driverId }: Fleet,
  steps: Step[],
) {
  return backend.runSql(
    `insert into state_entries (driver_id, state, start_at, end_at)
     select $1, state, start, "end"
     from json_to_recordset($2) as taps (state text, start timestamptz, "end" timestamptz)`,
    [driverId, JSON.stringify(buildTaps(new Date().toISOString(), steps))],
  );
}

/** Inserts an active route whose next leg starts now, and whose window closes in 2 hours. */
export function insertLeg(
  backend: TestBackend,
  { vehicleId }: Fleet,
  plannedDriveMin: number,
) {
  const now = new Date().toISOString();
  return insertRoute(backend.database, vehicleId, {
    name: 'Praha – Stuttgart',
    status: 'active',
    stops: [
      {
        ...SITES.nuremberg,
        kind: 'unload',
        plannedDriveMin,
        windowFrom: addMinutes(now, 30),
        windowTo: addMinutes(now, 120),
      },
      SITES.stuttgart,
    ],
  });
}
