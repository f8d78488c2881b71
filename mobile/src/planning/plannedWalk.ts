import type { LegPair, Walk } from '../lib/types';
import type { WalkPlan } from './types';

interface PlannedWalkFields {
  targetSteps: number;
  dailyGoal: number;
  nowMs: number;
  createId(): string;
}

export function createPlannedWalk(
  plan: WalkPlan,
  { targetSteps, dailyGoal, nowMs, createId }: PlannedWalkFields,
): { walk: Walk; legs: LegPair } {
  const walkId = createId();
  return {
    walk: {
      id: walkId,
      createdAt: new Date(nowMs).toISOString(),
      strategy: plan.strategy,
      status: 'planned',
      targetSteps,
      plannedDistanceM: plan.distanceM,
      destLon: plan.destination[0],
      destLat: plan.destination[1],
      startSteps: 0,
      endSteps: null,
      actualDistanceM: 0,
      startedAt: null,
      endedAt: null,
      overlapPct: plan.overlapPct,
      note: null,
      dailyGoal,
      bearingDeg: plan.bearingDeg,
      homeLon: plan.home[0],
      homeLat: plan.home[1],
      durationS: 0,
      newDistanceM: 0,
      checkpoint: null,
    },
    legs: [
      { ...plan.outbound, id: createId(), walkId, phase: 1 },
      { ...plan.inbound, id: createId(), walkId, phase: 2 },
    ],
  };
}
