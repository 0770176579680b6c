import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../../shared/components/Banner';
import { useActiveDriver } from '../../../store/hooks/useProfile';
import { useStores } from '../../../store/hooks/useStores';

/** Says that the backend ended one crew member's session, which can change the active driver. */
export function CrewExpiryBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { crew, sync } = useStores();
  const activeName = useActiveDriver()?.name;
  const expiredName = useStore(
    sync.sessions.store,
    state => state.expiredDriverName,
  );
  if (!expiredName) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="account-alert-outline"
      text={t('crew.expired', { expiredName, activeName })}
      action={{ label: t('common.close'), onPress: crew.dismissExpiryNotice }}
    />
  );
}
