import { installNativeModule } from './installNativeModule';

class HapticsMock {
  hasCoreHaptics = true;
  playedPatterns = [];
  vibrationCount = 0;

  triggerPattern(events, { enableVibrateFallback }) {
    if (this.hasCoreHaptics) {
      this.playedPatterns.push(events);
    } else if (enableVibrateFallback) {
      this.vibrationCount++;
    }
  }
}

export const hapticsMock = installNativeModule('RNHapticFeedback', HapticsMock);
