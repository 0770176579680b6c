import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateErrorCode } from '../../../i18n/translateErrorCode';
import { Banner } from '../../../shared/components/Banner';
import type { FuelWrite } from '../../../store/fuel/fuelWrites';
import { useStores } from '../../../store/hooks/useStores';

/** Says why a refuel has not reached dispatch. A queued one needs no banner. */
export function WriteProblemBanner({
  write,
}: {
  write: FuelWrite;
}): ReactElement | null {
  const { t } = useTranslation();
  const { sender } = useStores().sync;
  switch (write.status) {
    case 'queued':
      return null;
    case 'rejected':
      return (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          text={translateErrorCode(t, write.errorCode)}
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
            onPress: () => void sender.retryItem(write.id),
          }}
        />
      );
  }
}
