import { measureDistanceM } from '../lib/geometry';
import type { LonLat } from '../lib/types';
import { isReliable, type Position } from './positionFilter';
import { OFF_ROUTE_DELAY_MS, OFF_ROUTE_DISTANCE_M } from './thresholds';

const RECOMPUTE_RETRY_DELAY_MS = 30_000;
const DETOUR_POINT_SPACING_M = 25;

/** One continuous absence from the route. It lasts through a recompute, until the walker rejoins. */
export interface Deviation {
  /** Start of the current run of reliable off-route positions. Null while none is current. */
  sinceMs: number | null;
  /** True once a run has lasted `OFF_ROUTE_DELAY_MS`. */
  isConfirmed: boolean;
  /** The path walked since leaving the leg. */
  detour: LonLat[];
  isRecomputing: boolean;
  /** The position from which the leg was last recomputed. */
  recomputedFrom: LonLat | null;
  retryAtMs: number;
}

const NEW_DEVIATION: Deviation = {
  sinceMs: null,
  isConfirmed: false,
  detour: [],
  isRecomputing: false,
  recomputedFrom: null,
  retryAtMs: 0,
};

/** Stops the timer and any recompute, for a time in which the position is unknown or unused. */
export function suspendDeviation(deviation: Deviation | null): Deviation | null {
  return deviation && { ...deviation, sinceMs: null, isRecomputing: false };
}

export function updateDeviation(
  previous: Deviation | null,
  isOnRoute: boolean,
  position: Position,
): Deviation | null {
  if (!isReliable(position)) {
    return suspendDeviation(previous);
  }
  if (isOnRoute) {
    return null;
  }
  const deviation = previous ?? NEW_DEVIATION;
  const { detour } = deviation;
  const isDetourExtended =
    detour.length === 0 ||
    measureDistanceM(detour[detour.length - 1], position.point) >= DETOUR_POINT_SPACING_M;
  return {
    ...deviation,
    sinceMs: deviation.sinceMs ?? position.timeMs,
    detour: isDetourExtended ? [...detour, position.point] : detour,
  };
}

/** Confirms a deviation that has lasted long enough, and decides whether to recompute the leg. */
export function advanceDeviation(
  deviation: Deviation | null,
  { point, isOnline, nowMs }: { point: LonLat; isOnline: boolean; nowMs: number },
): Deviation | null {
  if (!deviation || deviation.sinceMs === null || nowMs - deviation.sinceMs < OFF_ROUTE_DELAY_MS) {
    return deviation;
  }
  // A request from about the same position would return the same route.
  const hasMoved =
    !deviation.recomputedFrom ||
    measureDistanceM(deviation.recomputedFrom, point) > OFF_ROUTE_DISTANCE_M;
  const isRecomputeDue = isOnline && hasMoved && nowMs >= deviation.retryAtMs;
  return {
    ...deviation,
    isConfirmed: true,
    isRecomputing: deviation.isRecomputing || isRecomputeDue,
  };
}

export function completeRecompute(deviation: Deviation, point: LonLat): Deviation {
  return { ...deviation, sinceMs: null, detour: [], isRecomputing: false, recomputedFrom: point };
}

export function failRecompute(deviation: Deviation, nowMs: number): Deviation {
  return { ...deviation, isRecomputing: false, retryAtMs: nowMs + RECOMPUTE_RETRY_DELAY_MS };
}
