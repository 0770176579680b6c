import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { LoadPlaceholder } from '../../../shared/components/LoadState';
import { Screen } from '../../../shared/components/Screen';
import { showToast } from '../../../shared/components/ToastHost';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useCollection } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';
import { CredentialFields } from '../components/CredentialFields';
import { SignInFooter } from '../components/SignInFooter';
import { useCoDriver } from '../hooks/useCoDriver';
import { useSignInForm } from '../hooks/useSignInForm';

export function CoDriverSignInScreen({
  navigation,
}: ScreenProps<'CoDriverSignIn'>): ReactElement {
  const { t } = useTranslation();
  const profile = useCollection(useStores().sync.profile);
  const coDriverName = useCoDriver()?.name;

  useEffect(() => {
    if (coDriverName) {
      showToast('success', t('crew.add.done', { name: coDriverName }));
      navigation.goBack();
    }
  }, [coDriverName, navigation, t]);

  if (!profile.data) {
    return (
      <Screen title={t('crew.add.title')}>
        <LoadPlaceholder status={profile} cardCount={1} />
      </Screen>
    );
  }
  return <CoDriverForm company={profile.data.company} />;
}

function CoDriverForm({
  company,
}: {
  company: { code: string; name: string };
}): ReactElement {
  const { t } = useTranslation();
  const { form, error, submitForm } = useSignInForm(
    useStores().crew.signInCoDriver,
    company.code,
  );
  return (
    <Screen
      title={t('crew.add.title')}
      subtitle={company.name}
      footer={
        <SignInFooter
          error={error}
          isBusy={form.formState.isSubmitting}
          onSubmit={submitForm}
        />
      }
    >
      <AppText color="textSecondary">{t('crew.add.intro')}</AppText>
      <CredentialFields form={form} onSubmit={submitForm} />
    </Screen>
  );
}
