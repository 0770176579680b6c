import { useEffect } from 'react';
import { useIsScreenVisible } from '../../../shared/hooks/useIsScreenVisible';
import type { ThreadStore } from '../../../store/messages/ThreadStore';
import type { ThreadRow } from '../buildThreadRows';

/** Marks the messages in the list's viewport as read, unless another screen or app covers it. */
export function useReadReceipts(
  threadStore: ThreadStore,
  visibleRows: ThreadRow[],
): void {
  const isScreenVisible = useIsScreenVisible();

  useEffect(() => {
    if (isScreenVisible) {
      void threadStore.markShownAsRead(visibleRows.map(row => row.message));
    }
  }, [isScreenVisible, threadStore, visibleRows]);
}
