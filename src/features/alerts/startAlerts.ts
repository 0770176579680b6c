import type { Unsubscribe } from '../../shared/utils/emitter';
import type { AppStores } from '../../store/createAppStores';
import { startBackgroundDelivery } from './startBackgroundDelivery';
import { startDirectiveAlerts } from './startDirectiveAlerts';
import { startDrivingWarnings } from './startDrivingWarnings';
import { startMessageAlerts } from './startMessageAlerts';
import { startRouteAlerts } from './startRouteAlerts';
import { startSignOutCleanup } from './startSignOutCleanup';
import { startTemperatureAlerts } from './startTemperatureAlerts';
import { startUnitAlerts } from './startUnitAlerts';

/** Everything that is announced has its source here. A source watches stores and calls `stores.announcer`. */
const ALERT_SOURCES: ((stores: AppStores) => Unsubscribe)[] = [
  startUnitAlerts,
  startMessageAlerts,
  startRouteAlerts,
  startDirectiveAlerts,
  startDrivingWarnings,
  startTemperatureAlerts,
];

export function startAlerts(stores: AppStores): Unsubscribe {
  const subscriptions = [
    startBackgroundDelivery(stores),
    startSignOutCleanup(stores),
    ...ALERT_SOURCES.map(startSource => startSource(stores)),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
