import type { Position } from '../common';
import { getDayAt } from '../workingTime';
import type { FuelDirective, FuelDirectiveItem, FuelRecord } from './schemas';
import {
  getDistanceMetres,
  normalizeStationName,
  sortByDistance,
} from './stations';

export const FORBIDDEN_RADIUS_M = 500;

export interface StationVisit {
  directive: FuelDirective | null;
  /** As the driver typed it. */
  stationName: string;
  position: Position | null;
}

interface DirectiveViolation {
  reason: 'forbiddenStation' | 'nearForbiddenStation' | 'unlistedStation';
  /** The station that `reason` refers to. */
  stationName: string;
}

export type DirectiveFlags = Pick<
  FuelRecord,
  'outsideDirective' | 'exceedsMaxLitres'
>;

/** Returns the newest directive that is valid on `day` (YYYY-MM-DD). */
export function findDirectiveOnDay(
  directives: FuelDirective[],
  day: string,
): FuelDirective | null {
  const validDirectives = directives
    .filter(({ validFrom, validTo }) => validFrom <= day && day <= validTo)
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  return validDirectives.at(-1) ?? null;
}

/** Returns the first directive that starts after `day` and applies on its own first day. */
export function findUpcomingDirective(
  directives: FuelDirective[],
  day: string,
): FuelDirective | null {
  const upcomingDirective = directives
    .filter(({ validFrom }) => validFrom > day)
    .sort((a, b) => Date.parse(a.validFrom) - Date.parse(b.validFrom))
    .find(
      directive =>
        findDirectiveOnDay(directives, directive.validFrom) === directive,
    );
  return upcomingDirective ?? null;
}

/**
 * Returns the item with the visit's name. Of several, as in a chain, an allowed
 * one wins: the nearest, or without a position the one with the highest limit.
 */
function findListedStation({
  directive,
  stationName,
  position,
}: StationVisit): FuelDirectiveItem | undefined {
  const normalizedName = normalizeStationName(stationName);
  const matches = (directive?.items ?? [])
    .filter(item => normalizeStationName(item.stationName) === normalizedName)
    .sort((a, b) => getLitreLimit(b) - getLitreLimit(a));
  return (
    sortByDistance(matches, position).find(item => item.rule === 'allowed') ??
    matches[0]
  );
}

function getLitreLimit({ maxLitres }: FuelDirectiveItem): number {
  return maxLitres ?? Number.MAX_VALUE;
}

export function findDirectiveViolation(
  visit: StationVisit,
): DirectiveViolation | null {
  const { directive, stationName, position } = visit;
  if (!directive) {
    return null;
  }
  const listedStation = findListedStation(visit);
  if (listedStation?.rule === 'forbidden') {
    return {
      reason: 'forbiddenStation',
      stationName: listedStation.stationName,
    };
  }
  const nearbyStation = directive.items.find(
    item =>
      item.rule === 'forbidden' &&
      position &&
      getDistanceMetres(position, item) <= FORBIDDEN_RADIUS_M,
  );
  if (nearbyStation) {
    return {
      reason: 'nearForbiddenStation',
      stationName: nearbyStation.stationName,
    };
  }
  return listedStation ? null : { reason: 'unlistedStation', stationName };
}

/** Whether the station is not listed as allowed, or `position` is within 500 m of a forbidden one. */
export function isOutsideDirective(visit: StationVisit): boolean {
  return findDirectiveViolation(visit) !== null;
}

/** Returns the allowed station's `maxLitres` when `litres` is above it, and otherwise null. */
export function findExceededLimit(
  visit: StationVisit,
  litres: string,
): number | null {
  const station = findListedStation(visit);
  return station?.rule === 'allowed' && Number(litres) > getLitreLimit(station)
    ? station.maxLitres
    : null;
}

/** Pairs a record with the directive of its day in `timeZone`. */
export function getStationVisit(
  { at, station, lat, lon }: Pick<FuelRecord, 'at' | 'station' | 'lat' | 'lon'>,
  directives: FuelDirective[],
  timeZone: string,
): StationVisit {
  return {
    directive: findDirectiveOnDay(directives, getDayAt(at, timeZone)),
    stationName: station,
    position: lat === null || lon === null ? null : { lat, lon },
  };
}

export function getDirectiveFlags(
  visit: StationVisit,
  litres: string,
): DirectiveFlags {
  return {
    outsideDirective: isOutsideDirective(visit),
    exceedsMaxLitres: findExceededLimit(visit, litres) !== null,
  };
}
