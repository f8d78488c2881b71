import { createRuler, getLastPoint, measureLengthM } from '../lib/geometry';
import type { LonLat, Phase, Route } from '../lib/types';
import { toLeg } from './legs';
import { measureOverlapPct, passesEndEarly } from './routeMetrics';
import type { RoutingContext } from './types';

/** Penalty weights, in percentage points of overlap. */
const SHORTFALL_PCT_WEIGHT = 2;
const EXCESS_PCT_WEIGHT = 1;
const EARLY_ARRIVAL_PENALTY = 1000;
/**
 * The server spreads its alternatives up to 2.5 times the length of `avoid`. Near home they would
 * all be far too long, so only the first part of the walk, which is also near home, is sent.
 */
const MAX_AVOID_PER_REMAINING = 1.2;

export interface RecomputeRequest {
  phase: Phase;
  position: LonLat;
  /** The part of the active leg that is not walked yet, up to the leg's end. */
  remainingGeometry: LonLat[];
  /** The outbound leg followed by the walked part of the return leg. Unused in phase 1. */
  walkedGeometry: LonLat[];
}

/**
 * A new route from `position` to the end of the active leg. The outbound leg goes there directly.
 * The return leg keeps about its remaining length and avoids what was walked.
 */
export async function recomputeLeg(
  { phase, position, remainingGeometry, walkedGeometry }: RecomputeRequest,
  { router, signal }: RoutingContext,
): Promise<Route> {
  const to = getLastPoint(remainingGeometry);
  if (phase === 1) {
    return toLeg(await router.requestRoute({ from: position, to }, signal), phase);
  }

  const remainingM = Math.max(1, measureLengthM(remainingGeometry));
  const ruler = createRuler(to);
  const via = ruler.along(remainingGeometry, remainingM / 2);
  const avoid = ruler.lineSliceAlong(0, remainingM * MAX_AVOID_PER_REMAINING, walkedGeometry);
  const response = await router.requestRoute({ from: position, to, via, avoid }, signal);

  const routes = [response, ...response.alternatives];
  const penalties = routes.map(({ distanceM, geometry }) => {
    const excessPct = 100 * (distanceM / remainingM - 1);
    return (
      Math.max(excessPct * EXCESS_PCT_WEIGHT, -excessPct * SHORTFALL_PCT_WEIGHT) +
      measureOverlapPct(geometry, walkedGeometry) +
      (passesEndEarly(geometry) ? EARLY_ARRIVAL_PENALTY : 0)
    );
  });
  return toLeg(routes[penalties.indexOf(Math.min(...penalties))], phase);
}
