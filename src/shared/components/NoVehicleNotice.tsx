import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** `text` says what the driver can do once dispatch assigns a vehicle. */
export function NoVehicleNotice({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="truck-alert-outline"
      tone="warning"
      title={t('home.noVehicle.title')}
      text={text}
    />
  );
}
