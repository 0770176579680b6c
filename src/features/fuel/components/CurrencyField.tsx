import type { FuelRecord } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../shared/components/ChoiceField';
import type { Choice } from '../../../shared/components/ChoiceSheet';
import type { RefuelControl } from '../refuelFormSchema';

interface CurrencyFieldProps {
  control: RefuelControl;
  /** Newest first. Their currencies lead the list. */
  records: FuelRecord[];
}

export function CurrencyField({
  control,
  records,
}: CurrencyFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'currency' });

  function listChoices(): Choice<string>[] {
    const names: Record<string, string> = t('fuel.currencies', {
      returnObjects: true,
    });
    const codes = new Set([
      ...records.map(record => record.currency),
      ...Object.keys(names),
    ]);
    return Array.from(codes, code => ({
      value: code,
      title: code,
      detail: names[code],
    }));
  }

  function selectCurrency(currency: string): void {
    field.onChange(currency);
    // Marks the field as touched, so that a station suggestion leaves it alone.
    field.onBlur();
  }

  return (
    <ChoiceField
      label={t('fuel.form.currency')}
      value={field.value}
      choices={listChoices()}
      onChange={selectCurrency}
    />
  );
}
