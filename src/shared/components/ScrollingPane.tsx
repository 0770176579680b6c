import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** Fills its parent with a notice or placeholder, which can be taller than a landscape window. */
export function ScrollingPane({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
