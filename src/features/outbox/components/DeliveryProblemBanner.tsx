import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateErrorCode } from '../../../i18n/translateErrorCode';
import { Banner } from '../../../shared/components/Banner';
import { useStores } from '../../../store/hooks/useStores';
import type { OutboxItem } from '../../../sync/outbox/outboxItem';

/** Says why an item has not reached dispatch. A queued one needs no banner. */
export function DeliveryProblemBanner({
  item,
}: {
  item: OutboxItem;
}): ReactElement | null {
  const { t } = useTranslation();
  const { sender } = useStores().sync;

  switch (item.status) {
    case 'queued':
      return null;
    case 'rejected':
      return (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          text={translateErrorCode(t, item.errorCode)}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          icon="cloud-alert-outline"
          text={t('outbox.failed')}
          action={{
            label: t('outbox.tryAgain'),
            onPress: () => void sender.retryItem(item.id),
          }}
        />
      );
  }
}
