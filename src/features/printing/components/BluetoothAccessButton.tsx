import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useServices } from '../../../shared/services/ServicesContext';
import { useStores } from '../../../store/hooks/useStores';

/** Shows the system prompt, or opens the system settings when no prompt is possible. */
export function BluetoothAccessButton({
  status,
}: {
  status: 'requestable' | 'blocked';
}): ReactElement {
  const { t } = useTranslation();
  const { logger, permissions } = useServices();
  const { printerConnection } = useStores();

  function requestAccess(): void {
    const request =
      status === 'requestable'
        ? permissions.request('bluetooth')
        : permissions.openSettings();
    request
      .then(() => printerConnection.restoreConnection())
      .catch((error: unknown) =>
        logger.warn('Could not request the permission "bluetooth"', error),
      );
  }

  return (
    <Button
      label={t(`printer.bluetoothActions.${status}`)}
      onPress={requestAccess}
    />
  );
}
