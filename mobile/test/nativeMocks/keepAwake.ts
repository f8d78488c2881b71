import { installNativeModule } from './installNativeModule';

class KeepAwakeMock {
  isIdleTimerDisabled = false;

  activate() {
    this.isIdleTimerDisabled = true;
  }

  deactivate() {
    this.isIdleTimerDisabled = false;
  }
}

export const keepAwakeMock = installNativeModule('ReactNativeKCKeepAwake', KeepAwakeMock);
