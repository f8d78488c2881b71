import { installNativeModule } from './installNativeModule';

class ShareMock {
  outcome: 'shared' | 'dismissed' | 'failed' = 'shared';
  sharedFile = null;

  getConstants() {
    return {};
  }

  /** Decodes the data URL as Foundation does: a `#` starts the fragment and ends the data. */
  async open({ urls: [url], filenames }) {
    if (this.outcome === 'failed') {
      throw new Error('activityError');
    }
    const data = url.slice(url.indexOf(',') + 1).split('#')[0];
    this.sharedFile = { fileName: filenames?.[0], contents: decodeURIComponent(data) };
    return { success: this.outcome === 'shared', message: '' };
  }
}

export const shareMock = installNativeModule('RNShare', ShareMock);
