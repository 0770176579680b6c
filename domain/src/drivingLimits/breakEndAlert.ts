import { HOUR_MS, MINUTE_MS } from '../common';
import { getDayAt, getHourStartMs } from '../workingTime';
import type { DriverStatus } from './driverStatus';
import { WARNING_HYSTERESIS_MS, type DrivingWarningState } from './warnings';

/** Covers tachograph data that arrives late. After it the driver may be asleep. */
const MAX_BREAK_END_DELAY_MS = 10 * MINUTE_MS;
/** A rest that starts this long after the last daily rest may be the next one. */
const FULL_SHIFT_MS = 8 * HOUR_MS;
const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 5;

/** The driver's decision for one rest. */
export interface BreakAlertChoice {
  isOn: boolean;
  chosenAtMs: number;
}

/**
 * Whether the end of the running break is announced. Without a `choice` made during this rest, it is not
 * where the driver may have gone to sleep: after a full shift, or at night when no break was due.
 */
export function isBreakAlertOn(
  { restProgress, rules }: DriverStatus,
  timeZone: string,
  choice?: BreakAlertChoice,
): boolean {
  if (!restProgress?.breakEndMs) {
    return false;
  }
  const { startMs, breakEndMs, wasStopDue } = restProgress;
  // Tachograph data can move the start of the rest to just after the choice.
  if (choice && choice.chosenAtMs >= startMs - WARNING_HYSTERESIS_MS) {
    return choice.isOn;
  }
  const shiftStartMs = rules.timeline.currentDailyPeriod?.startMs ?? startMs;
  if (startMs - shiftStartMs >= FULL_SHIFT_MS) {
    return false;
  }
  return wasStopDue || !isNightTime(breakEndMs, timeZone);
}

/** Decides whether a finished break is due for its announcement. The end of a daily or weekly rest never is. */
export function getBreakEndAlertState(
  { rules, currentPeriod, restProgress }: DriverStatus,
  announcedAtMs = -Infinity,
): DrivingWarningState {
  if (!restProgress?.breakEndMs) {
    return { status: 'idle' };
  }
  const { startMs, breakEndMs } = restProgress;
  if (announcedAtMs > startMs) {
    return { status: 'announced' };
  }
  const { periods, nowMs } = rules.timeline;
  if (currentPeriod && nowMs < breakEndMs) {
    return { status: 'upcoming', dueAtMs: breakEndMs };
  }
  const isRecorded = (periods.at(-1)?.endMs ?? startMs) >= breakEndMs;
  const isRecent = nowMs - breakEndMs <= MAX_BREAK_END_DELAY_MS;
  return { status: isRecorded && isRecent ? 'due' : 'idle' };
}

function isNightTime(timeMs: number, timeZone: string): boolean {
  const day = getDayAt(timeMs, timeZone);
  return (
    timeMs < getHourStartMs(day, NIGHT_END_HOUR, timeZone) ||
    timeMs >= getHourStartMs(day, NIGHT_START_HOUR, timeZone)
  );
}
