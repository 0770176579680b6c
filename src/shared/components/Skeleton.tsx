import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { Card } from './Card';

/** Placeholder cards for a first load. */
export function Skeleton({
  cardCount = 3,
}: {
  cardCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <View style={[styles.line, styles.titleLine]} />
          <View style={[styles.line, styles.longLine]} />
          <View style={[styles.line, styles.shortLine]} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { gap: SPACING.md },
  line: {
    height: SPACING.lg,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.surfaceRaised,
  },
  titleLine: { width: '55%', height: SPACING.xl },
  longLine: { width: '85%' },
  shortLine: { width: '35%' },
}));
