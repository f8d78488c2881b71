import type { RoutingClient } from '../api/routingClient';
import type { CoverageIndex } from '../coverage/coverageIndex';
import type { LonLat, Route, RouteStrategy, StrategyChoice, Walk } from '../lib/types';

export type RecentWalk = Pick<Walk, 'bearingDeg' | 'strategy'>;

export interface PlanRequest {
  start: LonLat;
  /** Where the walk ends: the home point, or `start` for a loop planned far from home. */
  home: LonLat;
  targetDistanceM: number;
  strategy: StrategyChoice;
  /** Newest first. */
  recentWalks: RecentWalk[];
  /** The plan that a regeneration replaces; its bearing and, for `auto`, its strategy are avoided. */
  replacedPlan?: RecentWalk;
  coverage: CoverageIndex;
}

export interface RoutingContext {
  router: RoutingClient;
  signal?: AbortSignal;
}

export interface PlanningContext extends RoutingContext {
  /** A uniform value in [0, 1). */
  random(): number;
}

/** A violated part of the acceptance rule. */
export type PlanIssue = 'too-short' | 'too-long' | 'high-overlap';

export interface WalkPlan {
  outbound: Route;
  inbound: Route;
  destination: LonLat;
  home: LonLat;
  /** From the start to the destination, in [0, 360). */
  bearingDeg: number;
  strategy: RouteStrategy;
  distanceM: number;
  overlapPct: number;
  newStreetsPct: number;
  /** Empty when the plan is accepted. */
  issues: PlanIssue[];
}
