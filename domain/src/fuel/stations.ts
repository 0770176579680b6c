import type { Position } from '../common';

/** The IUGG mean radius. */
const EARTH_RADIUS_M = 6_371_008.8;

/** Letters whose stroke or ligature Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};

/** Returns `name` without case, accents, punctuation and spacing. */
export function normalizeStationName(name: string): string {
  const characters = name
    .normalize('NFKD')
    .toLowerCase()
    .match(/[\p{L}\p{N}]/gu);
  // A name of symbols alone would otherwise equal every other such name.
  return (
    characters
      ?.map(character => BASE_LETTERS[character] ?? character)
      .join('') ?? name.trim()
  );
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceMetres(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the stations nearest first, or in the given order when `position` is null. */
export function sortByDistance<Station extends Position>(
  stations: Station[],
  position: Position | null,
): Station[] {
  if (!position) {
    return stations;
  }
  return stations
    .map(station => ({
      station,
      distance: getDistanceMetres(position, station),
    }))
    .sort((a, b) => a.distance - b.distance)
    .map(({ station }) => station);
}
