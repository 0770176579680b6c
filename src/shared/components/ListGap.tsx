import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';

/** The separator and footer of a virtualised list of cards. */
export function ListGap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({ gap: { height: SPACING.md } });
