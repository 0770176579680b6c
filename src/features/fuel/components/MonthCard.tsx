import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { FigureRow } from '../../../shared/components/FigureRow';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { SPACING } from '../../../shared/theme';
import type { MonthEntry } from '../buildLogEntries';
import { useFuelFormatter } from '../hooks/useFuelFormatter';

export function MonthCard({ month }: { month: MonthEntry }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFuelFormatter();
  const { startAt, totals, consumption } = month;

  if (!totals) {
    return (
      <Card>
        <SectionLabel text={formatter.formatMonth(startAt)} />
        <AppText color="textSecondary">{t('fuel.log.incompleteMonth')}</AppText>
      </Card>
    );
  }
  return (
    <Card>
      <View>
        <SectionLabel
          text={formatter.formatMonth(startAt)}
          detail={t('fuel.log.refuelCount', { count: totals.refuelCount })}
        />
        <View style={styles.headline}>
          <AppText variant="display">
            {formatter.formatLitres(totals.litres)}
          </AppText>
          {consumption !== null && (
            <Chip
              tone="accent"
              text={formatter.formatConsumption(consumption)}
            />
          )}
        </View>
      </View>
      <FigureRow
        figures={totals.costs.map(cost => ({
          label: t('fuel.log.cost', { currency: cost.currency }),
          value: formatter.formatAmount(cost.amount),
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
});
