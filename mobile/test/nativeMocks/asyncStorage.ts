import { installNativeModule } from './installNativeModule';

class AsyncStorageMock {
  values = new Map();

  async getValues(_databaseName, keys) {
    return keys.map(key => ({ key, value: this.values.get(key) ?? null }));
  }

  async setValues(_databaseName, entries) {
    entries.forEach(({ key, value }) => this.values.set(key, value));
  }

  async clearStorage() {
    this.values.clear();
  }
}

installNativeModule('RNAsyncStorage', AsyncStorageMock);
