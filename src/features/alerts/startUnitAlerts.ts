import { translateErrorCode } from '../../i18n/translateErrorCode';
import type { Unsubscribe } from '../../shared/utils/emitter';
import type { AppStores } from '../../store/createAppStores';

/** Announces an attach that the backend rejects after the driver has stopped waiting for it. */
export function startUnitAlerts({
  announcer,
  i18n,
  sync,
  units,
}: AppStores): Unsubscribe {
  return sync.outbox.onEvent(({ type, item }) => {
    const unit = units.attachWrite.parseItem(item)?.payload.unit;
    if (type === 'rejected' && unit && !sync.writeResults.isAwaited(item.id)) {
      announcer.announce({
        id: `unit:${unit.id}`,
        title: i18n.t('units.attach.rejected', { number: unit.number }),
        text: translateErrorCode(i18n.t, item.errorCode),
        target: { name: 'Units' },
      });
    }
  });
}
