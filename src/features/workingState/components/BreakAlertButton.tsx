import type { DriverStatus } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '../../../shared/components/IconButton';
import { useSave } from '../../../shared/hooks/useSave';
import { useStores } from '../../../store/hooks/useStores';

/** Shows whether the end of the running break will be announced, and toggles that. */
export function BreakAlertButton({
  status,
}: {
  status: DriverStatus;
}): ReactElement {
  const { t } = useTranslation();
  const { breakAlert } = useStores();
  const { runSave } = useSave();
  const isOn = useStore(breakAlert.choices.store, () =>
    breakAlert.isAlertOn(status),
  );
  const action = isOn ? 'mute' : 'unmute';
  return (
    <IconButton
      icon={isOn ? 'bell-ring-outline' : 'bell-sleep-outline'}
      tone={isOn ? 'accent' : 'textSecondary'}
      label={t(`advice.rest.${action}.label`)}
      onPress={() =>
        runSave(() => breakAlert.setAlertOn(!isOn), {
          successText: t(`advice.rest.${action}.saved`),
        })
      }
    />
  );
}
