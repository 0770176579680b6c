import type { ReactElement } from 'react';
import { createThemedStyles, RADIUS, SIZE, type Tone } from '../theme';
import type { IconName } from '../types/icons';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  count?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  count = 0,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.button}
    >
      <Icon name={icon} color={tone} />
      <CountBadge count={count} tone={tone} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  badge: { position: 'absolute', top: -6, right: -6 },
}));
