import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { SPACING } from '../../../shared/theme';

/** A card's label with a chip beside it, or below it when the chip is wide. */
export function StopCardHeader({
  label,
  chip,
}: {
  label: string;
  chip: ReactNode;
}): ReactElement {
  return (
    <View style={styles.header}>
      <AppText
        variant="label"
        color="textSecondary"
        numberOfLines={3}
        style={styles.label}
      >
        {label}
      </AppText>
      {chip}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
