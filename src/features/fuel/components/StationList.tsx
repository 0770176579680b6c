import { sortByDistance, type FuelDirectiveItem } from '@kilopost/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { CardSegment } from '../../../shared/components/Card';
import { ListGap } from '../../../shared/components/ListGap';
import type { LoadStatus } from '../../../shared/components/LoadState';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useNavigationHandOff } from '../../navigationApps/useNavigationHandOff';
import { usePosition } from '../hooks/usePosition';
import { StationRow } from './StationRow';

interface StationListProps {
  stations: FuelDirectiveItem[];
  status: LoadStatus;
  footer?: ReactElement | null;
}

/** The allowed and then the forbidden stations, each nearest first when the position is known. */
export function StationList({
  stations,
  status,
  footer,
}: StationListProps): ReactElement {
  const { t } = useTranslation();
  const { navigateTo, appSheet } = useNavigationHandOff();
  const { position, requestAccess } = usePosition();
  const sortedStations = sortByDistance(stations, position);
  const groups = {
    allowed: sortedStations.filter(({ rule }) => rule === 'allowed'),
    forbidden: sortedStations.filter(({ rule }) => rule === 'forbidden'),
  };

  function renderStation({ item }: { item: FuelDirectiveItem }): ReactElement {
    const isFirst = item === groups[item.rule][0];
    const isLast = item === groups[item.rule].at(-1);
    const labelKey =
      item.rule === 'allowed' && position ? 'allowedNearestFirst' : item.rule;
    return (
      <>
        {isFirst && <SectionLabel text={t(`fuel.directive.${labelKey}`)} />}
        {isFirst && <ListGap />}
        <CardSegment isFirst={isFirst} isLast={isLast}>
          <StationRow
            station={item}
            position={position}
            onNavigate={() => navigateTo({ ...item, name: item.stationName })}
          />
        </CardSegment>
        {isLast && <ListGap />}
      </>
    );
  }

  function renderNotice(): ReactElement | undefined {
    if (groups.allowed.length === 0) {
      return (
        <Banner
          tone="warning"
          icon="alert-outline"
          text={t('fuel.directive.noneAllowed')}
        />
      );
    }
    return (
      requestAccess && (
        <Banner
          tone="accent"
          icon="map-marker-off"
          text={t('fuel.directive.locationOff')}
          action={{
            label: t('fuel.directive.turnOnLocation'),
            onPress: requestAccess,
          }}
        />
      )
    );
  }

  const notice = renderNotice();
  return (
    <>
      <FlashList
        data={[...groups.allowed, ...groups.forbidden]}
        renderItem={renderStation}
        ListHeaderComponent={
          notice && (
            <>
              {notice}
              <ListGap />
            </>
          )
        }
        ListFooterComponent={footer}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={status.isRefreshing}
        onRefresh={status.refreshData}
      />
      {appSheet}
    </>
  );
}
