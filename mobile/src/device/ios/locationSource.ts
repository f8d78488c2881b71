import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  RESULTS,
} from 'react-native-permissions';
import type { LocationFix } from '../../lib/types';
import type { LocationPermission, LocationSource } from '../types';

/** Core Location starts a watch with its cached fix, which can be hours old. */
export const MAX_FIX_AGE_MS = 10_000;

// A distance filter would stop the fixes while the walker stands still.
const WATCH_OPTIONS = { enableHighAccuracy: true, distanceFilter: 0 };

/** A key of `NSLocationTemporaryUsageDescriptionDictionary` in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'Guidance';

interface Subscriber {
  onFix(fix: LocationFix): void;
  onError?(error: Error): void;
}

async function getPermissionState(): Promise<LocationPermission> {
  switch (await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)) {
    case RESULTS.GRANTED:
      return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
    // The library's `denied` means "not requested yet"; a refusal is `blocked`.
    case RESULTS.DENIED:
      return 'undetermined';
    default:
      return 'denied';
  }
}

async function requestPermission(): Promise<LocationPermission> {
  if ((await getPermissionState()) === 'approximate') {
    await requestLocationAccuracy({ purposeKey: PRECISE_LOCATION_PURPOSE_KEY });
  } else {
    await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  }
  return getPermissionState();
}

/**
 * All subscribers share one native watch: the library applies only the first watch's options, and
 * gives overlapping watches the same id.
 */
export function createLocationSource(): LocationSource {
  const subscribers = new Set<Subscriber>();
  let watchId = 0;

  Geolocation.setRNConfiguration({
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    skipPermissionRequests: true,
  });

  function handlePosition({ coords, timestamp }: GeolocationResponse): void {
    // A negative accuracy marks the coordinate as invalid.
    if (coords.accuracy < 0 || Date.now() - timestamp > MAX_FIX_AGE_MS) {
      return;
    }
    const fix = {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy,
      t: Math.round(timestamp),
    };
    subscribers.forEach(subscriber => subscriber.onFix(fix));
  }

  function handleError({ code, message }: GeolocationError): void {
    const error = new Error(`Location watch failed with code ${code}: ${message}`);
    subscribers.forEach(subscriber => subscriber.onError?.(error));
  }

  return {
    permissionState: getPermissionState,
    requestPermission,
    openSettings: () => openSettings('application'),
    watch(onFix, onError) {
      const subscriber = { onFix, onError };
      subscribers.add(subscriber);
      if (subscribers.size === 1) {
        watchId = Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
      }
      return () => {
        if (subscribers.delete(subscriber) && subscribers.size === 0) {
          Geolocation.clearWatch(watchId);
        }
      };
    },
  };
}
