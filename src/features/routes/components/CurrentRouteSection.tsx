import { findNextStop, isStopOpen } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/components/Card';
import { Disc } from '../../../shared/components/Disc';
import { LoadPlaceholder } from '../../../shared/components/LoadState';
import { Row } from '../../../shared/components/Row';
import type { AppNavigation } from '../../../shared/types/navigation';
import { useCollection } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';
import { groupRoutes } from '../groupRoutes';
import { useIsLandscapePhone } from '../hooks/useIsLandscapePhone';
import { useNewRouteIds } from '../hooks/useNewRouteIds';
import { ActiveRouteCard } from './ActiveRouteCard';
import { RouteCard } from './RouteCard';
import { StopList } from './StopList';
import { StopMap } from './StopMap';

const MAP_HEIGHT = 260;
const LATER_STOP_COUNT = 2;

/** Home's route: the active one, or else the next assigned one. `isExpanded` adds the map and later stops. */
export function CurrentRouteSection({
  isExpanded,
}: {
  isExpanded: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const routes = useCollection(useStores().routes.collection);
  const newRouteIds = useNewRouteIds();
  const hasRoomForMap = !useIsLandscapePhone();
  if (!routes.isLoaded) {
    return <LoadPlaceholder status={routes} cardCount={1} />;
  }

  const { active, assigned } = groupRoutes(routes.data);
  const [activeRoute] = active;
  const nextStop = activeRoute && findNextStop(activeRoute);
  if (activeRoute && nextStop) {
    const openStops = activeRoute.stops.filter(isStopOpen);
    const laterStops = openStops
      .filter(stop => stop !== nextStop)
      .slice(0, LATER_STOP_COUNT);
    return (
      <>
        {isExpanded && hasRoomForMap && (
          <StopMap route={activeRoute} stops={openStops} height={MAP_HEIGHT} />
        )}
        <ActiveRouteCard route={activeRoute} stop={nextStop} />
        {isExpanded && <StopList route={activeRoute} stops={laterStops} />}
      </>
    );
  }

  const [nextRoute] = assigned;
  if (nextRoute) {
    return (
      <RouteCard
        route={nextRoute}
        isNew={newRouteIds.includes(nextRoute.id)}
        onPress={() =>
          navigation.navigate('RouteDetail', { routeId: nextRoute.id })
        }
      />
    );
  }
  return (
    <RowGroup>
      <Row
        leading={<Disc icon="map-marker-path" tone="textSecondary" />}
        title={t('routes.empty.active.title')}
        detail={t('routes.empty.all.text')}
      />
    </RowGroup>
  );
}
