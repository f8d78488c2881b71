import type { LocationFix } from '../lib/types';
import type { LocationSource } from './types';

const SUFFICIENT_ACCURACY_M = 50;

/** The first precise fix, or after `timeoutMs` the last imprecise one, or null without any. */
export async function acquireFix(
  location: LocationSource,
  timeoutMs: number,
): Promise<LocationFix | null> {
  let latestFix: LocationFix | null = null;
  let stopWaiting = (): void => {};
  const finished = new Promise<void>(resolve => {
    stopWaiting = resolve;
  });
  const timer = setTimeout(stopWaiting, timeoutMs);
  const unsubscribe = location.watch(fix => {
    latestFix = fix;
    if (fix.accuracyM <= SUFFICIENT_ACCURACY_M) {
      stopWaiting();
    }
  });

  await finished;
  clearTimeout(timer);
  unsubscribe();
  return latestFix;
}
