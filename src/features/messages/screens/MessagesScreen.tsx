import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconButton } from '../../../shared/components/IconButton';
import {
  LoadPlaceholder,
  StaleDataBanner,
} from '../../../shared/components/LoadState';
import { NoVehicleNotice } from '../../../shared/components/NoVehicleNotice';
import { Screen } from '../../../shared/components/Screen';
import { ScrollingPane } from '../../../shared/components/ScrollingPane';
import { useIsWideWindow } from '../../../shared/hooks/useIsWideWindow';
import { useCollection } from '../../../store/hooks/useCollection';
import { useProfile } from '../../../store/hooks/useProfile';
import { useStores } from '../../../store/hooks/useStores';
import type { ThreadRow } from '../buildThreadRows';
import { Composer } from '../components/Composer';
import { DayScroller } from '../components/DayScroller';
import { MessageList } from '../components/MessageList';
import { ThreadLayout } from '../components/ThreadLayout';
import { useThreadStore } from '../hooks/useThreadStore';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideWindow();
  const profile = useProfile();
  const status = useCollection(useStores().messages.collection);
  const threadStore = useThreadStore();
  const hasMessages = useStore(
    threadStore.store,
    state => state.thread.messages.length > 0,
  );
  const { jumpCount } = useStore(threadStore.store, state => state.anchor);
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [isDayScrollerOpen, setIsDayScrollerOpen] = useState(false);

  function toggleDayScroller(): void {
    Keyboard.dismiss();
    setIsDayScrollerOpen(!isDayScrollerOpen);
  }

  function showLatestMessage(): void {
    setIsDayScrollerOpen(false);
    threadStore.returnToPresent();
    // By the next frame the list has the message that was just sent.
    requestAnimationFrame(() =>
      listRef.current?.scrollToEnd({ animated: false }),
    );
  }

  if (profile?.vehicle === null) {
    return (
      <Screen title={t('messages.dispatch')}>
        <NoVehicleNotice text={t('messages.noVehicle')} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('messages.dispatch')}
      isScrollable={false}
      isFullWidth={isWide}
      actions={
        hasMessages && (
          <IconButton
            icon={isDayScrollerOpen ? 'close' : 'calendar-search'}
            label={t(`messages.days.${isDayScrollerOpen ? 'close' : 'open'}`)}
            onPress={toggleDayScroller}
          />
        )
      }
      footer={<Composer onSent={showLatestMessage} />}
    >
      <ThreadLayout
        banner={
          (hasMessages || status.isLoaded) && (
            <StaleDataBanner
              status={status}
              offlineText={t('messages.offline')}
            />
          )
        }
        dayScroller={
          hasMessages && isDayScrollerOpen ? (
            <DayScroller threadStore={threadStore} isHorizontal={!isWide} />
          ) : null
        }
      >
        {hasMessages ? (
          <MessageList
            key={jumpCount}
            threadStore={threadStore}
            listRef={listRef}
            onShowLatest={showLatestMessage}
          />
        ) : (
          <ScrollingPane>
            {status.isLoaded ? (
              <EmptyState
                icon="message-text-outline"
                title={t('messages.empty.title')}
                text={t('messages.empty.text')}
              />
            ) : (
              <LoadPlaceholder status={status} />
            )}
          </ScrollingPane>
        )}
      </ThreadLayout>
    </Screen>
  );
}
