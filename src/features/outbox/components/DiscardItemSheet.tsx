import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { useSave } from '../../../shared/hooks/useSave';
import { useStores } from '../../../store/hooks/useStores';
import type { OutboxItem } from '../../../sync/outbox/outboxItem';
import { useItemSummary } from '../hooks/useItemSummary';

export function DiscardItemSheet({
  item,
  onClose,
}: {
  item: OutboxItem;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useStores().sync;
  const { runSave } = useSave();
  const { title } = useItemSummary(item);

  function discardItem(): void {
    runSave(() => outbox.removeItem(item.id, 'discarded'));
    onClose();
  }

  return (
    <ConfirmSheet
      icon="delete-outline"
      tone="danger"
      title={t('outbox.discard.title')}
      text={t('outbox.discard.text', { title })}
      confirmLabel={t('outbox.discard.confirm')}
      isDestructive
      onConfirm={discardItem}
      onClose={onClose}
    />
  );
}
