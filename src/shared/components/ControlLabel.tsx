import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName, TextVariant } from '../theme';
import { AppText } from './AppText';

interface ControlLabelProps {
  text: string;
  variant: TextVariant;
  color?: ColorName;
}

/** The centred text of a control. Several words wrap; a single word shrinks, so that it never breaks. */
export function ControlLabel({
  text,
  variant,
  color,
}: ControlLabelProps): ReactElement {
  const isSingleWord = !text.includes(' ');
  return (
    <AppText
      variant={variant}
      color={color}
      isCentered
      numberOfLines={isSingleWord ? 1 : undefined}
      adjustsFontSizeToFit={isSingleWord}
      style={styles.label}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
