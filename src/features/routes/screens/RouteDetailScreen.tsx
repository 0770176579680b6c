import { getPlannedStart, isRouteOpen } from '@kilopost/domain';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StaleDataBanner } from '../../../shared/components/LoadState';
import { Screen } from '../../../shared/components/Screen';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { ScreenProps } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import { useCollection } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';
import { RouteFileList } from '../../files/components/RouteFileList';
import { CancelledRouteBanner } from '../components/CancelledRouteBanner';
import { RecordUnavailable } from '../components/RecordUnavailable';
import { RouteStartFooter } from '../components/RouteStartFooter';
import { StopList } from '../components/StopList';
import { StopMap } from '../components/StopMap';
import { useIsLandscapePhone } from '../hooks/useIsLandscapePhone';

const MAP_HEIGHT = 168;

export function RouteDetailScreen({
  route: { params },
}: ScreenProps<'RouteDetail'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const hasRoomForMap = !useIsLandscapePhone();
  const { collection, markRouteOpened } = useStores().routes;
  const routes = useCollection(collection);
  const route = routes.data.find(({ id }) => id === params.routeId);

  useEffect(
    () => markRouteOpened(params.routeId),
    [markRouteOpened, params.routeId],
  );

  if (!route) {
    return <RecordUnavailable subject="routes" status={routes} />;
  }
  const plannedStart = getPlannedStart(route);
  const activeRoute = routes.data.find(({ status }) => status === 'active');
  return (
    <Screen
      title={route.name}
      subtitle={joinParts([
        t(`routes.statuses.${route.status}`),
        plannedStart && formatter.formatDay(plannedStart),
      ])}
      footer={
        isRouteOpen(route) && (
          <RouteStartFooter route={route} activeRoute={activeRoute} />
        )
      }
    >
      <StaleDataBanner status={routes} />
      {route.status === 'cancelled' && <CancelledRouteBanner />}
      {hasRoomForMap && (
        <StopMap route={route} stops={route.stops} height={MAP_HEIGHT} />
      )}
      <SectionLabel
        text={t('routes.stopCount', { count: route.stops.length })}
      />
      <StopList route={route} stops={route.stops} />
      <RouteFileList files={route.files} />
    </Screen>
  );
}
