import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import type { AppNavigation } from '../../../shared/types/navigation';
import { useStores } from '../../../store/hooks/useStores';
import { useSendItem } from '../hooks/useSendItem';

/** Offers a retry for a sheet whose sending failed, and the reason for one that was rejected. */
export function UndeliveredSheetBanner({ day }: { day: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { sender } = useStores().sync;
  const item = useSendItem(day);
  const action =
    item?.status === 'failed'
      ? {
          label: t('outbox.tryAgain'),
          onPress: () => void sender.retryItem(item.id),
        }
      : {
          label: t('tripSheets.undelivered.action'),
          onPress: () => navigation.navigate('Outbox'),
        };
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      text={t('tripSheets.undelivered.text')}
      action={action}
    />
  );
}
