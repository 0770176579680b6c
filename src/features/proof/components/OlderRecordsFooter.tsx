import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { useIsConnected } from '../../../shared/hooks/useIsConnected';
import { SPACING } from '../../../shared/theme';
import type { RecordHistory } from '../hooks/useRecordHistory';

export function OlderRecordsFooter({
  history,
}: {
  history: RecordHistory<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  return (
    <View style={styles.footer}>
      {history.isComplete && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('proof.nothingOlder')}
        </AppText>
      )}
      {!history.isComplete && isConnected && (
        <Button
          variant="neutral"
          icon="history"
          label={t('proof.showOlder')}
          isBusy={history.isLoading}
          onPress={history.loadOlderRecords}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingVertical: SPACING.md } });
