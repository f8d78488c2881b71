import { nanoid } from 'nanoid/non-secure';
import { RoutingError, type RoutingErrorKind } from '../../api/routingClient';
import { acquireFix } from '../../device/acquireFix';
import type { Services } from '../../device/services';
import { getHomePoint, measureDistanceM } from '../../lib/geometry';
import type { LonLat, Settings, StrategyChoice } from '../../lib/types';
import { createPlannedWalk } from '../../planning/plannedWalk';
import { getPlanningArea, planWalk, RECENT_WALK_COUNT } from '../../planning/planWalk';
import {
  getRegenerateAllowance,
  getRegenerateWindowStart,
  type RegenerateAllowance,
} from '../../planning/regenerateLimit';
import { isFarFromHome, selectStart } from '../../planning/startPoint';
import { estimateDistanceM } from '../../planning/target';
import type { WalkPlan } from '../../planning/types';
import type { Repositories, WalkWithLegs } from '../../storage/types';

const FIX_TIMEOUT_MS = 3000;
/** A start this near the home point counts as being at home. */
const AT_HOME_RADIUS_M = 100;

export interface StoredPlan extends WalkWithLegs {
  plan: WalkPlan;
}

export type PlanProblem =
  | { kind: Exclude<RoutingErrorKind, 'outside-coverage' | 'aborted'> }
  | { kind: 'offline' | 'storage' | 'home-not-covered' }
  | { kind: 'start-not-covered'; start: LonLat }
  | { kind: 'far-from-home'; start: LonLat; distanceM: number }
  | { kind: 'unexpected'; cause: Error }
  | { kind: 'limit'; waitMinutes: number };

export interface PlanOptions {
  targetSteps: number;
  strategy: StrategyChoice;
  /** Ends the walk at its start instead of at the home point. */
  isLoopToStart: boolean;
  /** Makes this a regeneration, which counts towards the hourly limit. */
  replacedPlan?: WalkPlan;
}

interface PlanDependencies {
  services: Services;
  repositories: Repositories;
  settings: Settings;
  signal: AbortSignal;
}

export async function loadAllowance({ regenLog }: Repositories): Promise<RegenerateAllowance> {
  const nowMs = Date.now();
  return getRegenerateAllowance(await regenLog.listSince(getRegenerateWindowStart(nowMs)), nowMs);
}

export function isAtHome(position: LonLat, home: LonLat): boolean {
  return measureDistanceM(position, home) <= AT_HOME_RADIUS_M;
}

function toProblem(error: RoutingError, start: LonLat, home: LonLat): PlanProblem {
  if (error.kind === 'outside-coverage') {
    return error.field === 'to' || isAtHome(start, home)
      ? { kind: 'home-not-covered' }
      : { kind: 'start-not-covered', start };
  }
  return { kind: error.kind === 'aborted' ? 'unreachable' : error.kind };
}

/** Plans a walk and stores it as the planned walk. */
export async function generatePlan(
  { targetSteps, strategy, isLoopToStart, replacedPlan }: PlanOptions,
  { services, repositories, settings, signal }: PlanDependencies,
): Promise<StoredPlan | PlanProblem> {
  if (replacedPlan) {
    const { remainingCount, waitMinutes } = await loadAllowance(repositories);
    if (remainingCount === 0) {
      return { kind: 'limit', waitMinutes };
    }
  }
  if (!(await services.connectivity.isOnline())) {
    return { kind: 'offline' };
  }

  const homePoint = getHomePoint(settings);
  const fix = await acquireFix(services.location, FIX_TIMEOUT_MS);
  const start = selectStart(fix, homePoint, Date.now());
  const home = isLoopToStart ? start : homePoint;
  const targetDistanceM = estimateDistanceM(targetSteps, settings.strideM);
  if (isFarFromHome(start, home, targetDistanceM)) {
    return { kind: 'far-from-home', start, distanceM: measureDistanceM(start, home) };
  }

  const { center, radiusM } = getPlanningArea(start, home, targetDistanceM);
  const coverage = await repositories.coverage.loadAround(center, radiusM);
  const recentWalks = await repositories.walks.listRecent(RECENT_WALK_COUNT);
  let plan: WalkPlan;
  try {
    plan = await planWalk(
      { start, home, targetDistanceM, strategy, recentWalks, replacedPlan, coverage },
      { router: services.router, random: services.random, signal },
    );
  } catch (error) {
    if (error instanceof RoutingError) {
      return toProblem(error, start, homePoint);
    }
    throw error;
  }

  const planned = createPlannedWalk(plan, {
    targetSteps,
    dailyGoal: settings.dailyGoal,
    nowMs: Date.now(),
    createId: nanoid,
  });
  try {
    if (!signal.aborted) {
      await repositories.walks.savePlanned(planned, replacedPlan && planned.walk.createdAt);
    }
  } catch {
    return { kind: 'storage' };
  }
  return { ...planned, plan };
}
