import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadPlaceholder } from '../../../shared/components/LoadState';
import { NoVehicleNotice } from '../../../shared/components/NoVehicleNotice';
import { Screen } from '../../../shared/components/Screen';
import { useCollection } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';

/** The screen while the driver has no vehicle, or it is not known yet. */
export function FuelUnavailable(): ReactElement {
  const { t } = useTranslation();
  const profile = useCollection(useStores().sync.profile);
  return (
    <Screen title={t('fuel.title')}>
      {profile.isLoaded ? (
        <NoVehicleNotice text={t('fuel.noVehicle')} />
      ) : (
        <LoadPlaceholder status={profile} />
      )}
    </Screen>
  );
}
