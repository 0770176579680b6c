import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  RADIUS,
  SPACING,
  useTheme,
  type Tone,
} from '../theme';

/** Decorative: the text beside it states the value. A `fraction` above 1 fills the bar. */
export function ProgressBar({
  fraction,
  tone,
}: {
  fraction: number;
  tone: Tone;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.track}>
      <View
        style={{
          width: `${100 * Math.min(1, fraction)}%`,
          backgroundColor: colors[tone],
        }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: SPACING.sm,
    flexDirection: 'row',
    borderRadius: RADIUS.round,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
}));
