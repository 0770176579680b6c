import { MINUTE_MS } from '../common';
import { WORKING_STATES, type WorkingState } from './schemas';

/** The half-open interval `[startMs, endMs)` in epoch milliseconds. */
export interface TimeSpan {
  startMs: number;
  /** Infinity while open. */
  endMs: number;
}

export interface Period extends TimeSpan {
  activity: WorkingState;
}

export function getDurationMs({ startMs, endMs }: TimeSpan): number {
  return endMs - startMs;
}

export function sumDurationsMs(spans: TimeSpan[]): number {
  return spans.reduce((totalMs, span) => totalMs + getDurationMs(span), 0);
}

export function floorToMinutes(durationMs: number): number {
  return Math.floor(durationMs / MINUTE_MS);
}

export function ceilToMinutes(durationMs: number): number {
  return Math.ceil(durationMs / MINUTE_MS);
}

export function isDrivingPeriod({ activity }: Period): boolean {
  return activity === 'driving';
}

export function isWorkPeriod({ activity }: Period): boolean {
  return activity === 'driving' || activity === 'other_work';
}

/** Sorts the stricter activity first. */
export function compareStrictness(a: Period, b: Period): number {
  return (
    WORKING_STATES.indexOf(a.activity) - WORKING_STATES.indexOf(b.activity)
  );
}

export function findPeriodAt<Span extends TimeSpan>(
  periods: Span[],
  timeMs: number,
): Span | undefined {
  return periods.find(
    ({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs,
  );
}

/** Returns the part of `span` before `nowMs`. */
export function getElapsedSpan(
  { startMs, endMs }: TimeSpan,
  nowMs: number,
): TimeSpan {
  return { startMs, endMs: Math.min(endMs, nowMs) };
}

/** Returns the spans between the neighbours of a sorted, disjoint list. */
export function findGaps(periods: TimeSpan[]): TimeSpan[] {
  const gaps: TimeSpan[] = [];
  let previousEndMs = Infinity;
  for (const { startMs, endMs } of periods) {
    if (previousEndMs < startMs) {
      gaps.push({ startMs: previousEndMs, endMs: startMs });
    }
    previousEndMs = endMs;
  }
  return gaps;
}

/** Returns the parts of `periods` that lie inside `bounds`. */
export function clipPeriods<Span extends TimeSpan>(
  periods: Span[],
  bounds: TimeSpan,
): Span[] {
  const parts: Span[] = [];
  for (const period of periods) {
    const startMs = Math.max(period.startMs, bounds.startMs);
    const endMs = Math.min(period.endMs, bounds.endMs);
    if (startMs < endMs) {
      parts.push(resizePeriod(period, startMs, endMs));
    }
  }
  return parts;
}

/**
 * Returns sorted, disjoint periods. Overlapping time goes to the period that
 * `comparePriority` sorts first. Empty, reversed and NaN periods are dropped.
 */
export function flattenPeriods<Span extends TimeSpan>(
  periods: Span[],
  comparePriority: (a: Span, b: Span) => number,
): Span[] {
  const sortedPeriods = periods
    .filter(period => period.startMs < period.endMs)
    .sort((a, b) => a.startMs - b.startMs);
  const parts: Span[] = [];
  let candidates: Span[] = [];
  sortedPeriods.forEach((period, index) => {
    const nextStartMs = sortedPeriods[index + 1]?.startMs ?? Infinity;
    candidates = candidates.filter(({ endMs }) => endMs > period.startMs);
    candidates.push(period);
    let cursorMs = period.startMs;
    for (const candidate of candidates.sort(comparePriority)) {
      const endMs = Math.min(candidate.endMs, nextStartMs);
      if (cursorMs < endMs) {
        parts.push(resizePeriod(candidate, cursorMs, endMs));
        cursorMs = endMs;
      }
    }
  });
  return parts;
}

/** Joins touching neighbours of a sorted list, by default those of one activity. */
export function joinPeriods<Span extends Period>(
  periods: Span[],
  isSameKind: (a: Span, b: Span) => boolean = (a, b) =>
    a.activity === b.activity,
): Span[] {
  const joined: Span[] = [];
  for (const period of periods) {
    const previous = joined[joined.length - 1];
    if (previous?.endMs === period.startMs && isSameKind(previous, period)) {
      joined[joined.length - 1] = { ...previous, endMs: period.endMs };
    } else {
      joined.push(period);
    }
  }
  return joined;
}

function resizePeriod<Span extends TimeSpan>(
  period: Span,
  startMs: number,
  endMs: number,
): Span {
  return period.startMs === startMs && period.endMs === endMs
    ? period
    : { ...period, startMs, endMs };
}
