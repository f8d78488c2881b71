import type { LegPair, LonLat, Phase, Walk, WalkStatus } from '../lib/types';
import type { Deviation } from './deviation';
import { createDirections, type Directions } from './directions';
import { createLegProfile, type LegProfile } from './legProfile';
import { createLegProgress, type LegProgress } from './legProgress';
import type { Odometer } from './odometer';
import { createPositionFilter, type Position, type PositionFilter } from './positionFilter';
import { createStepCounter, getTotalSteps, type StepCounter, type StepLag } from './stepCounter';
import { ARRIVAL_COUNTDOWN_S } from './thresholds';
import type { WalkClock } from './walkClock';

export interface GuidanceState {
  /** The walk as it was started or reopened. Its changing fields are superseded below. */
  walk: Walk;
  profiles: [outbound: LegProfile, inbound: LegProfile];
  status: WalkStatus;
  /** The leg that `progress` follows. It is the return leg from the moment of arrival. */
  legIndex: 0 | 1;
  /** Distinguishes a walk completed by reaching home from one completed by End walk. */
  isHome: boolean;
  isPaused: boolean;
  isOnline: boolean;
  clock: WalkClock;
  /** Runs down while the status is `arrived`. */
  countdownMs: number;
  /** `accuracyM` is null until a fix follows the start or an interruption, which `timeMs` dates. */
  signal: { timeMs: number; accuracyM: number | null };
  filter: PositionFilter;
  /** The estimate, snapped to the leg. Null before the first fix. */
  displayPoint: LonLat | null;
  /** The latest point of the recorded track. */
  trackPosition: Position | null;
  progress: LegProgress;
  deviation: Deviation | null;
  directions: Directions;
  odometer: Odometer;
  stepCounter: StepCounter;
  stepLag: StepLag;
}

/** `day` is the local date of `walk.startSteps`. */
export function createGuidanceState(
  walk: Walk,
  legs: LegPair,
  { nowMs, day }: { nowMs: number; day: string },
): GuidanceState {
  const legIndex = walk.status === 'arrived' || walk.status === 'returning' ? 1 : 0;
  return {
    walk,
    profiles: [createLegProfile(legs[0]), createLegProfile(legs[1])],
    status: walk.status,
    legIndex,
    isHome: false,
    isPaused: false,
    isOnline: true,
    clock: { nowMs, durationMs: walk.durationS * 1000, unverifiedMs: 0 },
    countdownMs: ARRIVAL_COUNTDOWN_S * 1000,
    signal: { timeMs: nowMs, accuracyM: null },
    filter: createPositionFilter(legs[legIndex].geometry[0], nowMs),
    displayPoint: null,
    trackPosition: null,
    progress: createLegProgress(0, nowMs),
    deviation: null,
    directions: createDirections(0, nowMs),
    odometer: { distanceM: walk.actualDistanceM, anchor: null },
    stepCounter: createStepCounter({ todaySteps: walk.startSteps, day }),
    stepLag: { isLagging: false, reportedDistanceM: walk.actualDistanceM },
  };
}

export function getFollowedProfile(state: GuidanceState): LegProfile {
  return state.profiles[state.legIndex];
}

export function getPhase({ status, legIndex }: GuidanceState): Phase {
  return legIndex === 0 || status === 'arrived' ? 1 : 2;
}

export function getWalkSteps({ stepCounter, walk }: GuidanceState): number {
  return getTotalSteps(stepCounter) - walk.startSteps;
}

export function getStepsToGoal({ stepCounter, walk }: GuidanceState): number {
  return Math.max(0, walk.dailyGoal - getTotalSteps(stepCounter));
}

/** True while turn-by-turn guidance runs. */
export function isNavigating({ status, isPaused }: GuidanceState): boolean {
  return !isPaused && (status === 'outbound' || status === 'returning');
}
