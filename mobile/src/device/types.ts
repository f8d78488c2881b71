import type { LocationFix, LonLat } from '../lib/types';

export type Unsubscribe = () => void;

export type StepPermission = 'undetermined' | 'granted' | 'denied';

export interface StepSource {
  /** Whole steps from local midnight to now. Rejects when the health store cannot be read. */
  todaySteps(): Promise<number>;
  permissionState(): Promise<StepPermission>;
  requestPermission(): Promise<StepPermission>;
  /** Opens the system screen on which step access is granted. */
  openSettings(): Promise<void>;
}

export type LocationPermission = 'undetermined' | 'granted' | 'approximate' | 'denied';

export interface LocationSource {
  permissionState(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /**
   * Emits fixes while the app is in the foreground. Any number of subscribers may watch at once.
   * `onError` reports a failure that may be transient; the subscription stays active.
   */
  watch(onFix: (fix: LocationFix) => void, onError?: (error: Error) => void): Unsubscribe;
  openSettings(): Promise<void>;
}

export interface Connectivity {
  isOnline(): Promise<boolean>;
  subscribe(onChange: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribe(onChange: (isForeground: boolean) => void): Unsubscribe;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Speech {
  /** Replaces any utterance in progress and ducks other audio. */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}

export type HapticCue = 'turn' | 'arrival' | 'off-route' | 'goal-reached';

export interface Haptics {
  play(cue: HapticCue): void;
}

export interface Display {
  setKeepAwake(isKeptAwake: boolean): void;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  contents: string;
}

export interface ShareSheet {
  /** Also resolves when the sheet is dismissed. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface ExternalMaps {
  openWalkingDirections(destination: LonLat): Promise<void>;
}
