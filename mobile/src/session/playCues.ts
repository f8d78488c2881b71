import type { Cue } from '../guidance/cues';
import type { WalkSessionDependencies } from './types';

/** Plays the cues as one utterance and one haptic, since a second would cut off the first. */
export function playCues(cues: Cue[], { services, getPreferences }: WalkSessionDependencies): void {
  if (cues.length === 0) {
    return;
  }
  const { isSpeechEnabled, isHapticsEnabled } = getPreferences();
  const haptic = cues.find(cue => cue.haptic)?.haptic;
  if (isHapticsEnabled && haptic) {
    services.haptics.play(haptic);
  }
  if (isSpeechEnabled) {
    // Speech fails while a call holds the audio session. The banner shows the same instruction.
    services.speech.speak(cues.map(cue => cue.text).join(' ')).catch(() => undefined);
  }
}
