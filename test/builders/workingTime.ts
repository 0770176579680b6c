import {
  createEmptyTripSheet,
  MINUTE_MS,
  toIsoString,
  type StateEntry,
  type TachoActivity,
  type TripSheet,
  type WorkingState,
} from '@kilopost/domain';

/** The first driver of the in-memory backend. */
const DRIVER_ID = '00000000-0000-4000-8000-000000000002';

/** An activity and its length in minutes. `gap` records nothing. */
export type Step = [activity: WorkingState | 'gap', durationMin: number];

export function addMinutes(time: string, minuteCount: number): string {
  return toIsoString(Date.parse(time) + Math.round(minuteCount * MINUTE_MS));
}

/** Lays `steps` end to end from `start`. `now` is the end of the last one. */
export function buildActivities(start: string, steps: Step[]) {
  const activities = [];
  let now = addMinutes(start, 0);
  for (const [activity, durationMin] of steps) {
    const end = addMinutes(now, durationMin);
    if (activity !== 'gap') {
      activities.push({ activity, start: now, end });
    }
    now = end;
  }
  return { activities, now };
}

export function buildStateEntry(fields: Partial<StateEntry>): StateEntry {
  return {
    id: `entry-${fields.state}-${fields.start}`,
    driverId: DRIVER_ID,
    vehicleId: null,
    state: 'driving',
    start: '2027-01-08T07:00:00.000Z',
    end: null,
    manual: false,
    note: null,
    ...fields,
  };
}

/** Returns taps whose `steps` lead up to `now`. The last one is open. */
export function buildTaps(now: string, steps: Step[]): StateEntry[] {
  return buildActivitiesUntil(now, steps).map(({ activity, start, end }) =>
    buildStateEntry({ state: activity, start, end: end === now ? null : end }),
  );
}

/** Returns tachograph rows whose `steps` lead up to `now`. */
export function buildTachoActivities(
  now: string,
  steps: Step[],
): TachoActivity[] {
  return buildActivitiesUntil(now, steps).map(activity => ({
    id: `tacho-${activity.start}`,
    driverId: DRIVER_ID,
    source: 'DTCO 4.1',
    ...activity,
  }));
}

function buildActivitiesUntil(now: string, steps: Step[]) {
  const totalMin = steps.reduce((sum, [, durationMin]) => sum + durationMin, 0);
  return buildActivities(addMinutes(now, -totalMin), steps).activities;
}

export function buildTripSheet(day: string, fields: Partial<TripSheet> = {}) {
  return { ...createEmptyTripSheet(day), driverId: DRIVER_ID, ...fields };
}
