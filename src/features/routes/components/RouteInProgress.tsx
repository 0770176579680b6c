import { isStopOpen, type Route, type Stop } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  StaleDataBanner,
  type LoadStatus,
} from '../../../shared/components/LoadState';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useIsWideWindow } from '../../../shared/hooks/useIsWideWindow';
import { SPACING } from '../../../shared/theme';
import { describeProgress } from '../describeProgress';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { LaterStopList } from './LaterStopList';
import { NextStopActions } from './NextStopActions';
import { NextStopCard } from './NextStopCard';
import { RouteAdviceCard } from './RouteAdviceCard';
import { SkipButton } from './SkipButton';
import { StopMap } from './StopMap';

/** The map's share of the window height. */
const MAP_HEIGHT_RATIOS = { oneColumn: 0.19, twoColumns: 0.34 };

interface RouteInProgressProps {
  route: Route;
  nextStop: Stop;
  status: LoadStatus;
}

export function RouteInProgress({
  route,
  nextStop,
  status,
}: RouteInProgressProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const hasTwoColumns = useIsWideWindow() || width > height;
  useKeepAwake();

  const headerProps = {
    title: route.name,
    subtitle: describeProgress(route, t),
  };
  const mapHeight = Math.round(
    height *
      (hasTwoColumns
        ? MAP_HEIGHT_RATIOS.twoColumns
        : MAP_HEIGHT_RATIOS.oneColumn),
  );
  const overview = (
    <>
      <StaleDataBanner status={status} />
      <RouteAdviceCard route={route} stop={nextStop} />
      <StopMap
        route={route}
        stops={route.stops.filter(isStopOpen)}
        height={mapHeight}
      />
    </>
  );
  // The keys close an open confirmation when dispatch changes the next stop.
  const skipButton = (
    <SkipButton
      key={`skip:${nextStop.id}`}
      stop={nextStop}
      label={t('stops.skip.longAction')}
    />
  );
  const actions = <NextStopActions key={nextStop.id} stop={nextStop} />;

  if (hasTwoColumns) {
    return (
      <Screen isScrollable={false} isFullWidth>
        <View style={styles.columns}>
          <View style={styles.listColumn}>
            <ScreenHeader {...headerProps} />
            <LaterStopList
              route={route}
              nextStop={nextStop}
              header={overview}
            />
          </View>
          <View style={styles.actionColumn}>
            <ScrollView>
              <NextStopCard stop={nextStop} />
            </ScrollView>
            {skipButton}
            {actions}
          </View>
        </View>
      </Screen>
    );
  }
  return (
    <Screen {...headerProps} isScrollable={false} footer={actions}>
      <LaterStopList
        route={route}
        nextStop={nextStop}
        header={
          <>
            {overview}
            <NextStopCard stop={nextStop} />
            {skipButton}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  listColumn: { flex: 1, gap: SPACING.md },
  actionColumn: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.sm },
});
