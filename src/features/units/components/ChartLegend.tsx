import { hasSetRange, type TemperatureLog, type Unit } from '@kilopost/domain';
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
  hasExcursions,
}: {
  log: TemperatureLog;
  unit: Unit;
  hasExcursions: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      {hasSetRange(unit) && (
        <LegendEntry
          tone="success"
          icon="dots-horizontal"
          text={t('temperatures.setRange')}
        />
      )}
      {hasExcursions && (
        <LegendEntry
          tone="danger"
          icon="square"
          text={t('advice.temperature.outOfRange')}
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
