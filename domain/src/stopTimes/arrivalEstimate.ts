import { HOUR_MS, MINUTE_MS, toIsoString, type Position } from '../common';
import {
  findDriveEndMs,
  MAX_WEEKLY_DRIVING_MS,
  type DriverStatus,
} from '../drivingLimits';
import { getDistanceMetres } from '../fuel';
import { findNextStop, type Route, type Stop } from '../routes';
import {
  ceilToMinutes,
  clipPeriods,
  compareStrictness,
  flattenPeriods,
  isDrivingPeriod,
  sumDurationsMs,
} from '../workingTime';

/** The assumed ratio of road distance to great-circle distance. */
const ROAD_FACTOR = 1.3;
/** The assumed mean speed of a truck that is limited to 80 km/h. */
const MEAN_SPEED_METRES_PER_HOUR = 70_000;
/** An arrival this close to the end of the window is tight. */
const TIGHT_MARGIN_MS = 15 * MINUTE_MS;

interface ArrivalEstimateInput {
  route: Route;
  position: Position | null;
  status: DriverStatus;
  /** Must be calculated for the same time as `status`. */
  coDriverStatus: DriverStatus | null;
}

export interface ArrivalEstimate {
  /** Rounded up to a whole minute. */
  arrivalAt: string;
  /** The breaks and rests before the arrival. */
  restMin: number;
  /** Null for a stop without a time window. */
  punctuality: 'onTime' | 'tight' | 'late' | null;
  lateMin: number;
}

/** Estimates the arrival at the route's next stop. Null once there, or when the driving time is unknown. */
export function estimateArrival(
  input: ArrivalEstimateInput,
): ArrivalEstimate | null {
  const { route, position, status, coDriverStatus } = input;
  const stop = findNextStop(route);
  if (stop?.status !== 'pending') {
    return null;
  }
  const drivingMs =
    getPlannedRemainderMs(input, stop) ??
    (position && estimateDrivingMs(position, stop));
  // A longer leg indicates wrong coordinates, such as 0, 0.
  if (drivingMs === null || drivingMs > MAX_WEEKLY_DRIVING_MS) {
    return null;
  }
  const endMs = findDriveEndMs(status, coDriverStatus, drivingMs);
  const arrivalMs = ceilToMinutes(endMs) * MINUTE_MS;
  const marginMs = stop.windowTo
    ? Date.parse(stop.windowTo) - arrivalMs
    : Infinity;
  return {
    arrivalAt: toIsoString(arrivalMs),
    restMin: ceilToMinutes(endMs - status.rules.timeline.nowMs - drivingMs),
    punctuality:
      stop.windowFrom || stop.windowTo ? getPunctuality(marginMs) : null,
    lateMin: Math.max(0, ceilToMinutes(-marginMs)),
  };
}

function getPunctuality(marginMs: number): ArrivalEstimate['punctuality'] {
  if (marginMs < 0) {
    return 'late';
  }
  return marginMs <= TIGHT_MARGIN_MS ? 'tight' : 'onTime';
}

function estimateDrivingMs(from: Position, to: Position): number {
  const roadMetres = getDistanceMetres(from, to) * ROAD_FACTOR;
  return Math.round((roadMetres / MEAN_SPEED_METRES_PER_HOUR) * HOUR_MS);
}

/** Returns `plannedDriveMin` less the crew's driving on the leg. Null when the plan is absent, void or used up. */
function getPlannedRemainderMs(
  { route, status, coDriverStatus }: ArrivalEstimateInput,
  stop: Stop,
): number | null {
  const legStart = findLegStart(route, stop);
  if (stop.plannedDriveMin === null || legStart === null) {
    return null;
  }
  const { periods, nowMs } = status.rules.timeline;
  const legPeriods = clipPeriods(
    periods.concat(coDriverStatus?.rules.timeline.periods ?? []),
    { startMs: Date.parse(legStart), endMs: nowMs },
  );
  // Without any record on the leg, the truck is assumed to have left at its start.
  const drivenMs =
    legPeriods.length === 0
      ? Math.max(0, nowMs - Date.parse(legStart))
      : sumDurationsMs(
          flattenPeriods(legPeriods.filter(isDrivingPeriod), compareStrictness),
        );
  const remainingMs = stop.plannedDriveMin * MINUTE_MS - drivenMs;
  return remainingMs >= 0 ? remainingMs : null;
}

/**
 * Returns the departure from the preceding stop, or null when the truck comes from
 * elsewhere. The first leg starts with the route.
 */
function findLegStart(route: Route, stop: Stop): string | null {
  const lastDeparture = route.stops
    .flatMap(other => getDeparture(other) ?? [])
    .sort()
    .at(-1);
  const previousStop = route.stops[route.stops.indexOf(stop) - 1];
  if (!previousStop) {
    return lastDeparture ? null : (route.startedAt ?? route.updatedAt);
  }
  const departure = getDeparture(previousStop);
  return departure === lastDeparture ? departure : null;
}

/** Returns null for a stop that the truck has not left, or never reached. */
function getDeparture({ arrivedAt, doneAt, skippedAt }: Stop): string | null {
  return doneAt ?? (arrivedAt && skippedAt);
}
