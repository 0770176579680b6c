import {
  findLatestReading,
  getLoggedAttachments,
  isAttachmentOpen,
  type UnitAttachment,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import {
  LoadPlaceholder,
  StaleDataBanner,
} from '../../../shared/components/LoadState';
import { Screen } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import { useCollectionView } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';
import { AddReadingButton } from '../components/AddReadingButton';
import { LatestReadingCard } from '../components/LatestReadingCard';
import { RecentReadingList } from '../components/RecentReadingList';
import { TemperatureHistory } from '../components/TemperatureHistory';
import { useLogTime } from '../hooks/useLogTime';
import { useReadings } from '../hooks/useReadings';

export function TemperaturesScreen({
  navigation,
  route: { params },
}: ScreenProps<'Temperatures'>): ReactElement {
  const { t } = useTranslation();
  const now = useLogTime();
  const attachments = useCollectionView(useStores().units.attachments).data;
  const attachment = getLoggedAttachments(attachments, now).find(
    ({ unit }) => unit.id === params.unitId,
  );
  if (!attachment) {
    return (
      <Screen title={t('temperatures.title')}>
        <EmptyState
          icon="link-off"
          tone="warning"
          title={t('temperatures.unavailable.title')}
          text={t('temperatures.unavailable.text')}
          action={{
            label: t('common.goBack'),
            onPress: () => navigation.goBack(),
          }}
        />
      </Screen>
    );
  }
  const { unit } = attachment;
  const footer = (
    <EqualColumns>
      <Button
        variant="outlined"
        icon="printer-outline"
        label={t('temperatures.print')}
        onPress={() => navigation.navigate('Print', { unitId: unit.id })}
      />
      {isAttachmentOpen(attachment) && <AddReadingButton unit={unit} />}
    </EqualColumns>
  );
  return (
    <Screen
      title={t('temperatures.title')}
      subtitle={joinParts([t(`units.kinds.${unit.kind}`), unit.number])}
      footer={footer}
    >
      <UnitTemperatures attachment={attachment} now={now} />
    </Screen>
  );
}

function UnitTemperatures({
  attachment,
  now,
}: {
  attachment: UnitAttachment;
  now: string;
}): ReactElement {
  const { t } = useTranslation();
  const readings = useReadings(attachment.unit.id);
  const latestReading = findLatestReading(readings.data, now);
  if (!latestReading && !readings.isLoaded) {
    return <LoadPlaceholder status={readings} />;
  }
  return (
    <>
      <StaleDataBanner status={readings} />
      {latestReading ? (
        <>
          <LatestReadingCard
            unit={attachment.unit}
            reading={latestReading}
            now={now}
          />
          <TemperatureHistory
            attachment={attachment}
            readings={readings.data}
            now={now}
          />
          <RecentReadingList readings={readings.data} now={now} />
        </>
      ) : (
        <EmptyState
          icon="thermometer"
          title={t('temperatures.empty.title')}
          text={t('temperatures.empty.text')}
        />
      )}
    </>
  );
}
