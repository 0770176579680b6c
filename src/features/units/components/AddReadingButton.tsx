import { zodResolver } from '@hookform/resolvers/zod';
import {
  manualCelsiusSchema,
  MAX_PLAUSIBLE_CELSIUS,
  MIN_PLAUSIBLE_CELSIUS,
  parseDecimal,
  type Unit,
} from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createNumberSchema } from '../../../i18n/createNumberSchema';
import { Button } from '../../../shared/components/Button';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { FormTextField } from '../../../shared/components/FormTextField';
import { useSave } from '../../../shared/hooks/useSave';
import { useStores } from '../../../store/hooks/useStores';

/** Adds a manual reading. The form lives here, so closing the sheet keeps the typed text. */
export function AddReadingButton({ unit }: { unit: Unit }): ReactElement {
  const { t } = useTranslation();
  const { temperatures } = useStores();
  const { isSaving, runSave } = useSave();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const celsiusSchema = createNumberSchema(t, parseDecimal)
    .transform(Number)
    .refine(
      celsius => manualCelsiusSchema.safeParse(celsius).success,
      t('temperatures.add.outOfRange', {
        minimum: MIN_PLAUSIBLE_CELSIUS,
        maximum: MAX_PLAUSIBLE_CELSIUS,
      }),
    );

  const form = useForm({
    resolver: zodResolver(z.object({ celsius: celsiusSchema })),
    defaultValues: { celsius: '' },
  });

  // The iOS number pad has no minus key.
  function toggleSign(): void {
    const text = form.getValues('celsius').trim();
    form.setValue('celsius', text.startsWith('-') ? text.slice(1) : `-${text}`);
  }

  const submitForm = form.handleSubmit(({ celsius }) => {
    setIsSheetOpen(false);
    runSave(() => temperatures.addReading(unit, celsius), {
      successText: t('temperatures.add.saved'),
      onSaved: () => form.reset(),
    });
  });

  return (
    <>
      <Button
        icon="plus"
        label={t('temperatures.add.action')}
        isBusy={isSaving}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          icon="thermometer"
          title={t('temperatures.add.action')}
          text={t('temperatures.add.text')}
          confirmLabel={t('temperatures.add.confirm')}
          onConfirm={() => void submitForm()}
          onClose={() => setIsSheetOpen(false)}
        >
          <FormTextField
            control={form.control}
            name="celsius"
            label={t('temperatures.add.field')}
            suffix="°C"
            action={{
              icon: 'plus-minus-variant',
              label: t('temperatures.add.toggleSign'),
              onPress: toggleSign,
            }}
            autoFocus
            keyboardType="numeric"
            returnKeyType="done"
            onSubmitEditing={() => void submitForm()}
          />
        </ConfirmSheet>
      )}
    </>
  );
}
