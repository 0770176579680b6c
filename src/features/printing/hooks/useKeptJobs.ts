import { useStore } from 'zustand';
import { useStores } from '../../../store/hooks/useStores';
import type { PrintJob } from '../../../store/printing/PrintJobs';

/** Returns the signed-in drivers' jobs that wait for a retry. */
export function useKeptJobs(): PrintJob[] {
  const { printJobs, sync } = useStores();
  const { jobs, activeKey } = useStore(printJobs.store);
  const sessions = useStore(sync.sessions.store, state => state.sessions);
  return jobs.filter(
    ({ key, driverId }) =>
      key !== activeKey &&
      sessions.some(({ driver }) => driver.id === driverId),
  );
}
