import { toIsoString } from '../common';
import { ceilToMinutes, floorToMinutes } from '../workingTime';
import { findFirstDeadline, type DeadlineReason } from './deadlines';
import { evaluateRules, type RuleStates } from './evaluateRules';
import {
  MAX_CONTINUOUS_DRIVING_MS,
  MAX_CONTINUOUS_WORK_MS,
  MAX_DAILY_DRIVING_MS,
  MAX_FORTNIGHT_DRIVING_MS,
  MAX_WEEKLY_DRIVING_MS,
} from './legalLimits';
import { parseActivities, type Activity } from './parseActivities';
import { buildTimeline } from './timeline';
import { getWeekStartMs, WEEK_MS } from './weeks';

interface DrivingLimitsInput {
  /** One driver's activities, in any order. */
  activities: Activity[];
  now: string;
  multiManning: boolean;
}

/** Whole minutes and ISO times. The rule files define each figure. */
export interface DrivingLimits {
  permittedDrivingMin: number;
  continuousDrivingMin: number;
  timeUntilBreakMin: number;
  /** The length that the running break needs, or else the next one. */
  requiredBreakMin: number;
  dailyDrivingMin: number;
  dailyRemainingMin: number;
  extensionCount: number;
  canExtendDailyDriving: boolean;
  weeklyDrivingMin: number;
  fortnightDrivingMin: number;
  weeklyRemainingMin: number;
  reducedRestCount: number;
  dailyRestDueAt: string | null;
  shortDailyRestDueAt: string | null;
  weeklyRestDueAt: string | null;
  requiredWeeklyRestMin: number;
  restCompensations: { owedMin: number; dueAt: string }[];
  continuousWorkMin: number;
  timeUntilWorkBreakMin: number;
  owedWorkBreakMin: number;
  weeklyWorkMin: number;
  /** Null without any data. */
  dataEndAt: string | null;
  /** The data starts after the previous week did, so the allowances may be too generous. */
  hasShortHistory: boolean;
  /** The unrecorded spans that were counted as rest. */
  assumedRests: { start: string; end: string }[];
}

/** Returns a driver's advisory position under the EU drivers' hours rules at `now`. */
export function calculateDrivingLimits(
  input: DrivingLimitsInput,
): DrivingLimits {
  return summariseRuleStates(evaluateActivities(input));
}

/** Returns when and why a driver who drives from `now` must stop. `dueAt` is `now` once a limit is reached. */
export function calculateDrivingDeadline(input: DrivingLimitsInput): {
  dueAt: string;
  reason: DeadlineReason;
} {
  const { dueAtMs, reason } = findFirstDeadline(evaluateActivities(input));
  return { dueAt: formatTime(dueAtMs), reason };
}

function evaluateActivities({
  activities,
  now,
  multiManning,
}: DrivingLimitsInput): RuleStates {
  const nowMs = Date.parse(now);
  if (Number.isNaN(nowMs)) {
    throw new RangeError(`now must be an ISO time, received "${now}"`);
  }
  const timeline = buildTimeline(parseActivities(activities, nowMs), nowMs);
  return evaluateRules(timeline, multiManning);
}

export function summariseRuleStates(rules: RuleStates): DrivingLimits {
  const {
    timeline,
    breaks,
    dailyDriving,
    dailyRest,
    weeklyDriving,
    weeklyRest,
    work,
  } = rules;
  const { periods, gaps, nowMs } = timeline;
  return {
    permittedDrivingMin: ceilToMinutes(
      findFirstDeadline(rules).dueAtMs - nowMs,
    ),
    continuousDrivingMin: floorToMinutes(breaks.drivingMs),
    timeUntilBreakMin: getRemainingMin(
      MAX_CONTINUOUS_DRIVING_MS,
      breaks.drivingMs,
    ),
    requiredBreakMin: floorToMinutes(
      breaks.runningBreak?.requiredMs ?? breaks.nextBreakMs,
    ),
    dailyDrivingMin: floorToMinutes(dailyDriving.drivingMs),
    dailyRemainingMin: getRemainingMin(
      MAX_DAILY_DRIVING_MS,
      dailyDriving.drivingMs,
    ),
    extensionCount: dailyDriving.extensionCount,
    canExtendDailyDriving: dailyDriving.canExtend,
    weeklyDrivingMin: floorToMinutes(weeklyDriving.drivingMs),
    fortnightDrivingMin: floorToMinutes(weeklyDriving.fortnightDrivingMs),
    weeklyRemainingMin: Math.min(
      getRemainingMin(MAX_WEEKLY_DRIVING_MS, weeklyDriving.drivingMs),
      getRemainingMin(
        MAX_FORTNIGHT_DRIVING_MS,
        weeklyDriving.fortnightDrivingMs,
      ),
    ),
    reducedRestCount: dailyRest.reducedRestCount,
    dailyRestDueAt: formatOptionalTime(dailyRest.dueAtMs),
    shortDailyRestDueAt: formatOptionalTime(dailyRest.shortRestDueAtMs),
    weeklyRestDueAt: formatOptionalTime(weeklyRest.dueAtMs),
    requiredWeeklyRestMin: floorToMinutes(weeklyRest.requiredMs),
    restCompensations: weeklyRest.compensations.map(({ owedMs, dueAtMs }) => ({
      owedMin: ceilToMinutes(owedMs),
      dueAt: formatTime(dueAtMs),
    })),
    continuousWorkMin: floorToMinutes(work.continuousWorkMs),
    timeUntilWorkBreakMin: getRemainingMin(
      MAX_CONTINUOUS_WORK_MS,
      work.continuousWorkMs,
    ),
    owedWorkBreakMin: ceilToMinutes(work.owedBreakMs),
    weeklyWorkMin: floorToMinutes(work.weeklyWorkMs),
    dataEndAt: formatOptionalTime(periods.at(-1)?.endMs ?? null),
    hasShortHistory:
      (periods[0]?.startMs ?? nowMs) > getWeekStartMs(nowMs) - WEEK_MS,
    assumedRests: gaps.map(({ startMs, endMs }) => ({
      start: formatTime(startMs),
      end: formatTime(endMs),
    })),
  };
}

function getRemainingMin(limitMs: number, usedMs: number): number {
  return Math.max(0, floorToMinutes(limitMs) - floorToMinutes(usedMs));
}

/** Returns an ISO time in UTC, without a fraction when that is zero. */
function formatTime(timeMs: number): string {
  return toIsoString(timeMs).replace('.000Z', 'Z');
}

function formatOptionalTime(timeMs: number | null): string | null {
  return timeMs === null ? null : formatTime(timeMs);
}
