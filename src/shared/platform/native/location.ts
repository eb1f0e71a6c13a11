import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {
  LocationProvider,
  Permissions,
  PositionFix,
  Unsubscribe,
} from '../system';
import {
  startForegroundService,
  stopForegroundService,
} from './foregroundService';

const FIX_INTERVAL_MS = 5000;
const RESTART_DELAY_MS = 15_000;

function watchPosition(listener: (fix: PositionFix) => void): Unsubscribe {
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let watchId = startWatch();

  function startWatch(): number {
    return Geolocation.watchPosition(handlePosition, scheduleRestart, {
      enableHighAccuracy: true,
      // With a distance filter, a parked vehicle would get no fixes.
      distanceFilter: 0,
      interval: FIX_INTERVAL_MS,
      fastestInterval: FIX_INTERVAL_MS,
      maximumAge: 0,
    });
  }

  function handlePosition({coords, timestamp}: GeolocationResponse) {
    clearTimeout(restartTimer);
    // Core Location marks invalid coordinates with a negative accuracy.
    if (coords.accuracy >= 0) {
      listener({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyMeters: coords.accuracy,
        timestampMs: Math.round(timestamp),
      });
    }
  }

  // An Android watch that starts while location is switched off never reports a fix.
  // An iOS watch survives errors, and could not be restarted in the background.
  function scheduleRestart() {
    if (Platform.OS === 'android') {
      clearTimeout(restartTimer);
      restartTimer = setTimeout(() => {
        Geolocation.clearWatch(watchId);
        watchId = startWatch();
      }, RESTART_DELAY_MS);
    }
  }

  return () => {
    clearTimeout(restartTimer);
    Geolocation.clearWatch(watchId);
  };
}

export function createLocationProvider(
  permissions: Permissions,
): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    // On iOS, the watch itself keeps the app running in the background.
    enableBackgroundLocationUpdates: true,
    locationProvider: 'playServices',
  });

  return {
    watchPosition,
    async startBackgroundTracking(notification) {
      if (Platform.OS === 'android') {
        await startForegroundService(notification, permissions);
      }
    },
    async stopBackgroundTracking() {
      if (Platform.OS === 'android') {
        await stopForegroundService();
      }
    },
  };
}
