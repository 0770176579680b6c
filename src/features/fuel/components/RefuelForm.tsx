import {
  findAdjacentReadings,
  findDirectiveOnDay,
  getDayAt,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { RowGroup } from '../../../shared/components/Card';
import { DateTimeField } from '../../../shared/components/DateTimeField';
import { DiscardGuard } from '../../../shared/components/DiscardGuard';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { FormTextField } from '../../../shared/components/FormTextField';
import { Screen } from '../../../shared/components/Screen';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { useCollectionView } from '../../../store/hooks/useCollection';
import { useNow } from '../../../store/hooks/useNow';
import { useCompanyTimeZone } from '../../../store/hooks/useProfile';
import { useStores } from '../../../store/hooks/useStores';
import { PhotoField } from '../../camera/components/PhotoField';
import { DeliveryProblemBanner } from '../../outbox/components/DeliveryProblemBanner';
import { useFuelRecord, useFuelRecords } from '../hooks/useFuelRecords';
import { useRefuelForm, type RefuelSubject } from '../hooks/useRefuelForm';
import { useSaveRefuel } from '../hooks/useSaveRefuel';
import { CurrencyField } from './CurrencyField';
import { LiveTotal } from './LiveTotal';
import { StationField } from './StationField';

export function RefuelForm({
  subject,
}: {
  subject: RefuelSubject;
}): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const timeZone = useCompanyTimeZone();
  const records = useFuelRecords(subject.vehicleId);
  const latestVersion = useFuelRecord(subject.id);
  const directives = useCollectionView(useStores().fuel.directives).data.filter(
    ({ vehicleId }) => vehicleId === subject.vehicleId,
  );
  const form = useRefuelForm(subject, records);
  const { submitRefuel, isSaving, isSaved, warningSheet } = useSaveRefuel(
    subject,
    records,
    directives,
  );
  const { control } = form;
  const at = useController({
    control,
    name: 'at',
    rules: { deps: 'odometer' },
  }).field;
  const fullTank = useController({ control, name: 'fullTank' }).field;
  const receipt = useController({ control, name: 'receipt' }).field;
  const { previous } = findAdjacentReadings(records, {
    id: subject.id,
    at: at.value,
  });

  function applySuggestedCurrency(currency: string): void {
    if (!subject.original && !form.getFieldState('currency').isTouched) {
      form.setValue('currency', currency);
    }
  }

  return (
    <Screen
      title={subject.original ? t('fuel.correct') : t('fuel.add')}
      footer={
        <Button
          icon="check"
          label={t('fuel.form.save')}
          isBusy={isSaving || isSaved}
          onPress={() => void form.handleSubmit(submitRefuel)()}
        />
      }
    >
      {latestVersion?.write && (
        <DeliveryProblemBanner item={latestVersion.write} />
      )}
      <StationField
        control={control}
        directive={findDirectiveOnDay(directives, getDayAt(at.value, timeZone))}
        records={records}
        onCurrencySuggested={applySuggestedCurrency}
        onSubmitEditing={() => form.setFocus('odometer')}
      />
      <DateTimeField
        label={t('fuel.form.dateAndTime')}
        value={at.value}
        now={now}
        errorText={form.formState.errors.at?.message}
        onChange={at.onChange}
      />
      <FormTextField
        control={control}
        name="odometer"
        label={t('fuel.form.odometer')}
        hint={
          previous &&
          t('fuel.form.lastReading', { kilometres: previous.odometer })
        }
        suffix={t('fuel.form.odometerUnit')}
        inputMode="numeric"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('litres')}
      />
      <EqualColumns>
        <FormTextField
          control={control}
          name="litres"
          label={t('fuel.form.litres')}
          inputMode="decimal"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('pricePerLitre')}
        />
        <FormTextField
          control={control}
          name="pricePerLitre"
          label={t('fuel.form.price')}
          inputMode="decimal"
          returnKeyType="done"
        />
      </EqualColumns>
      <EqualColumns>
        <CurrencyField control={control} records={records} />
        <LiveTotal control={control} />
      </EqualColumns>
      <RowGroup>
        <SwitchRow
          title={t('fuel.form.fullTank')}
          value={fullTank.value}
          onChange={fullTank.onChange}
        />
      </RowGroup>
      <PhotoField
        label={t('fuel.form.receipt')}
        value={
          receipt.value === 'unchanged'
            ? (latestVersion?.receipt ?? null)
            : receipt.value
        }
        onChange={receipt.onChange}
      />
      {warningSheet}
      <DiscardGuard hasChanges={form.formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}
