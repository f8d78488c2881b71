import { getDestination, getHomePoint, measureDistanceM } from '../lib/geometry';
import { ARRIVAL_RADIUS_M } from '../planning/thresholds';
import { getFollowedProfile, type GuidanceState } from './guidanceState';
import { createLegProgress, getMaxAdvanceM, getMaxErrorM, updateLegProgress } from './legProgress';

/** With more of the leg left than this, the walker is on a part that only passes near the end. */
const FINAL_APPROACH_M = 60;

/** Whether the estimate is within the arrival radius of the pin or of the leg's end. */
export function isAtLegEnd(state: GuidanceState): boolean {
  const { point, accuracyM } = state.filter.estimate;
  const { end, lengthM } = getFollowedProfile(state);
  const pin = state.legIndex === 0 ? getDestination(state.walk) : getHomePoint(state.walk);
  const distanceM = Math.min(measureDistanceM(point, pin), measureDistanceM(point, end));
  const isPassingBy =
    state.progress.isOnRoute &&
    lengthM - state.progress.progressM > FINAL_APPROACH_M &&
    state.progress.offsetM <= 2 * accuracyM;
  return distanceM + (isPassingBy ? accuracyM : 0) <= ARRIVAL_RADIUS_M;
}

/** Whether the walker may still be where they arrived, short of the start of the return leg. */
export function isLingeringAtDestination(state: GuidanceState): boolean {
  const { point, accuracyM } = state.filter.estimate;
  return (
    state.legIndex === 1 &&
    measureDistanceM(point, state.profiles[0].end) <= ARRIVAL_RADIUS_M + getMaxErrorM(accuracyM)
  );
}

/**
 * Whether the walker passed the destination during `gapMs` without fixes: they have left the
 * outbound leg, and are on a part of the return leg that could be reached in that time.
 */
export function hasPassedDestination(state: GuidanceState, gapMs: number): boolean {
  const { legIndex, progress, profiles, filter } = state;
  const reachM = getMaxAdvanceM(gapMs) - (profiles[0].lengthM - progress.progressM);
  if (legIndex !== 0 || progress.isOnRoute || reachM < 0) {
    return false;
  }
  const gapStart = createLegProgress(0, filter.estimate.timeMs - gapMs);
  const returnProgress = updateLegProgress(gapStart, profiles[1], filter.estimate);
  return returnProgress.isOnRoute && returnProgress.progressM <= reachM;
}
