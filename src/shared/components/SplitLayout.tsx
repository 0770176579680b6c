import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWideWindow } from '../hooks/useIsWideWindow';
import { SPACING } from '../theme';

/** Two columns in a wide window, and one otherwise. A rotation keeps the children mounted. */
export function SplitLayout({
  primary,
  secondary,
}: {
  primary: ReactNode;
  secondary: ReactNode;
}): ReactElement {
  const isWide = useIsWideWindow();
  const sectionStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={isWide ? styles.row : styles.stack}>
      <View style={sectionStyle}>{primary}</View>
      <View style={sectionStyle}>{secondary}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.lg },
  stack: { gap: SPACING.md },
  column: { flex: 1 },
});
