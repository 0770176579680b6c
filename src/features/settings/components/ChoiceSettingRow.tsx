import type { ReactElement } from 'react';
import {
  ChoiceRow,
  type ChoiceRowProps,
} from '../../../shared/components/ChoiceRow';
import { useSave } from '../../../shared/hooks/useSave';

interface ChoiceSettingRowProps<Value extends string> extends Omit<
  ChoiceRowProps<Value>,
  'onSelect'
> {
  saveValue: (value: Value) => Promise<void>;
}

/** A `ChoiceRow` that stores the choice. */
export function ChoiceSettingRow<Value extends string>({
  saveValue,
  ...rowProps
}: ChoiceSettingRowProps<Value>): ReactElement {
  const { runSave } = useSave();
  return (
    <ChoiceRow
      {...rowProps}
      onSelect={value => runSave(() => saveValue(value))}
    />
  );
}
