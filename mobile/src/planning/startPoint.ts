import { measureDistanceM, toLonLat } from '../lib/geometry';
import type { LocationFix, LonLat } from '../lib/types';
import { DETOUR_FACTOR, LENGTH_TOLERANCE } from './thresholds';

const MAX_FIX_AGE_MS = 60_000;
const MAX_FIX_ACCURACY_M = 100;

/** The walker's position, or `home` without a fresh and precise fix. */
export function selectStart(fix: LocationFix | null, home: LonLat, nowMs: number): LonLat {
  const isUsable =
    fix !== null && nowMs - fix.t <= MAX_FIX_AGE_MS && fix.accuracyM <= MAX_FIX_ACCURACY_M;
  return isUsable ? toLonLat(fix) : home;
}

/** Whether even the direct walk from `start` to `home` would be too long for the target. */
export function isFarFromHome(start: LonLat, home: LonLat, targetDistanceM: number): boolean {
  return measureDistanceM(start, home) * DETOUR_FACTOR > targetDistanceM * (1 + LENGTH_TOLERANCE);
}
