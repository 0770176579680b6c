import {
  DRIVING_WARNING_KINDS,
  getDrivingWarningState,
  MINUTE_MS,
  SECOND_MS,
  toIsoString,
  type DrivingWarningKind,
} from '@kilopost/domain';
import type { Unsubscribe } from '../../shared/utils/emitter';
import type { AppStores } from '../../store/createAppStores';
import { buildDrivingWarning } from './buildDrivingWarning';

/** Gives a running app the time to speak first, and to cancel the system's notification. */
const NOTIFICATION_DELAY_MS = 10 * SECOND_MS;
const REFRESH_TIMEOUT_MS = 3 * SECOND_MS;

/** Speaks each of the active driver's warnings once, and schedules them for when the app is suspended. */
export function startDrivingWarnings({
  announcer,
  driverStatus,
  i18n,
  sync,
  workingTime,
}: AppStores): Unsubscribe {
  const { stateLog, tachoLog, warningTimes } = workingTime;
  const scheduledTimes = new Map<DrivingWarningKind, number>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRefreshing = false;

  /** A `dueAtMs` of Infinity cancels the notification. */
  function scheduleWarning(kind: DrivingWarningKind, dueAtMs: number): void {
    if (scheduledTimes.get(kind) === dueAtMs) {
      return;
    }
    scheduledTimes.set(kind, dueAtMs);
    const warning = buildDrivingWarning(i18n.t, kind);
    if (dueAtMs === Infinity) {
      announcer.cancelScheduled(warning.id);
    } else {
      announcer.scheduleNotification(
        warning,
        toIsoString(dueAtMs + NOTIFICATION_DELAY_MS),
      );
    }
  }

  function setWarningTime(key: string, timeMs: number | undefined): void {
    void warningTimes.trySetValue({
      ...warningTimes.getValue(),
      [key]: timeMs,
    });
  }

  function evaluateWarnings({ canAnnounce }: { canAnnounce: boolean }): void {
    const status = driverStatus.calculateStatus();
    const { nowMs } = status.rules.timeline;
    const isLoaded = stateLog.getView().isLoaded && tachoLog.getView().isLoaded;
    let nextCheckMs = nowMs + MINUTE_MS;
    let needsRefresh = false;

    for (const kind of DRIVING_WARNING_KINDS) {
      const key = `${sync.sessions.getActiveDriverId()}:${kind}`;
      const announcedAtMs = warningTimes.getValue()[key];
      const warning = getDrivingWarningState(kind, status, announcedAtMs);
      const dueAtMs =
        warning.status === 'upcoming' ? warning.dueAtMs : Infinity;
      scheduleWarning(kind, dueAtMs);
      nextCheckMs = Math.min(nextCheckMs, dueAtMs);
      if (warning.status === 'due' && canAnnounce) {
        setWarningTime(key, nowMs);
        announcer.announce(
          buildDrivingWarning(i18n.t, kind, status.limits.timeUntilBreakMin),
        );
      } else if (warning.status === 'due') {
        needsRefresh = true;
      } else if (warning.status !== 'announced' && announcedAtMs && isLoaded) {
        setWarningTime(key, undefined);
      }
    }

    clearTimeout(timer);
    if (needsRefresh) {
      startRefresh();
    } else {
      timer = setTimeout(checkWarnings, nextCheckMs - nowMs);
    }
  }

  /** After a suspension, the cache can lack a break that the tachograph has recorded. */
  function startRefresh(): void {
    isRefreshing = true;
    timer = setTimeout(finishRefresh, REFRESH_TIMEOUT_MS);
    void Promise.all([stateLog.fetchData(), tachoLog.fetchData()]).then(
      finishRefresh,
    );
  }

  function finishRefresh(): void {
    if (isRefreshing) {
      isRefreshing = false;
      evaluateWarnings({ canAnnounce: true });
    }
  }

  function checkWarnings(): void {
    if (!isRefreshing) {
      evaluateWarnings({ canAnnounce: false });
    }
  }

  function rescheduleWarnings(): void {
    scheduledTimes.clear();
    checkWarnings();
  }

  const subscriptions = [
    stateLog.store.subscribe(checkWarnings),
    tachoLog.store.subscribe(checkWarnings),
    sync.sessions.onCrewChange(checkWarnings),
    // The device's clock and the alarm permission can change while the app is in the background.
    sync.services.lifecycle.onChange(rescheduleWarnings),
  ];
  i18n.on('languageChanged', rescheduleWarnings);
  checkWarnings();

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    i18n.off('languageChanged', rescheduleWarnings);
    clearTimeout(timer);
    isRefreshing = false;
  };
}
