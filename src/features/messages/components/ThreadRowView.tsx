import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../store/hooks/useNow';
import type { ThreadStore } from '../../../store/messages/ThreadStore';
import type { ThreadRow } from '../buildThreadRows';
import { formatMessageDay } from '../formatMessageDay';
import { MessageBubble } from './MessageBubble';
import { MissingPageRow } from './MissingPageRow';
import { ThreadDivider } from './ThreadDivider';

interface ThreadRowViewProps {
  row: ThreadRow;
  threadStore: ThreadStore;
}

export function ThreadRowView({
  row,
  threadStore,
}: ThreadRowViewProps): ReactElement {
  const { t } = useTranslation();
  const { message, isPageMissing, unreadCount } = row;
  return (
    <>
      {isPageMissing.before && (
        <MissingPageRow threadStore={threadStore} direction="before" />
      )}
      {row.isFirstOfDay && <DayDivider time={message.sentAt} />}
      {unreadCount > 0 && (
        <ThreadDivider
          isHighlighted
          text={t('messages.unread', { count: unreadCount })}
        />
      )}
      <MessageBubble
        message={message}
        isHighlighted={row.isHighlighted}
        onRetry={() => void threadStore.retryMessage(message.id)}
      />
      {isPageMissing.after && (
        <MissingPageRow threadStore={threadStore} direction="after" />
      )}
    </>
  );
}

function DayDivider({ time }: { time: string }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  return <ThreadDivider text={formatMessageDay(t, formatter, time, now)} />;
}
