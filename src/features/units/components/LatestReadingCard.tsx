import {
  getDeviation,
  getReadingKind,
  isReadingGap,
  type TempReading,
  type Unit,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { SPACING } from '../../../shared/theme';
import { joinParts } from '../../../shared/utils/joinParts';
import { useTemperatureTexts } from '../hooks/useTemperatureTexts';

interface LatestReadingCardProps {
  unit: Unit;
  reading: TempReading;
  now: string;
}

export function LatestReadingCard({
  unit,
  reading,
  now,
}: LatestReadingCardProps): ReactElement {
  const { t } = useTranslation();
  const texts = useTemperatureTexts();
  const kind = getReadingKind(reading);
  const celsiusText = texts.formatCelsius(reading.celsius);
  const deviation = getDeviation(reading.celsius, unit);
  const range = texts.formatSetRange(unit);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="label" color="textSecondary">
          {t('temperatures.latest')}
        </AppText>
        <Chip
          icon="clock-outline"
          tone={isReadingGap(reading.at, now) ? 'warning' : 'textSecondary'}
          text={texts.formatAge(reading.at, now)}
        />
      </View>
      {kind === 'faulty' ? (
        <AppText variant="display" color="danger">
          {t('temperatures.sensorFault')}
        </AppText>
      ) : (
        <AppText
          variant="display"
          color={deviation ? 'danger' : 'text'}
          isTabular
        >
          {celsiusText}
        </AppText>
      )}
      <AppText color="textSecondary">
        {joinParts([
          deviation && t(`advice.temperature.deviations.${deviation}`),
          kind === 'faulty' ? celsiusText : t(`temperatures.kinds.${kind}`),
        ])}
      </AppText>
      {range ? (
        <AppText color="textSecondary">
          {t('temperatures.keepAt', { range })}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
