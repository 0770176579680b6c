import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SPACING, type Tone } from '../theme';
import type { IconName } from '../types/icons';

interface AdviceLineProps {
  icon: IconName;
  tone: Tone;
  text: string;
  isCompact?: boolean;
  isCentered?: boolean;
}

/** One answer. Its text takes the tone only when the driver has to act. */
export function AdviceLine({
  icon,
  tone,
  text,
  isCompact,
  isCentered,
}: AdviceLineProps): ReactElement {
  return (
    <View style={[styles.line, isCentered && styles.centered]}>
      <Icon name={icon} color={tone} size={isCompact ? 16 : 20} />
      <AppText
        variant={isCompact ? 'captionStrong' : 'heading'}
        color={tone === 'warning' || tone === 'danger' ? tone : 'text'}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
