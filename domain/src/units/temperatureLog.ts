import { MINUTE_MS } from '../common';
import {
  MAX_PLAUSIBLE_CELSIUS,
  MIN_PLAUSIBLE_CELSIUS,
  type TempReading,
} from './schemas';
import type { LogSpan } from './temperaturePeriods';

// Every list of readings in this module is sorted oldest first.

/** A longer time without a valid reading is a gap. */
export const MAX_READING_INTERVAL_MS = 30 * MINUTE_MS;

export interface TemperatureLog {
  period: LogSpan;
  /** Includes the faulty ones. */
  readings: TempReading[];
  faultyCount: number;
  /** Null without a valid reading. */
  statistics: { minimum: number; maximum: number; mean: number } | null;
  /** The valid readings, split at each gap. */
  runs: TempReading[][];
  gaps: LogSpan[];
}

type ReadingKind = 'sensor' | 'manual' | 'faulty';

/** Readings of one kind within one interval. `at` is the time of the first. */
export interface ReadingGroup {
  at: string;
  kind: ReadingKind;
  minimum: number;
  maximum: number;
}

export function isFaultyReading({
  celsius,
}: Pick<TempReading, 'celsius'>): boolean {
  return celsius < MIN_PLAUSIBLE_CELSIUS || celsius > MAX_PLAUSIBLE_CELSIUS;
}

export function getReadingKind(reading: TempReading): ReadingKind {
  if (isFaultyReading(reading)) {
    return 'faulty';
  }
  return reading.manual ? 'manual' : 'sensor';
}

/** Whether the time between a reading at `from` and `to` counts as a gap. */
export function isReadingGap(from: string, to: string): boolean {
  return Date.parse(to) - Date.parse(from) > MAX_READING_INTERVAL_MS;
}

/** Returns both lists as one, without repeating a reading that is in both. */
export function mergeReadings(
  readings: TempReading[],
  additions: TempReading[],
): TempReading[] {
  const overlapStart = additions[0]?.at;
  if (!overlapStart) {
    return readings;
  }
  const overlap = [
    ...readings.filter(({ at }) => at >= overlapStart),
    ...additions,
  ];
  const readingsByKey = new Map(
    overlap.map(reading => [
      `${reading.at} ${reading.celsius} ${reading.manual}`,
      reading,
    ]),
  );
  return readings
    .filter(({ at }) => at < overlapStart)
    .concat(
      Array.from(readingsByKey.values()).sort(
        (a, b) => Date.parse(a.at) - Date.parse(b.at),
      ),
    );
}

export function buildTemperatureLog(
  allReadings: TempReading[],
  period: LogSpan,
): TemperatureLog {
  const readings = allReadings.filter(
    ({ at }) => at >= period.from && at <= period.to,
  );
  const validReadings = readings.filter(reading => !isFaultyReading(reading));
  return {
    period,
    readings,
    faultyCount: readings.length - validReadings.length,
    statistics: calculateStatistics(validReadings),
    ...splitAtGaps(validReadings, period),
  };
}

/** Condenses readings to one group per interval and kind, keeping the extremes. Manual readings stay single. */
export function groupReadings(
  readings: TempReading[],
  intervalMs: number,
): ReadingGroup[] {
  const groupsByKey = new Map<string, ReadingGroup>();
  readings.forEach((reading, index) => {
    const { at, celsius } = reading;
    const kind = getReadingKind(reading);
    const key = `${kind} ${kind === 'manual' ? index : Math.floor(Date.parse(at) / intervalMs)}`;
    const group = groupsByKey.get(key) ?? {
      at,
      kind,
      minimum: celsius,
      maximum: celsius,
    };
    group.minimum = Math.min(group.minimum, celsius);
    group.maximum = Math.max(group.maximum, celsius);
    groupsByKey.set(key, group);
  });
  return Array.from(groupsByKey.values());
}

export function findLatestReading(
  readings: TempReading[],
  time: string,
): TempReading | undefined {
  return readings.filter(({ at }) => at <= time).pop();
}

/** Ignores seconds, so that the result agrees with the two times as they are shown. */
export function getSpanMinuteCount({ from, to }: LogSpan): number {
  return (
    Math.floor(Date.parse(to) / MINUTE_MS) -
    Math.floor(Date.parse(from) / MINUTE_MS)
  );
}

function calculateStatistics(
  readings: TempReading[],
): TemperatureLog['statistics'] {
  if (readings.length === 0) {
    return null;
  }
  const values = readings.map(({ celsius }) => celsius);
  return {
    minimum: values.reduce((a, b) => Math.min(a, b)),
    maximum: values.reduce((a, b) => Math.max(a, b)),
    mean: values.reduce((a, b) => a + b) / values.length,
  };
}

function splitAtGaps(
  readings: TempReading[],
  period: LogSpan,
): Pick<TemperatureLog, 'runs' | 'gaps'> {
  let currentRun: TempReading[] = [];
  const runs = [currentRun];
  const gaps: LogSpan[] = [];
  let previousAt = period.from;
  for (const reading of readings) {
    if (isReadingGap(previousAt, reading.at)) {
      gaps.push({ from: previousAt, to: reading.at });
      currentRun = [];
      runs.push(currentRun);
    }
    currentRun.push(reading);
    previousAt = reading.at;
  }
  if (isReadingGap(previousAt, period.to)) {
    gaps.push({ from: previousAt, to: period.to });
  }
  return { runs: runs.filter(run => run.length > 0), gaps };
}
