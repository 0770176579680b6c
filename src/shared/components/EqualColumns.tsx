import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';

/** Lays out buttons, fields or tiles side by side, all with the same width. */
export function EqualColumns({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child !== null && <View style={styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1 },
});
