import type { ReactElement } from 'react';
import { Disc } from '../../../shared/components/Disc';
import { Row } from '../../../shared/components/Row';
import type { OutboxItem } from '../../../sync/outbox/outboxItem';
import { useItemSummary } from '../hooks/useItemSummary';
import { DeliveryChip } from './DeliveryChip';

export function QueuedItemRow({ item }: { item: OutboxItem }): ReactElement {
  const { icon, title, detail, openTarget } = useItemSummary(item);

  return (
    <Row
      leading={<Disc icon={icon} />}
      title={title}
      detail={detail}
      trailing={null}
      chip={<DeliveryChip recordId={item.id} />}
      onPress={openTarget}
      maxLineCount={2}
    />
  );
}
