import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, RADIUS, SPACING, useTheme, type Tone } from '../theme';
import type { IconName } from '../types/icons';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface ChipProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({
  text,
  tone = 'textSecondary',
  icon,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: getTint(colors[tone]) }]}>
      {icon && <Icon name={icon} color={tone} size={16} />}
      <AppText variant="chip" color={tone} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.chip,
  },
  text: { flexShrink: 1 },
});
