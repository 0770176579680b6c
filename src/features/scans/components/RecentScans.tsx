import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryFooter } from '../../../shared/components/HistoryFooter';
import { ListGap } from '../../../shared/components/ListGap';
import { StaleDataBanner } from '../../../shared/components/LoadState';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { Skeleton } from '../../../shared/components/Skeleton';
import { useCollection } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';
import { useRecordHistory } from '../../proof/hooks/useRecordHistory';
import { ScanList } from './ScanList';

/** The driver's scans, from all stops and from none. */
export function RecentScans(): ReactElement {
  const { t } = useTranslation();
  const { scans } = useStores().proof;
  const status = useCollection(scans);
  const history = useRecordHistory(scans, scan => scan.scannedAt);
  const isStale = !status.isConnected || status.hasError;
  const isLoading =
    !status.isLoaded && !isStale && history.records.length === 0;
  return (
    <>
      <SectionLabel text={t('scans.recent')} />
      {isLoading ? (
        <Skeleton cardCount={1} />
      ) : (
        <ScanList
          scans={history.records}
          hasStopNames
          emptyText={t('scans.noRecentScans')}
          header={
            <>
              <StaleDataBanner status={status} />
              {isStale && <ListGap />}
            </>
          }
          footer={
            <HistoryFooter
              status={history.status}
              onLoad={history.loadOlderRecords}
            />
          }
        />
      )}
    </>
  );
}
