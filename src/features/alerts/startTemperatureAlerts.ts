import {
  listTemperatureAlarms,
  MINUTE_MS,
  type TemperatureAlarm,
} from '@kilopost/domain';
import { Formatter } from '../../i18n/Formatter';
import type { Unsubscribe } from '../../shared/utils/emitter';
import type { AppStores } from '../../store/createAppStores';
import { TemperatureTexts } from '../units/TemperatureTexts';

/** Speaks each temperature alarm once per episode, also across a restart. */
export function startTemperatureAlerts({
  announcer,
  i18n,
  sync,
  temperatures,
  units,
}: AppStores): Unsubscribe {
  const { connectivity, lifecycle, locale } = sync.services;
  const { alarmTimes } = temperatures;
  let isRefreshing = false;

  function listNewAlarms(): TemperatureAlarm[] {
    return units.attachments.getView().data.flatMap(attachment => {
      const view = temperatures.store.getState()[attachment.unit.id];
      // Without the backend's answer, a silent sensor cannot be told from a lost connection.
      const isCurrent =
        view?.isLoaded && !view.hasError && connectivity.isConnected();
      return listTemperatureAlarms(
        attachment,
        view?.data ?? [],
        sync.clock.getNow(),
      )
        .filter(alarm => alarm.kind !== 'silent' || isCurrent)
        .filter(
          alarm =>
            alarm.since > (alarmTimes.getValue()[getAlarmId(alarm)] ?? ''),
        );
    });
  }

  function announceAlarm(alarm: TemperatureAlarm): void {
    const id = getAlarmId(alarm);
    void alarmTimes.trySetValue({
      ...alarmTimes.getValue(),
      [id]: alarm.kind === 'silent' ? alarm.since : alarm.reading.at,
    });
    const formatter = new Formatter(
      i18n.t,
      i18n.language,
      locale.getTimeZone(),
    );
    announcer.announce({
      id,
      ...new TemperatureTexts(i18n.t, formatter).describeAlarm(
        alarm,
        sync.clock.getNow(),
      ),
      target: { name: 'Temperatures', params: { unitId: alarm.unit.id } },
    });
  }

  /** Fetches before it announces, because the cache is stale after a suspension. */
  function checkAlarms(): void {
    if (!isRefreshing && listNewAlarms().length > 0) {
      isRefreshing = true;
      void temperatures.fetchData().then(finishRefresh);
    }
  }

  function finishRefresh(): void {
    if (isRefreshing) {
      isRefreshing = false;
      listNewAlarms().forEach(announceAlarm);
    }
  }

  const timer = setInterval(checkAlarms, MINUTE_MS);
  const subscriptions = [
    temperatures.store.subscribe(checkAlarms),
    units.attachments.store.subscribe(checkAlarms),
    lifecycle.onChange(checkAlarms),
  ];
  return () => {
    clearInterval(timer);
    subscriptions.forEach(unsubscribe => unsubscribe());
    isRefreshing = false;
  };
}

function getAlarmId({ unit, kind }: TemperatureAlarm): string {
  return `temperature:${unit.id}:${kind}`;
}
