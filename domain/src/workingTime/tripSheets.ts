import { toIsoString } from '../common';
import {
  calculateDailyTotals,
  sumStateTotals,
  type DailyTotalsInput,
} from './dailyTotals';
import { getDayAt, getPastMidnightMs, LOG_HISTORY_DAY_COUNT } from './days';
import type { StateEntry, TripSheet } from './schemas';

/** 25 hours at the 90 km/h of a speed limiter (Directive 92/6/EEC), rounded up. */
export const MAX_DAILY_DISTANCE_KM = 2_500;

type OdometerPair = Pick<TripSheet, 'odoStart' | 'odoEnd'>;

export function createEmptyTripSheet(day: string): TripSheet {
  return {
    day,
    ...sumStateTotals([]),
    odoStart: null,
    odoEnd: null,
    status: 'draft',
    changedAfterAcceptance: false,
  };
}

/** Drops the time before `from`, so that an open entry that is years old costs no more than a recent one. */
export function trimEntryStarts(
  entries: StateEntry[],
  from: string,
): StateEntry[] {
  return entries.map(entry =>
    entry.start < from ? { ...entry, start: from } : entry,
  );
}

/**
 * Returns the sheets as the driver sees them, newest first. The device's log
 * supplies the totals of each day that it covers fully, unless dispatch has accepted the day.
 */
export function buildLiveTripSheets(
  storedSheets: TripSheet[],
  { entries, now, timeZone }: DailyTotalsInput,
): TripSheet[] {
  const logStartMs = getPastMidnightMs(now, LOG_HISTORY_DAY_COUNT);
  const lastUncoveredDay = getDayAt(logStartMs - 1, timeZone);
  const dailyTotals = calculateDailyTotals({
    entries: trimEntryStarts(entries, toIsoString(logStartMs)),
    now,
    timeZone,
  });
  const sheetsByDay = new Map(storedSheets.map(sheet => [sheet.day, sheet]));
  for (const totals of dailyTotals) {
    const sheet =
      sheetsByDay.get(totals.day) ?? createEmptyTripSheet(totals.day);
    if (totals.day > lastUncoveredDay && sheet.status !== 'accepted') {
      sheetsByDay.set(totals.day, { ...sheet, ...totals });
    }
  }
  return Array.from(sheetsByDay.values()).sort((a, b) =>
    a.day < b.day ? 1 : -1,
  );
}

/** Returns null while a reading is missing. */
export function getTripDistanceKm({
  odoStart,
  odoEnd,
}: OdometerPair): number | null {
  return odoStart === null || odoEnd === null ? null : odoEnd - odoStart;
}

export function findTripDistanceProblem(
  readings: OdometerPair,
): 'negative' | 'implausible' | null {
  const distanceKm = getTripDistanceKm(readings) ?? 0;
  if (distanceKm < 0) {
    return 'negative';
  }
  return distanceKm > MAX_DAILY_DISTANCE_KM ? 'implausible' : null;
}

/** Returns the last odometer reading before `day`, from a sheet or a refuel. */
export function findLastKnownOdometer({
  day,
  sheets,
  refuels,
  timeZone,
}: {
  day: string;
  sheets: TripSheet[];
  refuels: { at: string; odometer: number }[];
  timeZone: string;
}): number | null {
  const sheetReadings = sheets.flatMap(sheet => {
    const odometer = sheet.odoEnd ?? sheet.odoStart;
    return odometer === null ? [] : [{ day: sheet.day, odometer }];
  });
  const refuelReadings = refuels.map(({ at, odometer }) => ({
    day: getDayAt(at, timeZone),
    odometer,
  }));
  const readings = [...sheetReadings, ...refuelReadings]
    .filter(reading => reading.day < day)
    .sort(
      (a, b) =>
        Date.parse(a.day) - Date.parse(b.day) || a.odometer - b.odometer,
    );
  return readings.at(-1)?.odometer ?? null;
}
