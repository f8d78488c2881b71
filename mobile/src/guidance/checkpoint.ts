import type { LegPair, LonLat, Walk } from '../lib/types';
import { createGuidanceState, type GuidanceState } from './guidanceState';
import { createPositionFilter } from './positionFilter';
import { getTotalSteps } from './stepCounter';
import { isActiveStatus } from './walkStatus';

/** The stored format of `Walk.checkpoint`. A change to any of these types needs a new `version`. */
interface Checkpoint extends Pick<
  GuidanceState,
  | 'isPaused'
  | 'clock'
  | 'countdownMs'
  | 'progress'
  | 'directions'
  | 'odometer'
  | 'stepCounter'
  | 'stepLag'
> {
  version: 1;
  lastSeen: { point: LonLat; timeMs: number };
}

export function readCheckpoint({ checkpoint }: Walk): Checkpoint | null {
  return checkpoint === null ? null : JSON.parse(checkpoint);
}

/** The walk's row as of `state`. */
export function toWalkRecord(state: GuidanceState): Walk {
  const { status, isPaused, clock, countdownMs, progress, directions } = state;
  const { odometer, stepCounter, stepLag } = state;
  const { point, timeMs } = state.filter.estimate;
  const checkpoint: Checkpoint = {
    version: 1,
    isPaused,
    clock,
    countdownMs,
    progress,
    directions,
    odometer,
    stepCounter,
    stepLag,
    lastSeen: { point, timeMs },
  };
  const isEnded = !isActiveStatus(status);
  return {
    ...state.walk,
    status,
    actualDistanceM: odometer.distanceM,
    durationS: Math.round(clock.durationMs / 1000),
    endSteps: isEnded ? getTotalSteps(stepCounter) : null,
    endedAt: isEnded ? new Date(clock.nowMs).toISOString() : null,
    checkpoint: JSON.stringify(checkpoint),
  };
}

/** The state as of the walk's last write. `start` dates a walk that has no checkpoint. */
export function restoreGuidanceState(
  walk: Walk,
  legs: LegPair,
  start: { nowMs: number; day: string },
): GuidanceState {
  const initialState = createGuidanceState(walk, legs, start);
  const checkpoint = readCheckpoint(walk);
  if (!checkpoint) {
    return initialState;
  }
  const { isPaused, clock, countdownMs, progress, directions, odometer } = checkpoint;
  return {
    ...initialState,
    isPaused,
    clock,
    countdownMs,
    progress,
    directions,
    odometer,
    stepCounter: checkpoint.stepCounter,
    stepLag: checkpoint.stepLag,
    filter: createPositionFilter(checkpoint.lastSeen.point, checkpoint.lastSeen.timeMs),
  };
}
