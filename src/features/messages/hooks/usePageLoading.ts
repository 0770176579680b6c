import type { PageDirection } from '@kilopost/domain';
import { useCallback, useEffect } from 'react';
import { useIsConnected } from '../../../shared/hooks/useIsConnected';
import type { ThreadStore } from '../../../store/messages/ThreadStore';
import type { ThreadRow } from '../buildThreadRows';

/**
 * Loads a missing page when its row comes into view, or is in view when the
 * connection returns. Returns a function that loads the page ahead of that.
 */
export function usePageLoading(
  threadStore: ThreadStore,
  direction: PageDirection,
  visibleRows: ThreadRow[],
): () => void {
  const isConnected = useIsConnected();
  const isRowVisible = visibleRows.some(row => row.isPageMissing[direction]);

  const loadPage = useCallback(() => {
    if (isConnected) {
      void threadStore.loadPage(direction);
    }
  }, [direction, isConnected, threadStore]);

  useEffect(() => {
    if (isRowVisible) {
      loadPage();
    }
  }, [isRowVisible, loadPage]);

  return loadPage;
}
