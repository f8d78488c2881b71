import { estimateSteps } from '../planning/target';

/** Steps are lagging when the count has not risen over this distance. */
const MAX_UNREPORTED_DISTANCE_M = 60;
/** They are also lagging below this share of the steps that the distance implies. */
const MIN_REPORTED_SHARE = 0.5;

export interface StepReading {
  todaySteps: number;
  /** The local date that `todaySteps` belongs to, as YYYY-MM-DD. */
  day: string;
}

export interface StepCounter extends StepReading {
  /** The sum of the last readings of the earlier days of this walk. */
  earlierDaysSteps: number;
}

export interface StepLag {
  isLagging: boolean;
  /** The distance walked when the count last rose. */
  reportedDistanceM: number;
}

export function createStepCounter(reading: StepReading): StepCounter {
  return { ...reading, earlierDaysSteps: 0 };
}

/** Steps since the midnight that began the walk's first day. */
export function getTotalSteps({ earlierDaysSteps, todaySteps }: StepCounter): number {
  return earlierDaysSteps + todaySteps;
}

/** Only a later date means midnight; a lower reading on the same date is ignored. */
export function applyStepReading(counter: StepCounter, reading: StepReading): StepCounter {
  if (reading.day > counter.day) {
    return { ...reading, earlierDaysSteps: getTotalSteps(counter) };
  }
  const isHigher = reading.day === counter.day && reading.todaySteps > counter.todaySteps;
  return isHigher ? { ...counter, todaySteps: reading.todaySteps } : counter;
}

export function areStepsLagging(walk: {
  walkSteps: number;
  distanceM: number;
  reportedDistanceM: number;
  strideM: number;
}): boolean {
  const expectedSteps = estimateSteps(walk.distanceM - MAX_UNREPORTED_DISTANCE_M, walk.strideM);
  return (
    walk.distanceM - walk.reportedDistanceM > MAX_UNREPORTED_DISTANCE_M ||
    walk.walkSteps < MIN_REPORTED_SHARE * expectedSteps
  );
}
