import { zodResolver } from '@hookform/resolvers/zod';
import { loginRequestSchema, type LoginRequest } from '@kilopost/domain';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { createIssueTranslator } from '../../../i18n/createIssueTranslator';

interface SignInForm {
  form: UseFormReturn<LoginRequest>;
  /** Why the last attempt failed, or null. */
  error: unknown;
  submitForm: () => void;
}

export function useSignInForm(
  signIn: (request: LoginRequest) => Promise<void>,
  companyCode = '',
): SignInForm {
  const { t } = useTranslation();
  const [error, setError] = useState<unknown>(null);
  const form = useForm({
    resolver: zodResolver(loginRequestSchema, {
      error: createIssueTranslator(t),
    }),
    defaultValues: { companyCode, username: '', password: '', autoLogin: true },
  });

  function submitForm(): void {
    if (!form.formState.isSubmitting) {
      Keyboard.dismiss();
      setError(null);
      form
        .handleSubmit(request => signIn(request))()
        .catch(setError);
    }
  }

  return { form, error, submitForm };
}
