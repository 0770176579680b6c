import { useState, type ReactElement } from 'react';
import { v4 as generateUuid } from 'uuid';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useProfile } from '../../../store/hooks/useProfile';
import { FuelUnavailable } from '../components/FuelUnavailable';
import { RefuelForm } from '../components/RefuelForm';
import { useFuelRecord } from '../hooks/useFuelRecords';
import type { RefuelSubject } from '../hooks/useRefuelForm';

/** Adds a refuel, or corrects the one with `recordId`. */
export function RefuelFormScreen({
  route,
}: ScreenProps<'RefuelForm'>): ReactElement {
  const profile = useProfile();
  const original = useFuelRecord(route.params?.recordId);
  // Fixed when the form opens, so that a change by dispatch cannot discard typed text.
  const [subject] = useState<RefuelSubject | null>(() => {
    if (original) {
      const { id, vehicleId, driverId } = original.record;
      return { id, vehicleId, driverId, original };
    }
    return profile?.vehicle
      ? {
          id: generateUuid(),
          vehicleId: profile.vehicle.id,
          driverId: profile.driver.id,
        }
      : null;
  });
  return subject ? <RefuelForm subject={subject} /> : <FuelUnavailable />;
}
