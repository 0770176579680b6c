import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsConnected } from '../hooks/useIsConnected';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';

/** `idle` means that older entries may exist, and `complete` that none do. */
export type HistoryStatus = 'idle' | 'loading' | 'failed' | 'complete';

interface HistoryFooterProps {
  status: HistoryStatus;
  onLoad: () => void;
}

/** The end of a list whose older entries are fetched page by page. */
export function HistoryFooter({
  status,
  onLoad,
}: HistoryFooterProps): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();

  function renderContent(): ReactElement {
    if (status === 'complete' || !isConnected) {
      return (
        <AppText variant="caption" color="textSecondary" isCentered>
          {status === 'complete'
            ? t('common.history.complete')
            : t('common.history.offline')}
        </AppText>
      );
    }
    if (status === 'failed') {
      return (
        <Banner
          tone="warning"
          icon="cloud-alert-outline"
          text={t('common.history.failed')}
          action={{ label: t('common.retry'), onPress: onLoad }}
        />
      );
    }
    return (
      <Button
        variant="neutral"
        icon="history"
        label={t('common.history.load')}
        isBusy={status === 'loading'}
        onPress={onLoad}
      />
    );
  }

  return <View style={styles.footer}>{renderContent()}</View>;
}

const styles = StyleSheet.create({ footer: { paddingVertical: SPACING.md } });
