import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { StaleDataBanner } from '../../../shared/components/LoadState';
import { Screen } from '../../../shared/components/Screen';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useCollection } from '../../../store/hooks/useCollection';
import { useNow } from '../../../store/hooks/useNow';
import { useStoredValue } from '../../../store/hooks/useStoredValue';
import { useStores } from '../../../store/hooks/useStores';
import { DiscardItemSheet } from '../components/DiscardItemSheet';
import { OutboxList } from '../components/OutboxList';

export function OutboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { clock, outbox, profile, sender } = useStores().sync;
  const formatter = useFormatter();
  const now = useNow();
  const status = useCollection(profile);
  const items = useStore(outbox.store, state => state.items);
  const { lastContactAt } = useStoredValue(clock.contact);
  const [discardId, setDiscardId] = useState<string | null>(null);
  const itemToDiscard = items.find(item => item.id === discardId);
  const canSendNow =
    status.isConnected &&
    items.some(item => item.status !== 'rejected' && item.attemptCount > 0);

  function sendAllItems(): void {
    sender.resumeQueuedItems();
    sender.reattemptFailedItems();
  }

  return (
    <Screen
      title={t('outbox.title')}
      subtitle={
        lastContactAt
          ? t('outbox.lastContact', {
              time: formatter.formatShortTime(lastContactAt, now),
            })
          : undefined
      }
      isScrollable={items.length === 0}
      footer={
        canSendNow && (
          <Button
            icon="cloud-upload-outline"
            label={t('outbox.sendNow')}
            onPress={sendAllItems}
          />
        )
      }
    >
      <StaleDataBanner status={status} />
      {items.length > 0 ? (
        <OutboxList items={items} onDiscard={item => setDiscardId(item.id)} />
      ) : (
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title={t('outbox.empty.title')}
          text={t('outbox.empty.text')}
        />
      )}
      {itemToDiscard && (
        <DiscardItemSheet
          item={itemToDiscard}
          onClose={() => setDiscardId(null)}
        />
      )}
    </Screen>
  );
}
