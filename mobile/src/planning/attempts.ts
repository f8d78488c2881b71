import { createRuler, measureBearingDeg, movePoint } from '../lib/geometry';
import type { LonLat, RouteStrategy } from '../lib/types';
import { createBearingPicker } from './bearings';
import { pickReturnSide, resolveStrategy, type ReturnSide } from './strategies';
import { DETOUR_FACTOR, OUTBOUND_SHARE } from './thresholds';
import type { PlanRequest, WalkPlan } from './types';

export const MAX_ATTEMPTS = 5;

/**
 * After this many attempts without a plan, the radius is the likely cause: a long one exceeds the
 * streets' extent, and a short one ends before the nearest street.
 */
const USUAL_RADIUS_ATTEMPTS = 2;
const FALLBACK_RADIUS_SCALE = 0.65;
const MIN_FALLBACK_RADIUS_M = 500;
/** Where the only way home is the way out, the usual outbound leg gives 75% of the target. */
const NO_LOOP_SCALE = 1.5;

export interface Attempt {
  strategy: RouteStrategy;
  side: ReturnSide;
  /** The point that the outbound leg heads for. */
  aim: LonLat;
  outboundLengthM: number;
}

/** `attemptNumber` counts from 1; `bestPlan` is the best result of the earlier attempts. */
type AttemptFactory = (attemptNumber: number, bestPlan?: WalkPlan) => Attempt;

export function createAttemptFactory(request: PlanRequest, random: () => number): AttemptFactory {
  const { start, targetDistanceM } = request;
  const strategy = resolveStrategy(request, random);
  const pickBearing = createBearingPicker(request, random);
  const radiusM = targetDistanceM / 2 / DETOUR_FACTOR;
  const fallbackRadiusM = Math.max(radiusM * FALLBACK_RADIUS_SCALE, MIN_FALLBACK_RADIUS_M);
  const outboundLengthM = targetDistanceM * OUTBOUND_SHARE;

  /** For an accepted loop in the wrong direction: the bearing that walks it backwards. */
  const findReversingBearingDeg = (plan?: WalkPlan) => {
    if (!plan || plan.issues.length > 0 || plan.strategy === strategy) {
      return undefined;
    }
    const { geometry, distanceM } = plan.inbound;
    return measureBearingDeg(
      start,
      createRuler(start).along(geometry, distanceM - outboundLengthM),
    );
  };

  return (attemptNumber, bestPlan) => {
    const side = pickReturnSide(strategy, random);
    const attempt = { strategy, side, outboundLengthM };
    if (attemptNumber === MAX_ATTEMPTS && bestPlan?.issues.includes('too-short')) {
      const aim = movePoint(start, NO_LOOP_SCALE * radiusM, bestPlan.bearingDeg);
      return { ...attempt, aim, outboundLengthM: NO_LOOP_SCALE * outboundLengthM };
    }
    const isRadiusUsual = bestPlan !== undefined || attemptNumber <= USUAL_RADIUS_ATTEMPTS;
    const bearingDeg = pickBearing(findReversingBearingDeg(bestPlan));
    return {
      ...attempt,
      aim: movePoint(start, isRadiusUsual ? radiusM : fallbackRadiusM, bearingDeg),
    };
  };
}
