import {
  getDeviation,
  isFaultyReading,
  type TempReading,
  type Unit,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { RowGroup } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { Row } from '../../../shared/components/Row';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { SPACING } from '../../../shared/theme';
import { useTemperatureTexts } from '../hooks/useTemperatureTexts';
import { DeviationChip } from './DeviationChip';

const SHOWN_READING_COUNT = 12;

export function RecentReadingList({
  unit,
  readings,
  now,
}: {
  unit: Unit;
  readings: TempReading[];
  now: string;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const texts = useTemperatureTexts();
  const newestReadings = readings
    .filter(({ at }) => at <= now)
    .slice(-SHOWN_READING_COUNT)
    .reverse();
  return (
    <>
      <SectionLabel text={t('temperatures.recent')} />
      <RowGroup>
        {newestReadings.map((reading, index) => (
          <Row
            key={index}
            title={texts.formatCelsius(reading.celsius)}
            trailing={
              <>
                <View style={styles.chips}>
                  <DeviationChip
                    deviation={getDeviation(reading.celsius, unit)}
                  />
                  {reading.manual && (
                    <Chip
                      tone="otherWork"
                      icon="pencil"
                      text={t('temperatures.kinds.manual')}
                    />
                  )}
                  {isFaultyReading(reading) && (
                    <Chip
                      tone="danger"
                      icon="close"
                      text={t('temperatures.kinds.faulty')}
                    />
                  )}
                </View>
                <AppText color="textSecondary" isTabular>
                  {formatter.formatShortTime(reading.at, now)}
                </AppText>
              </>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { alignItems: 'flex-end', gap: SPACING.xs },
});
