import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Disc } from '../../../shared/components/Disc';
import { createThemedStyles, SPACING } from '../../../shared/theme';

const STEPS = ['bluetooth', 'search', 'test'] as const;

export function PairingSteps({
  currentStep,
}: {
  currentStep: (typeof STEPS)[number];
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = STEPS.indexOf(currentStep);
  return (
    <View
      accessible
      aria-label={t('printer.stepProgress', {
        number: currentIndex + 1,
        total: STEPS.length,
      })}
      style={styles.steps}
    >
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.track}>
            <View
              style={[styles.connector, index > 0 && styles.visibleConnector]}
            />
            {index < currentIndex ? (
              <Disc size="small" tone="success" icon="check" />
            ) : (
              <Disc
                size="small"
                tone={index === currentIndex ? 'accent' : 'textSecondary'}
                text={String(index + 1)}
              />
            )}
            <View
              style={[
                styles.connector,
                index < STEPS.length - 1 && styles.visibleConnector,
              ]}
            />
          </View>
          <AppText
            variant="captionStrong"
            color={index === currentIndex ? 'text' : 'textSecondary'}
            isCentered
          >
            {t(`printer.steps.${step}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  steps: { flexDirection: 'row', paddingVertical: SPACING.sm },
  step: { flex: 1, gap: SPACING.xs },
  track: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  connector: { flex: 1, height: 2 },
  visibleConnector: { backgroundColor: colors.border },
}));
