import { useState, type ReactElement } from 'react';
import { ChoiceSheet, type Choice } from './ChoiceSheet';
import { PickerField } from './PickerField';

interface ChoiceFieldProps<Value extends string> {
  label: string;
  value: Value;
  choices: Choice<Value>[];
  onChange: (value: Value) => void;
}

/** A form field whose value is picked in a sheet. */
export function ChoiceField<Value extends string>({
  label,
  value,
  choices,
  onChange,
}: ChoiceFieldProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectValue(newValue: Value): void {
    setIsSheetOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={
          choices.find(choice => choice.value === value)?.title ?? value
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={label}
          choices={choices}
          selectedValue={value}
          onSelect={selectValue}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
