import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../shared/components/ToastHost';
import { usePermission } from '../../../shared/hooks/usePermission';
import { useServices } from '../../../shared/services/ServicesContext';
import type { IconName } from '../../../shared/types/icons';
import { useStoredValue } from '../../../store/hooks/useStoredValue';
import { useStores } from '../../../store/hooks/useStores';
import { useDeviceStatus } from './useDeviceStatus';

interface AlertProblem {
  kind: 'noEngine' | 'noVoice' | 'notificationsOff' | 'batteryRestricted';
  icon: IconName;
  openSystemScreen: () => void;
}

/** Returns whatever keeps alerts from reaching the driver on this device. */
export function useAlertProblems(): AlertProblem[] {
  const { t, i18n } = useTranslation();
  const { foregroundService, logger, speaker } = useServices();
  const isVoiceOn = useStoredValue(useStores().announcer.isVoiceOn);
  const permission = usePermission('notifications');
  const isBatteryRestricted = useDeviceStatus(
    foregroundService.isBatteryRestricted,
  );
  const speechStatus = useDeviceStatus(
    useCallback(
      () => speaker.getStatus(i18n.language),
      [i18n.language, speaker],
    ),
  );

  function reportFailure(error: unknown): void {
    logger.warn('Could not open a system screen', error);
    showToast('warning', t('alerts.problems.settingsUnavailable'));
  }

  const problems: AlertProblem[] = [];
  if (isVoiceOn && speechStatus && speechStatus !== 'ready') {
    problems.push({
      kind: speechStatus,
      icon: 'volume-off',
      openSystemScreen: () =>
        void speaker.openInstaller(speechStatus).catch(reportFailure),
    });
  }
  if (permission.status && permission.status !== 'granted') {
    problems.push({
      kind: 'notificationsOff',
      icon: 'bell-off-outline',
      openSystemScreen: permission.requestAccess,
    });
  }
  if (isBatteryRestricted) {
    problems.push({
      kind: 'batteryRestricted',
      icon: 'battery-alert-variant-outline',
      openSystemScreen: () =>
        void foregroundService.openBatterySettings().catch(reportFailure),
    });
  }
  return problems;
}
