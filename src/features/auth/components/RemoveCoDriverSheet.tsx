import type { Driver } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../../shared/components/Banner';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { useSave } from '../../../shared/hooks/useSave';
import { useStores } from '../../../store/hooks/useStores';
import { OpenStateBanner } from './OpenStateBanner';

export function RemoveCoDriverSheet({
  coDriver,
  onClose,
}: {
  coDriver: Driver;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { auth, sync } = useStores();
  const { runSave } = useSave();
  const unsentCount = useStore(
    sync.outbox.store,
    ({ items }) => items.filter(item => item.driverId === coDriver.id).length,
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
      <OpenStateBanner driverId={coDriver.id} />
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
