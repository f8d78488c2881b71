import { measureNewDistanceM } from '../coverage/coverageIndex';
import { getLastPoint, measureBearingDeg } from '../lib/geometry';
import type { Route, RouteStrategy } from '../lib/types';
import { toLeg } from './legs';
import { createOverlapMeter, isClockwise, passesEndEarly } from './routeMetrics';
import { LENGTH_TOLERANCE, MAX_OVERLAP_PCT, MAX_PREFERRED_EXCESS } from './thresholds';
import type { PlanIssue, PlanRequest, WalkPlan } from './types';

/** Lower is better. A plan in a lower tier wins whatever the penalties. */
const TIER = { onTarget: 0, accepted: 1, reversed: 2, rejected: 3 };

/** Penalty weights, in percentage points of overlap. */
const WALKED_PCT_WEIGHT = 0.6;
const TURNS_PER_KM_WEIGHT = 0.5;
const SHORTFALL_PCT_WEIGHT = 3;
const EXCESS_PCT_WEIGHT = 1;

/** Below this share of new streets, the remaining attempts look for a newer route. */
const SUFFICIENT_NEW_STREETS_PCT = 85;

export interface Candidate {
  plan: WalkPlan;
  tier: number;
  penalty: number;
}

function listIssues(lengthRatio: number, overlapPct: number): PlanIssue[] {
  const issues: PlanIssue[] = [];
  if (Math.abs(lengthRatio - 1) > LENGTH_TOLERANCE) {
    issues.push(lengthRatio < 1 ? 'too-short' : 'too-long');
  }
  if (overlapPct > MAX_OVERLAP_PCT) {
    issues.push('high-overlap');
  }
  return issues;
}

/** Zero on target. A short walk misses the goal, so it costs more than a long one. */
function getLengthPenalty(lengthRatio: number): number {
  const shortfall = Math.max(0, 1 - lengthRatio);
  const excess = Math.max(0, lengthRatio - 1 - MAX_PREFERRED_EXCESS);
  return 100 * (shortfall * SHORTFALL_PCT_WEIGHT + excess * EXCESS_PCT_WEIGHT);
}

/** The best tier that a plan of this length can be in. */
function getLengthTier(lengthRatio: number): number {
  if (Math.abs(lengthRatio - 1) > LENGTH_TOLERANCE) {
    return TIER.rejected;
  }
  return getLengthPenalty(lengthRatio) === 0 ? TIER.onTarget : TIER.accepted;
}

function ratePlan(plan: WalkPlan, strategy: RouteStrategy, lengthRatio: number): Candidate {
  const turnsPerKm =
    (plan.outbound.steps.length + plan.inbound.steps.length) / (plan.distanceM / 1000);
  const tier = Math.max(
    getLengthTier(lengthRatio),
    plan.strategy === strategy ? TIER.onTarget : TIER.reversed,
    plan.issues.length === 0 ? TIER.onTarget : TIER.rejected,
  );
  const penalty =
    plan.overlapPct +
    getLengthPenalty(lengthRatio) +
    (100 - plan.newStreetsPct) * WALKED_PCT_WEIGHT +
    turnsPerKm * TURNS_PER_KM_WEIGHT;
  return { plan, tier, penalty };
}

/** A loop is named after the direction in which it really runs. */
function getActualStrategy(
  strategy: RouteStrategy,
  outbound: Route,
  inbound: Route,
): RouteStrategy {
  if (strategy === 'out-and-back') {
    return strategy;
  }
  const ring = outbound.geometry.concat(inbound.geometry);
  return isClockwise(ring) ? 'loop-clockwise' : 'loop-anticlockwise';
}

function isBetter(candidate: Candidate, best: Candidate | null): boolean {
  return !best || (candidate.tier - best.tier || candidate.penalty - best.penalty) < 0;
}

/** Whether another attempt is not worth its two requests. */
export function isSufficient({ tier, plan }: Candidate): boolean {
  return tier === TIER.onTarget && plan.newStreetsPct >= SUFFICIENT_NEW_STREETS_PCT;
}

interface AttemptRoutes {
  strategy: RouteStrategy;
  outbound: Route;
  returnRoutes: Route[];
}

/** The best of `previousBest` and of the pairs that `outbound` forms with each return route. */
export function selectBestCandidate(
  { start, home, targetDistanceM, coverage }: PlanRequest,
  { strategy, outbound, returnRoutes }: AttemptRoutes,
  previousBest: Candidate | null,
): Candidate | null {
  const destination = getLastPoint(outbound.geometry);
  const measureOverlapPct = createOverlapMeter(outbound.geometry);
  const outboundNewM = measureNewDistanceM(coverage, outbound.geometry);
  const getLengthRatio = (route: Route) => (outbound.distanceM + route.distanceM) / targetDistanceM;
  // In this order, most routes are ruled out by length before their geometry is read.
  const routes = [...returnRoutes].sort(
    (a, b) => getLengthPenalty(getLengthRatio(a)) - getLengthPenalty(getLengthRatio(b)),
  );

  let best = previousBest;
  for (const inbound of routes) {
    const lengthRatio = getLengthRatio(inbound);
    const canWin = !best || getLengthTier(lengthRatio) <= best.tier;
    if (!canWin || passesEndEarly(inbound.geometry, home)) {
      continue;
    }
    const distanceM = outbound.distanceM + inbound.distanceM;
    const overlapPct = measureOverlapPct(inbound.geometry);
    const newM = outboundNewM + measureNewDistanceM(coverage, inbound.geometry);
    const plan: WalkPlan = {
      outbound,
      inbound: toLeg(inbound, 2),
      destination,
      home,
      bearingDeg: measureBearingDeg(start, destination),
      strategy: getActualStrategy(strategy, outbound, inbound),
      distanceM,
      overlapPct,
      newStreetsPct: Math.min(100, Math.round((100 * newM) / distanceM)),
      issues: listIssues(lengthRatio, overlapPct),
    };
    const candidate = ratePlan(plan, strategy, lengthRatio);
    best = isBetter(candidate, best) ? candidate : best;
  }
  return best;
}
