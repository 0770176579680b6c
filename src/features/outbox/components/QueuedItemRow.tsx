import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Chip } from '../../../shared/components/Chip';
import { Disc } from '../../../shared/components/Disc';
import { Row } from '../../../shared/components/Row';
import { useStores } from '../../../store/hooks/useStores';
import type { OutboxItem } from '../../../sync/outbox/outboxItem';
import { useItemSummary } from '../hooks/useItemSummary';

export function QueuedItemRow({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const { icon, title, detail, openTarget } = useItemSummary(item);
  const isSending = useStore(useStores().sync.outbox.store, state =>
    state.sendingIds.includes(item.id),
  );

  function renderStatus(): ReactElement {
    if (isSending) {
      return <Chip tone="accent" text={t('outbox.sending')} />;
    }
    return item.attemptCount > 0 ? (
      <Chip tone="warning" text={t('outbox.retrying')} />
    ) : (
      <Chip text={t('outbox.queued')} />
    );
  }

  return (
    <Row
      leading={<Disc icon={icon} />}
      title={title}
      detail={detail}
      trailing={renderStatus()}
      onPress={openTarget}
      maxLineCount={2}
    />
  );
}
