import type { ReactElement } from 'react';
import { ActivityIndicator, type GestureResponderEvent } from 'react-native';
import {
  createThemedStyles,
  RADIUS,
  SIZE,
  SPACING,
  useTheme,
  type ColorName,
} from '../theme';
import type { IconName } from '../types/icons';
import { registerTap } from '../utils/registerTap';
import { ControlLabel } from './ControlLabel';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'outlined' | 'neutral' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  filled: 'onAccent',
  outlined: 'accent',
  neutral: 'text',
  destructive: 'onAccent',
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled,
  isBusy,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];

  // The next screen or sheet has its own button under the finger, such as Arrived after Save.
  function pressUnlessRepeated(event: GestureResponderEvent): void {
    if (!registerTap(event).isRepeat) {
      onPress();
    }
  }

  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : pressUnlessRepeated}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[styles.button, styles[variant]]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <ControlLabel text={label} variant="button" color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  filled: { backgroundColor: colors.accent },
  outlined: { borderWidth: 1.5, borderColor: colors.accent },
  neutral: { backgroundColor: colors.surfaceRaised },
  destructive: { backgroundColor: colors.danger },
}));
