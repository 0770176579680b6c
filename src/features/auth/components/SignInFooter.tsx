import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { SignInFailureBanner } from './SignInFailureBanner';

interface SignInFooterProps {
  /** Why the last attempt failed, or null. */
  error: unknown;
  isBusy: boolean;
  onSubmit: () => void;
}

export function SignInFooter({
  error,
  isBusy,
  onSubmit,
}: SignInFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {error !== null && <SignInFailureBanner error={error} />}
      <Button label={t('auth.signIn')} isBusy={isBusy} onPress={onSubmit} />
    </>
  );
}
