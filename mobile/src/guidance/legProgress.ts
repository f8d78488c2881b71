import type { LonLat } from '../lib/types';
import { getPointAt, type LegProfile } from './legProfile';
import { searchLeg } from './legSearch';
import type { Position } from './positionFilter';
import { MAX_WALKING_SPEED_MPS, OFF_ROUTE_DISTANCE_M } from './thresholds';

/** An offset within this multiple of the accuracy radius may be GPS error. */
const MAX_ERROR_ACCURACY_FACTOR = 2.5;
const MIN_SNAP_DISTANCE_M = 20;
const SNAP_ACCURACY_FACTOR = 2;

/** Progress beyond what the elapsed time explains is penalised, and moving back more so. */
const FREE_ADVANCE_M = 10;
const ADVANCE_PENALTY_RATE = 0.4;
const REVERSAL_PENALTY_RATE = 1;
/** Any part of the leg wins if it is nearer by this distance and by more than GPS error. */
const MIN_PENALTY_CAP_M = 30;

export interface LegProgress {
  /** Holds its last value while the walker is off route. */
  progressM: number;
  /** Where the latest recomputed route begins; the leg before it is a record of the walk. */
  minProgressM: number;
  /** Distance to the nearest point of the leg if off route, otherwise to the matched point. */
  offsetM: number;
  /** The point that `offsetM` is measured to. */
  offsetProgressM: number;
  isOnRoute: boolean;
  /** False until the walker has been on the leg, or on its recomputed part. */
  hasJoined: boolean;
  matchedAtMs: number;
}

export function createLegProgress(minProgressM: number, nowMs: number): LegProgress {
  return {
    progressM: minProgressM,
    minProgressM,
    offsetM: 0,
    offsetProgressM: minProgressM,
    isOnRoute: true,
    hasJoined: false,
    matchedAtMs: nowMs,
  };
}

export function getMaxAdvanceM(elapsedMs: number): number {
  return FREE_ADVANCE_M + (MAX_WALKING_SPEED_MPS * Math.max(0, elapsedMs)) / 1000;
}

export function getMaxErrorM(accuracyM: number): number {
  return MAX_ERROR_ACCURACY_FACTOR * accuracyM;
}

export function updateLegProgress(
  progress: LegProgress,
  profile: LegProfile,
  { point, accuracyM, timeMs }: Position,
): LegProgress {
  const { progressM, minProgressM } = progress;
  const maxErrorM = getMaxErrorM(accuracyM);
  const maxOffsetM = Math.max(OFF_ROUTE_DISTANCE_M, maxErrorM);
  const penaltyCapM = Math.max(MIN_PENALTY_CAP_M, maxErrorM);
  const maxAdvanceM = getMaxAdvanceM(timeMs - progress.matchedAtMs);

  function getPenaltyM(candidateProgressM: number): number {
    const advanceM = candidateProgressM - progressM;
    const penaltyM =
      advanceM < 0
        ? REVERSAL_PENALTY_RATE * -advanceM
        : ADVANCE_PENALTY_RATE * Math.max(0, advanceM - maxAdvanceM);
    return Math.min(penaltyCapM, penaltyM);
  }

  const search = { position: point, minProgressM };
  const maxCostM = maxOffsetM + penaltyCapM;
  const match = searchLeg(profile, { ...search, progressM, maxCostM, getPenaltyM });
  if (match.offsetM <= maxOffsetM) {
    return {
      ...match,
      minProgressM,
      offsetProgressM: match.progressM,
      isOnRoute: true,
      hasJoined: true,
      matchedAtMs: timeMs,
    };
  }
  const nearest = searchLeg(profile, { ...search, progressM: progress.offsetProgressM });
  return {
    ...progress,
    offsetM: nearest.offsetM,
    offsetProgressM: nearest.progressM,
    isOnRoute: nearest.offsetM <= maxOffsetM,
  };
}

/** The matched point of the leg where GPS error explains the offset, otherwise the estimate. */
export function getSnappedPoint(
  { progressM }: LegProgress,
  profile: LegProfile,
  { point, accuracyM }: Position,
): LonLat {
  const matchedPoint = getPointAt(profile, progressM);
  const snapDistanceM = Math.max(MIN_SNAP_DISTANCE_M, SNAP_ACCURACY_FACTOR * accuracyM);
  return profile.ruler.distance(point, matchedPoint) <= snapDistanceM ? matchedPoint : point;
}
