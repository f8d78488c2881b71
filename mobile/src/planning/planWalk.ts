import { RoutingError, type RouteRequest, type RouteResponse } from '../api/routingClient';
import { getLastPoint, measureDistanceM } from '../lib/geometry';
import type { LonLat } from '../lib/types';
import { createAttemptFactory, MAX_ATTEMPTS, type Attempt } from './attempts';
import { truncateOutbound, truncateReturn } from './legs';
import type { Candidate } from './rating';
import { selectBestCandidate, type AttemptRoutes } from './selection';
import { getViaPoint } from './strategies';
import { LENGTH_TOLERANCE } from './thresholds';
import type { PlanningContext, PlanRequest, RoutingContext, WalkPlan } from './types';

export { RECENT_WALK_COUNT } from './bearings';

/** The circle whose coverage `planWalk` needs: it contains every walk of an accepted length. */
export function getPlanningArea(
  start: LonLat,
  home: LonLat,
  targetDistanceM: number,
): { center: LonLat; radiusM: number } {
  const maxDistanceM = targetDistanceM * (1 + LENGTH_TOLERANCE);
  return { center: start, radiusM: (maxDistanceM + measureDistanceM(start, home)) / 2 };
}

/**
 * Null when the failure is particular to this attempt's bearing. `walkerField` is the field that
 * holds the walker's own point: if that is outside the coverage, no other bearing will do better.
 */
async function requestRouteOrNull(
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

async function requestAttemptRoutes(
  { start, home }: PlanRequest,
  { strategy, side, aim, outboundLengthM }: Attempt,
  context: RoutingContext,
): Promise<AttemptRoutes | null> {
  const route = await requestRouteOrNull({ from: start, to: aim }, 'from', context);
  const outbound = route && truncateOutbound(route, outboundLengthM);
  if (!outbound) {
    return null;
  }
  const destination = getLastPoint(outbound.geometry);
  const via = getViaPoint(strategy, side, home, destination);
  const response = await requestRouteOrNull(
    { from: destination, to: home, via, avoid: outbound.geometry },
    'to',
    context,
  );
  return response && { strategy, outbound, returnRoutes: [response, ...response.alternatives] };
}

/** For a home whose only street passes it before curving back to it, which rules out every route. */
function selectTruncatedReturn(request: PlanRequest, routes: AttemptRoutes): Candidate | null {
  const returnRoutes = routes.returnRoutes.map(route => truncateReturn(route, request.home));
  return selectBestCandidate(request, { ...routes, returnRoutes }, null);
}

/**
 * Plans a walk in at most `MAX_ATTEMPTS` attempts of two requests each. Rejects with a
 * `RoutingError`; for `outside-coverage`, its field is `from` for the start and `to` for home.
 */
export async function planWalk(request: PlanRequest, context: PlanningContext): Promise<WalkPlan> {
  const createAttempt = createAttemptFactory(request, context.random);

  let best: Candidate | null = null;
  for (let number = 1; number <= MAX_ATTEMPTS && !best?.isSufficient; number++) {
    const routes = await requestAttemptRoutes(request, createAttempt(number, best?.plan), context);
    if (routes) {
      best = selectBestCandidate(request, routes, best) ?? selectTruncatedReturn(request, routes);
    }
  }

  if (!best) {
    throw new RoutingError('no-route', `None of ${MAX_ATTEMPTS} bearings gave a pair of legs`);
  }
  return best.plan;
}
