import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, FIXED_COLORS, RADIUS } from '../theme';
import { Row } from './Row';

interface SwitchRowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which is an easier target in a moving cab. */
export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      {...rowProps}
      selection={{ role: 'switch', isChecked: value }}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={[styles.thumb, value && styles.checkedThumb]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surfaceRaised,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: {
    width: 18,
    height: 18,
    margin: 5,
    borderRadius: RADIUS.round,
    backgroundColor: colors.textSecondary,
  },
  checkedThumb: {
    width: 26,
    height: 26,
    margin: 1,
    backgroundColor: FIXED_COLORS.paper,
  },
}));
