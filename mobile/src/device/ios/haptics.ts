import { type HapticEvent, triggerPattern } from 'react-native-haptic-feedback';
import type { HapticCue, Haptics } from '../types';

const PULSE_GAP_MS = 110;

/** Continuous pulses, because the system's short taps are easy to miss while walking. */
const PULSE_DURATIONS_MS: Record<HapticCue, number[]> = {
  turn: [140, 140],
  arrival: [140, 500],
  'off-route': [400, 400, 400],
  'goal-reached': [90, 90, 90, 500],
};

function createPattern(durationsMs: number[]): HapticEvent[] {
  let nextStartMs = 0;
  return durationsMs.map(duration => {
    const time = nextStartMs;
    nextStartMs += duration + PULSE_GAP_MS;
    return { type: 'continuous', time, duration, intensity: 1, sharpness: 0.5 };
  });
}

export const haptics: Haptics = {
  // The fallback serves the iPhone 6s, 7 and first SE, which lack Core Haptics.
  play: cue =>
    triggerPattern(createPattern(PULSE_DURATIONS_MS[cue]), { enableVibrateFallback: true }),
};
