import type { Period } from '@kilopost/domain';

// An audit of a lone driver's contiguous periods. It shares no code or constant with the rules under test.

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const WEEK_MS = 168 * HOUR_MS;

/** Returns the names of the broken rules. `periods` start in the week of `firstMondayMs`, after a weekly rest. */
export function findInfringements(
  periods: Period[],
  firstMondayMs: number,
): string[] {
  const checks = [
    ...checkBreaks(periods),
    ...checkShifts(periods),
    ...checkWeeks(periods, firstMondayMs),
  ];
  return checks.filter(([, isMet]) => !isMet).map(([name]) => name);
}

type Check = [name: string, isMet: boolean];

function* checkBreaks(periods: Period[]): Generator<Check> {
  let drivingMs = 0;
  let workMs = 0;
  let hasFirstPart = false;
  for (const { activity, startMs, endMs } of periods) {
    const durationMs = endMs - startMs;
    drivingMs += activity === 'driving' ? durationMs : 0;
    workMs += ['driving', 'other_work'].includes(activity) ? durationMs : 0;
    yield ['continuous driving', drivingMs <= 4.5 * HOUR_MS];
    yield ['continuous work', workMs <= 6 * HOUR_MS];
    if (activity === 'rest' && durationMs >= 15 * MINUTE_MS) {
      workMs = 0;
      if (durationMs >= (hasFirstPart ? 30 : 45) * MINUTE_MS) {
        drivingMs = 0;
      }
      hasFirstPart = drivingMs > 0;
    }
  }
}

function* checkShifts(periods: Period[]): Generator<Check> {
  let shiftStartMs = periods[0]?.startMs ?? 0;
  let weeklyRestEndMs = shiftStartMs;
  let drivingMs = 0;
  let reducedRestCount = 0;
  let hasFirstPart = false;
  for (const { activity, startMs, endMs } of periods) {
    const durationMs = endMs - startMs;
    if (activity !== 'rest' || durationMs < 9 * HOUR_MS) {
      drivingMs += activity === 'driving' ? durationMs : 0;
      hasFirstPart ||= activity === 'rest' && durationMs >= 3 * HOUR_MS;
      yield ['daily driving', drivingMs <= 9 * HOUR_MS];
      yield ['weekly rest interval', endMs - weeklyRestEndMs <= 144 * HOUR_MS];
      continue;
    }
    const countedMs = Math.min(endMs, shiftStartMs + 24 * HOUR_MS) - startMs;
    if (durationMs >= 24 * HOUR_MS) {
      weeklyRestEndMs = endMs;
      reducedRestCount = 0;
    } else if (countedMs < 11 * HOUR_MS && !hasFirstPart) {
      reducedRestCount += 1;
    }
    yield ['daily rest', countedMs >= 9 * HOUR_MS];
    yield ['reduced daily rests', reducedRestCount <= 3];
    shiftStartMs = endMs;
    drivingMs = 0;
    hasFirstPart = false;
  }
}

function* checkWeeks(
  periods: Period[],
  firstMondayMs: number,
): Generator<Check> {
  function sumActivityMs(activities: string[], fromMs: number, toMs: number) {
    return periods
      .filter(({ activity }) => activities.includes(activity))
      .map(
        ({ startMs, endMs }) =>
          Math.min(endMs, toMs) - Math.max(startMs, fromMs),
      )
      .reduce((sumMs, overlapMs) => sumMs + Math.max(0, overlapMs), 0);
  }

  function countRests(minDurationMs: number, fromMs: number, toMs: number) {
    return periods.filter(
      ({ activity, startMs, endMs }) =>
        activity === 'rest' &&
        endMs - startMs >= minDurationMs &&
        startMs < toMs &&
        endMs > fromMs,
    ).length;
  }

  const dataStartMs = periods[0]?.startMs ?? firstMondayMs;
  const dataEndMs = periods.at(-1)?.endMs ?? firstMondayMs;
  for (let startMs = firstMondayMs; startMs < dataEndMs; startMs += WEEK_MS) {
    const endMs = startMs + WEEK_MS;
    const fortnightEndMs = endMs + WEEK_MS;
    yield [
      'weekly driving',
      sumActivityMs(['driving'], startMs, endMs) <= 56 * HOUR_MS,
    ];
    yield [
      'fortnight driving',
      sumActivityMs(['driving'], startMs, fortnightEndMs) <= 90 * HOUR_MS,
    ];
    yield [
      'weekly work',
      sumActivityMs(['driving', 'other_work'], startMs, endMs) <= 60 * HOUR_MS,
    ];
    if (startMs >= dataStartMs && fortnightEndMs <= dataEndMs) {
      yield [
        'regular weekly rest',
        countRests(45 * HOUR_MS, startMs, fortnightEndMs) >= 1,
      ];
    }
  }
}
