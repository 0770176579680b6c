import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { SIZE, SPACING } from '../../../shared/theme';

export function DownloadProgress({
  fraction,
}: {
  fraction: number;
}): ReactElement {
  const formatter = useFormatter();
  // An error page can be larger than the file.
  const shownFraction = Math.min(fraction, 1);
  return (
    <View style={styles.progress}>
      <AppText variant="chip" color="accent" isCentered isTabular>
        {formatter.formatNumber(shownFraction, { style: 'percent' })}
      </AppText>
      <ProgressBar fraction={shownFraction} tone="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { minWidth: SIZE.touchTarget, gap: SPACING.xs },
});
