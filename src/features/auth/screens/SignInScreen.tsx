import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { FormTextField } from '../../../shared/components/FormTextField';
import { Logo } from '../../../shared/components/Logo';
import { Screen } from '../../../shared/components/Screen';
import { SPACING } from '../../../shared/theme';
import { useStores } from '../../../store/hooks/useStores';
import { CredentialFields } from '../components/CredentialFields';
import { SignInFooter } from '../components/SignInFooter';
import { useSignInForm } from '../hooks/useSignInForm';

/** In a lower window, the full-size logo would push the fields out of view. */
const MIN_FULL_BRAND_HEIGHT = 700;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { auth, sync } = useStores();
  const { form, error, submitForm } = useSignInForm(auth.signIn);
  const isCompact = useWindowDimensions().height < MIN_FULL_BRAND_HEIGHT;
  const hasExpired = useStore(
    sync.sessions.store,
    state => state.expiredDriverName !== null,
  );
  return (
    <Screen
      footer={
        <SignInFooter
          error={error}
          isBusy={form.formState.isSubmitting}
          onSubmit={submitForm}
        />
      }
    >
      <View style={isCompact ? styles.compactBrand : styles.brand}>
        <Logo size={isCompact ? 48 : 72} />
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
  compactBrand: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
  },
});
