import type { Walk } from '../lib/types';
import { readCheckpoint } from './checkpoint';
import { applyStepReading, getTotalSteps, type StepReading } from './stepCounter';
import { getNextStatus } from './walkStatus';

/** Steps that appear later than this after the end are no longer attributed to the walk. */
const LATE_STEPS_WINDOW_MS = 60 * 60 * 1000;

/** The ended walk's new result, or null if `reading` changes nothing. */
export function applyLateSteps(
  walk: Walk,
  reading: StepReading,
  nowMs: number,
): Pick<Walk, 'endSteps' | 'status'> | null {
  const checkpoint = readCheckpoint(walk);
  if (!checkpoint || walk.endSteps === null) {
    return null;
  }
  const endSteps = getTotalSteps(applyStepReading(checkpoint.stepCounter, reading));
  if (endSteps <= walk.endSteps || nowMs - checkpoint.clock.nowMs > LATE_STEPS_WINDOW_MS) {
    return null;
  }
  const isGoalMet = endSteps >= walk.dailyGoal;
  const status = isGoalMet ? getNextStatus(walk.status, 'meet-goal-late') : walk.status;
  return { endSteps, status };
}
