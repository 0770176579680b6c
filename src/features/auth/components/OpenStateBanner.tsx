import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../../shared/components/Banner';
import { useSave } from '../../../shared/hooks/useSave';
import { STATE_ICONS } from '../../../shared/theme/workingStates';
import { useActiveDriver } from '../../../store/hooks/useProfile';
import { useStores } from '../../../store/hooks/useStores';

/** Warns that a state other than Rest keeps counting after the driver's sign-out, and offers to end it. */
export function OpenStateBanner({
  driverId,
}: {
  driverId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { workingTime } = useStores();
  const { runSave } = useSave();
  const isActiveDriver = useActiveDriver()?.id === driverId;
  const openState = useStore(
    workingTime.stateLog.store,
    views =>
      views[driverId]?.data.filter(entry => entry.end === null).at(-1)?.state,
  );
  if (!openState || openState === 'rest') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={STATE_ICONS[openState]}
      text={t(
        isActiveDriver ? 'auth.signOut.openState' : 'crew.remove.openState',
        { state: t(`workingState.states.${openState}`) },
      )}
      action={{
        label: t('crew.remove.setRest'),
        onPress: () =>
          runSave(() => workingTime.changeState('rest', { driverId })),
      }}
    />
  );
}
