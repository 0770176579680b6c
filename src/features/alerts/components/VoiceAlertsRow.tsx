import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disc } from '../../../shared/components/Disc';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { useSave } from '../../../shared/hooks/useSave';
import { useStoredValue } from '../../../store/hooks/useStoredValue';
import { useStores } from '../../../store/hooks/useStores';

export function VoiceAlertsRow(): ReactElement {
  const { t } = useTranslation();
  const { announcer } = useStores();
  const isVoiceOn = useStoredValue(announcer.isVoiceOn);
  const { runSave } = useSave();
  return (
    <SwitchRow
      leading={<Disc icon={isVoiceOn ? 'volume-high' : 'volume-off'} />}
      title={t('alerts.voice.title')}
      value={isVoiceOn}
      onChange={isOn => runSave(() => announcer.setVoiceOn(isOn))}
    />
  );
}
