import type { LoginRequest } from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/components/Card';
import { FormTextField } from '../../../shared/components/FormTextField';
import { SwitchRow } from '../../../shared/components/SwitchRow';

interface CredentialFieldsProps {
  form: UseFormReturn<LoginRequest>;
  onSubmit: () => void;
}

/** Username, password and the automatic sign-in switch. */
export function CredentialFields({
  form,
  onSubmit,
}: CredentialFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { field: autoLogin } = useController({
    control: form.control,
    name: 'autoLogin',
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="username"
        label={t('auth.username')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={onSubmit}
        action={{
          icon: isPasswordVisible ? 'eye-off-outline' : 'eye-outline',
          label: isPasswordVisible
            ? t('auth.hidePassword')
            : t('auth.showPassword'),
          onPress: () => setIsPasswordVisible(!isPasswordVisible),
        }}
      />
      <RowGroup>
        <SwitchRow
          title={t('auth.autoLogin')}
          value={autoLogin.value ?? false}
          onChange={autoLogin.onChange}
        />
      </RowGroup>
    </>
  );
}
