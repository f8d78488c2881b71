import { formatSpokenDistance } from '../lib/format';
import type { Units } from '../lib/types';
import { getFollowedProfile, getStepsToGoal, type GuidanceState } from './guidanceState';
import { getStepProgressM } from './legProfile';

/** Nearer than this, a turn is announced without its distance. */
const MIN_SPOKEN_DISTANCE_M = 15;

export interface Cue {
  text: string;
  haptic: 'turn' | 'arrival' | 'off-route' | 'goal-reached' | null;
}

function lowercaseInitial(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** The indices of the followed leg's steps that the move from `previous` to `state` announces. */
export function listAnnouncedSteps(previous: GuidanceState, state: GuidanceState): number[] {
  const isSameLeg = getFollowedProfile(previous) === getFollowedProfile(state);
  const previousCount = isSameLeg ? previous.directions.announcedIndices.length : 0;
  return state.directions.announcedIndices.slice(previousCount);
}

function createStepCue(state: GuidanceState, stepIndices: number[], units: Units): Cue {
  const profile = getFollowedProfile(state);
  const steps = stepIndices.map(stepIndex => profile.leg.steps[stepIndex]);
  const sentence = steps
    .map(({ instruction }, index) => (index === 0 ? instruction : lowercaseInitial(instruction)))
    .join(', then ');
  const distanceM = getStepProgressM(profile, stepIndices[0]) - state.progress.progressM;
  return {
    text:
      distanceM < MIN_SPOKEN_DISTANCE_M
        ? `${sentence}.`
        : `In ${formatSpokenDistance(distanceM, units)}, ${lowercaseInitial(sentence)}.`,
    haptic: steps.some(step => step.maneuver !== 'depart') ? 'turn' : null,
  };
}

/** The cues that one event has made due, most urgent first. */
export function listCues(previous: GuidanceState, state: GuidanceState, units: Units): Cue[] {
  const cues: Cue[] = [];
  if (previous.legIndex !== state.legIndex) {
    cues.push({ text: 'You have reached your destination.', haptic: 'arrival' });
  }
  if (!previous.isHome && state.isHome) {
    cues.push({ text: 'You are home. Your walk is complete.', haptic: 'arrival' });
  }
  if (!previous.deviation?.isConfirmed && state.deviation?.isConfirmed) {
    const text = state.progress.hasJoined ? 'You are off route.' : 'Walk to the route.';
    cues.push({ text, haptic: 'off-route' });
  }
  const stepIndices = listAnnouncedSteps(previous, state);
  if (stepIndices.length > 0) {
    cues.push(createStepCue(state, stepIndices, units));
  }
  if (getStepsToGoal(previous) > 0 && getStepsToGoal(state) === 0) {
    cues.push({ text: 'You have reached your step goal.', haptic: 'goal-reached' });
  }
  return cues;
}
