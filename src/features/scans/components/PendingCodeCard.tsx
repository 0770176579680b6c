import { toVisibleScanValue } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Card } from '../../../shared/components/Card';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import type { Barcode } from '../../../shared/services/camera';
import { SPACING } from '../../../shared/theme';
import { describeSymbology } from '../describeSymbology';

export function PendingCodeCard({
  barcode,
  isRepeat,
}: {
  barcode: Barcode;
  isRepeat: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {isRepeat && (
        <Banner tone="warning" icon="repeat" text={t('scans.repeat')} />
      )}
      <Card style={styles.card}>
        <SectionLabel text={describeSymbology(barcode.symbology, t)} />
        <AppText variant="title" isCentered isTabular style={styles.value}>
          {toVisibleScanValue(barcode.value)}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('scans.checkValue')}
        </AppText>
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.md },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  value: { alignSelf: 'stretch' },
});
