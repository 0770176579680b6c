import type { DriverStatus } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { RestProgressView } from './RestProgressView';
import { StopByLine } from './StopByLine';

export function hasDrivingAdvice(status: DriverStatus): boolean {
  return (
    status.restProgress !== null || status.currentPeriod?.activity === 'driving'
  );
}

/** When to stop while driving, and when to leave while resting. */
export function DrivingAdvice({
  status,
  isCentered,
}: {
  status: DriverStatus;
  isCentered?: boolean;
}): ReactElement | null {
  if (!hasDrivingAdvice(status)) {
    return null;
  }
  return status.restProgress ? (
    <RestProgressView status={status} />
  ) : (
    <StopByLine status={status} isCentered={isCentered} />
  );
}
