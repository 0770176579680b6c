import { useState, type ReactElement } from 'react';
import {
  HistoryFooter,
  type HistoryStatus,
} from '../../../shared/components/HistoryFooter';
import { useStores } from '../../../store/hooks/useStores';

export function EarlierSheetsFooter(): ReactElement {
  const { fetchEarlierSheets } = useStores().workingTime;
  const [status, setStatus] = useState<HistoryStatus>('idle');

  function loadEarlierSheets(): void {
    setStatus('loading');
    void fetchEarlierSheets().then(setStatus);
  }

  return <HistoryFooter status={status} onLoad={loadEarlierSheets} />;
}
