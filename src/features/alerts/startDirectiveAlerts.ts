import { getDayAt, MINUTE_MS, type FuelDirective } from '@kilopost/domain';
import { Formatter } from '../../i18n/Formatter';
import type { Unsubscribe } from '../../shared/utils/emitter';
import type { AppStores } from '../../store/createAppStores';

/** A console may insert a new directive's items one by one. That is no change to announce. */
const CREATION_PERIOD_MS = MINUTE_MS;

/** Announces new and changed fuel directives that have not expired. */
export function startDirectiveAlerts({
  announcer,
  fuel,
  i18n,
  sync,
}: AppStores): Unsubscribe {
  function formatDay(day: string): string {
    return new Formatter(i18n.t, i18n.language, 'UTC')
      .toMoment(day)
      .format(i18n.t('fuel.patterns.spokenDate'));
  }

  function announceDirective(
    { id, validFrom, validTo }: FuelDirective,
    change: 'added' | 'changed',
  ): void {
    announcer.announce({
      id: `directive:${id}`,
      title: i18n.t(`fuel.alerts.${change}`),
      text: i18n.t('fuel.alerts.validity', {
        firstDay: formatDay(validFrom),
        lastDay: formatDay(validTo),
      }),
      target: { name: 'Fuel', params: { tab: 'directive' } },
    });
  }

  return fuel.directives.onFetchedChange(({ previous, current }) => {
    if (!previous) {
      return;
    }
    const now = sync.clock.getNow();
    const today = getDayAt(
      now,
      sync.profile.getView().data?.company.timeZone ?? 'UTC',
    );
    for (const directive of current.filter(({ validTo }) => validTo >= today)) {
      const previousVersion = previous.find(({ id }) => id === directive.id);
      const ageMs = Date.parse(now) - Date.parse(directive.createdAt);
      if (!previousVersion) {
        announceDirective(directive, 'added');
      } else if (
        ageMs > CREATION_PERIOD_MS &&
        JSON.stringify(previousVersion) !== JSON.stringify(directive)
      ) {
        announceDirective(directive, 'changed');
      }
    }
  });
}
