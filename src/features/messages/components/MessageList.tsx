import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../../shared/components/IconButton';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { SIZE, SPACING } from '../../../shared/theme';
import type { ThreadStore } from '../../../store/messages/ThreadStore';
import { buildThreadRows, type ThreadRow } from '../buildThreadRows';
import { usePageLoading } from '../hooks/usePageLoading';
import { useReadReceipts } from '../hooks/useReadReceipts';
import { useUnreadMessageCount } from '../hooks/useUnreadMessageCount';
import { useVisibleRows } from '../hooks/useVisibleRows';
import { ThreadRowView } from './ThreadRowView';

/** In list heights. */
const PRELOAD_DISTANCE = 1;
const AUTOSCROLL_DISTANCE = 0.2;

interface MessageListProps {
  threadStore: ThreadStore;
  listRef: Ref<FlashListRef<ThreadRow>>;
  onShowLatest: () => void;
}

/** Opens at the store's anchor. Mount it again to apply a new anchor. */
export function MessageList({
  threadStore,
  listRef,
  onShowLatest,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const unreadCount = useUnreadMessageCount();
  const { thread, highlightedIds, anchor } = useStore(threadStore.store);
  const rows = useMemo(
    () => buildThreadRows(thread, highlightedIds, timeZone),
    [highlightedIds, thread, timeZone],
  );
  const anchorIndex = rows.findIndex(
    ({ message }) => message.id === anchor.messageId,
  );
  const { visibleRows, viewabilityPairs } = useVisibleRows(rows);
  const [isAtEnd, setIsAtEnd] = useState(true);

  useReadReceipts(threadStore, visibleRows);
  const loadOlderPage = usePageLoading(threadStore, 'before', visibleRows);
  const loadNewerPage = usePageLoading(threadStore, 'after', visibleRows);

  const renderRow = useCallback(
    ({ item }: { item: ThreadRow }) => (
      <ThreadRowView row={item} threadStore={threadStore} />
    ),
    [threadStore],
  );

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.message.id}
        getItemType={row => row.message.fromRole}
        initialScrollIndex={anchorIndex >= 0 ? anchorIndex : undefined}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          animateAutoScrollToBottom: false,
          // A new message scrolls into view; a page of history does not.
          autoscrollToBottomThreshold: thread.after
            ? undefined
            : AUTOSCROLL_DISTANCE,
        }}
        onStartReached={loadOlderPage}
        onStartReachedThreshold={PRELOAD_DISTANCE}
        onEndReached={loadNewerPage}
        onEndReachedThreshold={PRELOAD_DISTANCE}
        viewabilityConfigCallbackPairs={viewabilityPairs}
        onScroll={({ nativeEvent }) => setIsAtEnd(isNearEnd(nativeEvent))}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {(!isAtEnd || thread.after) && (
        <View style={styles.latestButton}>
          <IconButton
            icon="chevron-double-down"
            tone="accent"
            label={t('messages.showLatest')}
            count={unreadCount}
            onPress={onShowLatest}
          />
        </View>
      )}
    </View>
  );
}

function isNearEnd(event: NativeScrollEvent): boolean {
  const viewportEnd = event.contentOffset.y + event.layoutMeasurement.height;
  return event.contentSize.height - viewportEnd < SIZE.row;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  latestButton: { position: 'absolute', right: 0, bottom: SPACING.sm },
});
