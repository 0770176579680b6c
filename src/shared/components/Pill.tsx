import type { ReactElement, ReactNode } from 'react';
import { createThemedStyles, getTint, RADIUS, SIZE, SPACING } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  leading?: ReactNode;
  isSelected?: boolean;
  onPress: () => void;
}

/** A ready-made answer that saves typing. */
export function Pill({
  label,
  leading,
  isSelected,
  onPress,
}: PillProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.pill, isSelected && styles.selectedPill]}
    >
      {leading}
      <AppText
        variant="captionStrong"
        color={isSelected ? 'accent' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    minHeight: SIZE.touchTarget,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  selectedPill: {
    borderColor: colors.accent,
    backgroundColor: getTint(colors.accent),
  },
}));
