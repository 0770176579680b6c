import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useNow } from '../../../store/hooks/useNow';
import { useActiveDriver } from '../../../store/hooks/useProfile';
import { DeliveryProblemBanner } from '../../outbox/components/DeliveryProblemBanner';
import { DiscardItemSheet } from '../../outbox/components/DiscardItemSheet';
import { getDeliveryState } from '../../outbox/deliveryStates';
import { Receipt } from '../components/Receipt';
import { RecordSummaryCard } from '../components/RecordSummaryCard';
import { useFuelRecord } from '../hooks/useFuelRecords';

export function FuelRecordScreen({
  navigation,
  route,
}: ScreenProps<'FuelRecord'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const driverId = useActiveDriver()?.id;
  const version = useFuelRecord(route.params.recordId);
  const [isDiscarding, setIsDiscarding] = useState(false);

  if (!version) {
    return (
      <Screen title={t('fuel.record.title')}>
        <EmptyState
          icon="receipt-text-remove-outline"
          title={t('fuel.record.unavailableTitle')}
          text={t('fuel.record.unavailableText')}
          action={{
            label: t('common.goBack'),
            onPress: () => navigation.goBack(),
          }}
        />
      </Screen>
    );
  }

  const { record, receipt, write } = version;
  const isOwnRecord = record.driverId === driverId;
  return (
    <Screen
      title={t('fuel.record.title')}
      subtitle={formatter.formatDayAndTime(record.at, now)}
      footer={
        isOwnRecord && (
          <Button
            icon="pencil"
            label={t('fuel.correct')}
            onPress={() =>
              navigation.navigate('RefuelForm', { recordId: record.id })
            }
          />
        )
      }
    >
      {write && <DeliveryProblemBanner item={write} />}
      <RecordSummaryCard
        record={record}
        deliveryState={getDeliveryState(write)}
      />
      <Receipt receipt={receipt} />
      {!isOwnRecord && (
        <Banner
          tone="accent"
          icon="account-lock-outline"
          text={t('fuel.record.otherDriver')}
        />
      )}
      {isOwnRecord && write?.status === 'rejected' && (
        <Button
          variant="neutral"
          icon="delete-outline"
          label={t('outbox.discard.action')}
          onPress={() => setIsDiscarding(true)}
        />
      )}
      {isDiscarding && write && (
        <DiscardItemSheet item={write} onClose={() => setIsDiscarding(false)} />
      )}
    </Screen>
  );
}
