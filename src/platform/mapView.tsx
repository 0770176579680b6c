import Mapbox, {
  Camera,
  MapView,
  MarkerView,
  type CameraStop,
} from '@rnmapbox/maps';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import type { MapMarker, MapViewProps } from '../shared/services/nativeViews';
import { SPACING, useTheme } from '../shared/theme';

const MAX_ZOOM_LEVEL = 13;

/** Call it only with a token: without one, creating a map crashes on Android. */
export function createMapView(
  accessToken: string,
): ComponentType<MapViewProps> {
  let initialization: Promise<void> | undefined;

  function initializeMapbox(): Promise<void> {
    // setTelemetryEnabled creates a map, so it has to wait for the token too.
    initialization ??= Mapbox.setAccessToken(accessToken).then(() =>
      Mapbox.setTelemetryEnabled(false),
    );
    return initialization;
  }

  return function MapboxView({
    markers,
    onLoadError,
  }: MapViewProps): ReactElement | null {
    const theme = useTheme();
    const [isInitialized, setIsInitialized] = useState(false);
    const hasLoaded = useRef(false);
    const reportInitializationError = useEffectEvent(onLoadError);

    useEffect(() => {
      initializeMapbox().then(
        () => setIsInitialized(true),
        () => reportInitializationError(),
      );
    }, []);

    if (!isInitialized) {
      return null;
    }
    const camera = fitCamera(markers);
    return (
      <MapView
        style={styles.map}
        styleURL={
          theme.name === 'night' ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Light
        }
        // The map sits in a scrolling list, and a texture view can be clipped to its rounded corners.
        surfaceView={false}
        scrollEnabled={false}
        zoomEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        onDidFinishLoadingMap={() => {
          hasLoaded.current = true;
        }}
        onMapLoadingError={() => {
          // The event also fires for single tiles of a map that has loaded.
          if (!hasLoaded.current) {
            onLoadError();
          }
        }}
      >
        <Camera
          {...camera}
          defaultSettings={camera}
          maxZoomLevel={MAX_ZOOM_LEVEL}
          animationDuration={0}
        />
        {markers.map(({ id, lat, lon, element }) => (
          <MarkerView key={id} coordinate={[lon, lat]} allowOverlap>
            {element}
          </MarkerView>
        ))}
      </MapView>
    );
  };
}

/** Mapbox takes the longitude first. */
function fitCamera(markers: MapMarker[]): CameraStop {
  const lats = markers.map(marker => marker.lat);
  const lons = markers.map(marker => marker.lon);
  return {
    bounds: {
      ne: [Math.max(...lons), Math.max(...lats)],
      sw: [Math.min(...lons), Math.min(...lats)],
    },
    padding: {
      paddingTop: SPACING.xxl,
      paddingBottom: SPACING.xxl,
      paddingLeft: SPACING.xxl,
      paddingRight: SPACING.xxl,
    },
  };
}

const styles = StyleSheet.create({ map: { flex: 1 } });
