import { zodResolver } from '@hookform/resolvers/zod';
import { skipReasonSchema, type Stop } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { createIssueTranslator } from '../../../i18n/createIssueTranslator';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { FormTextField } from '../../../shared/components/FormTextField';
import { Pill } from '../../../shared/components/Pill';
import { useSave } from '../../../shared/hooks/useSave';
import { SPACING } from '../../../shared/theme';
import { useStores } from '../../../store/hooks/useStores';

const COMMON_REASONS = ['closed', 'refused', 'noAccess', 'outOfHours'] as const;

const skipFormSchema = z.object({ reason: skipReasonSchema });

interface SkipSheetProps {
  stop: Stop;
  isOpen: boolean;
  onClose: () => void;
  onSaved?: () => void;
}

/** Skips a stop with a reason. It stays mounted while closed, which keeps the typed text. */
export function SkipSheet({
  stop,
  isOpen,
  onClose,
  onSaved,
}: SkipSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { routes } = useStores();
  const { runSave } = useSave();
  const form = useForm({
    resolver: zodResolver(skipFormSchema, { error: createIssueTranslator(t) }),
    defaultValues: { reason: '' },
  });
  const currentReason = form.watch('reason');
  if (!isOpen) {
    return null;
  }

  const reasons = COMMON_REASONS.map(key => t(`stops.skip.reasons.${key}`));
  const submitForm = form.handleSubmit(({ reason }) => {
    onClose();
    runSave(() => routes.skipStop(stop, reason), {
      successText: t('stops.saved.skipped'),
      onSaved,
    });
  });

  return (
    <ConfirmSheet
      icon="debug-step-over"
      tone="warning"
      title={t('stops.skip.title')}
      text={t('stops.skip.text', { name: stop.name })}
      confirmLabel={t('stops.skip.confirm')}
      onConfirm={() => void submitForm()}
      onClose={onClose}
    >
      <View style={styles.reasons}>
        {reasons.map(reason => (
          <Pill
            key={reason}
            label={reason}
            isSelected={reason === currentReason}
            onPress={() =>
              form.setValue('reason', reason, { shouldValidate: true })
            }
          />
        ))}
      </View>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('stops.skip.reason')}
        placeholder={t('stops.skip.reasonPlaceholder')}
        returnKeyType="done"
      />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
