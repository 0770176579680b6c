import { getTouchedDays } from './days';
import type { StateEntry, TripSheet, TripSheetUpdate } from './schemas';
import { createEmptyTripSheet } from './tripSheets';

/**
 * Adds an entry to a log that is sorted by `start`. A tap ends the tap before
 * it, and lasts until the tap after it.
 */
export function applyStateEntry(
  entries: StateEntry[],
  entry: StateEntry,
): StateEntry[] {
  const laterEntries = entries.slice(
    findLastIndex(entries, ({ start }) => start < entry.start) + 1,
  );
  if (laterEntries.some(({ id }) => id === entry.id)) {
    return entries;
  }
  const index = findLastIndex(entries, ({ start }) => start <= entry.start) + 1;
  const result = entries.slice();
  if (entry.manual) {
    result.splice(index, 0, entry);
    return result;
  }

  const previousIndex = findLastIndex(
    entries,
    ({ manual, start }) => !manual && start <= entry.start,
  );
  const previousTap = entries[previousIndex];
  if (previousTap && (!previousTap.end || previousTap.end > entry.start)) {
    result[previousIndex] = { ...previousTap, end: entry.start };
  }
  const nextTap = laterEntries.find(
    ({ manual, start }) => !manual && start > entry.start,
  );
  result.splice(index, 0, { ...entry, end: nextTap?.start ?? null });
  return result;
}

/** Searching from the end keeps the replay of a long outbox fast. React Native's typings lack the array method. */
function findLastIndex(
  entries: StateEntry[],
  isMatch: (entry: StateEntry) => boolean,
): number {
  for (let index = entries.length - 1; index >= 0; index -= 1) {
    const entry = entries[index];
    if (entry && isMatch(entry)) {
      return index;
    }
  }
  return -1;
}

/** An accepted sheet no longer changes. */
export function applyTripSheetUpdate(
  sheets: TripSheet[],
  day: string,
  update: TripSheetUpdate,
): TripSheet[] {
  const sheet =
    sheets.find(candidate => candidate.day === day) ??
    createEmptyTripSheet(day);
  if (sheet.status === 'accepted') {
    return sheets;
  }
  return [
    ...sheets.filter(candidate => candidate !== sheet),
    { ...sheet, ...update },
  ];
}

/** A manual record returns the sent days that it touches to draft, and flags the accepted ones. */
export function applyRecordToTripSheets(
  sheets: TripSheet[],
  record: { start: string; end: string },
  timeZone: string,
): TripSheet[] {
  const { firstDay, lastDay } = getTouchedDays(record, timeZone);
  return sheets.map(sheet => {
    if (sheet.day < firstDay || sheet.day > lastDay) {
      return sheet;
    }
    return sheet.status === 'accepted'
      ? { ...sheet, changedAfterAcceptance: true }
      : { ...sheet, status: 'draft' };
  });
}
