import { translateErrorCode } from '../../i18n/translateErrorCode';
import { showToast } from '../../shared/components/ToastHost';
import type { Unsubscribe } from '../../shared/utils/emitter';
import type { AppStores } from '../../store/createAppStores';

/** Explains why a change is being undone on screen when the backend rejects it. */
export function startRejectionToasts({ i18n, sync }: AppStores): Unsubscribe {
  return sync.outbox.onEvent(({ type, item }) => {
    if (
      type === 'rejected' &&
      sync.sessions.getSession(item.driverId) &&
      !sync.writeResults.isAwaited(item.id)
    ) {
      const { title } = sync.getItemSummary(item, i18n.t);
      showToast(
        'danger',
        i18n.t('outbox.rejectedToast', {
          title,
          reason: translateErrorCode(i18n.t, item.errorCode),
        }),
      );
    }
  });
}
