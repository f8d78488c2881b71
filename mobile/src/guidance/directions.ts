import { getStepProgressM, type LegProfile } from './legProfile';

/** A step stays current until the progress is this far past it, or a quarter of its length. */
const TURN_PASSED_M = 5;
const DEPART_PASSED_M = 15;
/** It is also announced and shown this long first, unless it is stale. */
const MIN_DISPLAY_MS = 2000;
/** A step is stale when the progress is past it by this distance plus the position's error. */
const STALE_M = 10;
/** The same for a step that the walker expects to see: a depart step or an announced one. */
const EXPECTED_STEP_STALE_M = 60;

const ANNOUNCEMENT_LEAD_M = 20;
const ERROR_ACCURACY_FACTOR = 1.5;
const MAX_STEPS_PER_ANNOUNCEMENT = 3;

export interface Directions {
  /** The step in the banner. */
  stepIndex: number;
  /** When the step was put in the banner or, if later, announced. */
  shownAtMs: number;
  /** In order of announcement. It only grows, so no cue repeats. */
  announcedIndices: number[];
}

interface DirectionsInput {
  progressM: number;
  accuracyM: number;
  nowMs: number;
}

export function createDirections(stepIndex: number, nowMs: number): Directions {
  return { stepIndex, shownAtMs: nowMs, announcedIndices: [] };
}

function getPassedProgressM(profile: LegProfile, stepIndex: number): number {
  const { maneuver, distanceM } = profile.leg.steps[stepIndex];
  const passedM = Math.min(maneuver === 'depart' ? DEPART_PASSED_M : TURN_PASSED_M, distanceM / 4);
  return getStepProgressM(profile, stepIndex) + passedM;
}

function isStale(
  { announcedIndices }: Directions,
  profile: LegProfile,
  stepIndex: number,
  { progressM, accuracyM }: DirectionsInput,
): boolean {
  const isExpected =
    announcedIndices.includes(stepIndex) || profile.leg.steps[stepIndex].maneuver === 'depart';
  const staleM = isExpected ? EXPECTED_STEP_STALE_M : STALE_M;
  return (
    progressM > getStepProgressM(profile, stepIndex) + staleM + ERROR_ACCURACY_FACTOR * accuracyM
  );
}

function findStepIndex(
  directions: Directions,
  profile: LegProfile,
  input: DirectionsInput,
): number {
  const { progressM, nowMs } = input;
  const lastIndex = profile.leg.steps.length - 1;
  let { stepIndex } = directions;
  while (stepIndex > 0 && progressM < getStepProgressM(profile, stepIndex - 1)) {
    stepIndex--;
  }
  while (stepIndex < lastIndex && isStale(directions, profile, stepIndex, input)) {
    stepIndex++;
  }
  const canAdvance =
    stepIndex === directions.stepIndex &&
    directions.announcedIndices.includes(stepIndex) &&
    nowMs - directions.shownAtMs >= MIN_DISPLAY_MS;
  return canAdvance && progressM > getPassedProgressM(profile, stepIndex)
    ? stepIndex + 1
    : stepIndex;
}

/** Steps that follow too closely for an announcement of their own join the current step's. */
function listDueSteps(
  { stepIndex, announcedIndices }: Directions,
  profile: LegProfile,
  { progressM, accuracyM }: DirectionsInput,
): number[] {
  const arriveIndex = profile.leg.steps.length - 1;
  const endIndex = Math.min(arriveIndex, stepIndex + MAX_STEPS_PER_ANNOUNCEMENT);
  const leadM = ANNOUNCEMENT_LEAD_M + ERROR_ACCURACY_FACTOR * accuracyM;
  const dueIndices = [];
  let fromM = progressM;
  for (let index = stepIndex; index < endIndex; index++) {
    if (getStepProgressM(profile, index) - fromM > leadM || announcedIndices.includes(index)) {
      break;
    }
    dueIndices.push(index);
    fromM = getPassedProgressM(profile, index);
  }
  return dueIndices;
}

export function updateDirections(
  directions: Directions,
  profile: LegProfile,
  input: DirectionsInput,
): Directions {
  const stepIndex = findStepIndex(directions, profile, input);
  const dueIndices = listDueSteps({ ...directions, stepIndex }, profile, input);
  if (stepIndex === directions.stepIndex && dueIndices.length === 0) {
    return directions;
  }
  const announcedIndices = [...directions.announcedIndices, ...dueIndices];
  return { stepIndex, announcedIndices, shownAtMs: input.nowMs };
}
