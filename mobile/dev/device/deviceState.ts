import type { StoreApi } from 'zustand/vanilla';
import type {
  HapticCue,
  LocationPermission,
  SharedFile,
  StepPermission,
} from '../../src/device/types';
import type { LonLat } from '../../src/lib/types';
import type { RouterFailure } from '../fakeRouter';

/** An output of the app that a phone would play, show or open. */
export type DeviceEvent =
  | { kind: 'speech'; text: string }
  | { kind: 'haptic'; cue: HapticCue }
  | { kind: 'share'; file: SharedFile }
  | { kind: 'directions'; destination: LonLat }
  | { kind: 'settings'; page: 'steps' | 'location' };

export interface DeviceState {
  todaySteps: number;
  isHealthStoreFailing: boolean;
  /** Reads of this store stay pending until the value changes. */
  blockedStore: 'health' | 'database' | null;
  stepPermission: StepPermission;
  /** The result of a request while `stepPermission` is undetermined. */
  stepPermissionAnswer: StepPermission;
  locationPermission: LocationPermission;
  /** The result of a request while `locationPermission` is undetermined. */
  locationPermissionAnswer: LocationPermission;
  position: LonLat;
  accuracyM: number;
  hasGpsSignal: boolean;
  isOnline: boolean;
  isForeground: boolean;
  isKeptAwake: boolean;
  fontScale: number;
  routerDelayMs: number;
  routerFailure: RouterFailure | null;
  databaseFault: 'none' | 'open' | 'read' | 'write';
  keyValueItems: Record<string, string>;
  events: DeviceEvent[];
}

export interface DeviceStore extends Omit<StoreApi<DeviceState>, 'setState'> {
  setState(change: Partial<DeviceState> | ((state: DeviceState) => Partial<DeviceState>)): void;
}

/** The centre of Neubrandenburg, inside the bundled street extract. */
export const START_POSITION: LonLat = [13.2625, 53.5575];

export const INITIAL_DEVICE_STATE: DeviceState = {
  todaySteps: 6000,
  isHealthStoreFailing: false,
  blockedStore: null,
  stepPermission: 'undetermined',
  stepPermissionAnswer: 'granted',
  locationPermission: 'undetermined',
  locationPermissionAnswer: 'granted',
  position: START_POSITION,
  accuracyM: 5,
  hasGpsSignal: true,
  isOnline: true,
  isForeground: true,
  isKeptAwake: false,
  fontScale: 1,
  routerDelayMs: 0,
  routerFailure: null,
  databaseFault: 'none',
  keyValueItems: {},
  events: [],
};

export function recordEvent(store: DeviceStore, event: DeviceEvent): void {
  store.setState(({ events }) => ({ events: [...events, event] }));
}
