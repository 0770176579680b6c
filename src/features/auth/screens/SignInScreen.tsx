import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { FormTextField } from '../../../shared/components/FormTextField';
import { Logo } from '../../../shared/components/Logo';
import { Screen } from '../../../shared/components/Screen';
import { SPACING } from '../../../shared/theme';
import { useStores } from '../../../store/hooks/useStores';
import { CredentialFields } from '../components/CredentialFields';
import { SignInFailureBanner } from '../components/SignInFailureBanner';
import { useSignInForm } from '../hooks/useSignInForm';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { auth, sync } = useStores();
  const { form, error, submitForm } = useSignInForm(auth.signIn);
  const hasExpired = useStore(
    sync.sessions.store,
    state => state.expiredDriverName !== null,
  );
  return (
    <Screen
      footer={
        <>
          {error !== null && <SignInFailureBanner error={error} />}
          <Button
            label={t('auth.signIn')}
            isBusy={form.formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <View style={styles.brand}>
        <Logo size={72} />
        <AppText role="heading" variant="display">
          {t('common.appName')}
        </AppText>
        <AppText color="textSecondary">{t('auth.intro')}</AppText>
      </View>
      {hasExpired && (
        <Banner
          tone="accent"
          icon="information-outline"
          text={t('auth.expired')}
        />
      )}
      <FormTextField
        control={form.control}
        name="companyCode"
        label={t('auth.companyCode')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('username')}
      />
      <CredentialFields form={form} onSubmit={submitForm} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    gap: SPACING.md,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.lg,
  },
});
