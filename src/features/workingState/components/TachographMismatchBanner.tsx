import type { DriverStatus, WorkingState } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';

interface TachographMismatchBannerProps {
  status: DriverStatus | null;
  loggedState: WorkingState | undefined;
}

/** Explains why the limits count another activity than the one that the driver set. */
export function TachographMismatchBanner({
  status,
  loggedState,
}: TachographMismatchBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const countedState = status?.currentPeriod?.activity;
  if (!loggedState || !countedState || countedState === loggedState) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="gauge"
      text={t('workingState.tachographMismatch', {
        state: t(`workingState.states.${countedState}`),
      })}
    />
  );
}
