import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListGap } from '../../../shared/components/ListGap';
import {
  LoadPlaceholder,
  StaleDataBanner,
} from '../../../shared/components/LoadState';
import { Screen } from '../../../shared/components/Screen';
import { Tabs } from '../../../shared/components/Tabs';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useCollection } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';
import { RouteCard } from '../components/RouteCard';
import { groupRoutes, ROUTE_GROUPS, type RouteGroup } from '../groupRoutes';
import { useNewRouteIds } from '../hooks/useNewRouteIds';

export function RoutesScreen({
  navigation,
}: ScreenProps<'Routes'>): ReactElement {
  const { t } = useTranslation();
  const routes = useCollection(useStores().routes.collection);
  const newRouteIds = useNewRouteIds();
  const [chosenGroup, setChosenGroup] = useState<RouteGroup | null>(null);

  if (!routes.isLoaded) {
    return (
      <Screen title={t('routes.title')}>
        <LoadPlaceholder status={routes} />
      </Screen>
    );
  }

  const groups = groupRoutes(routes.data);
  const group =
    chosenGroup ??
    (groups.assigned.length === 0 && groups.active.length > 0
      ? 'active'
      : 'assigned');
  const isEmpty = groups[group].length === 0;
  const emptyKey = ROUTE_GROUPS.some(name => groups[name].length > 0)
    ? group
    : 'all';
  const tabs = ROUTE_GROUPS.map(value => {
    const name = t(`routes.statuses.${value}`);
    const count = groups[value].length;
    return {
      value,
      label: value === 'done' || count === 0 ? name : `${name} ${count}`,
    };
  });

  return (
    <Screen title={t('routes.title')} isScrollable={isEmpty}>
      <StaleDataBanner status={routes} />
      <Tabs options={tabs} value={group} onChange={setChosenGroup} />
      {isEmpty ? (
        <EmptyState
          icon="map-marker-path"
          title={t(`routes.empty.${emptyKey}.title`)}
          text={t(`routes.empty.${emptyKey}.text`)}
          action={{
            label: t('routes.checkAgain'),
            icon: 'refresh',
            isBusy: routes.isRefreshing,
            onPress: routes.refreshData,
          }}
        />
      ) : (
        <FlashList
          key={group}
          data={groups[group]}
          keyExtractor={route => route.id}
          renderItem={({ item }) => (
            <RouteCard
              route={item}
              isNew={newRouteIds.includes(item.id)}
              onPress={() =>
                navigation.navigate('RouteDetail', { routeId: item.id })
              }
            />
          )}
          ItemSeparatorComponent={ListGap}
          ListFooterComponent={ListGap}
          // A new route at the top must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={routes.isRefreshing}
          onRefresh={routes.refreshData}
        />
      )}
    </Screen>
  );
}
