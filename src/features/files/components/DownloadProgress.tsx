import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import {
  createThemedStyles,
  RADIUS,
  SIZE,
  SPACING,
} from '../../../shared/theme';

export function DownloadProgress({
  fraction,
}: {
  fraction: number;
}): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  // An error page can be larger than the file.
  const shownFraction = Math.min(fraction, 1);
  return (
    <View style={styles.progress}>
      <AppText variant="chip" color="accent" isCentered isTabular>
        {formatter.formatNumber(shownFraction, { style: 'percent' })}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${100 * shownFraction}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  progress: { minWidth: SIZE.touchTarget, gap: SPACING.xs },
  track: {
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  bar: { height: SPACING.xs, backgroundColor: colors.accent },
}));
