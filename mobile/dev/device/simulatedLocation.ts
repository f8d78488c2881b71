import type { LocationSource } from '../../src/device/types';
import type { LocationFix } from '../../src/lib/types';
import { recordEvent, type DeviceStore } from './deviceState';

const APPROXIMATE_ACCURACY_M = 3000;

export interface SimulatedLocation extends LocationSource {
  /** Sends the current position to all watchers, if a phone in this state would. */
  emitFix(): void;
  emitError(error: Error): void;
  getWatcherCount(): number;
}

interface Watcher {
  onFix: (fix: LocationFix) => void;
  onError?: (error: Error) => void;
}

export function createSimulatedLocation(store: DeviceStore): SimulatedLocation {
  const watchers = new Set<Watcher>();

  function sendFix(watcher: Watcher): void {
    const { position, accuracyM, locationPermission, hasGpsSignal, isForeground } =
      store.getState();
    const isPermitted = locationPermission === 'granted' || locationPermission === 'approximate';
    if (watchers.has(watcher) && isPermitted && hasGpsSignal && isForeground) {
      watcher.onFix({
        lon: position[0],
        lat: position[1],
        accuracyM: locationPermission === 'approximate' ? APPROXIMATE_ACCURACY_M : accuracyM,
        t: Date.now(),
      });
    }
  }

  return {
    permissionState: async () => store.getState().locationPermission,
    async requestPermission() {
      if (store.getState().locationPermission === 'undetermined') {
        store.setState(state => ({ locationPermission: state.locationPermissionAnswer }));
      }
      return store.getState().locationPermission;
    },
    watch(onFix, onError) {
      const watcher = { onFix, onError };
      watchers.add(watcher);
      // Like Core Location, deliver the first fix asynchronously.
      Promise.resolve(watcher).then(sendFix);
      return () => watchers.delete(watcher);
    },
    openSettings: async () => recordEvent(store, { kind: 'settings', page: 'location' }),
    emitFix: () => [...watchers].forEach(sendFix),
    emitError: error => [...watchers].forEach(watcher => watcher.onError?.(error)),
    getWatcherCount: () => watchers.size,
  };
}
