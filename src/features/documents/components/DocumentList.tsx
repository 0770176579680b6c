import type { Document } from '@kilopost/domain';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { CardSegment } from '../../../shared/components/Card';
import { ListGap } from '../../../shared/components/ListGap';
import type { LoadStatus } from '../../../shared/components/LoadState';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../store/hooks/useNow';
import { DocumentRow } from './DocumentRow';

interface DocumentListProps {
  /** Newest first. */
  documents: Document[];
  status: LoadStatus;
  footer: ReactElement;
}

/** The documents in one card a day. */
export function DocumentList({
  documents,
  status,
  footer,
}: DocumentListProps): ReactElement {
  const formatter = useFormatter();
  const now = useNow();

  function getDay(index: number): string | undefined {
    const document = documents[index];
    return document && formatter.formatRelativeDay(document.createdAt, now);
  }

  function renderItem({
    item,
    index,
  }: ListRenderItemInfo<Document>): ReactElement {
    const day = formatter.formatRelativeDay(item.createdAt, now);
    const isFirstOfDay = day !== getDay(index - 1);
    return (
      <>
        {isFirstOfDay && (
          <>
            {index > 0 && <ListGap />}
            <SectionLabel text={day} />
            <ListGap />
          </>
        )}
        <CardSegment isFirst={isFirstOfDay} isLast={day !== getDay(index + 1)}>
          <DocumentRow
            document={item}
            timeText={formatter.formatTime(item.createdAt)}
            stopName={item.stopName}
          />
        </CardSegment>
      </>
    );
  }

  return (
    <FlashList
      data={documents}
      keyExtractor={document => document.id}
      renderItem={renderItem}
      ListFooterComponent={footer}
      // A new document at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={status.isRefreshing}
      onRefresh={status.refreshData}
    />
  );
}
