import { zodResolver } from '@hookform/resolvers/zod';
import { typedScanValueSchema } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createIssueTranslator } from '../../../i18n/createIssueTranslator';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { FormTextField } from '../../../shared/components/FormTextField';

const codeFormSchema = z.object({ value: typedScanValueSchema });

interface TypeCodeSheetProps {
  isOpen: boolean;
  onSubmit: (value: string) => void;
  onClose: () => void;
}

/** Takes the code of a damaged label. It stays mounted while closed, which keeps the typed text. */
export function TypeCodeSheet({
  isOpen,
  onSubmit,
  onClose,
}: TypeCodeSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(codeFormSchema, { error: createIssueTranslator(t) }),
    defaultValues: { value: '' },
  });
  const submitForm = form.handleSubmit(({ value }) => {
    form.reset();
    onClose();
    onSubmit(value);
  });

  if (!isOpen) {
    return null;
  }
  return (
    <ConfirmSheet
      icon="keyboard-outline"
      title={t('scans.typeCode')}
      confirmLabel={t('scans.sendCode')}
      onConfirm={() => void submitForm()}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="value"
        label={t('scans.code')}
        hint={t('scans.codeHint')}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
    </ConfirmSheet>
  );
}
