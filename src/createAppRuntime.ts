import { startAlerts } from './features/alerts/startAlerts';
import { startRejectionToasts } from './features/outbox/startRejectionToasts';
import { startPrinting } from './features/printing/startPrinting';
import { startLanguageSelection } from './features/settings/startLanguageSelection';
import type { Services } from './shared/services/Services';
import type { Unsubscribe } from './shared/utils/emitter';
import { createAppStores, type AppStores } from './store/createAppStores';

export interface AppRuntime {
  services: Services;
  stores: AppStores;
  /** Reads the device's data and starts the background work. It never rejects. */
  startApp: () => Promise<void>;
  stopApp: () => void;
}

/**
 * Builds the part of the app that runs without a screen. It lives outside React
 * because Android destroys the activity while the process keeps running.
 */
export function createAppRuntime(services: Services): AppRuntime {
  const stores = createAppStores(services);
  let backgroundTasks: Unsubscribe[] = [];

  async function startApp(): Promise<void> {
    stores.startup.setState({ status: 'loading' });
    try {
      await stores.sync.loadFromDevice();
    } catch (error) {
      services.logger.warn('Could not read the device storage', error);
      stores.startup.setState({ status: 'failed' });
      return;
    }
    backgroundTasks = [
      // First, because the other tasks produce text.
      startLanguageSelection(stores),
      startAlerts(stores),
      startPrinting(stores),
      startRejectionToasts(stores),
      stores.position.startTracking(),
      stores.arrival.startEstimating(),
      stores.files.startCaching(),
      stores.sync.startSync(),
      stores.temperatures.startCaching(),
    ];
    stores.startup.setState({ status: 'ready' });
  }

  function stopApp(): void {
    backgroundTasks.forEach(stopTask => stopTask());
  }

  return { services, stores, startApp, stopApp };
}
