import Geolocation from '@react-native-community/geolocation';
import { FakePermissions } from '../../test/fakes/FakePermissions';
import { createLocationProvider } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

beforeEach(() => Geolocation.getCurrentPosition.mockReset());

it('requests no position without permission', async () => {
  const permissions = new FakePermissions();
  permissions.statuses.location = 'requestable';

  await createLocationProvider(permissions).getFix(30_000);

  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

it('falls back to low accuracy', async () => {
  Geolocation.getCurrentPosition.mockImplementation(
    (onSuccess, onError, { enableHighAccuracy }) =>
      enableHighAccuracy
        ? onError({ code: 2 })
        : onSuccess({ coords: { latitude: 49, longitude: 11 }, timestamp: 5 }),
  );

  expect(
    await createLocationProvider(new FakePermissions()).getFix(30_000),
  ).toEqual({ lat: 49, lon: 11, timestamp: 5 });
});

it('resolves to null after a timeout', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: 3 }),
  );

  expect(
    await createLocationProvider(new FakePermissions()).getFix(30_000),
  ).toBeNull();
});
