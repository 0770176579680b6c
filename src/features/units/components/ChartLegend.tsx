import type { TemperatureLog, Unit } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { SPACING, type Tone } from '../../../shared/theme';
import type { IconName } from '../../../shared/types/icons';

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
        <LegendEntry
          tone="success"
          icon="dots-horizontal"
          text={t('temperatures.setRange')}
        />
      )}
      {log.gaps.length > 0 && (
        <LegendEntry
          tone="warning"
          icon="square-outline"
          text={t('temperatures.gap')}
        />
      )}
      {log.readings.some(({ manual }) => manual) && (
        <LegendEntry
          tone="otherWork"
          icon="circle-medium"
          text={t('temperatures.kinds.manual')}
        />
      )}
      {log.faultyCount > 0 && (
        <LegendEntry
          tone="danger"
          icon="close"
          text={t('temperatures.kinds.faulty')}
        />
      )}
    </View>
  );
}

function LegendEntry({
  tone,
  icon,
  text,
}: {
  tone: Tone;
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <View style={styles.entry}>
      <Icon name={icon} color={tone} size={16} />
      <AppText variant="caption">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
