import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '../device/services';
import type { LegPair, LonLat, Maneuver, Phase, Preferences, Settings, Walk } from '../lib/types';
import type { Repositories, WalkWithLegs } from '../storage/types';

export type LocationProblem = 'denied' | 'approximate' | 'no-fix' | 'waiting' | 'weak';

/** `recomputing` is off route with a request in flight. */
export type RouteStatus = 'on-route' | 'off-route' | 'recomputing';

export interface InstructionView {
  /** `join-route` while the walker has yet to reach the leg. */
  maneuver: Maneuver | 'join-route';
  text: string;
}

/** Object-valued fields keep their identity until their value changes. */
export interface WalkView {
  /** Replaced only when the status changes; the live figures are the fields below. */
  walk: Walk;
  /** Replaced only by a recompute, in which the other leg keeps its identity. */
  legs: LegPair;
  status: Walk['status'];
  /** 1 while outbound or arrived, 2 while returning. */
  phase: Phase;
  isPaused: boolean;
  /** Snapped to the active leg while the walker is on it. Null before the first fix. */
  position: LonLat | null;
  /** Distance from the start of the active leg. */
  progressM: number;
  /** Index of the last passed vertex of the active leg. */
  progressIndex: number;
  instruction: InstructionView;
  instructionDistanceM: number;
  phaseRemainingM: number;
  totalRemainingM: number;
  /** Estimated time to the end of the return leg. */
  remainingDurationS: number;
  walkSteps: number;
  stepsToGoal: number;
  areStepsCatchingUp: boolean;
  /** Whole seconds until phase 2 starts. Null unless the status is `arrived`. */
  countdownS: number | null;
  locationProblem: LocationProblem | null;
  routeStatus: RouteStatus;
}

export interface WalkSessionState {
  /** Null before the first walk. An ended walk keeps its last view until the next `start`. */
  view: WalkView | null;
  /** Set once the ended walk is stored, and cleared by the next `start`. */
  endedWalkId: string | null;
  isOnline: boolean;
  /** True from a failed write until its automatic retry succeeds. */
  hasSaveError: boolean;
}

export interface WalkSession {
  store: StoreApi<WalkSessionState>;
  /**
   * Reopens the stored active walk, or closes it if it has expired. Resolves to whether a walk is
   * now active, and rejects when the database cannot be read or written.
   */
  restore(): Promise<boolean>;
  /** Rejects, with no walk active, when the started walk cannot be stored. */
  start(planned: WalkWithLegs): Promise<void>;
  pause(): void;
  resume(): void;
  headHome(): void;
  /** Reads the steps once more, then ends the walk. `endedWalkId` reports the stored result. */
  endWalk(): Promise<void>;
  /** Releases timers and subscriptions. The stored walk stays active, and `restore` reopens it. */
  dispose(): void;
}

export interface WalkSessionDependencies {
  services: Pick<
    Services,
    | 'steps'
    | 'location'
    | 'connectivity'
    | 'lifecycle'
    | 'speech'
    | 'haptics'
    | 'display'
    | 'router'
  >;
  repositories: Pick<Repositories, 'walks'>;
  getSettings(): Pick<Settings, 'strideM' | 'units'>;
  getPreferences(): Pick<Preferences, 'isSpeechEnabled' | 'isHapticsEnabled'>;
}
