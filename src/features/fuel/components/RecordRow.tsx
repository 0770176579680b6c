import type { FuelRecord } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Touchable } from '../../../shared/components/Touchable';
import { SPACING } from '../../../shared/theme';
import type { AppNavigation } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import {
  getDeliveryChip,
  type DeliveryState,
} from '../../outbox/deliveryStates';
import { useFuelFormatter } from '../hooks/useFuelFormatter';
import { getFlagChips, RecordChips } from './RecordChips';

export function RecordRow({
  record,
  deliveryState,
}: {
  record: FuelRecord;
  deliveryState: DeliveryState;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const formatter = useFuelFormatter();
  const litres = formatter.formatLitres(record.litres);
  const cost = formatter.formatCost(record);
  const detail = joinParts([
    formatter.formatDayOfMonth(record.at),
    formatter.formatKilometres(record.odometer),
    record.fullTank && t('fuel.log.full'),
  ]);
  const chips = getFlagChips(t, record).concat(
    deliveryState === 'sent' ? [] : getDeliveryChip(t, deliveryState),
  );

  return (
    <Touchable
      label={joinParts(
        [record.station, litres, cost, detail, ...chips.map(chip => chip.text)],
        ', ',
      )}
      onPress={() => navigation.navigate('FuelRecord', { recordId: record.id })}
      style={styles.row}
    >
      <View>
        <View style={styles.line}>
          <AppText variant="heading" numberOfLines={2} style={styles.mainText}>
            {record.station}
          </AppText>
          <AppText variant="heading">{litres}</AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.mainText}
          >
            {detail}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {cost}
          </AppText>
        </View>
      </View>
      <RecordChips chips={chips} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  line: { flexDirection: 'row', gap: SPACING.md },
  mainText: { flex: 1 },
});
