import type { Driver, Profile } from '@kilopost/domain';
import { useStore } from 'zustand';
import { useCollectionView } from './useCollection';
import { useStores } from './useStores';

/** Returns the active driver's company, vehicle and crew, or null before the first fetch. */
export function useProfile(): Profile | null {
  return useCollectionView(useStores().sync.profile).data;
}

/** Returns the active driver, who is known from sign-in even before the profile is fetched. */
export function useActiveDriver(): Driver | undefined {
  const sessionDriver = useStore(
    useStores().sync.sessions.store,
    ({ sessions, activeDriverId }) =>
      sessions.find(({ driver }) => driver.id === activeDriverId)?.driver,
  );
  return useProfile()?.driver ?? sessionDriver;
}

/** Returns the zone that cuts days and months, or UTC before the profile is fetched. */
export function useCompanyTimeZone(): string {
  return useProfile()?.company.timeZone ?? 'UTC';
}
