import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSegment } from '../../../shared/components/Card';
import { ListGap } from '../../../shared/components/ListGap';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import type { OutboxItem } from '../../../sync/outbox/outboxItem';
import { ProblemItemCard } from './ProblemItemCard';
import { QueuedItemRow } from './QueuedItemRow';

interface OutboxListProps {
  items: OutboxItem[];
  onDiscard: (item: OutboxItem) => void;
}

/** Lists the items that need the driver first, then the queued ones. */
export function OutboxList({
  items,
  onDiscard,
}: OutboxListProps): ReactElement {
  const { t } = useTranslation();
  const problemItems = items.filter(item => item.status !== 'queued');
  const queuedItems = items.filter(item => item.status === 'queued');

  function renderItem({ item }: { item: OutboxItem }): ReactElement {
    const isQueued = item.status === 'queued';
    const isFirst = item === problemItems[0] || item === queuedItems[0];
    return (
      <>
        {isFirst && (
          <SectionLabel
            text={
              isQueued ? t('outbox.savedOnDevice') : t('outbox.needsAttention')
            }
          />
        )}
        {isFirst && <ListGap />}
        {isQueued ? (
          <CardSegment isFirst={isFirst} isLast={item === queuedItems.at(-1)}>
            <QueuedItemRow item={item} />
          </CardSegment>
        ) : (
          <ProblemItemCard item={item} onDiscard={() => onDiscard(item)} />
        )}
        {!isQueued && <ListGap />}
      </>
    );
  }

  return (
    <FlashList
      data={[...problemItems, ...queuedItems]}
      keyExtractor={item => item.id}
      getItemType={item => item.status}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={ListGap}
    />
  );
}
