import type { ReactElement } from 'react';
import { createThemedStyles, getTint, RADIUS, SIZE, SPACING } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

/** A ready-made answer that saves typing. */
export function Pill({ label, isSelected, onPress }: PillProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.pill, isSelected && styles.selectedPill]}
    >
      <AppText
        variant="captionStrong"
        color={isSelected ? 'accent' : 'text'}
        numberOfLines={1}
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
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: {
    borderColor: colors.accent,
    backgroundColor: getTint(colors.accent),
  },
}));
