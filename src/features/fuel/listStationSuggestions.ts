import {
  normalizeStationName,
  sortByDistance,
  type FuelDirective,
  type FuelDirectiveItem,
  type FuelRecord,
  type Position,
} from '@kilopost/domain';

export interface StationSuggestion {
  name: string;
  normalizedName: string;
  /** Undefined for a station that only the log knows. */
  item?: FuelDirectiveItem;
  /** The currency of the latest refuel there. */
  currency?: string;
}

/** Returns each name once: the directive's stations, nearest first, then those of `records` (newest first). */
export function listStationSuggestions(
  directive: FuelDirective | null,
  position: Position | null,
  records: FuelRecord[],
): StationSuggestion[] {
  const suggestions = new Map<string, StationSuggestion>();

  function getOrAddSuggestion(name: string): StationSuggestion {
    const normalizedName = normalizeStationName(name);
    const suggestion = suggestions.get(normalizedName) ?? {
      name,
      normalizedName,
    };
    suggestions.set(normalizedName, suggestion);
    return suggestion;
  }

  for (const item of sortByDistance(directive?.items ?? [], position)) {
    getOrAddSuggestion(item.stationName).item ??= item;
  }
  for (const { station, currency } of records) {
    getOrAddSuggestion(station).currency ??= currency;
  }
  return Array.from(suggestions.values());
}
