import {
  findNextStop,
  getStopNumber,
  isRouteOpen,
  type Route,
  type Stop,
} from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { useIsConnected } from '../../../shared/hooks/useIsConnected';
import { useServices } from '../../../shared/services/ServicesContext';
import { createThemedStyles, RADIUS } from '../../../shared/theme';

/** Each marker is a native view, and Mapbox advises against more than 100. */
const MAX_MARKER_COUNT = 50;

interface StopMapProps {
  route: Route;
  stops: Stop[];
  height: number;
}

/** Draws the stops. Without a token, a connection or tiles it renders nothing, which leaves the list. */
export function StopMap(props: StopMapProps): ReactElement | null {
  // Unmounting while offline also forgets a load error.
  return useIsConnected() && props.stops.length > 0 ? (
    <OnlineStopMap {...props} />
  ) : null;
}

function OnlineStopMap({
  route,
  stops,
  height,
}: StopMapProps): ReactElement | null {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const styles = useStyles();
  const [hasError, setHasError] = useState(false);
  if (!MapView || hasError) {
    return null;
  }

  const nextStop = isRouteOpen(route) ? findNextStop(route) : undefined;
  const markers = stops.slice(0, MAX_MARKER_COUNT).map(stop => ({
    id: stop.id,
    lat: stop.lat,
    lon: stop.lon,
    element: (
      <View
        style={[
          styles.marker,
          stop.status === 'done' && styles.doneMarker,
          stop === nextStop && styles.nextMarker,
        ]}
      >
        <AppText variant="chip" color="onAccent" allowFontScaling={false}>
          {getStopNumber(route, stop.id)}
        </AppText>
      </View>
    ),
  }));
  return (
    <View style={[styles.map, { height }]}>
      {/* A sibling, because an accessible parent would hide the map's attribution button. */}
      <View
        accessible
        role="img"
        aria-label={t('routes.map', { count: markers.length })}
        style={StyleSheet.absoluteFill}
      />
      {/* Reversed, so that earlier stops are drawn on top. */}
      <MapView
        markers={markers.reverse()}
        onLoadError={() => setHasError(true)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  map: {
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.textSecondary,
  },
  doneMarker: { backgroundColor: colors.success },
  nextMarker: { backgroundColor: colors.accent },
}));
