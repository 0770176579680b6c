import { MINUTE_MS, type Position } from '../common';
import type { FuelRecord } from './schemas';

const MAX_UNCONFIRMED_JUMP_KM = 5_000;
const MAX_POSITION_OFFSET_MS = 30 * MINUTE_MS;
/** Allows for the clocks of the pump and the device. */
const FUTURE_TOLERANCE_MS = 10 * MINUTE_MS;

export type RefuelReading = Pick<FuelRecord, 'id' | 'at' | 'odometer'>;

interface OdometerConflict {
  errorCode: 'odometer_too_low' | 'odometer_too_high';
  /** The adjacent reading that sets the bound. */
  bound: RefuelReading;
}

/** Orders records oldest first. */
export function compareFuelRecords(a: RefuelReading, b: RefuelReading): number {
  if (a.at === b.at) {
    return a.odometer - b.odometer;
  }
  return a.at < b.at ? -1 : 1;
}

/** Adds `record`, or replaces the record with its id. The result is not sorted. */
export function applyFuelRecord(
  records: FuelRecord[],
  record: FuelRecord,
): FuelRecord[] {
  return [...records.filter(({ id }) => id !== record.id), record];
}

/** Returns the readings directly before and after `at`, other than the one with `id`. */
export function findAdjacentReadings(
  readings: RefuelReading[],
  { id, at }: Pick<RefuelReading, 'id' | 'at'>,
): { previous: RefuelReading | undefined; next: RefuelReading | undefined } {
  const otherReadings = readings
    .filter(reading => reading.id !== id)
    .sort(compareFuelRecords);
  return {
    previous: otherReadings.filter(reading => reading.at <= at).at(-1),
    next: otherReadings.find(reading => reading.at > at),
  };
}

/** A correction of other fields is not checked again, because the console may have added any neighbour. */
function isReadingUnchanged(
  readings: RefuelReading[],
  reading: RefuelReading,
): boolean {
  return readings.some(
    other =>
      other.id === reading.id && compareFuelRecords(other, reading) === 0,
  );
}

export function findOdometerConflict(
  readings: RefuelReading[],
  reading: RefuelReading,
): OdometerConflict | null {
  if (isReadingUnchanged(readings, reading)) {
    return null;
  }
  const { previous, next } = findAdjacentReadings(readings, reading);
  if (previous && reading.odometer < previous.odometer) {
    return { errorCode: 'odometer_too_low', bound: previous };
  }
  if (next && reading.odometer > next.odometer) {
    return { errorCode: 'odometer_too_high', bound: next };
  }
  return null;
}

/** Returns the distance from the previous reading when it needs confirmation, and otherwise null. */
export function findOdometerJumpKm(
  readings: RefuelReading[],
  reading: RefuelReading,
): number | null {
  const { previous } = findAdjacentReadings(readings, reading);
  if (!previous || isReadingUnchanged(readings, reading)) {
    return null;
  }
  const distanceKm = reading.odometer - previous.odometer;
  return distanceKm > MAX_UNCONFIRMED_JUMP_KM ? distanceKm : null;
}

export function isRefuelInFuture(at: string, now: string): boolean {
  return Date.parse(at) - Date.parse(now) > FUTURE_TOLERANCE_MS;
}

/** Returns the coordinates of `fix` if it is within 30 minutes of the refuel time `at`. */
export function getRefuelCoordinates(
  at: string,
  fix: { at: string } & Partial<Record<keyof Position, number | null>>,
): Pick<FuelRecord, 'lat' | 'lon'> {
  const { lat = null, lon = null } = fix;
  const offsetMs = Math.abs(Date.parse(at) - Date.parse(fix.at));
  return offsetMs <= MAX_POSITION_OFFSET_MS
    ? { lat, lon }
    : { lat: null, lon: null };
}
