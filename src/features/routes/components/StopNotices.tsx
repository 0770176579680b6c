import type { Stop } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';

/** Why a stop was skipped, and dispatch's instructions for it. */
export function StopNotices({ stop }: { stop: Stop }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {stop.status === 'skipped' && stop.skipReason ? (
        <Banner
          tone="warning"
          icon="debug-step-over"
          text={t('stops.skippedBecause', { reason: stop.skipReason })}
        />
      ) : null}
      {stop.instructions ? (
        <Banner
          tone="accent"
          icon="information-outline"
          text={stop.instructions}
        />
      ) : null}
    </>
  );
}
