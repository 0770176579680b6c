import { useState, type ReactElement } from 'react';
import {
  ChoiceSheet,
  type Choice,
} from '../../../shared/components/ChoiceSheet';
import { Disc } from '../../../shared/components/Disc';
import { Row } from '../../../shared/components/Row';
import { useSave } from '../../../shared/hooks/useSave';
import type { IconName } from '../../../shared/types/icons';

interface ChoiceSettingRowProps<Value extends string> {
  icon: IconName;
  title: string;
  choices: Choice<Value>[];
  value: Value | null;
  /** The detail while `value` is null. */
  placeholder?: string;
  saveValue: (value: Value) => Promise<void>;
}

/** A setting that shows its current choice and opens a sheet of the others. */
export function ChoiceSettingRow<Value extends string>({
  icon,
  title,
  choices,
  value,
  placeholder,
  saveValue,
}: ChoiceSettingRowProps<Value>): ReactElement {
  const { runSave } = useSave();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectValue(newValue: Value): void {
    setIsSheetOpen(false);
    runSave(() => saveValue(newValue));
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
