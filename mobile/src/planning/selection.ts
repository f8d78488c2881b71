import { measureNewShare, type CoverageIndex } from '../coverage/coverageIndex';
import { getLastPoint, measureBearingDeg } from '../lib/geometry';
import type { Route, RouteStrategy } from '../lib/types';
import { toLeg } from './legs';
import { buildLegs, listPairings, type Legs } from './pairings';
import {
  compareRatings,
  listIssues,
  rateLength,
  rateNewStreets,
  rateShape,
  type Candidate,
  type Rating,
} from './rating';
import { isClockwise, measureOverlapPct, passesEndEarly } from './routeMetrics';
import type { PlanRequest, WalkPlan } from './types';

/** Enough to measure the share of new streets to about a percentage point, at any length. */
const NEW_STREETS_SAMPLE_COUNT = 120;
/**
 * Bounds the time of one selection when no pair is good, and so none rules the others out: only the
 * pairs of the best lengths, up to this total, are measured. It is six pairs of 8,000 steps.
 */
const MAX_MEASURED_DISTANCE_M = 36_000;
const MIN_MEASURED_PAIR_COUNT = 6;

export interface AttemptRoutes {
  strategy: RouteStrategy;
  outbound: Route;
  returnRoutes: Route[];
}

function measureNewStreetsPct(coverage: CoverageIndex, [outbound, inbound]: Legs): number {
  const spacingM = (outbound.distanceM + inbound.distanceM) / NEW_STREETS_SAMPLE_COUNT;
  const walkLine = outbound.geometry.concat(inbound.geometry);
  return Math.round(100 * measureNewShare(coverage, walkLine, spacingM));
}

/** A loop is named after the direction in which it really runs. */
function getActualStrategy(strategy: RouteStrategy, [outbound, inbound]: Legs): RouteStrategy {
  if (strategy === 'out-and-back') {
    return strategy;
  }
  const ring = outbound.geometry.concat(inbound.geometry);
  return isClockwise(ring) ? 'loop-clockwise' : 'loop-anticlockwise';
}

function createPlan(
  { start, home, targetDistanceM }: PlanRequest,
  strategy: RouteStrategy,
  legs: Legs,
  newStreetsPct: number,
): WalkPlan {
  const [outbound, inbound] = legs;
  const destination = getLastPoint(outbound.geometry);
  const distanceM = outbound.distanceM + inbound.distanceM;
  const overlapPct = measureOverlapPct(inbound.geometry, outbound.geometry);
  return {
    outbound,
    inbound: toLeg(inbound, 2),
    destination,
    home,
    bearingDeg: measureBearingDeg(start, destination),
    strategy: getActualStrategy(strategy, legs),
    distanceM,
    overlapPct,
    newStreetsPct,
    issues: listIssues(distanceM / targetDistanceM, overlapPct),
  };
}

function arrivesEarly({ outbound, inbound, home }: WalkPlan): boolean {
  return passesEndEarly(outbound.geometry) || passesEndEarly(inbound.geometry, home);
}

/** The best of `previousBest` and of the plans that `outbound` forms with each return route. */
export function selectBestCandidate(
  request: PlanRequest,
  { strategy, outbound, returnRoutes }: AttemptRoutes,
  previousBest: Candidate | null,
): Candidate | null {
  const options = listPairings(outbound, returnRoutes, request.targetDistanceM)
    .map(pairing => ({
      pairing,
      lengthRating: rateLength(pairing.distanceM / request.targetDistanceM, pairing.hasSpur),
    }))
    .sort((a, b) => compareRatings(a.lengthRating, b.lengthRating))
    .slice(0, Math.max(MIN_MEASURED_PAIR_COUNT, MAX_MEASURED_DISTANCE_M / request.targetDistanceM));

  let best = previousBest;
  const beatsBest = (rating: Rating) => !best || compareRatings(rating, best) < 0;

  for (const { pairing, lengthRating } of options) {
    if (!beatsBest(lengthRating)) {
      break;
    }
    const legs = buildLegs(outbound, pairing);
    const newStreetsPct = measureNewStreetsPct(request.coverage, legs);
    const streetsRating = rateNewStreets(lengthRating, newStreetsPct);
    if (!beatsBest(streetsRating)) {
      continue;
    }
    const plan = createPlan(request, strategy, legs, newStreetsPct);
    const rating = rateShape(streetsRating, plan, strategy);
    if (beatsBest(rating) && !arrivesEarly(plan)) {
      best = { ...rating, plan };
    }
  }
  return best;
}
