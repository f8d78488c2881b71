import moment from 'moment';
import { Linking, NativeModules } from 'react-native';
import type { AppleHealthKit, HealthPermission } from 'react-native-health';
import type { StepPermission, StepSource } from '../types';

export const QUERY_TIMEOUT_MS = 10_000;
const PERMISSION_LOOKBACK_DAYS = 7;
const HEALTH_APP_URL = 'x-apple-health://';

// `HKError` codes as React Native serialises them. The messages are localised; these are not.
const UNAVAILABLE_CODE = 'ECOM.APPLE.HEALTHKIT1';
const RESTRICTED_CODE = 'ECOM.APPLE.HEALTHKIT2';
const NOT_DETERMINED_CODE = 'ECOM.APPLE.HEALTHKIT5';
const NO_DATA_CODE = 'ECOM.APPLE.HEALTHKIT11';

/** What the native module passes to a callback, although the package declares a string. */
interface NativeError {
  code?: string;
  message: string;
}

class HealthKitError extends Error {
  readonly code: string | undefined;

  constructor(methodName: string, { code, message }: NativeError) {
    super(`HealthKit ${methodName} failed with ${code ?? 'no code'}: ${message}`);
    this.code = code;
  }
}

// The package's entry point copies the module with `Object.assign`, which drops every method.
const healthKit: AppleHealthKit = NativeModules.AppleHealthKit;

/** HealthKit's statistics query for one local day, which counts phone and watch steps once. */
function queryStepCount(daysAgo: number): Promise<number> {
  const date = moment().subtract(daysAgo, 'days').toISOString();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`HealthKit getStepCount exceeded ${QUERY_TIMEOUT_MS} ms`)),
      QUERY_TIMEOUT_MS,
    );
    healthKit.getStepCount({ date }, (nativeError: unknown, result) => {
      clearTimeout(timer);
      const error = nativeError as NativeError | null;
      if (!error) {
        resolve(Math.floor(result.value));
      } else if (error.code === NO_DATA_CODE) {
        resolve(0);
      } else {
        reject(new HealthKitError('getStepCount', error));
      }
    });
  });
}

async function hasRecentSteps(): Promise<boolean> {
  for (let daysAgo = 0; daysAgo <= PERMISSION_LOOKBACK_DAYS; daysAgo++) {
    if ((await queryStepCount(daysAgo)) > 0) {
      return true;
    }
  }
  return false;
}

/** HealthKit answers a refused read like an empty store, so a refusal is inferred from the data. */
async function derivePermission(): Promise<StepPermission> {
  try {
    return (await hasRecentSteps()) ? 'granted' : 'denied';
  } catch (error) {
    switch (error instanceof HealthKitError && error.code) {
      case NOT_DETERMINED_CODE:
        return 'undetermined';
      case UNAVAILABLE_CODE:
      case RESTRICTED_CODE:
        return 'denied';
      default:
        throw error;
    }
  }
}

/** Resolves when the sheet closes, whatever was chosen. It has no timeout: it waits for a person. */
function showAuthorizationSheet(): Promise<void> {
  const permissions = { read: ['StepCount' as HealthPermission], write: [] };
  return new Promise((resolve, reject) => {
    healthKit.initHealthKit({ permissions }, (error: unknown) =>
      error ? reject(new HealthKitError('initHealthKit', error as NativeError)) : resolve(),
    );
  });
}

export const stepSource: StepSource = {
  todaySteps: () => queryStepCount(0),
  permissionState: derivePermission,
  requestPermission: () => showAuthorizationSheet().then(derivePermission),
  // The app's own page in Settings may not show the Health switch.
  openSettings: () => Linking.openURL(HEALTH_APP_URL),
};
