import type { TripSheetUpdate } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { useIsConnected } from '../../../shared/hooks/useIsConnected';
import { useSave } from '../../../shared/hooks/useSave';
import { SPACING } from '../../../shared/theme';
import { useStores } from '../../../store/hooks/useStores';
import type { OdometerForm } from '../hooks/useOdometerForm';

interface SheetActionsProps {
  day: string;
  dayName: string;
  form: OdometerForm;
  /** Offers to store the readings without sending the sheet. */
  canSaveDraft: boolean;
}

export function SheetActions({
  day,
  dayName,
  form,
  canSaveDraft,
}: SheetActionsProps): ReactElement {
  const { t } = useTranslation();
  const { saveTripSheet } = useStores().workingTime;
  const isConnected = useIsConnected();
  const { isSaving, runSave } = useSave();

  function saveSheet(
    status: TripSheetUpdate['status'],
    successText: string,
  ): void {
    void form.handleSubmit(readings => {
      const update = { ...readings, status };
      Keyboard.dismiss();
      runSave(() => saveTripSheet({ day, dayName, update }), {
        successText,
        onSaved: () => form.reset(undefined, { keepDirtyValues: false }),
      });
    })();
  }

  return (
    <View style={styles.row}>
      {canSaveDraft && (
        <View style={styles.secondaryAction}>
          <Button
            variant="neutral"
            label={t('tripSheets.save')}
            onPress={() => saveSheet('draft', t('tripSheets.saved'))}
          />
        </View>
      )}
      <View style={styles.primaryAction}>
        <Button
          icon="send"
          label={t('tripSheets.send')}
          isBusy={isSaving}
          onPress={() =>
            saveSheet(
              'sent',
              isConnected
                ? t('tripSheets.sending')
                : t('tripSheets.sendingLater'),
            )
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  secondaryAction: { flex: 3 },
  primaryAction: { flex: 5 },
});
