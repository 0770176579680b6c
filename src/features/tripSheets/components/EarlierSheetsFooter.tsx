import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { SPACING } from '../../../shared/theme';
import { useStores } from '../../../store/hooks/useStores';

export function EarlierSheetsFooter(): ReactElement {
  const { t } = useTranslation();
  const { fetchEarlierSheets } = useStores().workingTime;
  const [status, setStatus] = useState<
    'partial' | 'loading' | 'complete' | 'failed'
  >('partial');

  function loadEarlierSheets(): void {
    setStatus('loading');
    void fetchEarlierSheets().then(setStatus);
  }

  return (
    <View style={styles.footer}>
      {status === 'failed' && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          text={t('tripSheets.earlier.failed')}
        />
      )}
      {status === 'complete' ? (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('tripSheets.earlier.complete')}
        </AppText>
      ) : (
        <Button
          variant="neutral"
          icon="history"
          label={t('tripSheets.earlier.action')}
          isBusy={status === 'loading'}
          onPress={loadEarlierSheets}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, paddingVertical: SPACING.md },
});
