import type { FuelRecord } from '@kilopost/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, type ChipProps } from '../../../shared/components/Chip';
import { SPACING } from '../../../shared/theme';

export function getFlagChips(t: TFunction, record: FuelRecord): ChipProps[] {
  return [
    record.outsideDirective && t('fuel.outsideDirective'),
    record.exceedsMaxLitres && t('fuel.overLimit'),
  ]
    .filter(text => text !== false)
    .map(text => ({ tone: 'warning', icon: 'alert-outline', text }));
}

export function RecordChips({
  chips,
}: {
  chips: ChipProps[];
}): ReactElement | null {
  if (chips.length === 0) {
    return null;
  }
  return (
    <View style={styles.chips}>
      {chips.map(chip => (
        <Chip key={chip.text} {...chip} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
