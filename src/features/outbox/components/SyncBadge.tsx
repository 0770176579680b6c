import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '../../../shared/components/IconButton';
import { useIsConnected } from '../../../shared/hooks/useIsConnected';
import type { AppNavigation } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import { useCollectionView } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';

/** The cloud button of every header. It shows the state of the outbox and opens it. */
export function SyncBadge(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { outbox, profile } = useStores().sync;
  const count = useStore(outbox.store, ({ items }) => items.length);
  const problemCount = useStore(
    outbox.store,
    ({ items }) => items.filter(item => item.status !== 'queued').length,
  );
  const isConnected = useIsConnected();
  // The profile is polled while the socket is down, so its error means that the backend is unreachable.
  const { hasError } = useCollectionView(profile);

  const buttonProps = { count, onPress: () => navigation.navigate('Outbox') };
  const waitingLabel = t('outbox.badge.waiting', { count });
  if (problemCount > 0) {
    return (
      <IconButton
        {...buttonProps}
        icon="cloud-alert-outline"
        tone="danger"
        label={t('outbox.badge.attention', { count: problemCount })}
      />
    );
  }
  if (!isConnected || hasError) {
    const label = joinParts(
      [t('common.noConnection'), count > 0 && waitingLabel],
      ', ',
    );
    return (
      <IconButton
        {...buttonProps}
        icon="cloud-off-outline"
        tone="warning"
        label={label}
      />
    );
  }
  if (count > 0) {
    return (
      <IconButton
        {...buttonProps}
        icon="cloud-upload-outline"
        tone="accent"
        label={waitingLabel}
      />
    );
  }
  return (
    <IconButton
      {...buttonProps}
      icon="cloud-check-outline"
      tone="success"
      label={t('outbox.badge.synced')}
    />
  );
}
