import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { MapViewProps } from '../../src/shared/services/nativeViews';
import { useTheme } from '../../src/shared/theme';
import { isSwitchOn } from './deviceSwitches';

const MAIN_ROADS =
  'M0 72C22 70 32 44 52 44S82 40 100 26M17 0C20 30 33 44 34 100M69 0C68 40 75 52 75 100';
const SIDE_ROADS = 'M0 20L34 33L59 88L100 78M50 0L55 36';

/** Stands in for Mapbox: the markers in their relative positions over invented roads. */
export function SketchMapView({
  markers,
  onLoadError,
}: MapViewProps): ReactElement {
  const { colors } = useTheme();
  const lats = markers.map(marker => marker.lat);
  const lons = markers.map(marker => marker.lon);

  useEffect(() => {
    if (isSwitchOn('mapTilesFail')) {
      onLoadError();
    }
  }, [onLoadError]);

  return (
    <View style={styles.map}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        fill="none"
        stroke={colors.border}
      >
        <Path
          d={MAIN_ROADS}
          strokeWidth={6}
          vectorEffect="non-scaling-stroke"
        />
        <Path
          d={SIDE_ROADS}
          strokeWidth={2}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
      {markers.map(({ id, lat, lon, element }) => (
        <View
          key={id}
          style={[
            styles.anchor,
            {
              left: `${toPercent(lon, lons)}%`,
              bottom: `${toPercent(lat, lats)}%`,
            },
          ]}
        >
          {element}
        </View>
      ))}
    </View>
  );
}

/** Maps `value` from the range of `values` to the middle 60% of the map. */
function toPercent(value: number, values: number[]): number {
  const span = Math.max(...values) - Math.min(...values);
  return span === 0 ? 50 : 20 + (60 * (value - Math.min(...values))) / span;
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  anchor: {
    position: 'absolute',
    width: 0,
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
