import type { TemperatureLog, Unit } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../shared/components/Chip';
import { SPACING } from '../../../shared/theme';

/** Explains the marks that the chart of `log` contains. */
export function ChartLegend({
  log,
  unit,
}: {
  log: TemperatureLog;
  unit: Unit;
}): ReactElement {
  const { t } = useTranslation();
  const hasSetRange = unit.minCelsius !== null || unit.maxCelsius !== null;
  return (
    <View style={styles.legend}>
      {hasSetRange && (
        <Chip
          tone="success"
          icon="dots-horizontal"
          text={t('temperatures.setRange')}
        />
      )}
      {log.gaps.length > 0 && (
        <Chip
          tone="warning"
          icon="square-opacity"
          text={t('temperatures.gap')}
        />
      )}
      {log.readings.some(({ manual }) => manual) && (
        <Chip
          tone="otherWork"
          icon="circle-medium"
          text={t('temperatures.kinds.manual')}
        />
      )}
      {log.faultyCount > 0 && (
        <Chip
          tone="danger"
          icon="close"
          text={t('temperatures.kinds.faulty')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
