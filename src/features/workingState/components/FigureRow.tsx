import {
  TOTAL_FIELDS,
  WORKING_STATES,
  type StateTotals,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { SPACING, type Tone } from '../../../shared/theme';
import { STATE_TONES } from '../../../shared/theme/workingStates';

interface Figure {
  label: string;
  value: string;
  tone?: Tone;
}

export function FigureRow({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, tone }) => (
        <View key={label} accessible aria-label={`${label}, ${value}`}>
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="title" color={tone} isTabular>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function StateTotalsRow({
  totals,
}: {
  totals: StateTotals;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <FigureRow
      figures={WORKING_STATES.map(state => ({
        label: t(`workingState.shortStates.${state}`),
        value: formatter.formatHours(totals[TOTAL_FIELDS[state]]),
        tone: STATE_TONES[state],
      }))}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
