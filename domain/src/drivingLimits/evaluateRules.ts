import { evaluateBreaks, type BreakState } from './breaks';
import { evaluateDailyDriving, type DailyDrivingState } from './dailyDriving';
import { evaluateDailyRest, type DailyRestState } from './dailyRest';
import { buildTimeline, type Timeline } from './timeline';
import {
  evaluateWeeklyDriving,
  type WeeklyDrivingState,
} from './weeklyDriving';
import { evaluateWeeklyRest, type WeeklyRestState } from './weeklyRest';
import { evaluateWorkLimits, type WorkLimitState } from './workLimits';

/** The exact state of every rule. Displayed limits and deadlines derive from it by arithmetic alone. */
export interface RuleStates {
  timeline: Timeline;
  multiManning: boolean;
  breaks: BreakState;
  dailyDriving: DailyDrivingState;
  dailyRest: DailyRestState;
  weeklyDriving: WeeklyDrivingState;
  weeklyRest: WeeklyRestState;
  work: WorkLimitState;
}

export function evaluateRules(
  timeline: Timeline,
  multiManning: boolean,
): RuleStates {
  return {
    timeline,
    multiManning,
    breaks: evaluateBreaks(timeline, multiManning),
    dailyDriving: evaluateDailyDriving(timeline),
    dailyRest: evaluateDailyRest(timeline, multiManning),
    weeklyDriving: evaluateWeeklyDriving(timeline),
    weeklyRest: evaluateWeeklyRest(timeline),
    work: evaluateWorkLimits(timeline, multiManning),
  };
}

/** Returns the rules as they stood at the earlier time `timeMs`. */
export function evaluateRulesAt(
  { timeline, multiManning }: RuleStates,
  timeMs: number,
): RuleStates {
  return evaluateRules(buildTimeline(timeline.periods, timeMs), multiManning);
}
