import { clipPeriods, joinPeriods, type Period } from './periods';

interface RecordTimes {
  start: string;
  end: string;
}

/** Returns why a manual record's `end` is refused, or null. */
export function findRecordEndProblem(
  { start, end }: RecordTimes,
  now: string,
): 'reversed' | 'future' | null {
  if (Date.parse(end) <= Date.parse(start)) {
    return 'reversed';
  }
  return Date.parse(end) > Date.parse(now) ? 'future' : null;
}

/** Returns the parts of `periods` that a manual record covers. */
export function findOverriddenPeriods(
  periods: Period[],
  { start, end }: RecordTimes,
): Period[] {
  return joinPeriods(
    clipPeriods(periods, {
      startMs: Date.parse(start),
      endMs: Date.parse(end),
    }),
  );
}
