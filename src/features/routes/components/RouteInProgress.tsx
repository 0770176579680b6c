import { isStopOpen, type Route, type Stop } from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import {
  StaleDataBanner,
  type LoadStatus,
} from '../../../shared/components/LoadState';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useIsWideWindow } from '../../../shared/hooks/useIsWideWindow';
import { createThemedStyles, SPACING } from '../../../shared/theme';
import { describeProgress } from '../describeProgress';
import { useIsLandscapePhone } from '../hooks/useIsLandscapePhone';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { LaterStopList } from './LaterStopList';
import { NextStopActions } from './NextStopActions';
import { NextStopCard } from './NextStopCard';
import { RouteAdviceCard } from './RouteAdviceCard';
import { SkipButton } from './SkipButton';
import { SkipSheet } from './SkipSheet';
import { StopMap } from './StopMap';
import { StopNotices } from './StopNotices';
import { StopTaskList } from './StopTaskList';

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
  const hasRoomForTasks = !useIsLandscapePhone();
  const styles = useStyles();
  const [skippingStopId, setSkippingStopId] = useState<string | null>(null);
  useKeepAwake();

  const mapHeight = Math.round(
    height *
      (hasTwoColumns
        ? MAP_HEIGHT_RATIOS.twoColumns
        : MAP_HEIGHT_RATIOS.oneColumn),
  );
  const stopCard = <NextStopCard stop={nextStop} />;
  const skipButton = (
    <SkipButton
      label={t('stops.skip.longAction')}
      onPress={() => setSkippingStopId(nextStop.id)}
    />
  );
  const overview = (
    <>
      <StaleDataBanner status={status} />
      <RouteAdviceCard stop={nextStop} />
      <StopMap
        route={route}
        stops={route.stops.filter(isStopOpen)}
        height={mapHeight}
      />
      {!hasTwoColumns && stopCard}
      {!hasTwoColumns && skipButton}
    </>
  );

  // Both layouts share one tree, so that a rotation keeps an open sheet and its text.
  // The keys close a sheet when dispatch changes the next stop.
  return (
    <Screen isScrollable={false} isFullWidth={hasTwoColumns}>
      <View style={hasTwoColumns ? styles.columns : styles.stack}>
        <View style={styles.listColumn}>
          <ScreenHeader
            title={route.name}
            subtitle={describeProgress(route, t)}
          />
          <LaterStopList route={route} nextStop={nextStop} header={overview} />
        </View>
        <View style={hasTwoColumns ? styles.actionColumn : styles.footer}>
          {hasTwoColumns && (
            <ScrollView contentContainerStyle={styles.stopDetails}>
              {stopCard}
              {hasRoomForTasks && <StopNotices stop={nextStop} />}
              {hasRoomForTasks && <StopTaskList stop={nextStop} isEditable />}
            </ScrollView>
          )}
          {hasTwoColumns && skipButton}
          <NextStopActions key={nextStop.id} stop={nextStop} />
        </View>
      </View>
      <SkipSheet
        key={nextStop.id}
        stop={nextStop}
        isOpen={skippingStopId === nextStop.id}
        onClose={() => setSkippingStopId(null)}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  stack: { flex: 1 },
  listColumn: { flex: 1, gap: SPACING.md },
  actionColumn: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.sm },
  stopDetails: { gap: SPACING.md },
  footer: {
    marginHorizontal: -SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
