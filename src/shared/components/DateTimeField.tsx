import { useState, type ReactElement } from 'react';
import { useFormatter } from '../hooks/useFormatter';
import { useServices } from '../services/ServicesContext';
import type { FieldTexts } from './FieldFrame';
import { PickerField } from './PickerField';

interface DateTimeFieldProps extends FieldTexts {
  /** ISO times. `now` decides whether the day reads "Today". */
  value: string;
  now: string;
  onChange: (value: string) => void;
}

export function DateTimeField({
  value,
  now,
  onChange,
  ...texts
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const formatter = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function applyValue(newValue: string): void {
    setIsPickerOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <PickerField
        {...texts}
        icon="calendar-clock"
        valueText={formatter.formatDayAndTime(value, now)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          title={texts.label}
          value={value}
          onConfirm={applyValue}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
