import {
  MINUTE_MS,
  SECOND_MS,
  toIsoString,
  type DrivingWarningState,
} from '@kilopost/domain';
import type { Unsubscribe } from '../../shared/utils/emitter';
import type { AppStores } from '../../store/createAppStores';
import {
  BREAK_END_ALERT,
  buildWarningAnnouncement,
  DRIVING_WARNINGS,
  type DrivingWarning,
} from './drivingWarnings';

/** Gives a running app the time to speak first, and to cancel the system's notification. */
const NOTIFICATION_DELAY_MS = 10 * SECOND_MS;
const REFRESH_TIMEOUT_MS = 3 * SECOND_MS;

/** Speaks each of the active driver's warnings once, and schedules them for when the app is suspended. */
export function startDrivingWarnings({
  announcer,
  breakAlert,
  driverStatus,
  i18n,
  sync,
  workingTime,
}: AppStores): Unsubscribe {
  const { stateLog, tachoLog, warningTimes } = workingTime;
  const scheduledTimes = new Map<DrivingWarning, number>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRefreshing = false;

  /** A `dueAtMs` of Infinity cancels the notification. */
  function scheduleWarning(warning: DrivingWarning, dueAtMs: number): void {
    if (scheduledTimes.get(warning) === dueAtMs) {
      return;
    }
    scheduledTimes.set(warning, dueAtMs);
    const announcement = buildWarningAnnouncement(warning, i18n.t);
    if (dueAtMs === Infinity) {
      announcer.cancelScheduled(announcement.id);
    } else {
      announcer.scheduleNotification(
        announcement,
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

    for (const warning of DRIVING_WARNINGS) {
      const key = `${sync.sessions.getActiveDriverId()}:${warning.kind}`;
      const announcedAtMs = warningTimes.getValue()[key];
      const isMuted =
        warning === BREAK_END_ALERT && !breakAlert.isAlertOn(status);
      const state: DrivingWarningState = isMuted
        ? { status: 'idle' }
        : warning.getState(status, announcedAtMs);
      const dueAtMs = state.status === 'upcoming' ? state.dueAtMs : Infinity;
      scheduleWarning(warning, dueAtMs);
      nextCheckMs = Math.min(nextCheckMs, dueAtMs);
      if (state.status === 'due' && canAnnounce) {
        setWarningTime(key, nowMs);
        announcer.announce(buildWarningAnnouncement(warning, i18n.t, status));
      } else if (state.status === 'due') {
        needsRefresh = true;
      } else if (state.status !== 'announced' && announcedAtMs && isLoaded) {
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
    driverStatus.onInputChange(checkWarnings),
    breakAlert.choices.store.subscribe(checkWarnings),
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
