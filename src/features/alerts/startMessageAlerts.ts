import { findNewMessages, isUnreadMessage } from '@kilopost/domain';
import type { Unsubscribe } from '../../shared/utils/emitter';
import type { AppStores } from '../../store/createAppStores';

const NOTIFICATION_ID = 'messages';
const MAX_LISTED_MESSAGE_COUNT = 5;

/** Reads a single new message aloud, and summarises several. */
export function startMessageAlerts({
  announcer,
  i18n,
  messages,
  sync,
}: AppStores): Unsubscribe {
  const { collection } = messages;

  const stopAnnouncing = collection.onFetchedChange(({ previous, current }) => {
    const newMessages = previous ? findNewMessages(previous, current) : [];
    const count = newMessages.length;
    if (count === 0) {
      return;
    }
    const summary = i18n.t('alerts.messages.summary', { count });
    announcer.announce({
      id: NOTIFICATION_ID,
      title: count === 1 ? i18n.t('alerts.messages.single') : summary,
      text: newMessages
        .slice(-MAX_LISTED_MESSAGE_COUNT)
        .map(message => message.body)
        .join('\n'),
      speech: count === 1 ? undefined : summary,
      target: { name: 'Messages' },
      isSpeechOnly:
        messages.isThreadOpen && sync.services.lifecycle.isInForeground(),
    });
  });

  function hasUnreadMessage(): boolean {
    return collection.getView().data.some(isUnreadMessage);
  }

  let hadUnreadMessage = hasUnreadMessage();
  const stopDismissing = collection.store.subscribe(() => {
    if (hadUnreadMessage && !hasUnreadMessage()) {
      announcer.dismissNotification(NOTIFICATION_ID);
    }
    hadUnreadMessage = hasUnreadMessage();
  });

  return () => {
    stopAnnouncing();
    stopDismissing();
  };
}
