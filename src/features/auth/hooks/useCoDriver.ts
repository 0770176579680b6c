import type { Driver } from '@kilopost/domain';
import { useStore } from 'zustand';
import { useStores } from '../../../store/hooks/useStores';

/** Returns the signed-in driver who is not the active one. */
export function useCoDriver(): Driver | undefined {
  return useStore(
    useStores().sync.sessions.store,
    ({ sessions, activeDriverId }) =>
      sessions.find(({ driver }) => driver.id !== activeDriverId)?.driver,
  );
}
