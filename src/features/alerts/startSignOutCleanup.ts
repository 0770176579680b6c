import type { Unsubscribe } from '../../shared/utils/emitter';
import type { AppStores } from '../../store/createAppStores';

/** Removes speech and notifications when the last driver signs out, so that the next one sees none. */
export function startSignOutCleanup({ sync }: AppStores): Unsubscribe {
  const { logger, notifications, speaker } = sync.services;
  return sync.sessions.onCrewChange(() => {
    if (!sync.sessions.getActiveDriverId()) {
      Promise.all([speaker.stopSpeaking(), notifications.cancelAll()]).catch(
        (error: unknown) => logger.warn('Could not clear the alerts', error),
      );
    }
  });
}
