import type { FuelRecord } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { FigureRow } from '../../../shared/components/FigureRow';
import {
  getDeliveryChip,
  type DeliveryState,
} from '../../outbox/deliveryStates';
import { useFuelFormatter } from '../hooks/useFuelFormatter';
import { getFlagChips, RecordChips } from './RecordChips';

export function RecordSummaryCard({
  record,
  deliveryState,
}: {
  record: FuelRecord;
  deliveryState: DeliveryState;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFuelFormatter();
  const price = formatter.formatMoney({
    amount: record.pricePerLitre,
    currency: record.currency,
  });
  return (
    <Card>
      <AppText variant="heading">{record.station}</AppText>
      <View accessible>
        <AppText variant="label" color="textSecondary">
          {record.fullTank
            ? t('fuel.form.fullTank')
            : t('fuel.record.partialTank')}
        </AppText>
        <AppText variant="display">
          {formatter.formatLitres(record.litres)}
        </AppText>
      </View>
      <FigureRow
        figures={[
          { label: t('fuel.form.total'), value: formatter.formatCost(record) },
          { label: t('fuel.form.price'), value: price },
          {
            label: t('fuel.form.odometer'),
            value: formatter.formatKilometres(record.odometer),
          },
        ]}
      />
      <RecordChips
        chips={[...getFlagChips(t, record), getDeliveryChip(t, deliveryState)]}
      />
    </Card>
  );
}
