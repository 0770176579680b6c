import type { PageDirection } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../shared/components/AppText';
import { Pill } from '../../../shared/components/Pill';
import { useIsConnected } from '../../../shared/hooks/useIsConnected';
import { SIZE, SPACING, useTheme } from '../../../shared/theme';
import type { ThreadStore } from '../../../store/messages/ThreadStore';

interface MissingPageRowProps {
  threadStore: ThreadStore;
  direction: PageDirection;
}

export function MissingPageRow({
  threadStore,
  direction,
}: MissingPageRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isConnected = useIsConnected();
  const status = useStore(
    threadStore.store,
    state => state.pageStatuses[direction],
  );
  return (
    <View style={styles.row}>
      {!isConnected && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('messages.pages.offline')}
        </AppText>
      )}
      {isConnected && status === 'loading' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.accent}
        />
      )}
      {isConnected && status !== 'loading' && (
        <Pill
          label={t(
            `messages.pages.${status === 'failed' ? status : direction}`,
          )}
          onPress={() => void threadStore.loadPage(direction)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.row,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: SPACING.sm,
  },
});
