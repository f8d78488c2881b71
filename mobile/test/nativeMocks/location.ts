import { DeviceEventEmitter } from 'react-native';
import { installNativeModule } from './installNativeModule';

class PermissionsMock {
  /** `denied` is the library's name for "not requested yet". */
  status = 'granted';
  accuracy = 'full';
  promptAnswer = { status: 'granted', accuracy: 'full' };
  purposeKey = null;
  openedSettingsPage = null;

  async check() {
    return this.status;
  }

  async request() {
    if (this.status === 'denied') {
      Object.assign(this, this.promptAnswer);
    }
    return this.status;
  }

  async checkLocationAccuracy() {
    if (this.status !== 'granted') {
      throw new Error("Location permission hasn't been requested first");
    }
    return this.accuracy;
  }

  async requestLocationAccuracy(purposeKey) {
    this.purposeKey = purposeKey;
    this.accuracy = this.promptAnswer.accuracy;
    return this.accuracy;
  }

  async openSettings(page) {
    this.openedSettingsPage = page;
  }
}

class GeolocationMock {
  configuration = null;
  /** Null while Core Location is stopped. */
  watchOptions = null;
  startCount = 0;

  setConfiguration(configuration) {
    this.configuration = configuration;
  }

  /** Never calls back once the permission is decided. */
  requestAuthorization() {}

  startObserving(options) {
    this.watchOptions = { distanceFilter: 100, enableHighAccuracy: false, ...options };
    this.startCount++;
  }

  stopObserving() {
    this.watchOptions = null;
  }

  addListener() {}

  removeListeners() {}

  emitPosition({
    latitude = 53.557,
    longitude = 13.261,
    accuracy = 5,
    timestamp = Date.now(),
  } = {}) {
    this.emit('geolocationDidChange', { coords: { latitude, longitude, accuracy }, timestamp });
  }

  emitError(code, message) {
    this.emit('geolocationError', { code, message });
  }

  emit(eventName, body) {
    if (this.watchOptions) {
      DeviceEventEmitter.emit(eventName, body);
    }
  }
}

export const permissionsMock = installNativeModule('RNPermissions', PermissionsMock);
export const geolocationMock = installNativeModule('RNCGeolocation', GeolocationMock);
