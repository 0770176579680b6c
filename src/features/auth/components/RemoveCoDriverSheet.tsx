import type { Driver } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../../shared/components/Banner';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { useSave } from '../../../shared/hooks/useSave';
import { STATE_ICONS } from '../../../shared/theme/workingStates';
import { useStores } from '../../../store/hooks/useStores';

export function RemoveCoDriverSheet({
  coDriver,
  onClose,
}: {
  coDriver: Driver;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { auth, sync, workingTime } = useStores();
  const { runSave } = useSave();
  const unsentCount = useStore(
    sync.outbox.store,
    ({ items }) => items.filter(item => item.driverId === coDriver.id).length,
  );
  const openState = useStore(
    workingTime.stateLog.store,
    views =>
      views[coDriver.id]?.data.filter(entry => entry.end === null).at(-1)
        ?.state,
  );

  function signOutCoDriver(): void {
    onClose();
    runSave(() => auth.signOut(coDriver.id));
  }

  return (
    <ConfirmSheet
      icon="account-minus-outline"
      title={t('crew.remove.title', { name: coDriver.name })}
      text={t('crew.remove.text')}
      confirmLabel={t('auth.signOut.confirm')}
      onConfirm={signOutCoDriver}
      onClose={onClose}
    >
      {openState && openState !== 'rest' && (
        <Banner
          tone="warning"
          icon={STATE_ICONS[openState]}
          text={t('crew.remove.openState', {
            state: t(`workingState.states.${openState}`),
          })}
          action={{
            label: t('crew.remove.setRest'),
            onPress: () =>
              runSave(() =>
                workingTime.changeState('rest', { driverId: coDriver.id }),
              ),
          }}
        />
      )}
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          text={t('crew.remove.unsent', { count: unsentCount })}
        />
      )}
    </ConfirmSheet>
  );
}
