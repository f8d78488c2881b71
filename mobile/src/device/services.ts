import type { RoutingClient } from '../api/routingClient';
import type { SqlDatabase } from '../storage/sqlDatabase';
import type { MapComponents } from './map';
import type {
  AppLifecycle,
  Connectivity,
  Display,
  ExternalMaps,
  Haptics,
  KeyValueStore,
  LocationSource,
  ShareSheet,
  Speech,
  StepSource,
} from './types';

/** Every dependency on the device or the network. An entry point passes these to `App`. */
export interface Services {
  steps: StepSource;
  location: LocationSource;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  keyValueStore: KeyValueStore;
  speech: Speech;
  haptics: Haptics;
  display: Display;
  shareSheet: ShareSheet;
  externalMaps: ExternalMaps;
  map: MapComponents;
  router: RoutingClient;
  openDatabase(): Promise<SqlDatabase>;
  /** A React hook for the Dynamic Type multiplier; 1 is the default text size. */
  useFontScale(): number;
  /** A uniform value in [0, 1). */
  random(): number;
}
