import Mapbox, { MapView, MarkerView } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createMapView } from './mapView';

jest.mock('@rnmapbox/maps', () => ({
  __esModule: true,
  default: {
    setAccessToken: jest.fn(),
    setTelemetryEnabled: jest.fn(),
    StyleURL: {},
  },
  Camera: 'Camera',
  MapView: 'MapView',
  MarkerView: 'MarkerView',
}));

async function renderMap(tokenResult = Promise.resolve()) {
  Mapbox.setAccessToken.mockReturnValue(tokenResult);
  const onLoadError = jest.fn();
  const MapboxView = createMapView('pk.token');
  render(
    <MapboxView
      markers={[{ id: 'a', lat: 49, lon: 11, element: <View /> }]}
      onLoadError={onLoadError}
    />,
  );
  await act(async () => {});
  return { onLoadError };
}

it('creates no map before the token is set', async () => {
  await renderMap(new Promise(() => {}));

  expect(screen.toJSON()).toBeNull();
});

it('turns telemetry off', async () => {
  await renderMap();

  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it('passes the longitude first', async () => {
  await renderMap();

  expect(screen.UNSAFE_getByType(MarkerView).props.coordinate).toEqual([
    11, 49,
  ]);
});

it('reports an error before the map has loaded', async () => {
  const { onLoadError } = await renderMap();

  fireEvent(screen.UNSAFE_getByType(MapView), 'mapLoadingError');

  expect(onLoadError).toHaveBeenCalled();
});

it('ignores an error after the map has loaded', async () => {
  const { onLoadError } = await renderMap();

  fireEvent(screen.UNSAFE_getByType(MapView), 'didFinishLoadingMap');
  fireEvent(screen.UNSAFE_getByType(MapView), 'mapLoadingError');

  expect(onLoadError).not.toHaveBeenCalled();
});
