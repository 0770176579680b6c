import type { WorkingState } from '../workingTime';
import { findFirstDeadline } from './deadlines';
import type { DriverStatus } from './driverStatus';
import { evaluateRules, type RuleStates } from './evaluateRules';
import { REDUCED_DAILY_REST_MS } from './legalLimits';
import { buildTimeline } from './timeline';

/**
 * Returns the earliest time at which `drivingMs` of driving can be complete,
 * with the breaks and rests that fall due. A crew takes turns without stopping.
 */
export function findDriveEndMs(
  { rules, restProgress }: DriverStatus,
  coDriverStatus: DriverStatus | null,
  drivingMs: number,
): number {
  const { nowMs } = rules.timeline;
  const crew =
    coDriverStatus && rules.multiManning
      ? [rules, coDriverStatus.rules]
      : [rules];
  if (!restProgress) {
    return simulateDrive(crew, nowMs, drivingMs);
  }
  // `departureAtMs` disregards the last minutes of an allowance, which can suffice for a short drive.
  if (
    nowMs - restProgress.startMs < REDUCED_DAILY_REST_MS &&
    nowMs + drivingMs <= findFirstDeadline(rules).dueAtMs
  ) {
    return nowMs + drivingMs;
  }
  const departureMs = Math.max(nowMs, restProgress.departureAtMs ?? nowMs);
  let endMs = simulateDrive(crew, departureMs, drivingMs);
  // Completing the running rest can be faster than a new one on the way.
  for (const { reachedAtMs } of restProgress.thresholds) {
    if (reachedAtMs > departureMs && reachedAtMs + drivingMs < endMs) {
      endMs = Math.min(endMs, simulateDrive(crew, reachedAtMs, drivingMs));
    }
  }
  return endMs;
}

/** Returns the end of a drive that starts at `departureMs` and stops at each deadline. */
function simulateDrive(
  initialCrew: RuleStates[],
  departureMs: number,
  drivingMs: number,
): number {
  let crew = initialCrew.map(rules => extendRules(rules, 'rest', departureMs));
  let timeMs = departureMs;
  let remainingMs = drivingMs;
  while (true) {
    const deadlines = crew.map(findFirstDeadline);
    const dueTimesMs = deadlines.map(({ dueAtMs }) => dueAtMs);
    const stopMs = Math.max(...dueTimesMs);
    if (timeMs + remainingMs <= stopMs) {
      return timeMs + remainingMs;
    }
    if (stopMs > timeMs) {
      const driverIndex = dueTimesMs.indexOf(stopMs);
      crew = crew.map((rules, index) =>
        extendRules(
          rules,
          index === driverIndex ? 'driving' : 'availability',
          stopMs,
        ),
      );
      remainingMs -= stopMs - timeMs;
      timeMs = stopMs;
    } else {
      const restEndMs =
        timeMs + Math.min(...deadlines.map(({ restMs }) => restMs));
      crew = crew.map(rules => extendRules(rules, 'rest', restEndMs));
      timeMs = restEndMs;
    }
  }
}

/** Returns the rules at `endMs`, with `activity` from the end of the data until then. */
function extendRules(
  rules: RuleStates,
  activity: WorkingState,
  endMs: number,
): RuleStates {
  const { periods, nowMs } = rules.timeline;
  const startMs = periods.at(-1)?.endMs ?? nowMs;
  if (startMs === endMs) {
    return rules;
  }
  return evaluateRules(
    buildTimeline([...periods, { activity, startMs, endMs }], endMs),
    rules.multiManning,
  );
}
