import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { useIsConnected } from '../../../shared/hooks/useIsConnected';
import { useStores } from '../../../store/hooks/useStores';

export function OlderMonthsFooter(): ReactElement {
  const { t } = useTranslation();
  const { history } = useStores().fuel;
  const status = useStore(history.store, state => state.status);
  const isConnected = useIsConnected();

  function loadNextPage(): void {
    void history.loadNextPage();
  }

  if (status === 'complete' || !isConnected) {
    return (
      <AppText variant="caption" color="textSecondary" isCentered>
        {status === 'complete'
          ? t('fuel.log.noOlder')
          : t('fuel.log.olderOffline')}
      </AppText>
    );
  }
  if (status === 'failed') {
    return (
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        text={t('fuel.log.olderFailed')}
        action={{ label: t('common.retry'), onPress: loadNextPage }}
      />
    );
  }
  return (
    <Button
      variant="neutral"
      label={t('fuel.log.showOlder')}
      isBusy={status === 'loading'}
      onPress={loadNextPage}
    />
  );
}
