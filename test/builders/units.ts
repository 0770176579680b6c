import { randomUUID } from 'node:crypto';
import {
  MINUTE_MS,
  toIsoString,
  type TempReading,
  type Unit,
  type UnitAttachment,
} from '@kilopost/domain';

export function buildUnit(fields: Partial<Unit> = {}): Unit {
  return {
    id: randomUUID(),
    kind: 'trailer',
    number: 'TR-207',
    minCelsius: null,
    maxCelsius: null,
    ...fields,
  };
}

export function buildAttachment(
  fields: Partial<UnitAttachment> = {},
): UnitAttachment {
  return {
    unit: buildUnit(),
    attachedAt: '2027-01-08T08:00:00.000Z',
    detachedAt: null,
    ...fields,
  };
}

/** Builds sensor readings on 8 January 2027 from their UTC times: `{ '09:30': 3.8 }`. */
export function buildReadings(
  celsiusByTime: Record<string, number>,
): TempReading[] {
  return Object.entries(celsiusByTime).map(([time, celsius]) => ({
    at: `2027-01-08T${time}:00.000Z`,
    celsius,
    manual: false,
  }));
}

/** Builds one sensor reading of 4 °C a minute, ending at `lastAt`. */
export function buildReadingSeries(
  count: number,
  lastAt: string,
): TempReading[] {
  return Array.from({ length: count }, (_, index) => ({
    at: toIsoString(Date.parse(lastAt) - (count - 1 - index) * MINUTE_MS),
    celsius: 4,
    manual: false,
  }));
}

/** Builds the in-memory backend's tables for one attached unit. */
export function buildUnitTables(
  readings: TempReading[] = [],
  attachment = buildAttachment(),
) {
  return {
    units: [attachment.unit],
    unitAttachments: [attachment],
    readingsByUnitId: { [attachment.unit.id]: readings },
  };
}

/** Builds the tables for an attached unit that is set to 2 to 6 °C. */
export function buildChillerTables(celsiusByTime: Record<string, number>) {
  return buildUnitTables(
    buildReadings(celsiusByTime),
    buildAttachment({ unit: buildUnit({ minCelsius: 2, maxCelsius: 6 }) }),
  );
}
