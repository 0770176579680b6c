import type { ReactElement } from 'react';
import { Icon } from '../../../shared/components/Icon';
import { Pill } from '../../../shared/components/Pill';
import { PillStrip } from '../../../shared/components/PillStrip';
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
    <PillStrip>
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
    </PillStrip>
  );
}
