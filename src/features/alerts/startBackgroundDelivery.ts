import type { Unsubscribe } from '../../shared/utils/emitter';
import type { AppStores } from '../../store/createAppStores';

/** Runs the foreground service while a driver is signed in, and asks once a launch for the notification permission. */
export function startBackgroundDelivery({
  i18n,
  sync,
}: AppStores): Unsubscribe {
  const { foregroundService, lifecycle, logger, permissions } = sync.services;
  let hasRequestedPermission = false;

  async function updateService(): Promise<void> {
    if (!sync.sessions.getActiveDriverId()) {
      await foregroundService.stopService();
      return;
    }
    // Android refuses to start the service from the background. Starting it at
    // each return also replaces one that a battery saver has stopped.
    if (!lifecycle.isInForeground()) {
      return;
    }
    await foregroundService.startService({
      channelName: i18n.t('alerts.service.channelName'),
      title: i18n.t('alerts.service.title'),
      body: i18n.t('alerts.service.text'),
    });
    if (!hasRequestedPermission) {
      hasRequestedPermission = true;
      await permissions.request('notifications');
    }
  }

  function tryUpdateService(): void {
    updateService().catch((error: unknown) =>
      logger.warn('Could not prepare the background delivery of alerts', error),
    );
  }

  const subscriptions = [
    sync.sessions.onCrewChange(tryUpdateService),
    lifecycle.onChange(tryUpdateService),
  ];
  i18n.on('languageChanged', tryUpdateService);
  tryUpdateService();
  return () => {
    i18n.off('languageChanged', tryUpdateService);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
