import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { CoDriverError } from '../../../store/crewStore';
import { ApiError, NetworkError } from '../../../sync/api/errors';

export function SignInFailureBanner({
  error,
}: {
  error: unknown;
}): ReactElement {
  const { t } = useTranslation();
  if (error instanceof NetworkError) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        text={t('common.noConnection')}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      text={t(`auth.failures.${getFailureKind(error)}`)}
    />
  );
}

function getFailureKind(
  error: unknown,
): 'credentials' | 'tooManyAttempts' | 'server' | CoDriverError['reason'] {
  if (error instanceof CoDriverError) {
    return error.reason;
  }
  switch (error instanceof ApiError && error.code) {
    case 'invalid_credentials':
      return 'credentials';
    case 'too_many_attempts':
      return 'tooManyAttempts';
    default:
      return 'server';
  }
}
