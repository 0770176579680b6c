import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { DiscardGuard } from '../../../shared/components/DiscardGuard';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { FormScrollView } from '../../../shared/components/FormScrollView';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useIsLandscape } from '../../../shared/hooks/useIsLandscape';
import { SPACING } from '../../../shared/theme';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useStop } from '../../proof/hooks/useStop';
import { HandoverSummary } from '../components/HandoverSummary';
import { MIN_PAD_HEIGHT, SignaturePad } from '../components/SignaturePad';
import { SignerFields } from '../components/SignerFields';
import { useSignatureForm } from '../hooks/useSignatureForm';

/** In a lower portrait window, the summary would push the pad out of view. */
const MIN_HEIGHT_FOR_SUMMARY = 720;

export function SignatureScreen({
  route: { params: target },
}: ScreenProps<'Signature'>): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const stop = useStop(target.stopId);
  const {
    form,
    drawing,
    drawingErrorText,
    hasChanges,
    isSaving,
    isSaved,
    submitForm,
  } = useSignatureForm(target);

  const headerProps = {
    title: t('signatures.title'),
    subtitle: target.stopName,
  };
  const summary = stop && <HandoverSummary stop={stop} />;
  const pad = <SignaturePad drawing={drawing} errorText={drawingErrorText} />;
  const actions = (
    <EqualColumns>
      <Button
        variant="neutral"
        icon="eraser"
        label={t('signatures.clear')}
        onPress={drawing.clearStrokes}
      />
      <Button
        icon="check"
        label={t('signatures.save')}
        isBusy={isSaving || isSaved}
        onPress={submitForm}
      />
    </EqualColumns>
  );

  return (
    <>
      {isLandscape ? (
        <Screen isScrollable={false} isFullWidth>
          <View style={styles.columns}>
            <View style={styles.formColumn}>
              <FormScrollView contentContainerStyle={styles.form}>
                <ScreenHeader {...headerProps} />
                {summary}
                <SignerFields form={form} />
              </FormScrollView>
            </View>
            <View style={styles.padColumn}>
              {pad}
              {actions}
            </View>
          </View>
        </Screen>
      ) : (
        <Screen {...headerProps} footer={actions}>
          {height >= MIN_HEIGHT_FOR_SUMMARY && summary}
          <SignerFields form={form} />
          <View style={styles.padArea}>{pad}</View>
        </Screen>
      )}
      <DiscardGuard hasChanges={hasChanges} isSaved={isSaved} />
    </>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  formColumn: { flex: 2 },
  // The padding leaves room for the sync badge's count, which a scroll view would clip.
  form: { gap: SPACING.md, paddingTop: SPACING.sm, paddingRight: SPACING.sm },
  padColumn: { flex: 3, gap: SPACING.sm, paddingTop: SPACING.sm },
  padArea: { flex: 1, minHeight: MIN_PAD_HEIGHT },
});
