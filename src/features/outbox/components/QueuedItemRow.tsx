import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disc } from '../../../shared/components/Disc';
import { Row } from '../../../shared/components/Row';
import type { OutboxItem } from '../../../sync/outbox/outboxItem';
import { useItemSummary } from '../hooks/useItemSummary';
import { DeliveryChip } from './DeliveryChip';

export function QueuedItemRow({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const { icon, title, detail, openTarget } = useItemSummary(item);

  return (
    <Row
      leading={<Disc icon={icon} />}
      title={title}
      detail={detail}
      trailing={<DeliveryChip recordId={item.id} />}
      onPress={openTarget}
      maxLineCount={2}
    />
  );
}
