import { useState, type ReactElement } from 'react';
import type { IconName } from '../types/icons';
import { ChoiceSheet, type Choice } from './ChoiceSheet';
import { Disc } from './Disc';
import { Row } from './Row';

export interface ChoiceRowProps<Value extends string> {
  icon: IconName;
  title: string;
  choices: Choice<Value>[];
  value: Value | null;
  /** The detail while `value` is null. */
  placeholder?: string;
  onSelect: (value: Value) => void;
}

/** A row that shows its current choice and opens a sheet of the others. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  choices,
  value,
  placeholder,
  onSelect,
}: ChoiceRowProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectValue(newValue: Value): void {
    setIsSheetOpen(false);
    onSelect(newValue);
  }

  return (
    <>
      <Row
        leading={<Disc icon={icon} />}
        title={title}
        detail={
          choices.find(choice => choice.value === value)?.title ?? placeholder
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={title}
          choices={choices}
          selectedValue={value}
          onSelect={selectValue}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
