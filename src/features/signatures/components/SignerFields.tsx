import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../shared/components/FormTextField';
import type { SignerForm } from '../hooks/useSignatureForm';

export function SignerFields({ form }: { form: SignerForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="signerName"
        label={t('signatures.signerName')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('remarks')}
      />
      <FormTextField
        control={form.control}
        name="remarks"
        label={t('signatures.remarks')}
        returnKeyType="done"
      />
    </>
  );
}
