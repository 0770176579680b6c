import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { FormTextField } from '../../../shared/components/FormTextField';
import type { OdometerForm } from '../hooks/useOdometerForm';

interface OdometerFieldsProps {
  form: OdometerForm;
  isStartPrefilled: boolean;
}

export function OdometerFields({
  form,
  isStartPrefilled,
}: OdometerFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EqualColumns>
      <FormTextField
        control={form.control}
        name="odoStart"
        label={t('tripSheets.odometer.start')}
        hint={isStartPrefilled ? t('tripSheets.odometer.prefilled') : undefined}
        suffix={t('tripSheets.distanceUnit')}
        keyboardType="number-pad"
        returnKeyType="next"
        submitBehavior="submit"
        selectTextOnFocus
        onSubmitEditing={() => form.setFocus('odoEnd')}
      />
      <FormTextField
        control={form.control}
        name="odoEnd"
        label={t('tripSheets.odometer.end')}
        suffix={t('tripSheets.distanceUnit')}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
      />
    </EqualColumns>
  );
}
