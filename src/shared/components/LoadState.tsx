import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

export interface LoadStatus {
  isConnected: boolean;
  hasError: boolean;
  /** True while a fetch that the driver asked for is running. */
  isRefreshing: boolean;
  refreshData: () => void;
}

/** Stands in for data that has never been fetched: offline, failed, or loading. */
export function LoadPlaceholder({
  status,
  cardCount,
}: {
  status: LoadStatus;
  cardCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  if (!status.isConnected) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('common.noConnection')}
        text={t('common.load.offlineText')}
      />
    );
  }
  if (status.hasError) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        tone="danger"
        title={t('common.load.errorTitle')}
        text={t('common.load.errorText')}
        action={{
          label: t('common.retry'),
          icon: 'refresh',
          isBusy: status.isRefreshing,
          onPress: status.refreshData,
        }}
      />
    );
  }
  return <Skeleton cardCount={cardCount} />;
}

/** Says that the cached data on screen may be out of date. */
export function StaleDataBanner({
  status,
  offlineText,
}: {
  status: LoadStatus;
  offlineText?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!status.isConnected) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        text={offlineText ?? t('common.load.offlineBanner')}
      />
    );
  }
  if (status.hasError) {
    return (
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        text={t('common.load.errorBanner')}
        action={{ label: t('common.retry'), onPress: status.refreshData }}
      />
    );
  }
  return null;
}
