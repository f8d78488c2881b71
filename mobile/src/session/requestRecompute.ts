import type { RoutingClient } from '../api/routingClient';
import { getFollowedProfile, getPhase, type GuidanceState } from '../guidance/guidanceState';
import { getGeometryAfter, getGeometryBefore } from '../guidance/legProfile';
import type { Route } from '../lib/types';
import { recomputeLeg } from '../planning/recomputeLeg';

export function requestRecompute(
  state: GuidanceState,
  router: RoutingClient,
  signal: AbortSignal,
): Promise<Route> {
  const profile = getFollowedProfile(state);
  const { progressM } = state.progress;
  const outboundGeometry = state.legIndex === 1 ? state.profiles[0].leg.geometry : [];
  return recomputeLeg(
    {
      phase: getPhase(state),
      position: state.filter.estimate.point,
      remainingGeometry: getGeometryAfter(profile, progressM),
      walkedGeometry: [...outboundGeometry, ...getGeometryBefore(profile, progressM)],
    },
    { router, signal },
  );
}
