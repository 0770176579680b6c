import {
  findRouteChanges,
  SECOND_MS,
  type Route,
  type RouteChange,
} from '@kilopost/domain';
import type { ScreenTarget } from '../../shared/types/navigation';
import type { Unsubscribe } from '../../shared/utils/emitter';
import type { AppStores } from '../../store/createAppStores';

/** A console without transactions writes one edit as several statements, which arrive within this time. */
const BURST_DURATION_MS = 5 * SECOND_MS;

/** In the order in which they are spoken. */
const ANNOUNCED_KINDS = ['cancelled', 'withdrawn', 'edited', 'added'] as const;
type AnnouncedKind = (typeof ANNOUNCED_KINDS)[number];

export function startRouteAlerts({
  announcer,
  i18n,
  routes,
}: AppStores): Unsubscribe {
  let announcedChanges: (RouteChange & { timeMs: number })[] = [];

  function isPartOfBurst({ kind, route }: RouteChange): boolean {
    return announcedChanges.some(
      earlier =>
        earlier.route.id === route.id &&
        (earlier.kind === kind || kind === 'extended'),
    );
  }

  function announceRoutes(kind: AnnouncedKind, changedRoutes: Route[]): void {
    const [route] = changedRoutes;
    const count = changedRoutes.length;
    if (route) {
      const title = i18n.t(`alerts.routes.${kind}`, { count });
      announcer.announce({
        id: count === 1 ? `route:${route.id}` : `routes:${kind}`,
        title,
        text: changedRoutes.map(({ name }) => name).join('\n'),
        speech: count === 1 ? undefined : title,
        target: count === 1 ? getRouteTarget(kind, route) : { name: 'Routes' },
      });
    }
  }

  return routes.collection.onFetchedChange(({ previous, current }) => {
    const timeMs = Date.now();
    announcedChanges = announcedChanges.filter(
      change => Math.abs(timeMs - change.timeMs) < BURST_DURATION_MS,
    );
    const changes = previous
      ? findRouteChanges(previous, current).filter(
          change => !isPartOfBurst(change),
        )
      : [];
    announcedChanges.push(...changes.map(change => ({ ...change, timeMs })));
    for (const kind of ANNOUNCED_KINDS) {
      const changesOfKind = changes.filter(
        change => getAnnouncedKind(change) === kind,
      );
      announceRoutes(
        kind,
        changesOfKind.map(change => change.route),
      );
    }
  });
}

function getAnnouncedKind({ kind }: RouteChange): AnnouncedKind {
  return kind === 'extended' ? 'edited' : kind;
}

function getRouteTarget(kind: AnnouncedKind, route: Route): ScreenTarget {
  if (kind === 'withdrawn') {
    return { name: 'Routes' };
  }
  const name = route.status === 'active' ? 'ActiveRoute' : 'RouteDetail';
  return { name, params: { routeId: route.id } };
}
