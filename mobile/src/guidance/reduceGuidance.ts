import type { LonLat, Route } from '../lib/types';
import { advanceDeviation, completeRecompute, failRecompute, suspendDeviation } from './deviation';
import { createDirections, updateDirections } from './directions';
import { followPosition, getOdometerSample } from './followPosition';
import {
  getFollowedProfile,
  getStepsToGoal,
  getWalkSteps,
  isNavigating,
  type GuidanceState,
} from './guidanceState';
import { createLegProfile, getStepProgressM } from './legProfile';
import { createLegProgress } from './legProgress';
import { flushOdometer } from './odometer';
import {
  applyFix,
  applySilence,
  isReliable,
  resetStream,
  type PositionFilter,
} from './positionFilter';
import { spliceLeg } from './spliceLeg';
import { applyStepReading, areStepsLagging, type StepReading } from './stepCounter';
import { WALK_EXPIRY_MS } from './thresholds';
import { advanceClock } from './walkClock';
import { getNextStatus, isActiveStatus, type StatusTrigger } from './walkStatus';

export type GuidanceEvent =
  | { type: 'tick' }
  | { type: 'fix'; point: LonLat; accuracyM: number }
  /** `reading` is null when the health store could not be read. */
  | { type: 'steps'; reading: StepReading | null; strideM: number }
  | { type: 'connectivity'; isOnline: boolean }
  /** The app left or entered the foreground, so the last position is no longer current. */
  | { type: 'interrupt' }
  | { type: 'pause' }
  | { type: 'resume' }
  | { type: 'head-home' }
  | { type: 'end' }
  | { type: 'recompute-succeeded'; route: Route }
  | { type: 'recompute-failed' };

function applyTrigger(state: GuidanceState, trigger: StatusTrigger): GuidanceState {
  return { ...state, status: getNextStatus(state.status, trigger) };
}

function applyFilter(state: GuidanceState, filter: PositionFilter): GuidanceState {
  const { estimate } = state.filter;
  const next = { ...state, filter };
  return filter.estimate === estimate ? next : followPosition(next, estimate.timeMs);
}

function hasCurrentPosition({ signal, displayPoint, filter }: GuidanceState): boolean {
  return signal.accuracyM !== null && displayPoint !== null && filter.jumpFixes.length === 0;
}

/** The distance walked, including the move that the odometer has yet to count. */
function getLatestDistanceM(state: GuidanceState): number {
  return isReliable(state.filter.estimate)
    ? flushOdometer(state.odometer, getOdometerSample(state)).distanceM
    : state.odometer.distanceM;
}

function pauseWalk(state: GuidanceState): GuidanceState {
  return {
    ...state,
    isPaused: true,
    deviation: suspendDeviation(state.deviation),
    odometer: { distanceM: getLatestDistanceM(state), anchor: null },
  };
}

function resumeWalk(state: GuidanceState): GuidanceState {
  const resumed = { ...state, isPaused: false };
  if (!hasCurrentPosition(state)) {
    return resumed;
  }
  const estimate = { ...state.filter.estimate, timeMs: state.clock.nowMs };
  const filter = { ...state.filter, estimate };
  return followPosition({ ...resumed, filter }, state.progress.matchedAtMs);
}

function countSteps(
  state: GuidanceState,
  reading: StepReading | null,
  strideM: number,
): GuidanceState {
  const stepCounter = reading ? applyStepReading(state.stepCounter, reading) : state.stepCounter;
  const walkSteps = getWalkSteps({ ...state, stepCounter });
  const reportedDistanceM =
    walkSteps > getWalkSteps(state) ? getLatestDistanceM(state) : state.stepLag.reportedDistanceM;
  const { distanceM } = state.odometer;
  const isLagging = areStepsLagging({ walkSteps, distanceM, reportedDistanceM, strideM });
  return { ...state, stepCounter, stepLag: { isLagging, reportedDistanceM } };
}

