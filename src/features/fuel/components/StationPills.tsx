import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Pill } from '../../../shared/components/Pill';
import { SPACING } from '../../../shared/theme';
import type { StationSuggestion } from '../listStationSuggestions';
import { RULE_APPEARANCES } from './StationRow';

const MAX_PILL_COUNT = 6;

interface StationPillsProps {
  suggestions: StationSuggestion[];
  onSelect: (name: string) => void;
}

export function StationPills({
  suggestions,
  onSelect,
}: StationPillsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.pills}
    >
      {suggestions.slice(0, MAX_PILL_COUNT).map(({ name, item }) => (
        <Pill
          key={name}
          label={name}
          leading={
            item && (
              <Icon
                name={RULE_APPEARANCES[item.rule].icon}
                color={RULE_APPEARANCES[item.rule].tone}
                size={20}
              />
            )
          }
          onPress={() => onSelect(name)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  pills: { gap: SPACING.sm },
});
