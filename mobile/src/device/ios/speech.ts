import Synthesizer from '@mhpdev/react-native-speech';
import type { Speech } from '../types';

// Instructions are English. The default voice follows the phone's language.
const VOICE_OPTIONS = { language: 'en-GB', ducking: true };

export const speech: Speech = {
  async speak(text) {
    // Both calls enter the module's serial queue together, so no other call can run between them.
    await Promise.all([Synthesizer.stop(), Synthesizer.speak(text, VOICE_OPTIONS)]);
  },
  stop: () => Synthesizer.stop(),
};
