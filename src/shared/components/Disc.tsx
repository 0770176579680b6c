import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, RADIUS, useTheme, type Tone } from '../theme';
import type { IconName } from '../types/icons';
import { AppText } from './AppText';
import { Icon } from './Icon';

const SIZES = {
  small: { diameter: 32, iconSize: 18, textVariant: 'chip' },
  medium: { diameter: 44, iconSize: 24, textVariant: 'button' },
  large: { diameter: 88, iconSize: 44, textVariant: 'title' },
} as const;

interface DiscProps {
  icon?: IconName;
  /** Shown when there is no icon. */
  text?: string;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

/** An icon, a number or initials on a tinted circle. */
export function Disc({
  icon,
  text,
  tone = 'accent',
  size = 'medium',
}: DiscProps): ReactElement {
  const { colors } = useTheme();
  const { diameter, iconSize, textVariant } = SIZES[size];
  return (
    <View
      style={[
        styles.disc,
        {
          width: diameter,
          height: diameter,
          backgroundColor: getTint(colors[tone]),
        },
      ]}
    >
      {icon ? (
        <Icon name={icon} color={tone} size={iconSize} />
      ) : (
        <AppText variant={textVariant} color={tone} allowFontScaling={false}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
