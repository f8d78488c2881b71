import { DeviceEventEmitter } from 'react-native';
import { installNativeModule } from './installNativeModule';

/** iOS reports no `isInternetReachable`, which is what makes the library probe a URL. */
class NetInfoMock {
  type = 'wifi';

  configure() {}

  addListener() {}

  removeListeners() {}

  async getCurrentState() {
    return this.getState();
  }

  getState() {
    return {
      type: this.type,
      isConnected: !['none', 'unknown'].includes(this.type),
      details: null,
    };
  }

  emitChange(type) {
    this.type = type;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', this.getState());
  }
}

export const netInfoMock = installNativeModule('RNCNetInfo', NetInfoMock);
