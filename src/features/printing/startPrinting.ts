import type { Unsubscribe } from '../../shared/utils/emitter';
import type { AppStores } from '../../store/createAppStores';

/** Reads the kept jobs and keeps the last printer connected. Returns a function that stops it. */
export function startPrinting({
  printerConnection,
  printJobs,
  sync,
}: AppStores): Unsubscribe {
  printJobs
    .loadJobs()
    .catch((error: unknown) =>
      sync.services.logger.warn('Could not read the print jobs', error),
    );
  const subscriptions = [
    printerConnection.startMonitoring(),
    printJobs.startBackgroundRelease(),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
