import { REQUEST_TIMEOUT_MS } from '../../src/api/routingClient';
import type { PreviewState } from '../previewStore';

export type Options<Name extends keyof PreviewState> = [value: PreviewState[Name], label: string][];

export const SPEEDS_MPS: Options<'speedMps'> = [
  [1.4, '5 km/h'],
  [7, '5 × faster'],
  [14, '10 × faster'],
  [28, '20 × faster'],
];

export const STEP_ACCESS: Options<'stepPermission'> = [
  ['undetermined', 'Not asked'],
  ['granted', 'Granted'],
  ['denied', 'Denied'],
];

export const LOCATION_ACCESS: Options<'locationPermission'> = [
  ...STEP_ACCESS,
  ['approximate', 'Approximate'],
];

export const PROMPT_ANSWERS: Options<'stepPermissionAnswer'> = [
  ['granted', 'Allow'],
  ['denied', 'Refuse'],
];

export const ACCURACIES_M: Options<'accuracyM'> = [
  [5, '5 m'],
  [20, '20 m'],
  [80, '80 m (weak)'],
];

export const ROUTER_DELAYS_MS: Options<'routerDelayMs'> = [
  [0, 'None'],
  [3000, '3 s'],
  [REQUEST_TIMEOUT_MS, 'Timeout'],
];

export const ROUTER_FAILURES: Options<'routerFailure'> = [
  [null, 'Route'],
  ['unreachable', 'Fail'],
  ['server-error', '503'],
  ['no-route', 'No route'],
  ['outside-coverage', 'Not covered'],
];

export const PHONE_SIZES: Options<'phoneModel'> = [
  ['375x667', '375 × 667'],
  ['393x852', '393 × 852'],
  ['430x932', '430 × 932'],
];

export const FONT_SCALES: Options<'fontScale'> = [
  [1, 'Default'],
  [1.5, '1.5 ×'],
];

export const DATABASE_FAULTS: Options<'databaseFault'> = [
  ['none', 'Working'],
  ['open', 'Fails to open'],
  ['read', 'Reads fail'],
  ['write', 'Writes fail'],
];

export const BLOCKED_STORES: Options<'blockedStore'> = [
  [null, 'Never'],
  ['health', 'Health'],
  ['database', 'Database'],
];
