import { MINUTE_MS, SECOND_MS } from '@favonio/domain';
import * as Location from 'expo-location';

import type { LocationService } from '../LocationService';
import { runWithTimeout } from '../requestTimeout';

const POSITION_TIMEOUT_MS = 20 * SECOND_MS;

async function findLocation(): Promise<Location.LocationObject> {
  const recentLocation = await Location.getLastKnownPositionAsync({ maxAge: MINUTE_MS });
  // High accuracy uses GPS, the only source on a mountain without signal.
  return recentLocation ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
}

export function createDeviceLocationService(): LocationService {
  return {
    async requestPosition() {
      try {
        const permission = await Location.requestForegroundPermissionsAsync();
        if (!permission.granted) {
          return { status: 'denied' };
        }
        const { coords } = await runWithTimeout(findLocation, POSITION_TIMEOUT_MS);
        return { status: 'found', position: { lat: coords.latitude, lon: coords.longitude } };
      } catch {
        return { status: 'unavailable' };
      }
    },
  };
}
