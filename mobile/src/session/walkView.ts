import { shallow } from 'zustand/vanilla/shallow';
import type { LocationPermission } from '../device/types';
import { toWalkRecord } from '../guidance/checkpoint';
import {
  getFollowedProfile,
  getPhase,
  getStepsToGoal,
  getWalkSteps,
  type GuidanceState,
} from '../guidance/guidanceState';
import { findVertexIndex, getStepProgressM } from '../guidance/legProfile';
import { isReliable } from '../guidance/positionFilter';
import { NO_FIX_TIMEOUT_MS } from '../guidance/thresholds';
import type { LegPair } from '../lib/types';
import { estimateDurationS } from '../planning/target';
import type { InstructionView, LocationProblem, RouteStatus, WalkView } from './types';

const JOIN_ROUTE: InstructionView = { maneuver: 'join-route', text: 'Walk to the route' };
const ARRIVED: InstructionView = { maneuver: 'arrive', text: 'You have arrived' };

function getInstruction(state: GuidanceState): [InstructionView, distanceM: number] {
  const { progress, deviation } = state;
  if (state.status === 'arrived' || state.isHome) {
    return [ARRIVED, 0];
  }
  if (!progress.isOnRoute && (!progress.hasJoined || deviation?.isConfirmed)) {
    return [JOIN_ROUTE, progress.offsetM];
  }
  const profile = getFollowedProfile(state);
  const { stepIndex } = state.directions;
  const { maneuver, instruction, distanceM } = profile.leg.steps[stepIndex];
  // A depart step is shown with the distance to follow it for.
  const targetM = getStepProgressM(profile, stepIndex) + (maneuver === 'depart' ? distanceM : 0);
  return [{ maneuver, text: instruction }, Math.max(0, targetM - progress.progressM)];
}

function getLocationProblem(
  { signal, clock }: GuidanceState,
  permission: LocationPermission,
): LocationProblem | null {
  if (permission !== 'granted') {
    return permission === 'approximate' ? 'approximate' : 'denied';
  }
  if (clock.nowMs - signal.timeMs >= NO_FIX_TIMEOUT_MS) {
    return 'no-fix';
  }
  if (signal.accuracyM === null) {
    return 'waiting';
  }
  return isReliable({ accuracyM: signal.accuracyM }) ? null : 'weak';
}

function getRouteStatus({ deviation }: GuidanceState): RouteStatus {
  if (deviation?.isRecomputing) {
    return 'recomputing';
  }
  return deviation?.isConfirmed ? 'off-route' : 'on-route';
}

function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && shallow(previous, next) ? previous : next;
}

/** Reuses each object of `previous` whose value is unchanged, and `previous` itself if all are. */
export function toWalkView(
  state: GuidanceState,
  permission: LocationPermission,
  previous: WalkView | undefined,
): WalkView {
  const { status, profiles } = state;
  const phase = getPhase(state);
  const profile = profiles[phase - 1];
  const progressM = status === 'arrived' ? profile.lengthM : state.progress.progressM;
  const phaseRemainingM = profile.lengthM - progressM;
  const totalRemainingM = phaseRemainingM + (phase === 1 ? profiles[1].lengthM : 0);
  const [instruction, instructionDistanceM] = getInstruction(state);
  return reuseIfEqual(previous, {
    walk: previous?.status === status ? previous.walk : toWalkRecord(state),
    legs: reuseIfEqual<LegPair>(previous?.legs, [profiles[0].leg, profiles[1].leg]),
    status,
    phase,
    isPaused: state.isPaused,
    position: reuseIfEqual(previous?.position, state.displayPoint),
    progressM,
    progressIndex: findVertexIndex(profile, progressM),
    instruction: reuseIfEqual(previous?.instruction, instruction),
    instructionDistanceM,
    phaseRemainingM,
    totalRemainingM,
    remainingDurationS: estimateDurationS(totalRemainingM),
    walkSteps: getWalkSteps(state),
    stepsToGoal: getStepsToGoal(state),
    areStepsCatchingUp: state.stepLag.isLagging,
    countdownS: status === 'arrived' ? Math.ceil(state.countdownMs / 1000) : null,
    locationProblem: getLocationProblem(state, permission),
    routeStatus: getRouteStatus(state),
  });
}
