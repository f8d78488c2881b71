import { measureDistanceM } from '../lib/geometry';
import { hasPassedDestination, isAtLegEnd, isLingeringAtDestination } from './arrival';
import { updateDeviation } from './deviation';
import { createDirections } from './directions';
import { getFollowedProfile, isNavigating, type GuidanceState } from './guidanceState';
import {
  createLegProgress,
  getMaxAdvanceM,
  getSnappedPoint,
  updateLegProgress,
} from './legProgress';
import { flushOdometer, updateOdometer, type OdometerSample } from './odometer';
import { isReliable } from './positionFilter';
import { verifyInterval } from './walkClock';
import { getNextStatus } from './walkStatus';

const MIN_TRACK_SPACING_M = 8;

export function getOdometerSample({ filter, progress }: GuidanceState): OdometerSample {
  const { point, timeMs } = filter.estimate;
  return { point, timeMs, progressM: progress.isOnRoute ? progress.progressM : null };
}

function matchLeg(state: GuidanceState): GuidanceState {
  const { estimate } = state.filter;
  const profile = getFollowedProfile(state);
  const progress = updateLegProgress(state.progress, profile, estimate);
  const isOnRoute = progress.isOnRoute || isLingeringAtDestination(state);
  return {
    ...state,
    progress,
    displayPoint: getSnappedPoint(progress, profile, estimate),
    deviation: updateDeviation(state.deviation, isOnRoute, estimate),
  };
}

/** Counts from the start of the leg if the walker can have walked from there to the first fix. */
function anchorAtLegStart(state: GuidanceState, startedAtMs: number): GuidanceState {
  const { isOnRoute, progressM } = state.progress;
  if (!isOnRoute || progressM > getMaxAdvanceM(state.clock.nowMs - startedAtMs)) {
    return state;
  }
  const anchor = { point: state.profiles[0].leg.geometry[0], progressM: 0, timeMs: startedAtMs };
  return { ...state, odometer: { distanceM: 0, anchor } };
}

function recordMovement(state: GuidanceState): GuidanceState {
  const { filter, progress, deviation, trackPosition, displayPoint } = state;
  const { estimate } = filter;
  // An unconfirmed deviation may be GPS error. If it is real, its distance is counted later.
  const isTrusted = progress.isOnRoute || deviation?.isConfirmed || !state.odometer.anchor;
  if (!isTrusted || !displayPoint) {
    return state;
  }
  const odometer = updateOdometer(state.odometer, getOdometerSample(state), estimate.accuracyM);
  const isTrackExtended =
    !trackPosition ||
    measureDistanceM(trackPosition.point, displayPoint) >=
      Math.max(MIN_TRACK_SPACING_M, estimate.accuracyM);
  return {
    ...state,
    odometer,
    clock: verifyInterval(state.clock, odometer.distanceM - state.odometer.distanceM),
    trackPosition: isTrackExtended ? { ...estimate, point: displayPoint } : trackPosition,
  };
}

/** Counts the rest of the leg, and follows the return leg if this was the outbound one. */
function finishLeg(state: GuidanceState, lastSeenAtMs: number): GuidanceState {
  const status = getNextStatus(state.status, 'reach-leg-end');
  if (status === 'completed') {
    const odometer = flushOdometer(state.odometer, getOdometerSample(state));
    return { ...state, status, isHome: true, odometer };
  }
  const { end, lengthM } = getFollowedProfile(state);
  const endSample = { point: end, progressM: lengthM, timeMs: state.filter.estimate.timeMs };
  const { distanceM } = flushOdometer(state.odometer, endSample);
  return matchLeg({
    ...state,
    status,
    legIndex: 1,
    progress: createLegProgress(0, lastSeenAtMs),
    deviation: null,
    directions: createDirections(0, state.clock.nowMs),
    odometer: { distanceM, anchor: { point: end, progressM: 0, timeMs: lastSeenAtMs } },
  });
}

/** Applies a new estimate of the position. `lastSeenAtMs` is the time of the one before it. */
export function followPosition(previous: GuidanceState, lastSeenAtMs: number): GuidanceState {
  const { estimate } = previous.filter;
  if (previous.isPaused) {
    return { ...previous, displayPoint: estimate.point };
  }
  const isFirstFix =
    !previous.displayPoint && previous.legIndex === 0 && previous.odometer.distanceM === 0;
  const matched = matchLeg(previous);
  const state = isFirstFix ? anchorAtLegStart(matched, lastSeenAtMs) : matched;
  if (!isReliable(estimate)) {
    return state;
  }
  const hasFinishedLeg =
    isNavigating(state) &&
    (isAtLegEnd(state) || hasPassedDestination(state, estimate.timeMs - lastSeenAtMs));
  return recordMovement(hasFinishedLeg ? finishLeg(state, lastSeenAtMs) : state);
}
