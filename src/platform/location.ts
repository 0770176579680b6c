import { SECOND_MS } from '@kilopost/domain';
import Geolocation from '@react-native-community/geolocation';
import type {
  LocationProvider,
  Permissions,
  PositionFix,
} from '../shared/services/device';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;

export function createLocationProvider(
  permissions: Permissions,
): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return {
    async getFix(maximumAgeMs) {
      if ((await permissions.getStatus('location')) !== 'granted') {
        return null;
      }
      // High accuracy fails indoors, and with Android's approximate-only permission.
      return (
        (await requestFix(maximumAgeMs, true)) ??
        requestFix(maximumAgeMs, false)
      );
    },
  };
}

function requestFix(
  maximumAge: number,
  enableHighAccuracy: boolean,
): Promise<PositionFix | null> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords, timestamp }) =>
        resolve({ lat: coords.latitude, lon: coords.longitude, timestamp }),
      () => resolve(null),
      // Android's defaults are a ten-minute timeout and a cached fix of any age.
      { enableHighAccuracy, maximumAge, timeout: FIX_TIMEOUT_MS },
    );
  });
}
