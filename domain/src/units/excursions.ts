import type { TempReading, Unit } from './schemas';
import { isFaultyReading } from './temperatureLog';
import type { LogSpan } from './temperaturePeriods';

export type Deviation = 'tooWarm' | 'tooCold';

/** Consecutive readings beyond one end of the set range. It lasts until the next reading that is not. */
export interface Excursion extends LogSpan {
  deviation: Deviation;
  peakCelsius: number;
  /** No later reading has ended it, so `to` is its last reading. */
  isOngoing: boolean;
}

export function hasSetRange({ minCelsius, maxCelsius }: Unit): boolean {
  return minCelsius !== null || maxCelsius !== null;
}

/** Returns null for a faulty value, and inside the set range, whose ends belong to it. */
export function getDeviation(
  celsius: number,
  { minCelsius, maxCelsius }: Unit,
): Deviation | null {
  if (isFaultyReading({ celsius })) {
    return null;
  }
  if (celsius > (maxCelsius ?? Infinity)) {
    return 'tooWarm';
  }
  return celsius < (minCelsius ?? -Infinity) ? 'tooCold' : null;
}

/** `readings` are sorted oldest first. A faulty one neither starts nor ends an excursion. */
export function findExcursions(
  readings: TempReading[],
  unit: Unit,
): Excursion[] {
  const excursions: Excursion[] = [];
  let current: Excursion | undefined;
  const validReadings = readings.filter(reading => !isFaultyReading(reading));
  for (const { at, celsius } of validReadings) {
    const deviation = getDeviation(celsius, unit);
    if (current) {
      current.to = at;
      current.isOngoing = current.deviation === deviation;
    }
    if (current?.isOngoing) {
      const selectPeak = deviation === 'tooWarm' ? Math.max : Math.min;
      current.peakCelsius = selectPeak(current.peakCelsius, celsius);
    } else if (deviation) {
      current = {
        from: at,
        to: at,
        deviation,
        peakCelsius: celsius,
        isOngoing: true,
      };
      excursions.push(current);
    } else {
      current = undefined;
    }
  }
  return excursions;
}
