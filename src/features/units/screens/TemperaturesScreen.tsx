import { getLoggedAttachments, isAttachmentOpen } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { Screen } from '../../../shared/components/Screen';
import { useIsWideWindow } from '../../../shared/hooks/useIsWideWindow';
import type { ScreenProps } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import { useCollectionView } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';
import { AddReadingButton } from '../components/AddReadingButton';
import { UnitTemperatures } from '../components/UnitTemperatures';
import { useLogTime } from '../hooks/useLogTime';

export function TemperaturesScreen({
  navigation,
  route: { params },
}: ScreenProps<'Temperatures'>): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideWindow();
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
      isFullWidth={isWide}
    >
      <UnitTemperatures attachment={attachment} now={now} />
    </Screen>
  );
}
