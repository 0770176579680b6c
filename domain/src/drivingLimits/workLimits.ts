import {
  clipPeriods,
  getDurationMs,
  isWorkPeriod,
  sumDurationsMs,
} from '../workingTime';
import { markBreaksAsRest } from './breaks';
import { DAILY_WORK_BREAKS, MIN_WORK_BREAK_MS } from './legalLimits';
import type { Timeline } from './timeline';
import { getWeekStartMs } from './weeks';

/** Work is driving plus other work. */
export interface WorkLimitState {
  /** Work since the last break of at least 15 minutes. */
  continuousWorkMs: number;
  dailyWorkMs: number;
  /** The daily period's breaks of at least 15 minutes. */
  takenBreakMs: number;
  /** The break time that `dailyWorkMs` requires and that has not been taken. */
  owedBreakMs: number;
  weeklyWorkMs: number;
}

/** Directive 2002/15/EC, Arts. 3 to 5. */
export function evaluateWorkLimits(
  { periods, currentDailyPeriod, nowMs }: Timeline,
  multiManning: boolean,
): WorkLimitState {
  const workPeriods = periods.filter(isWorkPeriod);

  function sumWorkSince(startMs: number): number {
    return sumDurationsMs(clipPeriods(workPeriods, { startMs, endMs: nowMs }));
  }

  const breaks = markBreaksAsRest(
    currentDailyPeriod?.periods ?? [],
    multiManning,
  ).filter(
    period =>
      period.activity === 'rest' && getDurationMs(period) >= MIN_WORK_BREAK_MS,
  );
  const dailyStartMs = currentDailyPeriod?.startMs ?? nowMs;
  const dailyWorkMs = sumWorkSince(dailyStartMs);
  const requiredBreakMs =
    DAILY_WORK_BREAKS.find(({ aboveWorkMs }) => dailyWorkMs > aboveWorkMs)
      ?.breakMs ?? 0;
  const takenBreakMs = sumDurationsMs(breaks);
  return {
    continuousWorkMs: sumWorkSince(breaks.at(-1)?.endMs ?? dailyStartMs),
    dailyWorkMs,
    takenBreakMs,
    owedBreakMs: Math.max(0, requiredBreakMs - takenBreakMs),
    weeklyWorkMs: sumWorkSince(getWeekStartMs(nowMs)),
  };
}
