import {
  compareMessages,
  groupMessageDays,
  type Message,
  type MessageThread,
  type PageDirection,
} from '@kilopost/domain';

/**
 * A message with its labels. Labels are not rows of their own, because the list holds its
 * position by the first visible row, and an older page moves or removes a label.
 */
export interface ThreadRow {
  message: Message;
  isHighlighted: boolean;
  isFirstOfDay: boolean;
  /** The number on the unread divider above the message, or 0 for no divider. */
  unreadCount: number;
  /** Whether a page that is not loaded adjoins the message. */
  isPageMissing: Record<PageDirection, boolean>;
}

export function buildThreadRows(
  { messages, before, after }: MessageThread,
  highlightedIds: ReadonlySet<string>,
  timeZone: string,
): ThreadRow[] {
  const dayStartTimes = new Set(
    groupMessageDays(messages, timeZone).map(day => day.firstSentAt),
  );
  const highlighted = messages.filter(({ id }) => highlightedIds.has(id));
  const firstAfterGap =
    before && messages.find(message => compareMessages(message, before) >= 0);

  return messages.map((message, index) => ({
    message,
    isHighlighted: highlightedIds.has(message.id),
    isFirstOfDay:
      dayStartTimes.has(message.sentAt) &&
      message.sentAt !== messages[index - 1]?.sentAt,
    unreadCount: message === highlighted[0] ? highlighted.length : 0,
    isPageMissing: {
      before: message === firstAfterGap,
      after: after !== null && index === messages.length - 1,
    },
  }));
}
