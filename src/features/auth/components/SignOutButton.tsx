import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { useSave } from '../../../shared/hooks/useSave';
import { useStores } from '../../../store/hooks/useStores';
import { OpenStateBanner } from './OpenStateBanner';

/** Signs out everyone on this device, after a confirmation that names any unsent items. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { auth, sync } = useStores();
  const { runSave } = useSave();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = useStore(sync.outbox.store, state => state.items.length);

  function signOutCrew(): void {
    setIsConfirming(false);
    runSave(() => Promise.all(sync.sessions.getDriverIds().map(auth.signOut)));
  }

  return (
    <>
      <Button
        variant="neutral"
        icon="logout"
        label={t('auth.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon="logout"
          title={t('auth.signOut.title')}
          text={t('auth.signOut.text')}
          confirmLabel={t('auth.signOut.confirm')}
          onConfirm={signOutCrew}
          onClose={() => setIsConfirming(false)}
        >
          {sync.sessions.getDriverIds().map(driverId => (
            <OpenStateBanner key={driverId} driverId={driverId} />
          ))}
          {unsentCount > 0 && (
            <Banner
              tone="warning"
              icon="cloud-upload-outline"
              text={t('auth.signOut.unsent', { count: unsentCount })}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
