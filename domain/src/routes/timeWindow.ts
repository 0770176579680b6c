import { MINUTE_MS } from '../common';
import type { Stop } from './schemas';

const CLOSING_THRESHOLD_MIN = 30;

export type WindowStatus =
  | { phase: 'open' }
  | { phase: 'early' | 'closing' | 'late'; minuteCount: number };

/** Returns where `now` lies relative to the stop's time window, or null without a window. */
export function getWindowStatus(
  { windowFrom, windowTo }: Pick<Stop, 'windowFrom' | 'windowTo'>,
  now: string,
): WindowStatus | null {
  if (!windowFrom && !windowTo) {
    return null;
  }
  if (windowFrom && countMinutes(now, windowFrom) > 0) {
    return { phase: 'early', minuteCount: countMinutes(now, windowFrom) };
  }
  if (windowTo && countMinutes(windowTo, now) > 0) {
    return { phase: 'late', minuteCount: countMinutes(windowTo, now) };
  }
  if (windowTo && countMinutes(now, windowTo) <= CLOSING_THRESHOLD_MIN) {
    return { phase: 'closing', minuteCount: countMinutes(now, windowTo) };
  }
  return { phase: 'open' };
}

function countMinutes(from: string, to: string): number {
  return Math.ceil((Date.parse(to) - Date.parse(from)) / MINUTE_MS);
}
