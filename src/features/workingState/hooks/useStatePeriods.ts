import { resolveStateEntries, type RecordedPeriod } from '@kilopost/domain';
import { useMemo } from 'react';
import { useCollectionView } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';

/** Returns the active driver's taps and manual records as one timeline. */
export function useStatePeriods(): RecordedPeriod[] {
  const entries = useCollectionView(useStores().workingTime.stateLog).data;
  return useMemo(() => resolveStateEntries(entries), [entries]);
}
