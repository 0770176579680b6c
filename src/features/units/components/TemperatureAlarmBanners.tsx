import {
  hasSetRange,
  isAttachmentOpen,
  listTemperatureAlarms,
  type UnitAttachment,
} from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { Touchable } from '../../../shared/components/Touchable';
import type { AppNavigation } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import { useCollectionView } from '../../../store/hooks/useCollection';
import { useNow } from '../../../store/hooks/useNow';
import { useStores } from '../../../store/hooks/useStores';
import { useReadings } from '../hooks/useReadings';
import { useTemperatureTexts } from '../hooks/useTemperatureTexts';

/** One banner for each attached unit with an alarm. A tap opens its log. */
export function TemperatureAlarmBanners(): ReactElement[] {
  return useCollectionView(useStores().units.attachments)
    .data.filter(
      attachment =>
        isAttachmentOpen(attachment) && hasSetRange(attachment.unit),
    )
    .map(attachment => (
      <UnitAlarmBanner key={attachment.unit.id} attachment={attachment} />
    ));
}

function UnitAlarmBanner({
  attachment,
}: {
  attachment: UnitAttachment;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const texts = useTemperatureTexts();
  const now = useNow();
  const unitId = attachment.unit.id;
  const readings = useReadings(unitId);
  const canLoad = readings.isConnected && !readings.hasError;
  const [alarm] = listTemperatureAlarms(attachment, readings.data, now);
  const isSilent = alarm?.kind === 'silent';
  if (!alarm || (isSilent && canLoad && !readings.isLoaded)) {
    return null;
  }
  const { title, text } = texts.describeAlarm(alarm, now);
  const detail =
    isSilent && !canLoad ? t('advice.temperature.offlineText') : text;
  return (
    <Touchable
      label={joinParts([title, detail], ', ')}
      onPress={() => navigation.navigate('Temperatures', { unitId })}
    >
      <Banner
        tone={isSilent ? 'warning' : 'danger'}
        icon={isSilent ? 'thermometer-off' : 'thermometer-alert'}
        title={title}
        text={detail}
      />
    </Touchable>
  );
}
