import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { CardSegment } from '../../../shared/components/Card';
import { EmptyState } from '../../../shared/components/EmptyState';
import { HistoryFooter } from '../../../shared/components/HistoryFooter';
import { ListGap } from '../../../shared/components/ListGap';
import {
  LoadPlaceholder,
  type LoadStatus,
} from '../../../shared/components/LoadState';
import { ScrollingPane } from '../../../shared/components/ScrollingPane';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useStores } from '../../../store/hooks/useStores';
import type { LogEntry } from '../buildLogEntries';
import { useFuelLog } from '../hooks/useFuelLog';
import { MonthCard } from './MonthCard';
import { RecordRow } from './RecordRow';

export function LogPane({
  status,
}: {
  status: LoadStatus & { isLoaded: boolean };
}): ReactElement {
  const { t } = useTranslation();
  const { history } = useStores().fuel;
  const historyStatus = useStore(history.store, state => state.status);
  const entries = useFuelLog(status.isLoaded);
  const hasRejectedRecords = entries.some(
    entry => entry.type === 'record' && entry.deliveryState === 'rejected',
  );

  function loadOlderMonths(): void {
    if (status.isLoaded && status.isConnected) {
      void history.loadNextPage();
    }
  }

  if (entries.length === 0) {
    return (
      <ScrollingPane>
        {status.isLoaded ? (
          <EmptyState
            icon="receipt-text-outline"
            title={t('fuel.log.empty.title')}
            text={t('fuel.log.empty.text')}
          />
        ) : (
          <LoadPlaceholder status={status} />
        )}
      </ScrollingPane>
    );
  }
  return (
    <FlashList
      data={entries}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      renderItem={renderEntry}
      ListHeaderComponent={
        hasRejectedRecords ? (
          <>
            <SectionLabel text={t('outbox.needsAttention')} />
            <ListGap />
          </>
        ) : null
      }
      ListFooterComponent={
        status.isLoaded ? (
          <HistoryFooter status={historyStatus} onLoad={loadOlderMonths} />
        ) : null
      }
      onEndReached={loadOlderMonths}
      onEndReachedThreshold={2}
      // A new refuel at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={status.isRefreshing}
      onRefresh={status.refreshData}
    />
  );
}

function renderEntry({ item }: { item: LogEntry }): ReactElement {
  if (item.type === 'month') {
    return (
      <>
        <MonthCard month={item} />
        <ListGap />
      </>
    );
  }
  return (
    <>
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <RecordRow record={item.record} deliveryState={item.deliveryState} />
      </CardSegment>
      {item.isLast && <ListGap />}
    </>
  );
}
