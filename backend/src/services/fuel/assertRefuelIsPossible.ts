import {
  findOdometerConflict,
  isRefuelInFuture,
  type RefuelReading,
} from '@kilopost/domain';
import { RequestError } from '../../http/RequestError';

/** Throws a RequestError when `reading` is in the future, or out of order with the vehicle's `readings`. */
export function assertRefuelIsPossible(
  readings: RefuelReading[],
  reading: RefuelReading,
): void {
  if (isRefuelInFuture(reading.at, new Date().toISOString())) {
    throw new RequestError(
      'refuel_in_future',
      `body.at: ${reading.at} is in the future`,
    );
  }
  const conflict = findOdometerConflict(readings, reading);
  if (conflict) {
    const { errorCode, bound } = conflict;
    throw new RequestError(
      errorCode,
      `body.odometer: ${reading.odometer} is out of order with the reading ${bound.odometer} at ${bound.at}`,
    );
  }
}
