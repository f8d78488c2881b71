import { RoutingError, type RouteRequest, type RouteResponse } from '../api/routingClient';
import { getLastPoint, measureDistanceM, movePoint } from '../lib/geometry';
import type { LonLat } from '../lib/types';
import { createBearingPicker } from './bearings';
import { truncateOutbound } from './legs';
import { isSufficient, selectBestCandidate, type Candidate } from './selection';
import { getViaPoint, pickReturnSide, resolveStrategy } from './strategies';
import { DETOUR_FACTOR } from './thresholds';
import type { PlanningContext, PlanRequest, RoutingContext, WalkPlan } from './types';

export { RECENT_WALK_COUNT } from './bearings';

const MAX_ATTEMPTS = 5;

/** The circle whose coverage cells `planWalk` reads: no point of a walk of the target length is outside it. */
export function getPlanningArea(
  start: LonLat,
  home: LonLat,
  targetDistanceM: number,
): { center: LonLat; radiusM: number } {
  return { center: start, radiusM: (targetDistanceM + measureDistanceM(start, home)) / 2 };
}

/**
 * Null when the failure is particular to this attempt's bearing. `walkerField` is the field that
 * holds the walker's own point: if that is outside the coverage, no other bearing will do better.
 */
async function requestAttemptRoute(
  request: RouteRequest,
  walkerField: 'from' | 'to',
  { router, signal }: RoutingContext,
): Promise<RouteResponse | null> {
  try {
    return await router.requestRoute(request, signal);
  } catch (error) {
    const isBearingFailure =
      error instanceof RoutingError &&
      (error.kind === 'no-route' ||
        (error.kind === 'outside-coverage' && error.field !== walkerField));
    if (isBearingFailure) {
      return null;
    }
    throw error;
  }
}

/**
 * Plans a walk in at most `MAX_ATTEMPTS` attempts of two requests each. Rejects with a
 * `RoutingError`; for `outside-coverage`, its field is `from` for the start and `to` for home.
 */
export async function planWalk(request: PlanRequest, context: PlanningContext): Promise<WalkPlan> {
  const { start, home, targetDistanceM } = request;
  const strategy = resolveStrategy(request, context.random);
  const pickBearing = createBearingPicker(request, context.random);
  const radiusM = targetDistanceM / 2 / DETOUR_FACTOR;

  let best: Candidate | null = null;
  for (let attempt = 0; attempt < MAX_ATTEMPTS && !(best && isSufficient(best)); attempt++) {
    const side = pickReturnSide(strategy, context.random);
    const to = movePoint(start, radiusM, pickBearing(side));
    const route = await requestAttemptRoute({ from: start, to }, 'from', context);
    const outbound = route && truncateOutbound(route, targetDistanceM);
    if (!outbound) {
      continue;
    }

    const destination = getLastPoint(outbound.geometry);
    const via = getViaPoint(strategy, side, home, destination);
    const response = await requestAttemptRoute(
      { from: destination, to: home, via, avoid: outbound.geometry },
      'to',
      context,
    );
    if (response) {
      const returnRoutes = [response, ...response.alternatives];
      best = selectBestCandidate(request, { strategy, outbound, returnRoutes }, best);
    }
  }

  if (!best) {
    throw new RoutingError('no-route', `None of ${MAX_ATTEMPTS} bearings gave a pair of legs`);
  }
  return best.plan;
}
