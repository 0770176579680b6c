import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../../package.json';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Logo } from '../../../shared/components/Logo';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { SPACING } from '../../../shared/theme';

export function AboutHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Card style={styles.card}>
        <Logo size={72} />
        <View style={styles.texts}>
          <AppText variant="title">{t('common.appName')}</AppText>
          <AppText>{t('about.version', { version })}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('about.mapCredit')}
          </AppText>
        </View>
      </Card>
      <SectionLabel text={t('about.licenses')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1 },
});
