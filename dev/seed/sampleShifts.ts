import { DAY_MS, MINUTE_MS, type WorkingState } from '@kilopost/domain';

type Step = [driver: WorkingState, coDriver: WorkingState, durationMin: number];

/** What the driver and the co-driver do from `startMs` until the next change. */
export interface CrewActivity {
  startMs: number;
  driver: WorkingState;
  coDriver: WorkingState;
}

const SAMPLE_DAY_COUNT = 21;

/** It leads up to the current time, with 53 minutes left until a break. */
const CURRENT_SHIFT: Step[] = [
  ['other_work', 'other_work', 30],
  ['driving', 'availability', 135],
  ['availability', 'availability', 20],
  ['other_work', 'other_work', 30],
  ['driving', 'availability', 82],
];

/**
 * Returns three weeks of five shifts and two days off, oldest first. Shifts start
 * about 24 hours apart, counted back from the current one, so they are legal at any time of day.
 */
export function buildSampleShifts(nowMs: number): CrewActivity[] {
  const elapsedMin = CURRENT_SHIFT.reduce(
    (sum, [, , durationMin]) => sum + durationMin,
    0,
  );
  const currentStartMs = nowMs - elapsedMin * MINUTE_MS;
  const activities: CrewActivity[] = [];
  for (let dayAge = SAMPLE_DAY_COUNT; dayAge > 0; dayAge -= 1) {
    if (dayAge % 7 < 5) {
      const startMs =
        currentStartMs - dayAge * DAY_MS + ((dayAge * 11) % 25) * MINUTE_MS;
      activities.push(...scheduleSteps(startMs, buildPastShift(dayAge)));
    }
  }
  return [...activities, ...scheduleSteps(currentStartMs, CURRENT_SHIFT)];
}

/** The remainders vary the lengths from day to day. */
function buildPastShift(dayAge: number): Step[] {
  return [
    ['other_work', 'other_work', 20 + ((dayAge * 7) % 20)],
    ['driving', 'availability', 220 + ((dayAge * 29) % 34)],
    ['rest', 'rest', 46 + (dayAge % 9)],
    ['availability', 'driving', 80 + ((dayAge * 13) % 30)],
    ['other_work', 'other_work', 25 + ((dayAge * 5) % 20)],
    ['driving', 'availability', 200 + ((dayAge * 37) % 45)],
    ['other_work', 'other_work', 10 + ((dayAge * 3) % 10)],
    ['rest', 'rest', 0],
  ];
}

function scheduleSteps(shiftStartMs: number, steps: Step[]): CrewActivity[] {
  const activities: CrewActivity[] = [];
  let startMs = shiftStartMs;
  for (const [driver, coDriver, durationMin] of steps) {
    activities.push({ startMs, driver, coDriver });
    startMs += durationMin * MINUTE_MS;
  }
  return activities;
}
