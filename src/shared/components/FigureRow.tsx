import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '../theme';
import { AppText } from './AppText';

interface Figure {
  label: string;
  value: string;
  tone?: Tone;
}

/** Labelled figures side by side. They wrap when the card is too narrow. */
export function FigureRow({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, tone }) => (
        <View key={label} accessible aria-label={`${label}, ${value}`}>
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="title" color={tone} isTabular>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.md,
  },
});
