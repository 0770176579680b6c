import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { useServices } from '../../../shared/services/ServicesContext';
import type { ThreadStore } from '../../../store/messages/ThreadStore';
import type { ThreadRow } from '../buildThreadRows';

/** Marks the messages in the list's viewport as read, unless another screen or app covers it. */
export function useReadReceipts(
  threadStore: ThreadStore,
  visibleRows: ThreadRow[],
): void {
  const { lifecycle } = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(
    lifecycle.onChange,
    lifecycle.isInForeground,
  );

  useEffect(() => {
    if (isFocused && isInForeground) {
      void threadStore.markShownAsRead(visibleRows.map(row => row.message));
    }
  }, [isFocused, isInForeground, threadStore, visibleRows]);
}
