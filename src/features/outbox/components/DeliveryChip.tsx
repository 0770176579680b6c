import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../shared/components/Chip';
import { getDeliveryChip } from '../deliveryStates';
import { useDeliveryState } from '../hooks/useDeliveryState';

export function DeliveryChip({ recordId }: { recordId: string }): ReactElement {
  const { t } = useTranslation();
  return <Chip {...getDeliveryChip(t, useDeliveryState(recordId))} />;
}
