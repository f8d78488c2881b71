import type { RouteStrategy } from '../lib/types';
import { measureDoubledM } from './routeMetrics';
import { LENGTH_TOLERANCE, MAX_OVERLAP_PCT, MAX_PREFERRED_EXCESS } from './thresholds';
import type { PlanIssue, WalkPlan } from './types';

/** Lower is better. A plan in a lower tier wins whatever the penalties. */
const TIER = { onTarget: 0, accepted: 1, borderline: 2, reversed: 3, rejected: 4 };

/** Penalties, in percentage points of overlap. A short walk misses the goal, so it costs most. */
const SHORTFALL_PCT_WEIGHT = 4;
const EXCESS_PCT_WEIGHT = 2.5;
const WALKED_PCT_WEIGHT = 2;
const BESIDE_M_WEIGHT = 0.04;
const STEPS_PER_KM_WEIGHT = 0.5;
const SPUR_PENALTY = 8;
const REVERSED_PENALTY = 10;

/** Lengths are accurate to this share, so a plan on target keeps that far from the range's ends. */
const LENGTH_MARGIN = 0.004;
/** Overlap is sampled, so a plan this close to the limit may really exceed it. */
const OVERLAP_MARGIN_PCT = 1;

/** Past any of these limits, the remaining attempts look for a better plan. */
const SUFFICIENT_OVERLAP_PCT = 20;
const SUFFICIENT_NEW_STREETS_PCT = 95;
const SUFFICIENT_BESIDE_M = 50;
const SUFFICIENT_BESIDE_SHARE = 0.01;

/**
 * A plan is rated in three stages: length, new streets, shape. A stage can only worsen the rating,
 * so a plan that is already behind the best one needs no further stage.
 */
export interface Rating {
  tier: number;
  penalty: number;
  /** Whether another attempt is not worth its two requests. */
  isSufficient: boolean;
}

export interface Candidate extends Rating {
  plan: WalkPlan;
}

/** Negative when `first` is better. */
export function compareRatings(first: Rating, second: Rating): number {
  return first.tier - second.tier || first.penalty - second.penalty;
}

export function listIssues(lengthRatio: number, overlapPct: number): PlanIssue[] {
  const issues: PlanIssue[] = [];
  if (Math.abs(lengthRatio - 1) > LENGTH_TOLERANCE) {
    issues.push(lengthRatio < 1 ? 'too-short' : 'too-long');
  }
  if (overlapPct > MAX_OVERLAP_PCT) {
    issues.push('high-overlap');
  }
  return issues;
}

export function rateLength(lengthRatio: number, hasSpur: boolean): Rating {
  const shortfall = Math.max(0, 1 + LENGTH_MARGIN - lengthRatio);
  const excess = Math.max(0, lengthRatio - (1 + MAX_PREFERRED_EXCESS - LENGTH_MARGIN));
  const isOnTarget = shortfall + excess === 0;
  const offTargetTier = listIssues(lengthRatio, 0).length === 0 ? TIER.accepted : TIER.rejected;
  return {
    tier: isOnTarget ? TIER.onTarget : offTargetTier,
    penalty:
      100 * (shortfall * SHORTFALL_PCT_WEIGHT + excess * EXCESS_PCT_WEIGHT) +
      (hasSpur ? SPUR_PENALTY : 0),
    isSufficient: isOnTarget && !hasSpur,
  };
}

export function rateNewStreets(rating: Rating, newStreetsPct: number): Rating {
  return {
    tier: rating.tier,
    penalty: rating.penalty + (100 - newStreetsPct) * WALKED_PCT_WEIGHT,
    isSufficient: rating.isSufficient && newStreetsPct >= SUFFICIENT_NEW_STREETS_PCT,
  };
}

export function rateShape(rating: Rating, plan: WalkPlan, strategy: RouteStrategy): Rating {
  const { outbound, inbound, distanceM, overlapPct } = plan;
  const isReversed = plan.strategy !== strategy;
  const stepsPerKm = (outbound.steps.length + inbound.steps.length) / (distanceM / 1000);
  // Hairpins, and returns on the far side of the outbound street, which overlap does not count.
  const besideM = Math.max(
    0,
    measureDoubledM(outbound.geometry.concat(inbound.geometry)) -
      (inbound.distanceM * overlapPct) / 100,
  );
  return {
    tier: Math.max(
      rating.tier,
      overlapPct > MAX_OVERLAP_PCT - OVERLAP_MARGIN_PCT ? TIER.borderline : TIER.onTarget,
      isReversed ? TIER.reversed : TIER.onTarget,
      plan.issues.length > 0 ? TIER.rejected : TIER.onTarget,
    ),
    penalty:
      rating.penalty +
      overlapPct +
      besideM * BESIDE_M_WEIGHT +
      stepsPerKm * STEPS_PER_KM_WEIGHT +
      (isReversed ? REVERSED_PENALTY : 0),
    isSufficient:
      rating.isSufficient &&
      !isReversed &&
      overlapPct <= SUFFICIENT_OVERLAP_PCT &&
      besideM <= SUFFICIENT_BESIDE_M + distanceM * SUFFICIENT_BESIDE_SHARE,
  };
}
