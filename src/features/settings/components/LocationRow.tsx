import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disc } from '../../../shared/components/Disc';
import { Row } from '../../../shared/components/Row';
import { usePermission } from '../../../shared/hooks/usePermission';

export function LocationRow(): ReactElement {
  const { t } = useTranslation();
  const { status, requestAccess } = usePermission('location');
  const isOff = status !== null && status !== 'granted';
  return (
    <Row
      leading={
        isOff ? (
          <Disc icon="map-marker-off" tone="warning" />
        ) : (
          <Disc icon="map-marker" />
        )
      }
      title={t('settings.location.title')}
      detail={status ? t(`settings.location.${status}`) : undefined}
      onPress={requestAccess}
    />
  );
}
