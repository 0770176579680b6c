import { MINUTE_MS } from '../common';
import {
  findPeriodAt,
  mergeActivitySources,
  resolveTachoActivities,
  type RecordedPeriod,
  type StateEntry,
  type TachoActivity,
} from '../workingTime';
import {
  summariseRuleStates,
  type DrivingLimits,
} from './calculateDrivingLimits';
import {
  evaluateRules,
  evaluateRulesAt,
  type RuleStates,
} from './evaluateRules';
import { MAX_CREW_JOIN_DELAY_MS } from './legalLimits';
import { calculateRestProgress, type RestProgress } from './restProgress';
import { buildTimeline } from './timeline';

/** Three missed polls. */
const MAX_FRESH_TACHO_AGE_MS = 15 * MINUTE_MS;

export interface DriverStatusInput {
  entries: StateEntry[];
  tachoActivities: TachoActivity[];
  now: string;
  /** Since when two drivers are signed in on the device. Null for a lone driver. */
  crewSince: string | null;
}

export interface DriverStatus {
  rules: RuleStates;
  limits: DrivingLimits;
  /** The merged sources, with their gaps left open. */
  periods: RecordedPeriod[];
  /** What the limits count at this moment. Null when nothing is recorded for it. */
  currentPeriod: RecordedPeriod | null;
  /** Null unless the driver is resting. */
  restProgress: RestProgress | null;
  tachoDataEndMs: number | null;
  hasFreshTachoData: boolean;
}

/** Merges a driver's log with their tachograph data, and applies the rules to the result. */
export function calculateDriverStatus({
  entries,
  tachoActivities,
  now,
  crewSince,
}: DriverStatusInput): DriverStatus {
  const nowMs = Date.parse(now);
  const tachoPeriods = resolveTachoActivities(tachoActivities).filter(
    ({ startMs }) => startMs <= nowMs,
  );
  const periods = mergeActivitySources(entries, tachoPeriods);
  const timeline = buildTimeline(periods, nowMs);
  const dailyStartMs = timeline.currentDailyPeriod?.startMs ?? nowMs;
  const multiManning =
    crewSince !== null &&
    Date.parse(crewSince) <= dailyStartMs + MAX_CREW_JOIN_DELAY_MS;
  const rules = evaluateRules(timeline, multiManning);
  const lastTachoPeriod = tachoPeriods.at(-1);
  const currentPeriod = findPeriodAt(periods, nowMs) ?? null;
  return {
    rules,
    limits: summariseRuleStates(rules),
    periods,
    currentPeriod,
    restProgress: findRestProgress(rules, currentPeriod),
    tachoDataEndMs: lastTachoPeriod
      ? Math.min(lastTachoPeriod.endMs, nowMs)
      : null,
    hasFreshTachoData:
      nowMs - (lastTachoPeriod?.endMs ?? -Infinity) <= MAX_FRESH_TACHO_AGE_MS,
  };
}

/** A rest that only the tachograph reports ends before the current time, and is followed up to the end of its data. */
function findRestProgress(
  rules: RuleStates,
  currentPeriod: RecordedPeriod | null,
): RestProgress | null {
  if (currentPeriod) {
    return currentPeriod.activity === 'rest'
      ? calculateRestProgress(rules)
      : null;
  }
  const { periods, nowMs } = rules.timeline;
  const lastPeriod = periods.at(-1);
  return lastPeriod?.activity === 'rest' &&
    nowMs - lastPeriod.endMs <= MAX_FRESH_TACHO_AGE_MS
    ? calculateRestProgress(evaluateRulesAt(rules, lastPeriod.endMs))
    : null;
}
