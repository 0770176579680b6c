import type { Position } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChoiceSheet,
  type Choice,
} from '../../../shared/components/ChoiceSheet';
import { useFuelFormatter } from '../hooks/useFuelFormatter';
import type { StationSuggestion } from '../listStationSuggestions';
import { RULE_APPEARANCES } from './StationRow';

/** Stations beyond these are found by typing. */
const MAX_CHOICE_COUNT = 20;

interface StationSheetProps {
  suggestions: StationSuggestion[];
  position: Position | null;
  selectedName: string | null;
  onSelect: (name: string) => void;
  onClose: () => void;
}

export function StationSheet({
  suggestions,
  position,
  selectedName,
  ...callbacks
}: StationSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFuelFormatter();

  function buildChoice({ name, item }: StationSuggestion): Choice<string> {
    if (!item) {
      return {
        value: name,
        title: name,
        detail: t('fuel.form.usedBefore'),
        icon: 'history',
      };
    }
    return {
      value: name,
      title: name,
      detail: formatter.formatStationRule(item, position),
      ...RULE_APPEARANCES[item.rule],
    };
  }

  return (
    <ChoiceSheet
      title={t('fuel.form.chooseStation')}
      choices={suggestions.slice(0, MAX_CHOICE_COUNT).map(buildChoice)}
      selectedValue={selectedName}
      {...callbacks}
    />
  );
}
