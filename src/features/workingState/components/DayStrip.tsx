import type { Period, TimeSpan } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import {
  createThemedStyles,
  RADIUS,
  SPACING,
  useTheme,
} from '../../../shared/theme';
import { STATE_TONES } from '../../../shared/theme/workingStates';
import { getBarBounds } from '../chartScale';

/** A day on one line. Decorative: the totals beside it carry the information. */
export function DayStrip({
  periods,
  daySpan,
}: {
  periods: Period[];
  daySpan: TimeSpan;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.track}>
      <Svg width="100%" height={SPACING.sm}>
        {periods.map(period => (
          <Rect
            key={period.startMs}
            {...getBarBounds(period, daySpan)}
            height={SPACING.sm}
            fill={colors[STATE_TONES[period.activity]]}
          />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    borderRadius: RADIUS.round,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.surfaceRaised,
  },
}));
