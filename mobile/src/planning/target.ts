export const MIN_WALK_STEPS = 500;

const WALKING_SPEED_MPS = 5000 / 3600;

export function getRemainingSteps(dailyGoal: number, todaySteps: number): number {
  return Math.max(0, dailyGoal - todaySteps);
}

export function canStartWalk(remainingSteps: number): boolean {
  return remainingSteps >= MIN_WALK_STEPS;
}

export function estimateDistanceM(stepCount: number, strideM: number): number {
  return stepCount * strideM;
}

export function estimateSteps(distanceM: number, strideM: number): number {
  return Math.round(distanceM / strideM);
}

export function estimateDurationS(distanceM: number): number {
  return Math.round(distanceM / WALKING_SPEED_MPS);
}
