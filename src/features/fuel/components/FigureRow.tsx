import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { SPACING } from '../../../shared/theme';

/** Labelled figures side by side. They wrap when the card is too narrow. */
export function FigureRow({
  figures,
}: {
  figures: { label: string; value: string }[];
}): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="title">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  figure: { flexGrow: 1 },
});
