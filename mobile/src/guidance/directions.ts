import { getStepProgressM, type LegProfile } from './legProfile';

/** A step stays current until the progress is this far past it. */
const TURN_PASSED_M = 5;
const DEPART_PASSED_M = 15;
/** Steps in quick succession are each shown this long, unless the walker is far past them. */
const MIN_DISPLAY_MS = 2000;
const STALE_STEP_M = 80;

const ANNOUNCEMENT_LEAD_M = 20;
const ANNOUNCEMENT_ACCURACY_FACTOR = 1.5;
const MAX_STEPS_PER_ANNOUNCEMENT = 3;

export interface Directions {
  /** The step in the banner. */
  stepIndex: number;
  shownAtMs: number;
  /** The first step that has not been announced. It never decreases, so no cue repeats. */
  unannouncedIndex: number;
}

interface DirectionsInput {
  progressM: number;
  accuracyM: number;
  nowMs: number;
}

export function createDirections(stepIndex: number, nowMs: number): Directions {
  return { stepIndex, shownAtMs: nowMs, unannouncedIndex: stepIndex };
}

function getPassedProgressM(profile: LegProfile, stepIndex: number): number {
  const isDepart = profile.leg.steps[stepIndex].maneuver === 'depart';
  return getStepProgressM(profile, stepIndex) + (isDepart ? DEPART_PASSED_M : TURN_PASSED_M);
}

function findStepIndex(
  directions: Directions,
  profile: LegProfile,
  { progressM, nowMs }: DirectionsInput,
): number {
  const lastIndex = profile.leg.steps.length - 1;
  let { stepIndex } = directions;
  while (stepIndex > 0 && progressM < getStepProgressM(profile, stepIndex - 1)) {
    stepIndex--;
  }
  while (stepIndex < lastIndex && progressM > getStepProgressM(profile, stepIndex) + STALE_STEP_M) {
    stepIndex++;
  }
  const canAdvance =
    stepIndex === directions.stepIndex &&
    stepIndex < lastIndex &&
    nowMs - directions.shownAtMs >= MIN_DISPLAY_MS;
  return canAdvance && progressM > getPassedProgressM(profile, stepIndex)
    ? stepIndex + 1
    : stepIndex;
}

/** Steps that follow too closely for an announcement of their own join the current step's. */
function findUnannouncedIndex(
  { stepIndex, unannouncedIndex }: Directions,
  profile: LegProfile,
  { progressM, accuracyM }: DirectionsInput,
): number {
  const arriveIndex = profile.leg.steps.length - 1;
  const leadM = ANNOUNCEMENT_LEAD_M + ANNOUNCEMENT_ACCURACY_FACTOR * accuracyM;
  const isDue =
    stepIndex >= unannouncedIndex &&
    stepIndex < arriveIndex &&
    getStepProgressM(profile, stepIndex) - progressM <= leadM;
  if (!isDue) {
    return unannouncedIndex;
  }
  const endIndex = Math.min(arriveIndex, stepIndex + MAX_STEPS_PER_ANNOUNCEMENT);
  let index = stepIndex + 1;
  while (
    index < endIndex &&
    getStepProgressM(profile, index) - getPassedProgressM(profile, index - 1) <= leadM
  ) {
    index++;
  }
  return index;
}

export function updateDirections(
  directions: Directions,
  profile: LegProfile,
  input: DirectionsInput,
): Directions {
  const stepIndex = findStepIndex(directions, profile, input);
  const shown =
    stepIndex === directions.stepIndex
      ? directions
      : { ...directions, stepIndex, shownAtMs: input.nowMs };
  return { ...shown, unannouncedIndex: findUnannouncedIndex(shown, profile, input) };
}
