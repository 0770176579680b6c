import type { ReactElement } from 'react';
import { AppText } from '../../../shared/components/AppText';
import { Touchable } from '../../../shared/components/Touchable';
import {
  createThemedStyles,
  getTint,
  RADIUS,
  SIZE,
  SPACING,
} from '../../../shared/theme';
import { joinParts } from '../../../shared/utils/joinParts';

interface DayButtonProps {
  title: string;
  detail: string;
  isSelected: boolean;
  onPress: () => void;
}

export function DayButton({
  title,
  detail,
  isSelected,
  onPress,
}: DayButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={joinParts([title, detail], ', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selectedButton]}
    >
      <AppText
        variant="heading"
        color={isSelected ? 'accent' : 'text'}
        numberOfLines={1}
      >
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {detail}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: SIZE.row,
    minWidth: 2 * SIZE.row,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  selectedButton: {
    borderColor: colors.accent,
    backgroundColor: getTint(colors.accent),
  },
}));
