import { MINUTE_MS } from '../common';
import { findFirstDeadline, PARKING_MARGIN_MS } from './deadlines';
import {
  findEarliestDepartureMs,
  getShortestDailyRestMs,
  type RunningRest,
} from './earliestDeparture';
import { evaluateRulesAt, type RuleStates } from './evaluateRules';
import {
  FIRST_BREAK_PART_MS,
  FULL_BREAK_MS,
  REDUCED_DAILY_REST_MS,
  REDUCED_WEEKLY_REST_MS,
  REGULAR_DAILY_REST_MS,
  REGULAR_WEEKLY_REST_MS,
} from './legalLimits';

/** Ending a rest this close to a threshold needs a confirmation. */
const MAX_SHORTFALL_MS = 5 * MINUTE_MS;

/** A length at which a rest starts to count for more. */
export interface RestThreshold {
  kind:
    | 'breakPart'
    | 'workBreak'
    | 'fullBreak'
    | 'reducedDailyRest'
    | 'dailyRest'
    | 'reducedWeeklyRest'
    | 'weeklyRest';
  durationMs: number;
  reachedAtMs: number;
}

export interface RestProgress {
  startMs: number;
  /** The thresholds that the rest has not reached, nearest first. */
  thresholds: RestThreshold[];
  /** The earliest legal departure. Null when the driver may drive now. */
  departureAtMs: number | null;
  /** The end of the break that the driver needs. Null when none is needed, or when driving cannot follow it. */
  breakEndMs: number | null;
  /** Whether a deadline was at most 30 minutes away when the rest began. */
  wasStopDue: boolean;
}

export interface RestShortfall {
  threshold: RestThreshold;
  missingMin: number;
}

/** `rules` must be those of a driver who is resting at `rules.timeline.nowMs`. */
export function calculateRestProgress(rules: RuleStates): RestProgress {
  const { nowMs } = rules.timeline;
  const rest = buildRunningRest(rules);
  const departureAtMs = findEarliestDepartureMs(rest, nowMs);
  const startMs = rest.startRules.timeline.nowMs;
  return {
    startMs,
    thresholds: [...listBreakThresholds(rest), ...listRestThresholds(rest)]
      .filter(({ reachedAtMs }) => reachedAtMs > nowMs)
      .sort((a, b) => a.reachedAtMs - b.reachedAtMs),
    departureAtMs: departureAtMs > nowMs ? departureAtMs : null,
    breakEndMs: findNeededBreakEndMs(rest),
    wasStopDue:
      findFirstDeadline(rest.startRules).dueAtMs - startMs <= PARKING_MARGIN_MS,
  };
}

/** Returns the threshold that ending the rest at `nowMs` would miss by 5 minutes or less. */
export function findRestShortfall(
  progress: RestProgress | null,
  nowMs: number,
): RestShortfall | null {
  const threshold = progress?.thresholds.find(
    ({ reachedAtMs }) =>
      reachedAtMs > nowMs && reachedAtMs - nowMs <= MAX_SHORTFALL_MS,
  );
  if (!threshold) {
    return null;
  }
  const missingMin = Math.ceil((threshold.reachedAtMs - nowMs) / MINUTE_MS);
  return { threshold, missingMin };
}

function buildRunningRest(rules: RuleStates): RunningRest {
  const { periods, nowMs } = rules.timeline;
  // In its first millisecond the rest is not on the timeline.
  const lastPeriod = periods.at(-1);
  const startMs = lastPeriod?.activity === 'rest' ? lastPeriod.startMs : nowMs;
  const { runningBreak, nextBreakMs } = rules.breaks;
  const breakStartMs = runningBreak?.startMs ?? startMs;
  return {
    startRules: evaluateRulesAt(rules, startMs),
    rules,
    breakStartMs,
    breakEndMs: breakStartMs + (runningBreak?.requiredMs ?? nextBreakMs),
  };
}

function listBreakThresholds(rest: RunningRest): RestThreshold[] {
  const { breakStartMs, breakEndMs } = rest;
  const fullBreakMs = breakEndMs - breakStartMs;
  const thresholds = [buildThreshold('fullBreak', breakStartMs, fullBreakMs)];
  if (fullBreakMs === FULL_BREAK_MS) {
    thresholds.push(
      buildThreshold('breakPart', breakStartMs, FIRST_BREAK_PART_MS),
    );
  }
  return thresholds.concat(findWorkBreakThreshold(rest) ?? []);
}

/** A reduced rest is listed only while the driver may take one. */
function listRestThresholds({ startRules }: RunningRest): RestThreshold[] {
  const { dailyRest, timeline, weeklyRest } = startRules;
  const durations: [RestThreshold['kind'], number][] = [
    [
      'dailyRest',
      dailyRest.hasFirstPart ? REDUCED_DAILY_REST_MS : REGULAR_DAILY_REST_MS,
    ],
    ['weeklyRest', REGULAR_WEEKLY_REST_MS],
  ];
  if (
    !dailyRest.hasFirstPart &&
    getShortestDailyRestMs(startRules) === REDUCED_DAILY_REST_MS
  ) {
    durations.push(['reducedDailyRest', REDUCED_DAILY_REST_MS]);
  }
  if (weeklyRest.requiredMs === REDUCED_WEEKLY_REST_MS) {
    durations.push(['reducedWeeklyRest', REDUCED_WEEKLY_REST_MS]);
  }
  return durations.map(([kind, durationMs]) =>
    buildThreshold(kind, timeline.nowMs, durationMs),
  );
}

function findWorkBreakThreshold({
  startRules,
  breakStartMs,
}: RunningRest): RestThreshold | undefined {
  const { reason, restMs } = findFirstDeadline(startRules);
  return reason === 'workBreak'
    ? buildThreshold('workBreak', breakStartMs, restMs)
    : undefined;
}

/** After any driving only the full break counts, because a shorter one does not reset the driving time. */
function findNeededBreakEndMs(rest: RunningRest): number | null {
  const endMs =
    rest.startRules.breaks.drivingMs > 0
      ? rest.breakEndMs
      : findWorkBreakThreshold(rest)?.reachedAtMs;
  return endMs !== undefined && findEarliestDepartureMs(rest, endMs) === endMs
    ? endMs
    : null;
}

function buildThreshold(
  kind: RestThreshold['kind'],
  startMs: number,
  durationMs: number,
): RestThreshold {
  return { kind, durationMs, reachedAtMs: startMs + durationMs };
}