function replaceRoute(state: GuidanceState, route: Route): GuidanceState {
  const { deviation, legIndex, profiles, progress, filter, clock } = state;
  if (!deviation?.isRecomputing) {
    return state;
  }
  const splice = spliceLeg(profiles[legIndex], progress.progressM, deviation.detour, route);
  const profile = createLegProfile(splice.leg);
  const { distanceM, anchor } = state.odometer;
  const replaced: GuidanceState = {
    ...state,
    profiles: legIndex === 0 ? [profile, profiles[1]] : [profiles[0], profile],
    progress: createLegProgress(getStepProgressM(profile, splice.firstStepIndex), clock.nowMs),
    deviation: completeRecompute(deviation, filter.estimate.point),
    directions: createDirections(splice.firstStepIndex, clock.nowMs),
    odometer: { distanceM, anchor: anchor && { ...anchor, progressM: null } },
  };
  return followPosition(replaced, filter.estimate.timeMs);
}

function applyEvent(state: GuidanceState, event: GuidanceEvent): GuidanceState {
  const { nowMs } = state.clock;
  switch (event.type) {
    case 'tick':
      return applyFilter(state, applySilence(state.filter, nowMs));
    case 'fix': {
      const signal = { accuracyM: event.accuracyM, timeMs: nowMs };
      const filter = applyFix(state.filter, { ...signal, point: event.point });
      const deviation = isReliable(event) ? state.deviation : suspendDeviation(state.deviation);
      return applyFilter({ ...state, signal, deviation }, filter);
    }
    case 'steps':
      return countSteps(state, event.reading, event.strideM);
    case 'connectivity':
      return { ...state, isOnline: event.isOnline };
    case 'interrupt':
      return {
        ...state,
        signal: { accuracyM: null, timeMs: nowMs },
        filter: resetStream(state.filter),
        deviation: suspendDeviation(state.deviation),
      };
    case 'pause':
      return state.isPaused ? state : pauseWalk(state);
    case 'resume':
      return state.isPaused ? resumeWalk(state) : state;
    case 'head-home':
      return applyTrigger(state, 'head-home');
    case 'end':
      return applyTrigger(
        state,
        getStepsToGoal(state) === 0 ? 'end-with-goal-met' : 'end-with-goal-unmet',
      );
    case 'recompute-succeeded':
      return replaceRoute(state, event.route);
    case 'recompute-failed':
      return { ...state, deviation: state.deviation && failRecompute(state.deviation, nowMs) };
  }
}

/** The rules that depend on elapsed time, which run after every event. */
function applyTimers(previous: GuidanceState): GuidanceState {
  const isCountdownOver = previous.status === 'arrived' && previous.countdownMs <= 0;
  const state = isCountdownOver ? applyTrigger(previous, 'head-home') : previous;
  if (!isNavigating(state)) {
    return state;
  }
  const { progress, isOnline } = state;
  const { point, accuracyM } = state.filter.estimate;
  const { nowMs } = state.clock;
  const deviation = advanceDeviation(state.deviation, { point, isOnline, nowMs });
  if (!state.displayPoint || !progress.isOnRoute) {
    return { ...state, deviation };
  }
  const input = { progressM: progress.progressM, accuracyM, nowMs };
  const directions = updateDirections(state.directions, getFollowedProfile(state), input);
  return { ...state, deviation, directions };
}

export function reduceGuidance(
  state: GuidanceState,
  event: GuidanceEvent,
  nowMs: number,
): GuidanceState {
  if (!isActiveStatus(state.status)) {
    return state;
  }
  if (nowMs - state.clock.nowMs >= WALK_EXPIRY_MS) {
    return applyTrigger(state, 'expire');
  }
  const clock = advanceClock(state.clock, nowMs, state.isPaused);
  const countedMs = state.status === 'arrived' ? clock.durationMs - state.clock.durationMs : 0;
  const countdownMs = state.countdownMs - countedMs;
  return applyTimers(applyEvent({ ...state, clock, countdownMs }, event));
}
